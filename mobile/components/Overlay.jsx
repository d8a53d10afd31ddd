import { useIsFocused } from 'expo-router';
import { useContext } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { FadeIn } from 'react-native-reanimated';
import { COLORS } from '../constants/colors';
import { AboveOverlaysContext } from './AboveOverlays';

const FADE_MS = 200;

/** The scrim under a sheet or a dialog. A tap on it, back, and a screen reader's escape gesture all ask to close. */
export default function Overlay({ visible, onClose, style, children }) {
    const notices = useContext(AboveOverlaysContext);
    // A modal would otherwise stay on top of the screen that an alarm or a link has opened.
    const isFocused = useIsFocused();
    return (
        <Modal
            visible={visible && isFocused}
            transparent
            statusBarTranslucent
            navigationBarTranslucent
            // On iOS, a modal that opens or closes during the system's own animation can block every touch.
            animationType="none"
            supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
            onRequestClose={onClose}
        >
            {/* On Android a modal is a window of its own, outside the app's gesture root. */}
            <GestureHandlerRootView style={styles.window} onAccessibilityEscape={onClose}>
                <Animated.View entering={FadeIn.duration(FADE_MS)} style={[StyleSheet.absoluteFill, styles.scrim]} />
                <KeyboardAvoidingView behavior="padding" style={[styles.content, style]}>
                    <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={onClose} />
                    {children}
                </KeyboardAvoidingView>
                {notices}
            </GestureHandlerRootView>
        </Modal>
    );
}

const styles = StyleSheet.create({
    window: { flex: 1 },
    scrim: { backgroundColor: COLORS.scrim },
    content: { flex: 1, alignItems: 'center' },
});
