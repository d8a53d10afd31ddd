import { alarmPlace, elementPlace } from './places';

function elementUses(project, field, isUse) {
    return project.screens.flatMap((screen) =>
        screen.elements.filter(isUse).map((element) => ({ ...elementPlace(element, screen, project), field })),
    );
}

/** The places of the elements and alarms that use any of these tags. */
export function usesOfTags(project, tagIds) {
    const ids = new Set(tagIds);
    const isUse = ({ tagId }) => ids.has(tagId);
    const alarmUses = project.alarms.filter(isUse).map((alarm) => ({ ...alarmPlace(alarm, project), field: 'tagId' }));
    return [...elementUses(project, 'tagId', isUse), ...alarmUses];
}

/** The places of the navigation buttons that lead to a screen. */
export function usesOfScreen(project, screenId) {
    return elementUses(project, 'targetScreenId', ({ targetScreenId }) => targetScreenId === screenId);
}

/** How many elements and alarms use each tag, by its id. */
export function countUses(screens, alarms) {
    const counts = new Map();
    for (const { tagId } of screens.flatMap(({ elements }) => elements).concat(alarms)) {
        counts.set(tagId, (counts.get(tagId) ?? 0) + 1);
    }
    return counts;
}
