import { byId, withAdded, withChanged, withRemoved } from '../../../utils/lists';

export function withElements(project, screenId, change) {
    const { elements } = byId(project.screens).get(screenId);
    return withChanged(project, 'screens', screenId, { elements: change(elements) });
}

/** Gives elements the place and size of the boxes that carry their ids. If none moves, the project stays as it is. */
export function withBoxes(project, screenId, boxes) {
    const isMoved = (element) => {
        const box = byId(boxes).get(element.id);
        return box && ['x', 'y', 'w', 'h'].some((field) => box[field] !== element[field]);
    };
    const place = (element) => {
        const { x, y, w, h } = byId(boxes).get(element.id);
        return { ...element, x, y, w, h };
    };
    if (!byId(project.screens).get(screenId).elements.some(isMoved)) {
        return project;
    }
    return withElements(project, screenId, (elements) => elements.map((each) => (isMoved(each) ? place(each) : each)));
}

export function copiesOf(elements) {
    return elements.map((element) => ({ ...element, id: crypto.randomUUID() }));
}

export function isBlank({ screens }) {
    return screens.length === 1 && screens[0].elements.length === 0;
}

/** Screens with elements take the place of the empty one that a project begins with. */
export function withScreensAdded(project, screens) {
    if (isBlank(project) && screens[0].elements.length > 0) {
        return { ...project, screens, startScreenId: screens[0].id };
    }
    return withAdded(project, 'screens', screens);
}

export function withoutScreen(project, screenId) {
    const rest = withRemoved(project, 'screens', [screenId]);
    return project.startScreenId === screenId ? { ...rest, startScreenId: rest.screens[0].id } : rest;
}

/** The screen with this id, or the start screen if there is none. */
export function screenOf({ screens, startScreenId }, screenId) {
    return byId(screens).get(screenId) ?? byId(screens).get(startScreenId);
}
