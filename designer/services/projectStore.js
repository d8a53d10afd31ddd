import { limitProblems } from '@lineside/core/project/validateProject.js';
import { temporal } from 'zundo';
import { createStore } from 'zustand';
import { newProject } from '../utils/newItems';
import { resetView, showToast, viewStore } from './viewStore';

const UNDO_STEPS = 200;

/**
 * `project` has the file's shape, but is a draft: optional fields may be absent, and a number field may hold the text
 * that was typed. `editedIn` is the view in which it was last changed, and `saved` is the project that a file holds.
 * `isDownloaded` says that this file was a download, which the person may have cancelled without the page being told.
 */
export const projectStore = createStore(
    temporal(
        () => {
            const project = newProject();
            return { project, editedIn: null, saved: project, isDownloaded: false };
        },
        {
            limit: UNDO_STEPS,
            partialize: ({ project, editedIn }) => ({ project, editedIn }),
            equality: (before, after) => before.project === after.project,
        },
    ),
);

let runningStep = null;
let lastStep = null;

function history() {
    return projectStore.temporal.getState();
}

export function currentProject() {
    return projectStore.getState().project;
}

export function hasUnsavedWork({ project, saved } = projectStore.getState()) {
    return project !== saved;
}

/** Changes the project, as one undo step. Returns false, and says why, if a list would pass its limit. */
export function edit(change) {
    const project = change(currentProject());
    const [overflow] = limitProblems(project);
    if (overflow) {
        showToast({ tone: 'warning', title: `Too many ${overflow.path.at(-1)}`, message: overflow.error.message });
        return false;
    }
    if (runningStep !== null && runningStep === lastStep) {
        history().pause();
    }
    const { page, screenId, selectedIds } = viewStore.getState();
    projectStore.setState({ project, editedIn: { page, screenId, selectedIds } });
    history().resume();
    lastStep = runningStep;
    return true;
}

/** Edits that follow one another under the same `step`, such as the keystrokes in a field, are undone together. */
export function asPartOf(step, makeEdits) {
    runningStep = step;
    try {
        makeEdits();
    } finally {
        runningStep = null;
    }
}

// Undo and redo show the place of the change, so that nothing changes out of sight.

export function undo() {
    if (history().pastStates.length > 0) {
        viewStore.setState(projectStore.getState().editedIn);
        history().undo();
        lastStep = null;
    }
}

export function redo() {
    if (history().futureStates.length > 0) {
        history().redo();
        viewStore.setState(projectStore.getState().editedIn);
    }
}

export function markSaved(project) {
    projectStore.setState({ saved: project, isDownloaded: true });
}

/** Starts work on another project, with nothing to undo. */
export function loadProject(project, { isSaved, isDownloaded = false }) {
    projectStore.setState({ project, editedIn: null, saved: isSaved ? project : null, isDownloaded });
    history().clear();
    lastStep = null;
    resetView();
}
