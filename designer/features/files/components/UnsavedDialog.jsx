import { useStore } from 'zustand';
import Button from '../../../components/Button';
import Dialog from '../../../components/Dialog';
import useProject from '../../../hooks/useProject';
import { hasUnsavedWork, projectStore } from '../../../services/projectStore';
import { saveProject } from '../services/saveProject';

const BEFORE_SAVING = {
    title: 'Save your changes first?',
    state: 'has changes that are in no file.',
    proceed: 'Discard changes',
    save: 'Save',
};

const AFTER_SAVING = {
    title: 'Do you have the file?',
    state: 'should be in your downloads.',
    proceed: 'Continue',
    save: 'Save again',
};

export default function UnsavedDialog({ onProceed, onClose }) {
    const name = useProject((project) => project.name);
    const isUnsaved = useStore(projectStore, hasUnsavedWork);
    const words = isUnsaved ? BEFORE_SAVING : AFTER_SAVING;

    function handleProceed() {
        onClose();
        onProceed();
    }

    return (
        <Dialog
            title={words.title}
            onClose={onClose}
            actions={
                <>
                    <Button label="Cancel" onClick={onClose} />
                    <Button label={words.proceed} variant={isUnsaved ? 'danger' : 'primary'} onClick={handleProceed} />
                    <Button label={words.save} variant={isUnsaved ? 'primary' : 'secondary'} onClick={saveProject} />
                </>
            }
        >
            <p className="secondary">
                “{name}” {words.state} Another project takes its place in this browser.
            </p>
        </Dialog>
    );
}
