import { downloadFile } from '../../../services/files';
import { currentProject, markSaved } from '../../../services/projectStore';
import { showToast } from '../../../services/viewStore';
import { problemsOf } from '../../problems/utils/problemsOf';
import { finishedFileOf, unfinishedFileOf } from '../utils/projectFiles';

const NEXT_STEPS = {
    finished: 'Copy it to the phone and import it there, or install it on a gateway.',
    unfinished: 'Open it here to carry on. It cannot be installed while it has problems.',
};

/** Downloads the project, as an unfinished copy if it has problems. Resolves with whether it was saved. */
export async function saveProject() {
    const project = currentProject();
    try {
        const isFinished = problemsOf(project).length === 0;
        const file = await (isFinished ? finishedFileOf(project) : unfinishedFileOf(project));
        downloadFile(file);
        markSaved(project);
        showToast({
            tone: 'good',
            title: `Saved ${file.name}`,
            message: isFinished ? NEXT_STEPS.finished : NEXT_STEPS.unfinished,
        });
        return true;
    } catch (error) {
        showToast({ tone: 'error', title: 'The project was not saved', message: error.message });
        return false;
    }
}
