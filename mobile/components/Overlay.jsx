import { KeyboardAvoidingView, Modal, Pressable, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { COLORS } from '../constants/colors';

/** The scrim under a sheet or a dialog. A tap on it, back, and a screen reader's escape gesture all ask to close. */
export default function Overlay({ visible, onClose, style, children }) {
    return (
        <Modal
            visible={visible}
            transparent
            statusBarTranslucent
            navigationBarTranslucent
            animationType="fade"
            supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
            onRequestClose={onClose}
        >
            {/* On Android a modal is a window of its own, outside the app's gesture root. */}
            <GestureHandlerRootView style={styles.scrim} onAccessibilityEscape={onClose}>
                <KeyboardAvoidingView behavior="padding" style={[styles.content, style]}>
                    <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={onClose} />
                    {children}
                </KeyboardAvoidingView>
            </GestureHandlerRootView>
        </Modal>
    );
}

const styles = StyleSheet.create({
    scrim: { flex: 1, backgroundColor: COLORS.scrim },
    content: { flex: 1, alignItems: 'center' },
});
