import { useTranslation } from 'react-i18next';
import useConnection from '../../connections/hooks/useConnection';
import { alarmText } from '../utils/alarmWords';

/** What the banner shows of the `news`, and what a screen reader says of it. Null without news. */
export default function useNewsWords(news) {
    const { t } = useTranslation('alarms');
    const [event] = news;
    const connectionName = useConnection(event?.connectionId)?.name;
    if (!event) {
        return null;
    }
    const text = alarmText(event, t);
    const others = news.length > 1 && t('andMore', { count: news.length - 1 });
    const spoken = [t(`banner.${event.severity}`), text, connectionName, others].filter(Boolean).join('. ');
    return { text, connectionName, others, spoken };
}
