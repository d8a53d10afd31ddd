import { formatFingerprint } from '@lineside/core/remote/fingerprint.js';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import { COLORS } from '../../../constants/colors';

/** Four rows of four groups, as on the gateway's Manager page. */
export default function FingerprintGrid({ fingerprint, style }) {
    return (
        <View style={[styles.well, style]}>
            <AppText preset="mono" selectable maxFontSizeMultiplier={1.2} style={styles.digits}>
                {fingerprint.match(/.{16}/g).map(formatFingerprint).join('\n')}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    well: { paddingVertical: 14, borderRadius: 16, alignItems: 'center', backgroundColor: COLORS.softFill },
    digits: { fontSize: 18, lineHeight: 30, letterSpacing: 1 },
});
