import { useRouter } from 'expo-router';
import Hourglass from 'lucide-react-native/icons/hourglass';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import EmptyState from '../../../components/EmptyState';
import useErrorText from '../../../hooks/useErrorText';
import useLinkStatus from '../../connections/hooks/useLinkStatus';

/** A notification can be tapped before the link has brought its event, or after the history has dropped it. */
export default function MissingAlarm({ connectionId }) {
    const { t } = useTranslation('alarms');
    const router = useRouter();
    const errorText = useErrorText();
    const { hasCaughtUp = true, error } = useLinkStatus(connectionId);

    if (!hasCaughtUp) {
        const hint = error ? errorText(error) : t('missing.fetchingHint');
        return <EmptyState icon={Hourglass} title={t('missing.fetching')} hint={hint} />;
    }
    return (
        <EmptyState
            icon={SearchX}
            title={t('missing.gone')}
            hint={t('missing.goneHint')}
            actionLabel={t('missing.showList')}
            onAction={() => router.dismissTo(`/alarm-list/${connectionId}`)}
        />
    );
}
