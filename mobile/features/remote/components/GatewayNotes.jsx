import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import { COLORS } from '../../../constants/colors';
import { lostDevicesOf } from '../utils/gatewayStatus';

/** On a connection's card: what "Online" alone would hide. */
export default function GatewayNotes({ status }) {
    const { t } = useTranslation('remote');
    const names = lostDevicesOf(status);
    const notes = [
        status.warning && t('wrongHost'),
        status.readOnlyReason?.code === 'projectChanged' && t('errors:projectChanged'),
        names && t('lostDevices', { names }),
    ];
    return notes.filter(Boolean).map((note) => (
        <AppText key={note} preset="secondary" color={COLORS.warning}>
            {note}
        </AppText>
    ));
}
