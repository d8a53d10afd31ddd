import AllAlarmsScreen from '../../features/alarms/components/AllAlarmsScreen';

export default function AlarmsRoute() {
    return <AllAlarmsScreen />;
}
