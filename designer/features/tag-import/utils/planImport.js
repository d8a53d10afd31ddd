import { isReadOnlyArea } from '@lineside/core/project/binding.js';
import { checkTag } from '../../../utils/checks';
import { TAG_FIELDS, withStated } from '../reading/statedFields.js';

const SEVERAL_NAMESAKES = 'The device would have several tags of this name. Rename all but one, then import again.';

function nameKey(deviceId, name) {
    return `${deviceId}\n${name.trim().normalize().toLowerCase()}`;
}

function groupBy(items, keyOf) {
    const groups = new Map();
    for (const item of items) {
        const key = keyOf(item);
        const group = groups.get(key) ?? [];
        group.push(item);
        groups.set(key, group);
    }
    return groups;
}

/** Pairs an entry with the tag of its name. Letter case counts only where it tells tags apart. */
function matchOf(entry, entries, tags = []) {
    const { name } = entry.tag;
    const exact = tags.filter((tag) => tag.name === name);
    const [existing, another] = exact.length > 0 || entries.length > 1 ? exact : tags;
    const isRepeated = entries.some((other) => other !== entry && other.tag.name === name);
    return another || isRepeated ? { reason: SEVERAL_NAMESAKES } : { existing };
}

/**
 * Where each entry of a list belongs in the project: `{ entry, device, existing }`, or a `reason` why that is unclear.
 * Entries that go to no device are left out.
 */
export function matchEntries(list, project, targets) {
    const devices = new Map(targets.map(({ source, device }) => [source, device]));
    const wanted = list.entries.filter(({ source }) => devices.get(source));
    const entriesByName = groupBy(wanted, ({ source, tag }) => nameKey(devices.get(source).id, tag.name));
    const tagsByName = groupBy(project.tags, ({ deviceId, name }) => nameKey(deviceId, name));

    return [...entriesByName].flatMap(([key, entries]) =>
        entries.map((entry) => ({
            entry,
            device: devices.get(entry.source),
            ...matchOf(entry, entries, tagsByName.get(key)),
        })),
    );
}

function rowOf({ entry, device, existing }, format, chosenWritable) {
    const before = existing && checkTag(existing, device);
    const tag = before ? withStated(before.value, entry.stated) : { ...entry.tag };
    // PLC tools allow writes unless told otherwise, so their yes does not undo a no that was set here.
    if (before && format.allowsWritesByDefault) {
        tag.writable &&= before.value.writable;
    }
    if (chosenWritable !== undefined) {
        tag.writable = chosenWritable && !isReadOnlyArea(tag.area);
    }
    const row = { status: 'added', entry, line: entry.line, name: tag.name, device, existing, tag };
    if (!before) {
        return row;
    }
    // A wrong field has a stand-in in `value`, and the file may happen to state just that.
    const held = (field) =>
        entry.stated[field] === undefined ? before.value[field] : (existing[field] ?? before.value[field]);
    const changes = TAG_FIELDS.filter((field) => tag[field] !== held(field)).map((field) => ({
        field,
        from: held(field),
        to: tag[field],
    }));
    return { ...row, status: changes.length > 0 ? 'updated' : 'unchanged', changes };
}

/**
 * The preview's rows, in the file's order. Each has a `status`: added, updated, unchanged or skipped. `writable` maps
 * an entry's key to what a person chose for it.
 */
export function planRows(list, matches, writable = new Map()) {
    const planned = matches.map((match) => {
        const { entry, reason } = match;
        return reason
            ? { status: 'skipped', line: entry.line, name: entry.tag.name, reason }
            : rowOf(match, list.format, writable.get(entry.key));
    });
    const skipped = list.skipped.map((row) => ({ ...row, status: 'skipped' }));
    return [...planned, ...skipped].sort((one, other) => one.line - other.line);
}

export function changesProject({ status }) {
    return status === 'added' || status === 'updated';
}

/** The project after these added and updated rows. An updated tag keeps its id, and so its bindings. */
export function applyRows(project, rows) {
    const updates = new Map(
        rows.filter(({ existing }) => existing).map(({ existing, changes }) => [existing, changes]),
    );
    const updated = (tag) =>
        withStated(tag, Object.fromEntries(updates.get(tag).map(({ field, to }) => [field, to ?? null])));
    const added = rows
        .filter(({ existing }) => !existing)
        .map(({ device, tag }) => ({ id: crypto.randomUUID(), deviceId: device.id, ...tag }));
    return {
        ...project,
        devices: [...new Set([...project.devices, ...rows.map(({ device }) => device)])],
        tags: [...project.tags.map((tag) => (updates.has(tag) ? updated(tag) : tag)), ...added],
    };
}
