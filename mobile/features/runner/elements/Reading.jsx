import { StyleSheet, View } from 'react-native';
import { COLORS } from '../../../constants/colors';
import { FONTS } from '../../../utils/textPresets';
import FixedText from './FixedText';
import { fitNumber, UNIT_GAP_EM } from './textFit';

/** A large number and its small unit, no wider than `width`. */
export default function Reading({ text, unit, color, width, maxSize, maxUnitSize = 18 }) {
    const fit = fitNumber(text, unit, { width, maxSize, maxUnitSize });
    return (
        <View style={[styles.reading, { gap: fit.unitSize * UNIT_GAP_EM }]}>
            <FixedText size={fit.size} font={FONTS.semibold} color={color} style={styles.number}>
                {fit.text}
            </FixedText>
            {Boolean(fit.unit) && (
                <FixedText size={fit.unitSize} color={COLORS.secondary}>
                    {fit.unit}
                </FixedText>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    reading: { flexDirection: 'row', alignItems: 'baseline' },
    number: { flexShrink: 0, fontVariant: ['tabular-nums'] },
});
