import mark from '@lineside/mobile/assets/mark.svg';
import Download from 'lucide-react-native/icons/download';
import FilePlus from 'lucide-react-native/icons/file-plus';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Redo2 from 'lucide-react-native/icons/redo-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { Image } from 'react-native';
import { useStore } from 'zustand';
import Button from '../../../components/Button';
import IconButton from '../../../components/IconButton';
import useProject from '../../../hooks/useProject';
import useShortcut from '../../../hooks/useShortcut';
import { projectStore, redo, undo } from '../../../services/projectStore';
import SaveState from '../../autosave/components/SaveState';
import { openProject, saveOrShowProblems, startNewProject } from '../../files/services/fileCommands';
import ProblemsChip from '../../problems/components/ProblemsChip';
import styles from './Frame.module.css';
import ShortcutsButton from './ShortcutsButton';

const EVERYWHERE = { worksInFields: true };
const MARK_SIZE = { width: 28, height: 28 };

export default function TopBar() {
    const name = useProject((project) => project.name);
    const canUndo = useStore(projectStore.temporal, ({ pastStates }) => pastStates.length > 0);
    const canRedo = useStore(projectStore.temporal, ({ futureStates }) => futureStates.length > 0);

    useShortcut('mod+z', undo, EVERYWHERE);
    useShortcut('mod+shift+z, mod+y', redo, EVERYWHERE);
    useShortcut('mod+s', saveOrShowProblems, EVERYWHERE);
    useShortcut('mod+o', openProject, EVERYWHERE);

    return (
        <header className={styles.topBar}>
            <span className={styles.mark}>
                <Image source={mark} style={MARK_SIZE} />
            </span>
            <div className={styles.project}>
                <span className={styles.product}>Lineside Designer</span>
                <span className={styles.name}>
                    <strong className="oneLine">{name}</strong>
                    <span className={styles.product}>
                        <SaveState />
                    </span>
                </span>
            </div>
            <div className={styles.tools}>
                <IconButton icon={Undo2} label="Undo" disabled={!canUndo} onClick={undo} />
                <IconButton icon={Redo2} label="Redo" disabled={!canRedo} onClick={redo} />
                <ShortcutsButton />
            </div>
            <ProblemsChip />
            <Button label="New" icon={FilePlus} onClick={startNewProject} />
            <Button label="Open" icon={FolderOpen} onClick={openProject} />
            <Button label="Save" icon={Download} variant="primary" onClick={saveOrShowProblems} />
        </header>
    );
}
