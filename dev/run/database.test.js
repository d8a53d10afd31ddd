import { randomBytes } from 'node:crypto';
import { queryDatabase } from '@lineside/test/support/server/database.js';
import { findFreePort } from '@lineside/test/support/server/startServer.js';
import { dropDatabase, ensureDatabase } from './database.js';
import { readOptions } from './options.js';

const { postgresUrl } = readOptions([], process.env).database;
const PASSWORD = 'not-to-be-shown';

let name;

beforeEach(() => {
    name = `lineside_test_${randomBytes(8).toString('hex')}`;
});

afterEach(() => dropDatabase({ postgresUrl, name }));

function urlWith(parts) {
    return Object.assign(new URL(postgresUrl), parts).href;
}

test('the database is created, whichever one the address names', async () => {
    const url = await ensureDatabase({ postgresUrl: urlWith({ pathname: 'no_such_database' }), name });

    expect(await queryDatabase(url, 'SELECT current_database() AS name')).toEqual([{ name }]);
});

test('a database that exists keeps its contents', async () => {
    await queryDatabase(await ensureDatabase({ postgresUrl, name }), 'CREATE TABLE pumps AS SELECT 2 AS count');

    const url = await ensureDatabase({ postgresUrl, name });

    expect(await queryDatabase(url, 'SELECT * FROM pumps')).toEqual([{ count: 2 }]);
});

test('a PostgreSQL that is not running gets the advice to start it', async () => {
    const port = await findFreePort();

    const ensuring = ensureDatabase({ postgresUrl: `postgres://postgres@127.0.0.1:${port}/postgres`, name });

    await expect(ensuring).rejects.toThrow(new RegExp(`127.0.0.1:${port}.*Start it, or set DATABASE_URL`, 's'));
});

test('a refused login is named without its password', async () => {
    const login = { username: 'no_such_user', password: PASSWORD };

    const { message } = await ensureDatabase({ postgresUrl: urlWith(login), name }).catch((error) => error);

    expect(message).toMatch(/refused the user "no_such_user".*Set DATABASE_URL/s);
    expect(message).not.toContain(PASSWORD);
});

test.each(['lineside', 'mysql://127.0.0.1/lineside', 'postgres://127.0.0.1:port'])(
    '"%s" is refused as no address of PostgreSQL',
    async (text) => {
        await expect(ensureDatabase({ postgresUrl: text, name })).rejects.toThrow('DATABASE_URL is not an address');
    },
);
