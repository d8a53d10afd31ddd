import { useEffect, useState } from 'react';
import { AccessibilityInfo, Pressable, StyleSheet, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLORS } from '../constants/colors';
import { GUTTER, TAB_BAR_HEIGHT, TAB_BAR_MARGIN } from '../constants/layout';
import { TONES } from '../constants/tones';
import { ToastContext } from '../hooks/useToast';
import AppText from './AppText';

const SHOWN_MS = 6000;
const ENTER_MS = 200;

/** Shows what `useToast()` is given, one toast at a time, above where a tab bar or a page's buttons would be. */
export default function ToastProvider({ children }) {
    const [toast, setToast] = useState(null);
    const bottom = useSafeAreaInsets().bottom + TAB_BAR_HEIGHT + 2 * TAB_BAR_MARGIN;

    useEffect(() => {
        if (!toast) {
            return undefined;
        }
        AccessibilityInfo.announceForAccessibility([toast.title, toast.message].filter(Boolean).join('. '));
        const timer = setTimeout(() => setToast(null), SHOWN_MS);
        return () => clearTimeout(timer);
    }, [toast]);

    return (
        <ToastContext value={setToast}>
            {children}
            {toast && (
                <Animated.View entering={FadeInDown.duration(ENTER_MS)} style={[styles.place, { bottom }]}>
                    <Toast {...toast} onPress={() => setToast(null)} />
                </Animated.View>
            )}
        </ToastContext>
    );
}

function Toast({ tone = 'info', title, message, onPress }) {
    const { color, icon: Icon } = TONES[tone];
    return (
        <Pressable role="alert" style={styles.toast} onPress={onPress}>
            <View style={[styles.stripe, { backgroundColor: color }]} />
            <Icon size={20} color={color} />
            <View style={styles.text}>
                <AppText preset="button">{title}</AppText>
                {Boolean(message) && (
                    <AppText preset="secondary" color={COLORS.secondary}>
                        {message}
                    </AppText>
                )}
            </View>
        </Pressable>
    );
}

const styles = StyleSheet.create({
    place: { position: 'absolute', alignSelf: 'center', width: '100%', maxWidth: 480, paddingHorizontal: GUTTER },
    toast: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 12,
        overflow: 'hidden',
        borderRadius: 18,
        borderWidth: 1,
        borderColor: COLORS.border,
        backgroundColor: COLORS.raised,
        boxShadow: `0 8px 24px ${COLORS.scrim}`,
    },
    stripe: { width: 4, alignSelf: 'stretch' },
    text: { flex: 1, paddingVertical: 14, paddingEnd: 16, gap: 2 },
});
