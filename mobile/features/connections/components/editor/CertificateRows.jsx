import FileKey from 'lucide-react-native/icons/file-key';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldQuestionMark from 'lucide-react-native/icons/shield-question-mark';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Banner from '../../../../components/Banner';
import Card from '../../../../components/Card';
import SettingsRow from '../../../../components/SettingsRow';
import useAction from '../../../../hooks/useAction';
import useRuntime from '../../../../hooks/useRuntime';
import { needsServerCertificate } from '../../utils/directForm';
import Fingerprint from './Fingerprint';

/** The server's certificate as it is pinned, and our own as a file: an S7-1500 trusts only one imported in TIA Portal. */
export default function CertificateRows() {
    const { t } = useTranslation('connections', { keyPrefix: 'certificates' });
    const { services, deviceLogins } = useRuntime();
    const values = useWatch();
    const pinned = values.options.serverFingerprint;
    const [ownThumbprint, setOwnThumbprint] = useState(null);

    const sharing = useAction(async () => {
        const { certificate, thumbprint } = await deviceLogins.loadIdentity();
        setOwnThumbprint(thumbprint);
        await services.files.share({
            name: 'lineside-client.pem',
            mimeType: 'application/x-pem-file',
            text: certificate,
        });
    });

    return (
        <Card title={t('title')} style={styles.card}>
            {needsServerCertificate(values) && (
                <>
                    <SettingsRow
                        icon={pinned ? ShieldCheck : ShieldQuestionMark}
                        title={t('server')}
                        hint={t(pinned ? 'confirmed' : 'unconfirmed')}
                    />
                    {Boolean(pinned) && <Fingerprint label={t('fingerprint')} hex={pinned} />}
                </>
            )}
            <SettingsRow icon={FileKey} title={t('own')} hint={t('ownHint')} onPress={sharing.run} />
            {ownThumbprint && (
                <View style={styles.last}>
                    <Fingerprint label={t('thumbprint')} hex={ownThumbprint} />
                </View>
            )}
            {sharing.error && <Banner tone="error" title={t('shareFailed')} style={styles.last} />}
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { paddingVertical: 2, gap: 0 },
    last: { marginBottom: 16 },
});
