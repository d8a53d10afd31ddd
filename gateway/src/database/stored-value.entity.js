import { EntitySchema } from 'typeorm';

/** The things of which a gateway has one, such as its project or its enrolment. */
export const StoredValue = new EntitySchema({
    name: 'StoredValue',
    tableName: 'stored_value',
    columns: {
        name: { type: 'text', primary: true },
        json: { type: 'text' },
    },
});

export async function loadValue(manager, name) {
    const row = await manager.findOneBy(StoredValue, { name });
    return row && JSON.parse(row.json);
}

export async function saveValue(manager, name, value) {
    await manager.upsert(StoredValue, { name, json: JSON.stringify(value) }, ['name']);
}
