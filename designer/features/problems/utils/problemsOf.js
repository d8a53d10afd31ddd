import memoizeOne from 'memoize-one';
import { FIELD_NAMES } from '../../../constants/fieldNames';
import { checkAlarm, checkDevice, checkElement, checkScreen, checkTag, checkTitle } from '../../../utils/checks';
import { byId } from '../../../utils/lists';
import { alarmPlace, devicePlace, elementPlace, PROJECT_PLACE, screenPlace, tagPlace } from '../../../utils/places';
import { layoutHint } from '../../screens/utils/layoutHint';

const NO_DEVICE = {
    page: 'devices',
    title: 'Devices',
    message: 'Add the PLC or other device that the screens talk to.',
};
const NO_TAG = { page: 'tags', title: 'Tags', message: 'Add or import at least one tag.' };

function problemsIn(items, check, placeOf) {
    const problems = [];
    for (const item of items) {
        const { faults } = check(item);
        for (const field in faults) {
            problems.push({ ...placeOf(item), field, message: `${FIELD_NAMES[field]}: ${faults[field]}` });
        }
    }
    return problems;
}

// Work on a screen does not go through 20,000 tags again.
const tagProblems = memoizeOne((tags, devices) =>
    problemsIn(
        tags,
        (tag) => checkTag(tag, byId(devices).get(tag.deviceId)),
        (tag) => tagPlace(tag, { tags, devices }),
    ),
);

/** All that keeps a project from being installed, as places with a `message`. */
export const problemsOf = memoizeOne((project) => {
    const { devices, tags, screens, alarms } = project;
    const elementProblems = (screen) =>
        problemsIn(
            screen.elements,
            (element) => checkElement(element, project),
            (element) => elementPlace(element, screen, project),
        );
    return [
        problemsIn([project], checkTitle, () => PROJECT_PLACE),
        devices.length === 0 ? NO_DEVICE : problemsIn(devices, checkDevice, devicePlace),
        tags.length === 0 ? NO_TAG : tagProblems(tags, devices),
        problemsIn(screens, checkScreen, screenPlace),
        screens.flatMap(elementProblems),
        problemsIn(
            alarms,
            (alarm) => checkAlarm(alarm, project),
            (alarm) => alarmPlace(alarm, project),
        ),
    ].flat();
});

/** Elements that would install, but serve an operator badly. */
export function hintsOf(project) {
    return project.screens.flatMap((screen) =>
        screen.elements.flatMap((element) => {
            const message = layoutHint(checkElement(element, project).value, checkScreen(screen).value);
            return message ? { ...elementPlace(element, screen, project), message } : [];
        }),
    );
}
