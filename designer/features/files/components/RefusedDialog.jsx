import Banner from '../../../components/Banner';
import Button from '../../../components/Button';
import Dialog from '../../../components/Dialog';

export default function RefusedDialog({ name, reason, onClose }) {
    return (
        <Dialog
            title="This file cannot be opened"
            onClose={onClose}
            actions={<Button label="Back to my project" onClick={onClose} />}
        >
            <Banner tone="error" title={name} message={reason} />
        </Dialog>
    );
}
