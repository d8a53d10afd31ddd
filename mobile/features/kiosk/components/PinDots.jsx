import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { COLORS } from '../../../constants/colors';
import { PIN_DIGITS } from '../services/secrets';

/** A dot for each digit typed. The empty ones show the shortest PIN, and so give nothing away. */
export default function PinDots({ digits }) {
    const { t } = useTranslation('kiosk');
    return (
        <View accessible aria-label={t('digitsTyped', { count: digits.length })} style={styles.dots}>
            {Array.from({ length: Math.max(PIN_DIGITS.min, digits.length) }, (_, index) => (
                <View key={index} style={[styles.dot, index < digits.length && styles.filled]} />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    dots: { height: 44, flexDirection: 'row', alignItems: 'center', gap: 16 },
    dot: { width: 16, height: 16, borderRadius: 8, borderWidth: 1.5, borderColor: COLORS.sectionLabel },
    filled: { borderColor: COLORS.accentText, backgroundColor: COLORS.accentText },
});
