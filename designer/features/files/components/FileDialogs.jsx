import { useStore } from 'zustand';
import ProblemsDialog from '../../problems/components/ProblemsDialog';
import { closeFileDialog, fileDialogStore } from '../services/fileCommands';
import OpenedDialog from './OpenedDialog';
import RefusedDialog from './RefusedDialog';
import UnsavedDialog from './UnsavedDialog';

const DIALOGS = { unsaved: UnsavedDialog, opened: OpenedDialog, refused: RefusedDialog, problems: ProblemsDialog };

export default function FileDialogs() {
    const dialog = useStore(fileDialogStore);
    if (!dialog) {
        return null;
    }
    const Shown = DIALOGS[dialog.kind];
    return <Shown {...dialog} onClose={closeFileDialog} />;
}
