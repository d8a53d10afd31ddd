import { StyleSheet } from 'react-native';
import AppText from '../../../components/AppText';
import { RECOVERY_CODE_DIGITS } from '../services/secrets';

/** The code in groups of four, with a dot for each digit that is still to come. */
export default function RecoveryCode({ digits }) {
    return (
        <AppText
            preset="mono"
            aria-label={[...digits].join(' ')}
            numberOfLines={1}
            adjustsFontSizeToFit
            style={styles.code}
        >
            {digits.padEnd(RECOVERY_CODE_DIGITS, '·').match(/.{4}/g).join(' ')}
        </AppText>
    );
}

const styles = StyleSheet.create({
    code: { fontSize: 28, lineHeight: 44, letterSpacing: 1, textAlign: 'center' },
});
