import Keyboard from 'lucide-react-native/icons/keyboard';
import { useState } from 'react';
import Dialog from '../../../components/Dialog';
import IconButton from '../../../components/IconButton';
import styles from './Frame.module.css';

const MOD = navigator.userAgent.includes('Mac') ? '⌘' : 'Ctrl';

const SHORTCUTS = {
    Undo: [MOD, 'Z'],
    Redo: [MOD, 'Shift', 'Z'],
    Save: [MOD, 'S'],
    Open: [MOD, 'O'],
    Copy: [MOD, 'C'],
    Cut: [MOD, 'X'],
    Paste: [MOD, 'V'],
    Duplicate: [MOD, 'D'],
    'Select all': [MOD, 'A'],
    'Select one more': ['Shift', 'Click'],
    'Nudge by 1': ['Arrows'],
    'Nudge by 10': ['Shift', 'Arrows'],
    Delete: ['Del'],
    'Cancel a drag, or deselect': ['Esc'],
    'Choose a tag': ['Double click'],
    'Zoom to fit': ['F'],
};

export default function ShortcutsButton() {
    const [isOpen, setIsOpen] = useState(false);
    return (
        <>
            <IconButton icon={Keyboard} label="Keyboard shortcuts" onClick={() => setIsOpen(true)} />
            {isOpen && (
                <Dialog title="Keyboard shortcuts" width={640} onClose={() => setIsOpen(false)}>
                    <dl className={styles.shortcuts}>
                        {Object.entries(SHORTCUTS).map(([action, keys]) => (
                            <div key={action}>
                                <dt>{action}</dt>
                                <dd>
                                    {keys.map((key) => (
                                        <kbd key={key}>{key}</kbd>
                                    ))}
                                </dd>
                            </div>
                        ))}
                    </dl>
                </Dialog>
            )}
        </>
    );
}
