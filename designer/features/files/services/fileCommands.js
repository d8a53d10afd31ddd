import { createStore } from 'zustand';
import { pickFile } from '../../../services/files';
import { currentProject, hasUnsavedWork, loadProject, projectStore } from '../../../services/projectStore';
import { goTo } from '../../../services/viewStore';
import { newProject } from '../../../utils/newItems';
import { problemsOf } from '../../problems/utils/problemsOf';
import { readDraft } from '../utils/projectFiles';
import { saveProject } from './saveProject';

/** The question or report that a command has put up, as `{ kind, …props }`, or null. */
export const fileDialogStore = createStore(() => null);

function showDialog(dialog) {
    fileDialogStore.setState(dialog, true);
}

export function closeFileDialog() {
    showDialog(null);
}

function askBeforeReplacing(replace) {
    if (hasUnsavedWork() || projectStore.getState().isDownloaded) {
        showDialog({ kind: 'unsaved', onProceed: replace });
    } else {
        replace();
    }
}

function loadFile(name, { project, repairs, wasChanged }) {
    const isIntact = !wasChanged && repairs.length === 0;
    loadProject(project, { isSaved: isIntact });
    goTo({ page: 'screens' });
    if (!isIntact || problemsOf(project).length > 0) {
        showDialog({ kind: 'opened', name, repairs, wasChanged });
    }
}

export function startNewProject() {
    askBeforeReplacing(() => loadProject(newProject(), { isSaved: true }));
}

export async function openProject() {
    const file = await pickFile('.json');
    if (!file) {
        return;
    }
    try {
        const draft = await readDraft(file);
        askBeforeReplacing(() => loadFile(file.name, draft));
    } catch (error) {
        showDialog({ kind: 'refused', name: file.name, reason: error.message });
    }
}

export function showProblems() {
    showDialog({ kind: 'problems' });
}

export function saveOrShowProblems() {
    if (problemsOf(currentProject()).length > 0) {
        showProblems();
    } else {
        saveProject();
    }
}
