import { useRouter } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';
import IconButton from '../../../components/IconButton';

/** Opens a connection's Alarm List. `count` is its unacknowledged alarms. */
export default function AlarmBell({ connectionId, count = 0 }) {
    const { t } = useTranslation('runner');
    const router = useRouter();
    return (
        <IconButton
            icon={Bell}
            label={count > 0 ? t('bell.unacknowledged', { amount: count }) : t('bell.quiet')}
            badge={count}
            onPress={() => router.navigate(`/alarm-list/${connectionId}`)}
        />
    );
}
