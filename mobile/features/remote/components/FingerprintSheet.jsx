import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import Banner from '../../../components/Banner';
import Button from '../../../components/Button';
import Columns from '../../../components/Columns';
import Sheet from '../../../components/Sheet';
import { COLORS } from '../../../constants/colors';
import useAccount from '../../account/hooks/useAccount';
import FingerprintGrid from './FingerprintGrid';

export default function FingerprintSheet({ fingerprint, hasChanged = false, onConfirm, onClose }) {
    const { t } = useTranslation('remote');
    const listed = useAccount().profile?.gateways.find((gateway) => gateway.fingerprint === fingerprint);
    return (
        <Sheet title={t('fingerprint.question')} onClose={onClose}>
            {hasChanged && (
                <Banner tone="warning" title={t('fingerprint.changed')} message={t('fingerprint.changedHint')} />
            )}
            <AppText color={COLORS.secondary}>{t('fingerprint.compare')}</AppText>
            <FingerprintGrid fingerprint={fingerprint} />
            {listed && <Banner message={t('fingerprint.listed', { name: listed.name })} />}
            <Columns>
                <Button label={t('common:cancel')} variant="secondary" onPress={onClose} />
                <Button
                    label={t('fingerprint.confirm')}
                    variant={hasChanged ? 'danger' : 'primary'}
                    onPress={onConfirm}
                />
            </Columns>
        </Sheet>
    );
}
