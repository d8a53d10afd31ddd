import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Banner from '../../../components/Banner';
import SettingsRow from '../../../components/SettingsRow';
import useServices from '../../../hooks/useServices';
import PushSection from '../../push/components/PushSection';
import useNotificationPermission from '../hooks/useNotificationPermission';
import SettingsSection from './SettingsSection';

export default function NotificationsSection() {
    const { t } = useTranslation('settings');
    const { notifications } = useServices();
    const { permission, request } = useNotificationPermission();
    const isDenied = permission === 'denied';
    const handleOpenSystemSettings = () => notifications.openSystemSettings();

    return (
        <View style={styles.section}>
            <SettingsSection title={t('notifications.section')}>
                <SettingsRow
                    icon={isDenied ? BellOff : BellRing}
                    title={t('notifications.permission')}
                    hint={permission && t(`notifications.${permission}`)}
                    onPress={permission === 'undetermined' ? request : handleOpenSystemSettings}
                />
            </SettingsSection>
            {isDenied && (
                <Banner
                    tone="warning"
                    title={t('notifications.offTitle')}
                    message={t('notifications.offMessage')}
                    actionLabel={t('notifications.openSystemSettings')}
                    onAction={handleOpenSystemSettings}
                />
            )}
            <PushSection permission={permission} onRequestPermission={request} />
        </View>
    );
}

const styles = StyleSheet.create({
    section: { gap: 10 },
});
