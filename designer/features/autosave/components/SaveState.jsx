import { useStore } from 'zustand';
import { hasUnsavedWork, projectStore } from '../../../services/projectStore';
import { sessionStore } from '../services/workSession';

/** Says where changes are that no file holds. */
export default function SaveState() {
    const isUnsaved = useStore(projectStore, hasUnsavedWork);
    const isKept = useStore(sessionStore, (session) => session.isKept);
    return isUnsaved && (isKept ? 'Not in a file yet · Kept in this browser' : 'Not in a file yet');
}
