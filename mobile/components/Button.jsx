import { ActivityIndicator, Pressable, StyleSheet } from 'react-native';
import { COLORS } from '../constants/colors';
import { MAX_TEXT_SCALE } from '../utils/textPresets';
import AppText from './AppText';

const VARIANTS = {
    primary: { fill: COLORS.accent, ink: COLORS.onAccent },
    secondary: { fill: COLORS.strongFill, ink: COLORS.text },
    danger: { fill: COLORS.error, ink: COLORS.onStatus },
    plain: { fill: 'transparent', ink: COLORS.accentText },
};

export default function Button({
    label,
    icon: Icon,
    variant = 'primary',
    isBusy = false,
    disabled = false,
    maxFontSizeMultiplier = MAX_TEXT_SCALE,
    style,
    ...pressableProps
}) {
    const { fill, ink } = VARIANTS[variant];
    return (
        <Pressable
            role="button"
            aria-label={label}
            aria-busy={isBusy}
            disabled={disabled || isBusy}
            style={({ pressed }) => [
                styles.button,
                { backgroundColor: fill },
                pressed && styles.pressed,
                disabled && styles.disabled,
                style,
            ]}
            {...pressableProps}
        >
            {isBusy && <ActivityIndicator size="small" color={ink} />}
            {Icon && !isBusy && <Icon size={20} color={ink} />}
            <AppText preset="button" color={ink} maxFontSizeMultiplier={maxFontSizeMultiplier} style={styles.label}>
                {label}
            </AppText>
        </Pressable>
    );
}

const styles = StyleSheet.create({
    button: {
        minHeight: 52,
        paddingHorizontal: 14,
        paddingVertical: 8,
        borderRadius: 14,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: 8,
    },
    label: { flexShrink: 1, textAlign: 'center' },
    pressed: { opacity: 0.7 },
    disabled: { opacity: 0.4 },
});
