import { useDraggable } from '@dnd-kit/core';
import { addInFreeSpot } from '../services/elementCommands';

/** Dragged, it puts the element from `create()` where it is dropped. Clicked, it puts it in the first free spot. */
export default function PaletteItem({ id, name, create, ...buttonProps }) {
    const { setNodeRef, listeners } = useDraggable({ id, data: { name, create } });
    return (
        <button
            ref={setNodeRef}
            type="button"
            aria-label={name}
            onClick={() => addInFreeSpot(create())}
            {...listeners}
            {...buttonProps}
        />
    );
}
