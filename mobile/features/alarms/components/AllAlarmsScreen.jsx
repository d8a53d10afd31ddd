import { useTranslation } from 'react-i18next';
import Page from '../../../components/Page';
import PageHeader from '../../../components/PageHeader';
import useConnections from '../../connections/hooks/useConnections';
import useAlarms from '../hooks/useAlarms';
import AlarmList from './AlarmList';
import ShareHistoryButton from './ShareHistoryButton';

export default function AllAlarmsScreen() {
    const { t } = useTranslation('alarms');
    const connections = useConnections();
    const events = useAlarms();
    const header = (
        <PageHeader caption={t('list.allConnections')} title={t('common:tabs.alarms')}>
            <ShareHistoryButton events={events} subject={t('common:appName')} />
        </PageHeader>
    );
    return (
        <Page header={header} scrolls={false} isWide>
            <AlarmList connections={connections} events={events} />
        </Page>
    );
}
