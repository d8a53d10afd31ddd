import { Redirect, useLocalSearchParams } from 'expo-router';
import ConnectionAlarmsScreen from '../../features/alarms/components/ConnectionAlarmsScreen';
import useConnection from '../../features/connections/hooks/useConnection';

export default function AlarmListRoute() {
    const connection = useConnection(useLocalSearchParams().connectionId);
    return connection ? (
        <ConnectionAlarmsScreen key={connection.id} connection={connection} />
    ) : (
        <Redirect href="/alarms" />
    );
}
