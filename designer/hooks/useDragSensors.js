import { PointerSensor, useSensor, useSensors } from '@dnd-kit/core';
import { flushSync } from 'react-dom';

// A press that moves less than this is a click.
const POINTER = { activationConstraint: { distance: 3 } };

/**
 * dnd-kit ends a drag where it last rendered it, and reports each move after rendering. On a busy machine a drop would
 * fall short, and a move would follow the end. So each step is rendered before the next event.
 */
class InStepPointerSensor extends PointerSensor {
    constructor({ onStart, onMove, ...props }) {
        super({
            ...props,
            onStart: (point) => flushSync(() => onStart(point)),
            onMove: (point) => flushSync(() => onMove(point)),
        });
    }
}

export default function useDragSensors() {
    return useSensors(useSensor(InStepPointerSensor, POINTER));
}
