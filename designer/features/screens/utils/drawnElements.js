import memoizeOne from 'memoize-one';
import { checkAlarm, checkElement, checkScreen, tagOf } from '../../../utils/checks';
import { byId } from '../../../utils/lists';

const alarmsByTagId = memoizeOne((alarms, tags, devices) =>
    Map.groupBy(
        alarms.map((alarm) => checkAlarm(alarm, { tags, devices }).value),
        ({ tagId }) => tagId,
    ),
);

/** Each element of a screen with all that drawing it takes, and its `faults`. */
export const drawnElements = memoizeOne((screen, project) => {
    const alarms = alarmsByTagId(project.alarms, project.tags, project.devices);
    return screen.elements.map((draft) => {
        const { value: element, faults } = checkElement(draft, project);
        const target = byId(project.screens).get(element.targetScreenId);
        return {
            element,
            tag: tagOf(project, element.tagId),
            alarms: alarms.get(element.tagId),
            targetName: target && checkScreen(target).value.name,
            faults,
        };
    });
});
