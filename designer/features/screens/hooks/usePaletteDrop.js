import { useRef, useState } from 'react';
import { currentProject } from '../../../services/projectStore';
import { viewStore } from '../../../services/viewStore';
import { checkElement, tagOf } from '../../../utils/checks';
import { addElements } from '../services/elementCommands';
import { droppedAt, linesOf, overlaps } from '../utils/geometry';

// A drop just beside the screen still lands on it.
const REACH = 30;

/**
 * A drag from the palette onto the screen. Each draggable's data is `{ name, create() }`. `carried` is the name under
 * the pointer, and `ghost` the element where it would land.
 */
export default function usePaletteDrop({ screen, elements, pointOf }) {
    const [carried, setCarried] = useState(null);
    const [ghost, setGhost] = useState(null);
    const created = useRef(null);

    function landingOf({ activatorEvent: press, delta }) {
        const point = pointOf({ clientX: press.clientX + delta.x, clientY: press.clientY + delta.y });
        const isOnScreen = overlaps({ ...point, w: 0, h: 0 }, { x: 0, y: 0, w: screen.width, h: screen.height }, REACH);
        const lines = viewStore.getState().snapsToGrid ? linesOf(elements) : null;
        return isOnScreen ? droppedAt(created.current, point, screen, lines) : null;
    }

    function onDragStart({ active }) {
        created.current = active.data.current.create();
        setCarried(active.data.current.name);
    }

    function onDragMove(event) {
        const landing = landingOf(event);
        const project = currentProject();
        setGhost(landing && { element: checkElement(landing, project).value, tag: tagOf(project, landing.tagId) });
    }

    function onDragCancel() {
        setCarried(null);
        setGhost(null);
    }

    function onDragEnd(event) {
        const landing = landingOf(event);
        addElements(landing ? [landing] : []);
        onDragCancel();
    }

    return { carried, ghost, handlers: { onDragStart, onDragMove, onDragEnd, onDragCancel } };
}
