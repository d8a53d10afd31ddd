import ConnectionsScreen from '../../features/connections/components/ConnectionsScreen';

export default function ConnectionsRoute() {
    return <ConnectionsScreen />;
}
