import { KINDS } from '../constants/kinds';
import { checkAlarm, checkDevice, checkElement, checkScreen, tagOf } from './checks';

// A place is where `goTo` finds an item, with a `title` that names it for people.

export const PROJECT_PLACE = { page: 'start', id: 'project', title: 'Project' };

export function devicePlace(device) {
    return { page: 'devices', id: device.id, title: `Device “${checkDevice(device).value.name}”` };
}

export function tagPlace(tag, project) {
    return { page: 'tags', id: tag.id, title: `Tag “${tagOf(project, tag.id).name}”` };
}

export function alarmPlace(alarm, project) {
    return { page: 'alarms', id: alarm.id, title: `Alarm “${checkAlarm(alarm, project).value.text}”` };
}

export function screenPlace(screen) {
    return { page: 'screens', screenId: screen.id, id: screen.id, title: `Screen “${checkScreen(screen).value.name}”` };
}

/** "Switch “Pump 1”", by its label or else its tag. */
export function elementTitle({ kind, label }, tag) {
    const name = label || tag?.name;
    return name ? `${KINDS[kind].name} “${name}”` : KINDS[kind].name;
}

export function elementPlace(element, screen, project) {
    const title = elementTitle(checkElement(element, project).value, tagOf(project, element.tagId));
    return {
        page: 'screens',
        screenId: screen.id,
        id: element.id,
        title: `${title} on ${checkScreen(screen).value.name}`,
    };
}
