import { useRouter } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import SettingsRow from '../../../components/SettingsRow';
import SettingsSection from '../../settings/components/SettingsSection';

/** Each opens the editor filled in, as the gateway's QR code would. The server does not know a gateway's host. */
export default function GatewayOffers({ gateways }) {
    const { t } = useTranslation('remote');
    const router = useRouter();

    function handleAdd({ name, relayId, fingerprint, isPro }) {
        const params = { mode: 'remote', fingerprint, relayId: isPro ? relayId : '', name };
        router.navigate({ pathname: '/connection-editor', params });
    }

    return (
        <SettingsSection title={t('offers.title')}>
            {gateways.map((gateway) => (
                <SettingsRow
                    key={gateway.fingerprint}
                    icon={Plus}
                    title={gateway.name}
                    hint={t('offers.hint', { role: t(`roles.${gateway.role}`) })}
                    onPress={() => handleAdd(gateway)}
                />
            ))}
        </SettingsSection>
    );
}
