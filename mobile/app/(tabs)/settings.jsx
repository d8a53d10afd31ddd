import SettingsScreen from '../../features/settings/components/SettingsScreen';

export default function SettingsRoute() {
    return <SettingsScreen />;
}
