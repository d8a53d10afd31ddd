import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../../../components/AppText';
import Banner from '../../../../components/Banner';
import Button from '../../../../components/Button';
import Card from '../../../../components/Card';
import Columns from '../../../../components/Columns';
import Sheet from '../../../../components/Sheet';
import { COLORS } from '../../../../constants/colors';
import Fingerprint from './Fingerprint';

export default function CertificateSheet({ certificate, hasChanged, onTrust, onClose }) {
    const { t } = useTranslation('connections');
    return (
        <Sheet title={t('certificates.question')} onClose={onClose}>
            {hasChanged && (
                <Banner
                    tone="warning"
                    title={t('certificates.changedTitle')}
                    message={t('certificates.changedMessage')}
                />
            )}
            <AppText color={COLORS.secondary}>{t('certificates.compare')}</AppText>
            <Card>
                <View>
                    <AppText preset="caption" color={COLORS.secondary}>
                        {t('certificates.subject')}
                    </AppText>
                    <AppText numberOfLines={4}>{certificate.subject}</AppText>
                </View>
                <Fingerprint label={t('certificates.thumbprint')} hex={certificate.thumbprint} />
                <Fingerprint label={t('certificates.fingerprint')} hex={certificate.fingerprint} />
            </Card>
            <Columns>
                <Button label={t('common:cancel')} variant="secondary" onPress={onClose} />
                <Button label={t('certificates.trust')} variant={hasChanged ? 'danger' : 'primary'} onPress={onTrust} />
            </Columns>
        </Sheet>
    );
}
