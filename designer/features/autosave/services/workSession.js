import { createStore as openDatabase, getMany, setMany } from 'idb-keyval';
import { createStore } from 'zustand';
import { hasUnsavedWork, loadProject, projectStore } from '../../../services/projectStore';
import { viewStore } from '../../../services/viewStore';
import { Autosave } from './Autosave';

const NAME = 'lineside-designer';

/**
 * `phase` is 'waiting' for another tab, 'loading' or 'editing'. `isKept` tells whether the latest change is
 * stored, and `failure` why it could not be.
 */
export const sessionStore = createStore(() => ({ phase: 'waiting', isKept: true, failure: null }));

const database = openDatabase(NAME, 'work');
const storage = { getMany: (keys) => getMany(keys, database), setMany: (entries) => setMany(entries, database) };
const autosave = new Autosave(storage, (failure) => sessionStore.setState({ failure, isKept: autosave.isUpToDate }));
const otherTabs = new BroadcastChannel(NAME);

/** Asks the tab that has the work to hand it over. */
export function askForWork() {
    otherTabs.postMessage('hand over');
}

function wouldLoseWork() {
    return hasUnsavedWork() && !sessionStore.getState().isKept;
}

/** Loads the stored work and keeps every change to it. Returns the function that stops that. */
async function resumeWork() {
    try {
        const work = await autosave.load();
        if (work) {
            const { page, screenId } = viewStore.getState();
            loadProject(work.project, work);
            viewStore.setState({ page, screenId });
        }
    } catch (failure) {
        // Work that could not be read is not written over.
        sessionStore.setState({ failure, isKept: false });
        return () => sessionStore.setState({ failure: null, isKept: true });
    }
    return projectStore.subscribe((state) => {
        sessionStore.setState({ isKept: false });
        autosave.keep({ project: state.project, isSaved: !hasUnsavedWork(state), isDownloaded: state.isDownloaded });
    });
}

async function editUntilHandedOver() {
    sessionStore.setState({ phase: 'loading' });
    const stopKeeping = await resumeWork();
    sessionStore.setState({ phase: 'editing' });
    do {
        await new Promise((resolve) => otherTabs.addEventListener('message', resolve, { once: true }));
        await autosave.flush();
    } while (wouldLoseWork());
    stopKeeping();
    sessionStore.setState({ phase: 'waiting' });
}

/** One tab edits at a time. The others queue for its lock, which the browser frees if it closes or crashes. */
export async function runWorkSession() {
    window.addEventListener('beforeunload', (event) => {
        if (wouldLoseWork()) {
            event.preventDefault();
        }
    });
    while (true) {
        await navigator.locks.request(NAME, editUntilHandedOver);
    }
}
