import { selectionAsync } from 'expo-haptics';
import { Pressable, StyleSheet, View } from 'react-native';
import { COLORS } from '../constants/colors';
import { FONTS } from '../utils/textPresets';
import AppText from './AppText';

/** `options` are `{ value, label }`. */
export default function SegmentedTabs({ options, value, onChange, style }) {
    function handleSelect(option) {
        selectionAsync();
        onChange(option.value);
    }

    return (
        <View role="tablist" style={[styles.track, style]}>
            {options.map((option) => {
                const isSelected = option.value === value;
                return (
                    <Pressable
                        key={option.value}
                        role="tab"
                        aria-selected={isSelected}
                        style={({ pressed }) => [styles.target, pressed && styles.pressed]}
                        onPress={() => handleSelect(option)}
                    >
                        <View style={[styles.segment, isSelected && styles.selected]}>
                            <AppText color={isSelected ? COLORS.onAccent : COLORS.secondary} style={styles.label}>
                                {option.label}
                            </AppText>
                        </View>
                    </Pressable>
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    track: { flexDirection: 'row', borderRadius: 24, backgroundColor: COLORS.track },
    target: { flex: 1, padding: 4 },
    segment: { flexGrow: 1, minHeight: 40, paddingHorizontal: 8, borderRadius: 20, justifyContent: 'center' },
    selected: { backgroundColor: COLORS.accent },
    label: { fontFamily: FONTS.semibold, textAlign: 'center' },
    pressed: { opacity: 0.7 },
});
