import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import IconButton from '../../../components/IconButton';
import useAction from '../../../hooks/useAction';
import useRuntime from '../../../hooks/useRuntime';
import useToast from '../../../hooks/useToast';
import useIsLocked from '../../kiosk/hooks/useIsLocked';
import { alarmsCsv, spreadsheetTime } from '../utils/alarmsCsv';

/** Shares events as a CSV file named after `subject`. A locked panel has none: the share sheet leads out of the app. */
export default function ShareHistoryButton({ events, subject }) {
    const { t, i18n } = useTranslation('alarms');
    const { connections, services } = useRuntime();
    const showToast = useToast();
    const isLocked = useIsLocked();

    const share = useAction(async () => {
        const nameOf = (connectionId) => connections.get(connectionId).name;
        const [date] = spreadsheetTime(services.platform.clock.wallNow()).split(' ');
        try {
            await services.files.share({
                name: `${t('share.fileName', { subject, date })}.csv`,
                mimeType: 'text/csv',
                text: alarmsCsv(events, { nameOf, t, locale: i18n.language }),
            });
        } catch {
            showToast({ tone: 'error', title: t('common:shareFailed') });
        }
    });

    if (isLocked || events.length === 0) {
        return null;
    }
    return <IconButton icon={Share} label={t('share.label')} disabled={share.isBusy} onPress={share.run} />;
}
