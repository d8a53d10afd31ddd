function byId(items) {
    return new Map(items.map((item) => [item.id, item]));
}

/** A project's parts by id, its alarms by tag, and its screens in their order. */
export function indexProject(project) {
    const alarmsByTagId = new Map(project.alarms.map(({ tagId }) => [tagId, []]));
    project.alarms.forEach((alarm) => alarmsByTagId.get(alarm.tagId).push(alarm));
    return {
        devices: byId(project.devices),
        tags: byId(project.tags),
        screens: byId([...project.screens].sort((a, b) => a.order - b.order)),
        alarmsByTagId,
    };
}
