import { createTestSqlite } from '@lineside/test/support/app/testSqlite.js';
import { Database } from './Database';
import { MIGRATIONS } from './migrations';

const CREATE_NOTES = { version: 1, sql: 'CREATE TABLE notes (text TEXT)' };
const ADD_AUTHOR = { version: 2, sql: 'ALTER TABLE notes ADD COLUMN author TEXT' };
const ADD_NOTE = 'INSERT INTO notes (text) VALUES (?)';

let sqlite;
let database;

beforeEach(async () => {
    sqlite = createTestSqlite();
    database = await Database.open(sqlite.open, [CREATE_NOTES]);
});

describe('migrations', () => {
    test('ours are numbered from 1, without a gap', () => {
        expect(MIGRATIONS.map(({ version }) => version)).toEqual(MIGRATIONS.map((_migration, index) => index + 1));
    });

    test('an update runs only the new ones, and keeps the data', async () => {
        await database.run(ADD_NOTE, ['kept']);
        await database.close();

        await Database.open(sqlite.open, [CREATE_NOTES, ADD_AUTHOR]);

        expect(sqlite.rows('SELECT * FROM notes')).toEqual([{ text: 'kept', author: null }]);
    });

    test('one that fails halfway leaves nothing behind, and can run again', async () => {
        const broken = { version: 2, sql: `${ADD_AUTHOR.sql}; DROP TABLE missing` };
        await expect(Database.open(sqlite.open, [CREATE_NOTES, broken])).rejects.toMatchObject({
            code: 'SQLITE_ERROR',
        });

        await Database.open(sqlite.open, [CREATE_NOTES, ADD_AUTHOR]);

        expect(sqlite.rows('PRAGMA user_version')).toEqual([{ user_version: 2 }]);
    });

    test('an older app does not touch the database of a newer one', async () => {
        await Database.open(sqlite.open, [CREATE_NOTES, ADD_AUTHOR]);

        await expect(Database.open(sqlite.open, [CREATE_NOTES])).rejects.toThrow('newer version');
    });
});

describe('a transaction that fails', () => {
    function failAfterOneNote() {
        return database.transaction(async (connection) => {
            await connection.runAsync(ADD_NOTE, ['rolled back']);
            throw new Error('No more.');
        });
    }

    test('does not take with it a write that was asked for meanwhile', async () => {
        await Promise.allSettled([failAfterOneNote(), database.run(ADD_NOTE, ['kept'])]);

        expect(sqlite.rows('SELECT text FROM notes')).toEqual([{ text: 'kept' }]);
    });

    test('is never seen by a read', async () => {
        const [, read] = await Promise.allSettled([failAfterOneNote(), database.all('SELECT text FROM notes')]);

        expect(read.value).toEqual([]);
    });

    test('reports its own error, also when SQLite has rolled back by itself', async () => {
        const failing = database.transaction(async (connection) => {
            await connection.execAsync('ROLLBACK');
            throw new Error('The disk is full.');
        });

        await expect(failing).rejects.toThrow('full');
    });
});
