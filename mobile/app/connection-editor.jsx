import { useLocalSearchParams } from 'expo-router';
import ConnectionEditor from '../features/connections/components/editor/ConnectionEditor';

export default function ConnectionEditorRoute() {
    const { connectionId, mode, ...linkFields } = useLocalSearchParams();
    return <ConnectionEditor connectionId={connectionId} mode={mode} linkFields={linkFields} />;
}
