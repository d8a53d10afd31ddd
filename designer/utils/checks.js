import { alarmFaults, elementFaults, tagFaults } from '@lineside/core/project/rules.js';
import {
    alarmSchema,
    deviceSchema,
    elementSchema,
    projectSchema,
    screenSchema,
    tagSchema,
} from '@lineside/core/project/schema.js';
import { errorOfIssue } from '@lineside/core/project/schemaIssues.js';
import { byId } from './lists';
import { readsTwoWays } from './numberText';

// Core's schemas and rules, put to one item at a time. Each check returns `{ value, faults }`. `faults` has a sentence
// for each field that is wrong. `value` is safe to draw and to compute with: it has every default, and a stand-in
// wherever the item is wrong.

const UNNAMED = 'Unnamed';
const STAND_INS = {
    project: { name: UNNAMED, version: '?' },
    device: { name: UNNAMED, protocol: 'modbus', host: 'unknown' },
    tag: { name: UNNAMED, deviceId: '?', address: '?', dataType: 'int16' },
    screen: { name: UNNAMED, width: 390, height: 660 },
    element: { kind: 'label', x: 0, y: 0, w: 100, h: 50 },
    alarm: { text: UNNAMED, tagId: '?', condition: 'true', severity: 'warning' },
};

const titleSchema = projectSchema.pick({ name: true, version: true });
const bareScreenSchema = screenSchema.omit({ elements: true });

function twoWaysSentence(text) {
    return `${text} reads two ways. Write ${text.replace(',', '')} or ${text.replace(',', '.')}.`;
}

function sentenceOf(issue) {
    return readsTwoWays(issue.input) ? twoWaysSentence(issue.input) : errorOfIssue(issue).message;
}

function check(item, schema, standIns, ruleFaultsOf = () => []) {
    const parsed = schema.safeParse(item, { reportInput: true });
    const faults = {};
    if (parsed.success) {
        for (const { field, error } of ruleFaultsOf(parsed.data)) {
            faults[field] ??= error.message;
        }
        return { value: parsed.data, faults };
    }
    const mended = { ...item };
    for (const issue of parsed.error.issues) {
        faults[issue.path.at(-1)] ??= sentenceOf(issue);
        mended[issue.path[0]] = standIns[issue.path[0]];
    }
    const rest = check(mended, schema, standIns, ruleFaultsOf);
    return { value: rest.value, faults: { ...rest.faults, ...faults } };
}

/** An edit replaces the item that it changes, so every other item keeps its result. */
function oncePerItem(compute) {
    const results = new WeakMap();
    return (item, ...related) => {
        const known = results.get(item);
        if (known?.related.every((each, index) => each === related[index])) {
            return known.result;
        }
        const result = compute(item, ...related);
        results.set(item, { related, result });
        return result;
    };
}

export function checkTitle(project) {
    return check(project, titleSchema, STAND_INS.project);
}

export const checkDevice = oncePerItem((device) => check(device, deviceSchema, STAND_INS.device));

export const checkScreen = oncePerItem((screen) => check(screen, bareScreenSchema, STAND_INS.screen));

const checkTagOfProtocol = oncePerItem((tag, protocol) =>
    check(tag, tagSchema, STAND_INS.tag, (value) => tagFaults(value, protocol && { protocol })),
);

export function checkTag(tag, device) {
    return checkTagOfProtocol(tag, device && checkDevice(device).value.protocol);
}

/** The `value` of one of the project's tags, or undefined if it has no such tag. */
export function tagOf({ devices, tags }, tagId) {
    const tag = byId(tags).get(tagId);
    return tag && checkTag(tag, byId(devices).get(tag.deviceId)).value;
}

const checkBoundElement = oncePerItem((element, tag, targetScreen) =>
    check(element, elementSchema, STAND_INS.element, (value) => elementFaults(value, { tag, targetScreen })),
);

export function checkElement(element, project) {
    return checkBoundElement(element, tagOf(project, element.tagId), byId(project.screens).has(element.targetScreenId));
}

const checkBoundAlarm = oncePerItem((alarm, tag) =>
    check(alarm, alarmSchema, STAND_INS.alarm, (value) => alarmFaults(value, tag)),
);

export function checkAlarm(alarm, project) {
    return checkBoundAlarm(alarm, tagOf(project, alarm.tagId));
}
