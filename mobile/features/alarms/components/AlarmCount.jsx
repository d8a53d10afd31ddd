import BellRing from 'lucide-react-native/icons/bell-ring';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import { faded } from '../../../constants/colors';
import { FONTS } from '../../../utils/textPresets';
import useUnacknowledged from '../hooks/useUnacknowledged';

/** A connection's unacknowledged alarms, for its card. */
export default function AlarmCount({ connectionId }) {
    const { t } = useTranslation('alarms');
    const { count, color } = useUnacknowledged(connectionId);
    if (count === 0) {
        return null;
    }
    return (
        <View style={[styles.strip, { backgroundColor: faded(color, 0.14) }]}>
            <BellRing size={18} color={color} />
            <AppText preset="secondary" style={styles.text}>
                {t('unacknowledged', { count })}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    strip: { padding: 12, borderRadius: 12, flexDirection: 'row', alignItems: 'center', gap: 10 },
    text: { flex: 1, fontFamily: FONTS.semibold },
});
