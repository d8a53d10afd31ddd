const ITEM_OF_LIST = { devices: 'device', tags: 'tag', screens: 'screen', elements: 'element', alarms: 'alarm' };

function nameOf(item, index) {
    const name = [item?.name, item?.label, item?.text].find((text) => typeof text === 'string' && text !== '');
    return name?.slice(0, 80) ?? `#${index + 1}`;
}

/**
 * A problem is an error at a `path` into the file. `place` names the items along that path for people, such as
 * `[{ item: 'screen', name: 'Overview' }, { item: 'element', name: 'Pump 1' }]`.
 */
export function problemAt(data, path, error) {
    const place = [];
    let node = data;
    path.forEach((step, index) => {
        node = node?.[step];
        const item = ITEM_OF_LIST[path[index - 1]];
        if (item) {
            place.push({ item, name: nameOf(node, step) });
        }
    });
    return { path, place, error };
}

/** `['tags', 3, 'address']` as `tags[3].address`. */
export function pathText(path) {
    return path.map((step, index) => (typeof step === 'number' ? `[${step}]` : index ? `.${step}` : step)).join('');
}

/** A problem as one English line. */
export function describeProblem({ path, place, error }) {
    if (path.length === 0) {
        return error.message;
    }
    const names = place.map(({ item, name }) => `${item} “${name}”`).join(', ');
    return `${pathText(path)}${names && ` (${names})`}: ${error.message}`;
}
