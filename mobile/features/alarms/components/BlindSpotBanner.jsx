import EyeOff from 'lucide-react-native/icons/eye-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Banner from '../../../components/Banner';

export default function BlindSpotBanner({ blindSpots }) {
    const { t } = useTranslation('alarms');
    if (blindSpots.length === 0) {
        return null;
    }
    const lines = blindSpots.map(({ connection, reason, names }) =>
        t(`blindSpot.${reason}`, { name: connection.name, names }),
    );
    return (
        <Banner
            tone="warning"
            icon={EyeOff}
            title={t('blindSpot.title')}
            message={lines.join('\n')}
            style={styles.banner}
        />
    );
}

const styles = StyleSheet.create({
    banner: { marginBottom: 12 },
});
