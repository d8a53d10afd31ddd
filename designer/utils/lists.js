const indexes = new WeakMap();

/** A list's items by id. Lists are never changed in place, so each is indexed once. */
export function byId(items) {
    if (!indexes.has(items)) {
        const index = new Map();
        items.forEach((item) => index.set(item.id, item));
        indexes.set(items, index);
    }
    return indexes.get(items);
}

// `owner` is the project or a screen, and `list` the name of one of its lists.

export function withAdded(owner, list, items) {
    return { ...owner, [list]: owner[list].concat(items) };
}

export function withChanged(owner, list, id, changes) {
    return { ...owner, [list]: owner[list].map((item) => (item.id === id ? { ...item, ...changes } : item)) };
}

export function withRemoved(owner, list, ids) {
    const removed = new Set(ids);
    return { ...owner, [list]: owner[list].filter(({ id }) => !removed.has(id)) };
}

export function toggled(ids, id) {
    return ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id];
}

export function idsOf(items) {
    return items.map(({ id }) => id);
}

/** Devices or screens as the options of a Select. */
export function namedChoices(items) {
    return items.map(({ id, name }) => ({ value: id, label: name }));
}
