import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { currentProject } from '../services/projectStore';
import Button from './Button';
import Dialog from './Dialog';
import IconButton from './IconButton';
import PlaceList from './PlaceList';

const USUAL_CONSEQUENCE = 'Still in use in these places, which will be listed as problems until you mend them.';

/** Deletes at once, unless `findUses(project)` gives places: then it shows them, and asks. */
export default function DeleteButton({
    what,
    name,
    findUses,
    consequence = USUAL_CONSEQUENCE,
    onDelete,
    as: Trigger = IconButton,
    disabled,
}) {
    const [uses, setUses] = useState([]);
    const close = () => setUses([]);

    function handleClick() {
        const found = findUses(currentProject());
        setUses(found);
        if (found.length === 0) {
            onDelete();
        }
    }

    function handleConfirm() {
        close();
        onDelete();
    }

    return (
        <>
            <Trigger icon={Trash} label={`Delete ${what}`} disabled={disabled} onClick={handleClick} />
            {uses.length > 0 && (
                <Dialog
                    title={name ? `Delete ${what} “${name}”?` : `Delete ${what}?`}
                    onClose={close}
                    actions={
                        <>
                            <Button label="Cancel" onClick={close} />
                            <Button label="Delete anyway" variant="danger" onClick={handleConfirm} />
                        </>
                    }
                >
                    <p className="secondary">{consequence}</p>
                    <PlaceList label="Uses" places={uses} onLeave={close} />
                </Dialog>
            )}
        </>
    );
}
