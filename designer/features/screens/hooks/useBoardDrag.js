import { useRef, useState } from 'react';
import { select, viewStore } from '../../../services/viewStore';
import { idsOf } from '../../../utils/lists';
import { placeBoxes } from '../services/elementCommands';
import { boundsOf, linesOf, linesTouching, moved, overlaps, resized } from '../utils/geometry';

const AT_REST = { boxes: [], shift: { x: 0, y: 0 }, resizedBox: null, guides: null, marquee: null };

function outcomeOf({ handle, isOnSelection, origin, selected, lines }, delta) {
    if (!handle && !isOnSelection) {
        const corners = [origin, { x: origin.x + delta.x, y: origin.y + delta.y }];
        return { ...AT_REST, marquee: boundsOf(corners.map((corner) => ({ ...corner, w: 0, h: 0 }))) };
    }
    const boxes = handle ? [resized(selected[0], handle, delta, lines)] : moved(selected, delta, lines);
    const [before, after] = [boundsOf(selected), boundsOf(boxes)];
    const change = handle ? { resizedBox: boxes[0] } : { shift: { x: after.x - before.x, y: after.y - before.y } };
    return { ...AT_REST, ...change, boxes, guides: lines && linesTouching(after, lines) };
}

/**
 * A drag on the board: it resizes from a handle, moves the selection from an element, and selects from anywhere else.
 * `drag` is what to draw meanwhile. The project changes once, on release.
 */
export default function useBoardDrag({ elements, zoom, pointOf }) {
    const [drag, setDrag] = useState(AT_REST);
    const start = useRef(null);
    const outcomeAt = ({ x, y }) => outcomeOf(start.current, { x: x / zoom, y: y / zoom });

    function onDragStart({ activatorEvent: press }) {
        const { selectedIds, snapsToGrid } = viewStore.getState();
        start.current = {
            handle: press.target.dataset.handle,
            isOnSelection: selectedIds.includes(press.target.dataset.elementId),
            origin: pointOf(press),
            selected: elements.filter(({ id }) => selectedIds.includes(id)),
            lines: snapsToGrid ? linesOf(elements.filter(({ id }) => !selectedIds.includes(id))) : null,
        };
    }

    function onDragEnd({ delta }) {
        const { boxes, marquee } = outcomeAt(delta);
        if (marquee) {
            select(
                idsOf(
                    elements.filter(
                        (element) => overlaps(element, marquee) || start.current.selected.includes(element),
                    ),
                ),
            );
        } else {
            placeBoxes(boxes);
        }
        setDrag(AT_REST);
    }

    const handlers = {
        onDragStart,
        onDragMove: ({ delta }) => setDrag(outcomeAt(delta)),
        onDragEnd,
        onDragCancel: () => setDrag(AT_REST),
    };
    return { drag, handlers };
}
