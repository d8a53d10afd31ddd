import { useTranslation } from 'react-i18next';
import useRuntime from '../../../hooks/useRuntime';
import useLink from '../../connections/hooks/useLink';
import useLinkStatus from '../../connections/hooks/useLinkStatus';

/** What a person can do for a link that is not online: cut its backoff short, or start one that waits for them. */
export default function useReconnect(connectionId) {
    const { t } = useTranslation('runner');
    const { links } = useRuntime();
    const link = useLink(connectionId);
    const { state, error } = useLinkStatus(connectionId);
    if (state === 'offline' || error?.needsPerson) {
        return { isRetrying: false, label: t('status.reconnect'), run: () => links.reconnect(connectionId) };
    }
    return { isRetrying: true, label: t('status.tryNow'), run: () => link.retryNow() };
}
