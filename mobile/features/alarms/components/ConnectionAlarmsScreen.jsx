import { useTranslation } from 'react-i18next';
import Page from '../../../components/Page';
import useAlarms from '../hooks/useAlarms';
import AlarmList from './AlarmList';
import ConnectionHeader from './ConnectionHeader';
import ShareHistoryButton from './ShareHistoryButton';

export default function ConnectionAlarmsScreen({ connection }) {
    const { t } = useTranslation();
    const events = useAlarms(connection.id);
    const header = (
        <ConnectionHeader title={t('tabs.alarms')} connection={connection}>
            <ShareHistoryButton events={events} subject={connection.name} />
        </ConnectionHeader>
    );
    return (
        <Page header={header} scrolls={false} isWide>
            <AlarmList connections={[connection]} events={events} />
        </Page>
    );
}
