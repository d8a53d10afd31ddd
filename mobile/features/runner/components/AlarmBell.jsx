import { useRouter } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';
import IconButton from '../../../components/IconButton';
import useUnacknowledged from '../../alarms/hooks/useUnacknowledged';

/** Counts a connection's unacknowledged alarms, and opens its Alarm List. */
export default function AlarmBell({ connectionId }) {
    const { t } = useTranslation('runner');
    const router = useRouter();
    const { count, color } = useUnacknowledged(connectionId);
    return (
        <IconButton
            icon={Bell}
            label={count > 0 ? t('bell.unacknowledged', { amount: count }) : t('bell.quiet')}
            badge={count}
            badgeColor={color}
            onPress={() => router.navigate(`/alarm-list/${connectionId}`)}
        />
    );
}
