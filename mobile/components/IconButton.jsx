import { Pressable, StyleSheet } from 'react-native';
import { COLORS } from '../constants/colors';
import { TOUCH_TARGET } from '../constants/layout';
import CountBadge from './CountBadge';

const FILLS = { primary: COLORS.accent, secondary: COLORS.strongFill, plain: 'transparent' };

/** A round button. `label` is what a screen reader says. */
export default function IconButton({
    icon: Icon,
    label,
    variant = 'secondary',
    color = COLORS.text,
    badge,
    badgeColor,
    disabled = false,
    style,
    ...pressableProps
}) {
    return (
        <Pressable
            role="button"
            aria-label={label}
            disabled={disabled}
            style={({ pressed }) => [
                styles.button,
                { backgroundColor: FILLS[variant] },
                pressed && styles.pressed,
                disabled && styles.disabled,
                style,
            ]}
            {...pressableProps}
        >
            <Icon size={22} color={color} />
            <CountBadge count={badge} color={badgeColor} />
        </Pressable>
    );
}

const styles = StyleSheet.create({
    button: {
        width: TOUCH_TARGET,
        height: TOUCH_TARGET,
        borderRadius: TOUCH_TARGET / 2,
        alignItems: 'center',
        justifyContent: 'center',
    },
    pressed: { opacity: 0.6 },
    disabled: { opacity: 0.4 },
});
