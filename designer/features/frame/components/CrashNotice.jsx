import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect } from 'react';
import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';
import { projectStore } from '../../../services/projectStore';
import { resetView } from '../../../services/viewStore';
import { startNewProject } from '../../files/services/fileCommands';
import { saveProject } from '../../files/services/saveProject';

export default function CrashNotice({ error, resetErrorBoundary }) {
    useEffect(() => projectStore.subscribe(resetErrorBoundary), [resetErrorBoundary]);

    function handleBack() {
        resetView();
        resetErrorBoundary();
    }

    return (
        <EmptyState
            icon={TriangleAlert}
            title="This page could not be drawn"
            hint={`Your work is kept. The cause: ${error.message}`}
        >
            <Button label="Back to the start" variant="primary" onClick={handleBack} />
            <Button label="Save a file" onClick={saveProject} />
            <Button label="New project" onClick={startNewProject} />
        </EmptyState>
    );
}
