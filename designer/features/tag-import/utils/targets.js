import { newDevice } from '../../../utils/newItems';
import { isMost } from '../reading/table.js';

// Where the tags of each of a file's sources go. A choice is a device's id, or one of these.
export const NEW_DEVICE = Symbol('new device');
export const NO_DEVICE = Symbol('no device');

export function devicesFor(source, project) {
    return project.devices.filter(({ protocol }) => protocol === source.protocol);
}

/** Undefined where a person has to choose, since a second meter's map must not land on the first meter. */
function evidentChoice(source, list, project) {
    const devices = devicesFor(source, project);
    if (devices.length === 0) {
        return NEW_DEVICE;
    }
    const names = new Set(list.entries.filter((entry) => entry.source === source).map(({ tag }) => tag.name));
    const tagsOf = (device) => project.tags.filter(({ deviceId }) => deviceId === device.id);
    const signs = [
        (device) => device.name === source.name,
        (device) => isMost(tagsOf(device), ({ name }) => names.has(name)),
        (device) => list.sources.length === 1 && tagsOf(device).length === 0,
    ];
    const fitting = signs.map((sign) => devices.filter(sign)).find(({ length }) => length > 0) ?? [];
    return fitting.length === 1 ? fitting[0].id : undefined;
}

/**
 * A `{ source, choice, device }` for each source. `choices` has what a person picked, by the source's key, as
 * `{ choice, wordOrder }`. While there is no choice, `device` is a new one, so that the rows can be shown.
 */
export function targetsOf(list, project, choices = new Map()) {
    const devices = [...project.devices];
    const evident = list.sources.map((source) => evidentChoice(source, list, project));
    return list.sources.map((source, index) => {
        // Twin machines have the same tag names, so two sources can seem to be the one device.
        const isShared =
            evident[index] !== NEW_DEVICE && evident.filter((other) => other === evident[index]).length > 1;
        const { choice = isShared ? undefined : evident[index], wordOrder } = choices.get(source.key) ?? {};
        if (choice !== NEW_DEVICE && choice !== undefined) {
            return { source, choice, device: devices.find(({ id }) => id === choice) };
        }
        const blank = newDevice({ devices }, source.protocol);
        const isNameFree = source.name !== '' && !devices.some(({ name }) => name === source.name);
        const device = {
            ...blank,
            name: isNameFree ? source.name : blank.name,
            options: { ...blank.options, ...(wordOrder && { wordOrder }) },
        };
        devices.push(device);
        return { source, choice, device, wordOrder };
    });
}
