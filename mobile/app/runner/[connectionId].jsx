import { useLocalSearchParams } from 'expo-router';
import Runner from '../../features/runner/components/Runner';

export default function RunnerRoute() {
    const { connectionId } = useLocalSearchParams();
    return <Runner connectionId={connectionId} />;
}
