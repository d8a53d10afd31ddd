import {
    alarmSchema,
    elementSchema,
    PROJECT_FORMAT,
    projectSchema,
    screenSchema,
    tagSchema,
} from '@lineside/core/project/schema.js';
import { PROTOCOLS } from '@lineside/core/protocols/protocols.js';
import { newProject } from '../../../utils/newItems';
import { withoutLogin } from '../../devices/utils/withoutLogin';

export const REPAIRS = {
    entry: 'Entries that are no device, tag, screen, element or alarm were left out.',
    id: 'Items whose id was missing or used twice were given a new one.',
    start: 'The start screen was missing, so the first screen starts.',
};

const DEVICE_FIELDS = ['id', 'name', 'protocol', 'host', 'port'];
const UNREADABLE = '?';

function isObject(value) {
    return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/** Left out, a scale of `[0.1]` would quietly become 1. So what no control can show becomes a question mark. */
function pick(source, fields) {
    const picked = {};
    for (const field of fields) {
        const value = source?.[field] ?? null;
        if (value !== null) {
            const isPlain = typeof value === 'string' || typeof value === 'boolean' || Number.isFinite(value);
            picked[field] = isPlain ? value : UNREADABLE;
        }
    }
    return picked;
}

function deviceOf(source) {
    const device = pick(source, DEVICE_FIELDS);
    const optionsSchema = PROTOCOLS[device.protocol]?.optionsSchema;
    return withoutLogin({ ...device, options: pick(source.options, Object.keys(optionsSchema?.shape ?? {})) });
}

/**
 * Any file's object as a draft that the designer can show, and the `repairs` which that took. Wrong values are kept,
 * to be mended by hand. Fields that the format does not have, such as a password, are dropped.
 */
export function draftOf(data) {
    const repairs = new Set();

    function withOwnId(item, usedIds) {
        if (usedIds.has(item.id) || !projectSchema.shape.id.safeParse(item.id).success) {
            repairs.add(REPAIRS.id);
            return { ...item, id: crypto.randomUUID() };
        }
        usedIds.add(item.id);
        return item;
    }

    function listOf(entries, itemOf, usedIds = new Set()) {
        const all = [entries ?? []].flat();
        if (!all.every(isObject)) {
            repairs.add(REPAIRS.entry);
        }
        return all.filter(isObject).map((entry) => withOwnId(itemOf(entry), usedIds));
    }

    const elementIds = new Set();
    const screenOf = (screen) => ({
        ...pick(screen, Object.keys(screenSchema.shape)),
        elements: listOf(screen.elements, (element) => pick(element, Object.keys(elementSchema.shape)), elementIds),
    });
    const listed = listOf(data.screens, screenOf)
        .sort((a, b) => (Number(a.order) || 0) - (Number(b.order) || 0))
        .map(({ order, ...screen }) => screen);
    const screens = listed.length > 0 ? listed : newProject().screens;

    const startScreen = screens.find(({ id }) => id === data.startScreenId);
    if (!startScreen) {
        repairs.add(REPAIRS.start);
    }
    const project = {
        format: PROJECT_FORMAT,
        ...withOwnId(pick(data, ['id', 'name', 'version']), new Set()),
        startScreenId: (startScreen ?? screens[0]).id,
        devices: listOf(data.devices, deviceOf),
        tags: listOf(data.tags, (tag) => pick(tag, Object.keys(tagSchema.shape))),
        screens,
        alarms: listOf(data.alarms, (alarm) => pick(alarm, Object.keys(alarmSchema.shape))),
    };
    return { project, repairs: [...repairs] };
}
