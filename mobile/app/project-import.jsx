import { Redirect, useLocalSearchParams } from 'expo-router';
import useConnection from '../features/connections/hooks/useConnection';
import ProjectImport from '../features/projects/components/ProjectImport';

export default function ProjectImportRoute() {
    const connection = useConnection(useLocalSearchParams().connectionId);
    return connection ? (
        <ProjectImport key={connection.id} connection={connection} />
    ) : (
        <Redirect href="/connections" />
    );
}
