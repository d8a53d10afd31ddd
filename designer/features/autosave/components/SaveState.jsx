import { useStore } from 'zustand';
import { hasUnsavedWork, projectStore } from '../../../services/projectStore';
import { sessionStore } from '../services/workSession';
import styles from './SaveState.module.css';

/** Says where changes are that no file holds. */
export default function SaveState() {
    const isUnsaved = useStore(projectStore, hasUnsavedWork);
    const isKept = useStore(sessionStore, (session) => session.isKept);
    return (
        isUnsaved && (
            <>
                Not in a file yet{' '}
                <span aria-busy={!isKept} className={styles.kept}>
                    · Kept in this browser
                </span>
            </>
        )
    );
}
