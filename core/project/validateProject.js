import { projectError } from './errors.js';
import { problemAt } from './problems.js';
import { alarmFaults, elementFaults, tagFaults } from './rules.js';
import { LIMITS, projectSchema } from './schema.js';
import { errorOfIssue } from './schemaIssues.js';

const TOP_LISTS = ['devices', 'tags', 'screens', 'alarms'];

function byId(items) {
    return new Map(items.map((item) => [item.id, item]));
}

/** Counts only, so that an oversized project is refused before any work is spent on it. */
export function limitProblems(data) {
    const screens = Array.isArray(data.screens) ? data.screens.slice(0, LIMITS.screens) : [];
    const lists = [
        ...TOP_LISTS.map((list) => ({ path: [list], items: data[list] })),
        ...screens.map((screen, index) => ({ path: ['screens', index, 'elements'], items: screen?.elements })),
    ];
    return lists
        .filter(({ path, items }) => Array.isArray(items) && items.length > LIMITS[path.at(-1)])
        .map(({ path }) => problemAt(data, path, projectError('listTooLong', { limit: LIMITS[path.at(-1)] })));
}

function ruleProblems(project) {
    const devices = byId(project.devices);
    const tags = byId(project.tags);
    const screens = byId(project.screens);
    const problems = [];

    function checkList(path, items, faultsOf, seenIds = new Set()) {
        items.forEach((item, index) => {
            const faults = faultsOf(item, index);
            if (seenIds.has(item.id)) {
                faults.push({ field: 'id', error: projectError('idRepeated') });
            }
            seenIds.add(item.id);
            for (const { field, error } of faults) {
                problems.push(problemAt(project, [...path, index, field], error));
            }
        });
    }

    if (!screens.has(project.startScreenId)) {
        problems.push(problemAt(project, ['startScreenId'], projectError('screenMissing')));
    }
    checkList(['devices'], project.devices, () => []);
    checkList(['tags'], project.tags, (tag) => tagFaults(tag, devices.get(tag.deviceId)));
    checkList(['screens'], project.screens, () => []);
    const elementIds = new Set();
    project.screens.forEach((screen, index) => {
        const faultsOf = (element) =>
            elementFaults(element, { tag: tags.get(element.tagId), targetScreen: screens.get(element.targetScreenId) });
        checkList(['screens', index, 'elements'], screen.elements, faultsOf, elementIds);
    });
    checkList(['alarms'], project.alarms, (alarm) => alarmFaults(alarm, tags.get(alarm.tagId)));
    return problems;
}

/** Returns `{ project, problems }`. `project` has every default filled in, and is null if there is any problem. */
export function validateProject(data) {
    const oversized = limitProblems(data);
    if (oversized.length > 0) {
        return { project: null, problems: oversized };
    }
    const parsed = projectSchema.safeParse(data, { reportInput: true });
    const problems = parsed.success
        ? ruleProblems(parsed.data)
        : parsed.error.issues.map((issue) => problemAt(data, issue.path, errorOfIssue(issue)));
    return { project: problems.length === 0 ? parsed.data : null, problems };
}
