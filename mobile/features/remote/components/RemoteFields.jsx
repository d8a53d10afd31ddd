import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldQuestionMark from 'lucide-react-native/icons/shield-question-mark';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Card from '../../../components/Card';
import FormField from '../../../components/FormField';
import SettingsRow from '../../../components/SettingsRow';
import AddressFields from '../../connections/components/editor/AddressFields';
import FingerprintGrid from './FingerprintGrid';

export default function RemoteFields() {
    const { t } = useTranslation('remote');
    const fingerprint = useWatch({ name: 'certFingerprint' });
    return (
        <>
            <Card title={t('editor.local')}>
                <AddressFields hostLabel={t('editor.host')} hostHint={t('editor.hostHint')} />
            </Card>
            <Card title={t('editor.away')}>
                <FormField
                    name="relayId"
                    label={t('relayId')}
                    hint={t('editor.relayIdHint')}
                    autoCapitalize="characters"
                    isMono
                />
            </Card>
            <Card style={styles.fingerprint}>
                <SettingsRow
                    icon={fingerprint ? ShieldCheck : ShieldQuestionMark}
                    title={t('fingerprint.title')}
                    hint={t(fingerprint ? 'fingerprint.confirmed' : 'fingerprint.unconfirmed')}
                />
                {Boolean(fingerprint) && <FingerprintGrid fingerprint={fingerprint} style={styles.grid} />}
            </Card>
        </>
    );
}

const styles = StyleSheet.create({
    fingerprint: { paddingVertical: 2, gap: 0 },
    grid: { marginBottom: 16 },
});
