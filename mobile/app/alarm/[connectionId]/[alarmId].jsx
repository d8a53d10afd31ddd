import { Redirect, useLocalSearchParams } from 'expo-router';
import AlarmDetail from '../../../features/alarms/components/AlarmDetail';
import useConnection from '../../../features/connections/hooks/useConnection';

export default function AlarmDetailRoute() {
    const { connectionId, alarmId } = useLocalSearchParams();
    const connection = useConnection(connectionId);
    return connection ? (
        <AlarmDetail key={alarmId} connection={connection} alarmId={alarmId} />
    ) : (
        <Redirect href="/alarms" />
    );
}
