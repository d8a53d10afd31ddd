import { StyleSheet, View } from 'react-native';
import { COLORS } from '../constants/colors';
import { FONTS } from '../utils/textPresets';
import AppText from './AppText';
import Chip from './Chip';

/** One choice among a few, as labelled chips. `options` are `{ value, label }`. */
export default function ChoiceField({ label, hint, hintColor = COLORS.secondary, options, value, onChange }) {
    return (
        <View style={styles.field}>
            <AppText style={styles.label}>{label}</AppText>
            <View role="radiogroup" aria-label={label} style={styles.chips}>
                {options.map((option) => (
                    <Chip
                        key={option.value}
                        role="radio"
                        label={option.label}
                        isSelected={option.value === value}
                        onPress={() => option.value !== value && onChange(option.value)}
                    />
                ))}
            </View>
            {Boolean(hint) && (
                <AppText preset="secondary" color={hintColor}>
                    {hint}
                </AppText>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    field: { gap: 2 },
    label: { fontFamily: FONTS.medium },
    chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
});
