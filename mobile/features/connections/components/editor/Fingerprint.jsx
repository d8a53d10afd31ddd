import { StyleSheet, View } from 'react-native';
import AppText from '../../../../components/AppText';
import { COLORS } from '../../../../constants/colors';

/** A hash in groups of four, to compare by eye. */
export default function Fingerprint({ label, hex }) {
    return (
        <View style={styles.fingerprint}>
            <AppText preset="caption" color={COLORS.secondary}>
                {label}
            </AppText>
            <AppText preset="mono" selectable style={styles.digits}>
                {hex
                    .toUpperCase()
                    .match(/.{1,4}/g)
                    .join(' ')}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    fingerprint: { gap: 4 },
    // Eight groups to a line.
    digits: { maxWidth: 330, lineHeight: 20 },
});
