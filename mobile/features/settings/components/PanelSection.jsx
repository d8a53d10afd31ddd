import { useRouter } from 'expo-router';
import Tablet from 'lucide-react-native/icons/tablet';
import { useTranslation } from 'react-i18next';
import SettingsRow from '../../../components/SettingsRow';
import SettingsSection from './SettingsSection';

export default function PanelSection() {
    const { t } = useTranslation('settings');
    const router = useRouter();
    return (
        <SettingsSection title={t('panel.section')}>
            <SettingsRow
                icon={Tablet}
                title={t('panel.title')}
                hint={t('panel.hint')}
                onPress={() => router.navigate('/panel-settings')}
            />
        </SettingsSection>
    );
}
