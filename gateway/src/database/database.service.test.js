import { useDatabases } from '@lineside/test/support/gateway/useDatabases.js';
import { saveValue } from './stored-value.entity.js';

const databases = useDatabases();

test('the migrations give exactly the tables that the entities describe', async () => {
    const { dataSource } = await databases.open();

    const drift = await dataSource.driver.createSchemaBuilder().log();

    expect(drift.upQueries).toEqual([]);
});

test('a commit waits for the disk', async () => {
    const { dataSource } = await databases.open();

    const [{ synchronous }] = await dataSource.query('PRAGMA synchronous');

    expect(['off', 'normal', 'full'][synchronous]).toBe('full');
});

test('a transaction that fails takes no other with it', async () => {
    const { database } = await databases.open();
    const failing = database.transaction(async (manager) => {
        await saveValue(manager, 'lost', 1);
        throw new Error('Half way');
    });

    await Promise.allSettled([failing, database.save('kept', 2)]);

    expect([await database.load('lost'), await database.load('kept')]).toEqual([null, 2]);
});

test('after a full disk, what is saved next is on the disk', async () => {
    const { database, dataSource } = await databases.open();
    await dataSource.query('PRAGMA max_page_count = 20');
    await expect(database.save('large', 'x'.repeat(1e6))).rejects.toThrow('full');

    await database.save('small', 1);
    await databases.closeAll();

    expect(await (await databases.open()).database.load('small')).toBe(1);
});
