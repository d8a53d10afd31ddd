import { useEffect, useState } from 'react';
import { AccessibilityInfo, Pressable, StyleSheet, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLORS } from '../constants/colors';
import { GUTTER, TAB_BAR_HEIGHT, TAB_BAR_MARGIN } from '../constants/layout';
import { TONES } from '../constants/tones';
import useTimeout from '../hooks/useTimeout';
import { ToastContext } from '../hooks/useToast';
import AboveOverlays from './AboveOverlays';
import AppText from './AppText';

const SHOWN_MS = 6000;
// A tap meant for a toast that has only just faded must not reach the control beneath it.
const SHIELDS_MS = 500;
const ENTER_MS = 200;
const BELOW_HEADER = 66;

/**
 * Shows what `useToast()` is given, one toast at a time, above where a tab bar or a page's buttons would be. Over a
 * sheet it shows at the top, clear of the sheet's keys.
 */
export default function ToastProvider({ children }) {
    const [toast, setToast] = useState(null);
    const [fadedToast, setFadedToast] = useState(null);
    const { top, bottom } = useSafeAreaInsets();
    const handleDismiss = () => setToast(null);

    useTimeout(() => setFadedToast(toast), SHOWN_MS, toast);
    useTimeout(handleDismiss, SHOWN_MS + SHIELDS_MS, toast);
    useEffect(() => {
        if (toast) {
            AccessibilityInfo.announceForAccessibility([toast.title, toast.message].filter(Boolean).join('. '));
        }
    }, [toast]);

    const toastAt = (place) =>
        toast && (
            <Animated.View entering={FadeInDown.duration(ENTER_MS)} style={[styles.place, place]}>
                <Toast {...toast} hasFaded={toast === fadedToast} onPress={handleDismiss} />
            </Animated.View>
        );

    return (
        <ToastContext value={setToast}>
            <AboveOverlays notice={toastAt({ top: top + BELOW_HEADER })}>{children}</AboveOverlays>
            {toastAt({ bottom: bottom + TAB_BAR_HEIGHT + 2 * TAB_BAR_MARGIN })}
        </ToastContext>
    );
}

function Toast({ tone = 'info', title, message, hasFaded, onPress }) {
    const { color, icon: Icon } = TONES[tone];
    return (
        <Pressable role="alert" style={[styles.toast, hasFaded && styles.faded]} onPress={onPress}>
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
    faded: { opacity: 0 },
    stripe: { width: 4, alignSelf: 'stretch' },
    text: { flex: 1, paddingVertical: 14, paddingEnd: 16, gap: 2 },
});
