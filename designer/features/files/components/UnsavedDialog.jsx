import { useState } from 'react';
import Button from '../../../components/Button';
import Dialog from '../../../components/Dialog';
import useProject from '../../../hooks/useProject';
import { saveProject } from '../services/saveProject';

export default function UnsavedDialog({ onProceed, onClose }) {
    const name = useProject((project) => project.name);
    const [isDownloading, setIsDownloading] = useState(false);

    function proceed() {
        onClose();
        onProceed();
    }

    async function handleSave() {
        setIsDownloading(await saveProject());
    }

    // A page is not told whether the person cancelled the browser's own "Save as".
    if (isDownloading) {
        return (
            <Dialog
                title="Do you have the file?"
                onClose={onClose}
                actions={
                    <>
                        <Button label="Save again" onClick={handleSave} />
                        <Button label="Continue" variant="primary" onClick={proceed} />
                    </>
                }
            >
                <p className="secondary">Continue once your browser has saved “{name}”.</p>
            </Dialog>
        );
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
