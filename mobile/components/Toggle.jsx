import Check from 'lucide-react-native/icons/check';
import { ActivityIndicator, Pressable, StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { COLORS } from '../constants/colors';
import { TOUCH_TARGET } from '../constants/layout';

export const TOGGLE_ASPECT = 50 / 30;
const INSET = 2;
const SLIDE_MS = 160;

/**
 * An on/off switch. A null `value` is not known, and has no thumb. Without `onChange` it is only a picture, for a
 * larger control that takes the touch. `label` is what a screen reader says.
 */
export default function Toggle({
    value,
    label,
    color = COLORS.accent,
    height = 30,
    isBusy = false,
    disabled = false,
    onChange,
}) {
    const width = height * TOGGLE_ASPECT;
    const thumbSize = height - 2 * INSET;
    const thumb = { width: thumbSize, height: thumbSize, transform: [{ translateX: value ? width - height : 0 }] };
    const picture = (
        <View style={[styles.track, { width, height }, value && { backgroundColor: color }]}>
            {value !== null && (
                <Animated.View style={[styles.thumb, thumb]}>
                    {isBusy && <ActivityIndicator size="small" color={COLORS.accent} />}
                    {value && !isBusy && <Check size={thumbSize * 0.55} strokeWidth={3} color={COLORS.card} />}
                </Animated.View>
            )}
        </View>
    );
    if (!onChange) {
        return picture;
    }
    return (
        <Pressable
            role="switch"
            aria-label={label}
            aria-checked={value ?? 'mixed'}
            aria-busy={isBusy}
            disabled={disabled || isBusy}
            style={({ pressed }) => [styles.target, pressed && styles.pressed, disabled && styles.disabled]}
            onPress={() => onChange(!value)}
        >
            {picture}
        </Pressable>
    );
}

const styles = StyleSheet.create({
    target: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
    track: { padding: INSET, borderRadius: 999, backgroundColor: COLORS.strongFill },
    thumb: {
        borderRadius: 999,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: COLORS.text,
        transitionProperty: 'transform',
        transitionDuration: `${SLIDE_MS}ms`,
    },
    pressed: { opacity: 0.7 },
    disabled: { opacity: 0.4 },
});
