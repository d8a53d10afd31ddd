import { selectionAsync } from 'expo-haptics';
import { Pressable, StyleSheet, View } from 'react-native';
import { COLORS } from '../constants/colors';
import { TOUCH_TARGET } from '../constants/layout';
import { FONTS } from '../utils/textPresets';
import AppText from './AppText';

/** A filter or a choice. Its touch area is taller than its pill, so rows of chips need no gap between them. */
export default function Chip({ label, icon: Icon, isSelected = false, role = 'checkbox', onPress }) {
    const ink = isSelected ? COLORS.onAccent : COLORS.text;

    function handlePress() {
        selectionAsync();
        onPress();
    }

    return (
        <Pressable
            role={role}
            aria-label={label}
            aria-checked={isSelected}
            style={({ pressed }) => [styles.target, pressed && styles.pressed]}
            onPress={handlePress}
        >
            <View style={[styles.pill, isSelected && styles.selected]}>
                {Icon && <Icon size={15} color={ink} />}
                <AppText preset="secondary" color={ink} numberOfLines={1} style={styles.label}>
                    {label}
                </AppText>
            </View>
        </Pressable>
    );
}

const styles = StyleSheet.create({
    target: { minHeight: TOUCH_TARGET, maxWidth: '100%', paddingVertical: 4, justifyContent: 'center' },
    pill: {
        minHeight: 40,
        paddingHorizontal: 16,
        borderRadius: 999,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 6,
        backgroundColor: COLORS.strongFill,
    },
    selected: { backgroundColor: COLORS.accent },
    label: { flexShrink: 1, fontFamily: FONTS.medium },
    pressed: { opacity: 0.7 },
});
