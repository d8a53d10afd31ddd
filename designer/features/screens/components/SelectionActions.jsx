import BringToFront from 'lucide-react-native/icons/bring-to-front';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import SendToBack from 'lucide-react-native/icons/send-to-back';
import Trash from 'lucide-react-native/icons/trash';
import IconButton from '../../../components/IconButton';
import { bringToFront, deleteSelection, duplicateSelection, sendToBack } from '../services/elementCommands';

export default function SelectionActions() {
    return (
        <>
            <IconButton icon={BringToFront} label="Bring to front" onClick={bringToFront} />
            <IconButton icon={SendToBack} label="Send to back" onClick={sendToBack} />
            <IconButton icon={CopyPlus} label="Duplicate" onClick={duplicateSelection} />
            <IconButton icon={Trash} label="Delete" onClick={deleteSelection} />
        </>
    );
}
