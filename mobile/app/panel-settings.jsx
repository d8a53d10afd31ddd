import PanelSettingsScreen from '../features/settings/components/PanelSettingsScreen';

export default function PanelSettingsRoute() {
    return <PanelSettingsScreen />;
}
