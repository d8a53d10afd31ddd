import Button from '../../../components/Button';
import Dialog from '../../../components/Dialog';
import useProject from '../../../hooks/useProject';
import { saveProject } from '../services/saveProject';

export default function UnsavedDialog({ onProceed, onClose }) {
    const name = useProject((project) => project.name);

    function proceed() {
        onClose();
        onProceed();
    }

    async function handleSave() {
        if (await saveProject()) {
            proceed();
        }
    }

    return (
        <Dialog
            title="Save your changes first?"
            onClose={onClose}
            actions={
                <>
                    <Button label="Cancel" onClick={onClose} />
                    <Button label="Discard changes" variant="danger" onClick={proceed} />
                    <Button label="Save" variant="primary" onClick={handleSave} />
                </>
            }
        >
            <p className="secondary">
                “{name}” has changes that are in no file. Another project takes its place in this browser.
            </p>
        </Dialog>
    );
}
