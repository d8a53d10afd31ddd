import { PointerSensor, useSensor, useSensors } from '@dnd-kit/core';

// A press that moves less than this is a click.
const POINTER = { activationConstraint: { distance: 3 } };

export default function useDragSensors() {
    return useSensors(useSensor(PointerSensor, POINTER));
}
