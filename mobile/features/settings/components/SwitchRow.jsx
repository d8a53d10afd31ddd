import SettingsRow from '../../../components/SettingsRow';
import Toggle from '../../../components/Toggle';

export default function SwitchRow({ icon, title, hint, ...toggleProps }) {
    return (
        <SettingsRow icon={icon} title={title} hint={hint}>
            <Toggle label={title} {...toggleProps} />
        </SettingsRow>
    );
}
