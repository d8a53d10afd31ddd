import { useDraggable } from '@dnd-kit/core';
import { select, viewStore } from '../../../services/viewStore';
import { toggled } from '../../../utils/lists';
import styles from './Board.module.css';

function addsToSelection({ shiftKey, ctrlKey, metaKey }) {
    return shiftKey || ctrlKey || metaKey;
}

/** A press on a selected element keeps the others selected, so that they can be dragged together. */
function selectPressed(event) {
    const { elementId, handle } = event.target.dataset;
    const { selectedIds } = viewStore.getState();
    if (addsToSelection(event)) {
        select(elementId ? toggled(selectedIds, elementId) : selectedIds);
    } else if (!handle && !selectedIds.includes(elementId)) {
        select(elementId ? [elementId] : []);
    }
}

function selectClicked(event) {
    const { elementId } = event.target.dataset;
    if (elementId && !addsToSelection(event)) {
        select([elementId]);
    }
}

/** Takes every press on and around the screen. It is the board's one draggable, however many elements there are. */
export default function BoardSurface({ onOpenElement, children }) {
    const { setNodeRef, listeners } = useDraggable({ id: 'selection' });

    function handlePointerDown(event) {
        selectPressed(event);
        listeners.onPointerDown(event);
    }

    return (
        <div
            ref={setNodeRef}
            tabIndex={-1}
            className={styles.surface}
            onPointerDown={handlePointerDown}
            onClick={selectClicked}
            onDoubleClick={({ target }) => onOpenElement(target.dataset.elementId)}
            onKeyDown={(event) => event.key === 'Enter' && selectPressed(event)}
        >
            {children}
        </div>
    );
}
