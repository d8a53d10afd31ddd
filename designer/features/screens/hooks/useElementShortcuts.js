import { useRef } from 'react';
import useShortcut from '../../../hooks/useShortcut';
import { asPartOf } from '../../../services/projectStore';
import { select } from '../../../services/viewStore';
import {
    arrangeSelection,
    copySelection,
    cutSelection,
    deleteSelection,
    duplicateSelection,
    paste,
    selectAll,
} from '../services/elementCommands';
import { GRID, moved } from '../utils/geometry';

const DIRECTIONS = { ArrowLeft: [-1, 0], ArrowRight: [1, 0], ArrowUp: [0, -1], ArrowDown: [0, 1] };
const ARROW_KEYS = Object.keys(DIRECTIONS).flatMap((key) => [key, `shift+${key}`]);

export default function useElementShortcuts() {
    // A key that is held down repeats, and all of that is one undo step.
    const keyPress = useRef(null);

    function handleArrow({ key, shiftKey, repeat }) {
        if (!repeat) {
            keyPress.current = Symbol('key press');
        }
        const [x, y] = DIRECTIONS[key].map((step) => (shiftKey ? step * GRID : step));
        asPartOf(keyPress.current, () => arrangeSelection((boxes) => moved(boxes, { x, y })));
    }

    useShortcut(ARROW_KEYS, handleArrow);
    useShortcut('delete, backspace', deleteSelection);
    useShortcut('escape', () => select([]));
    useShortcut('mod+a', selectAll);
    useShortcut('mod+c', copySelection);
    useShortcut('mod+x', cutSelection);
    useShortcut('mod+v', paste);
    useShortcut('mod+d', duplicateSelection);
}
