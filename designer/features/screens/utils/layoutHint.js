import { ELEMENT_KINDS } from '@lineside/core/project/elementKinds.js';
import { needsList } from '@lineside/mobile/features/runner/utils/fitScreen';
import { nearestSize } from '../../../constants/screenSizes';

/** What is unwise about an element's place or size, or null. */
export function layoutHint(element, screen) {
    if (element.x + element.w > screen.width || element.y + element.h > screen.height) {
        return 'It lies off the edge, so the app shrinks the whole screen to show it.';
    }
    const device = nearestSize(screen);
    if (!needsList({ ...screen, elements: [element] }, device)) {
        return null;
    }
    const isTapped = ELEMENT_KINDS[element.kind].writes || element.kind === 'navigationButton';
    const purpose = isTapped ? 'for a thumb' : 'to read';
    return `It is too small ${purpose} on the ${device.label.toLowerCase()}, so the app opens this screen as a list.`;
}
