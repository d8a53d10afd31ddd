import { appendFile, mkdir } from 'node:fs/promises';
import path from 'node:path';
import { DataSource } from 'typeorm';
import { JournalEntry } from '../alarms/journal-entry.entity.js';
import { Notice } from '../alarms/notice.entity.js';
import { AuditEntry } from '../audit/audit-entry.entity.js';
import { StartError } from '../start-error.js';
import { CreateTables1799366400000 } from './migrations/1799366400000-create-tables.js';
import { StoredValue } from './stored-value.entity.js';

const DATABASE_FILE = 'gateway.sqlite';
const LOCK_WAIT_MS = 1000;

function prepareDatabase(connection) {
    // The lock keeps a second gateway out of the folder, and the system frees it however this process ends.
    connection.pragma('locking_mode = EXCLUSIVE');
    connection.pragma('journal_mode = WAL');
    // A commit returns once it is on the disk, so a power cut loses nothing that was announced. macOS needs both.
    connection.pragma('synchronous = FULL');
    connection.pragma('fullfsync = ON');
}

/** Opens the folder's database for this process alone, and brings its tables up to date. */
export async function openDatabase(dataFolder) {
    const database = path.join(dataFolder, DATABASE_FILE);
    const dataSource = new DataSource({
        type: 'better-sqlite3',
        database,
        timeout: LOCK_WAIT_MS,
        prepareDatabase,
        entities: [StoredValue, JournalEntry, Notice, AuditEntry],
        migrations: [CreateTables1799366400000],
        migrationsRun: true,
    });
    try {
        await mkdir(dataFolder, { recursive: true, mode: 0o700 });
        // The file will hold passwords, and SQLite would make it readable by everyone.
        await appendFile(database, '', { mode: 0o600 });
        return await dataSource.initialize();
    } catch (cause) {
        const problem =
            cause.code === 'SQLITE_BUSY'
                ? `Another gateway is running on ${dataFolder}. Stop it, or change DATA_FOLDER.`
                : `Cannot open ${database} (${cause.message}). Check DATA_FOLDER, or restore the file from a backup.`;
        throw new StartError(problem, { cause });
    }
}
