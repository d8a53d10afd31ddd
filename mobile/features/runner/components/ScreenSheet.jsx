import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import SettingsRow from '../../../components/SettingsRow';
import Sheet from '../../../components/Sheet';

export default function ScreenSheet({ screens, screenId, onOpenScreen, onClose }) {
    const { t } = useTranslation('runner');

    function handleChoose(id) {
        onOpenScreen(id);
        onClose();
    }

    return (
        <Sheet title={t('screens.all')} onClose={onClose}>
            <View>
                {screens.map(({ id, name }) => (
                    <SettingsRow
                        key={id}
                        icon={LayoutDashboard}
                        title={name}
                        hint={id === screenId ? t('screens.open') : undefined}
                        onPress={() => handleChoose(id)}
                    />
                ))}
            </View>
        </Sheet>
    );
}
