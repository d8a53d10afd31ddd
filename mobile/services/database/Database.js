import { createQueue } from '../../utils/createQueue';
import { MIGRATIONS } from './migrations';

/**
 * The app's one SQLite connection. Every call waits its turn, so none joins another's transaction or reads half of one.
 *
 * expo-sqlite's own helpers will not do: `withTransactionAsync` lets other queries join, and
 * `withExclusiveTransactionAsync` opens a second connection, on which foreign keys are off.
 */
export class Database {
    #sqlite;
    #enqueue = createQueue();

    constructor(sqlite) {
        this.#sqlite = sqlite;
    }

    /** Opens the database and brings its schema up to date. */
    static async open(openSqlite, migrations = MIGRATIONS) {
        const database = new Database(await openSqlite());
        try {
            await database.#migrate(migrations);
        } catch (error) {
            await database.close();
            throw error;
        }
        return database;
    }

    all(sql, params = []) {
        return this.#enqueue(() => this.#sqlite.getAllAsync(sql, params));
    }

    run(sql, params = []) {
        return this.#enqueue(() => this.#sqlite.runAsync(sql, params));
    }

    /** `work` gets expo-sqlite's own connection. It must not call this object, which would wait for `work` to end. */
    transaction(work) {
        return this.#enqueue(async () => {
            await this.#sqlite.execAsync('BEGIN IMMEDIATE');
            try {
                await work(this.#sqlite);
                await this.#sqlite.execAsync('COMMIT');
            } catch (error) {
                // On a full disk SQLite may have rolled back already, and then refuses to do so again.
                await Promise.allSettled([this.#sqlite.execAsync('ROLLBACK')]);
                throw error;
            }
        });
    }

    close() {
        return this.#enqueue(() => this.#sqlite.closeAsync());
    }

    async #migrate(migrations) {
        await this.#sqlite.execAsync('PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON');
        const { user_version: current } = await this.#sqlite.getFirstAsync('PRAGMA user_version', []);
        if (current > migrations.at(-1).version) {
            throw new Error('The database was written by a newer version of the app.');
        }
        for (const { version, sql } of migrations.filter((migration) => migration.version > current)) {
            await this.transaction((sqlite) => sqlite.execAsync(`${sql}; PRAGMA user_version = ${version}`));
        }
    }
}
