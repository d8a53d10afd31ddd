import Sqlite from 'better-sqlite3';

/**
 * A real SQLite database behind expo-sqlite's async API. It is in memory, and outlives `closeAsync` as a file would.
 * Set `isFull` to make every write fail.
 */
export function createTestSqlite() {
    const sqlite = new Sqlite(':memory:');
    const disk = { isFull: false, isOpen: false, open, rows: (sql, ...params) => sqlite.prepare(sql).all(params) };

    async function open() {
        // expo-sqlite starts each connection with foreign keys off, and better-sqlite3 with them on.
        sqlite.pragma('foreign_keys = OFF');
        disk.isOpen = true;
        let isClosed = false;

        function connection() {
            if (isClosed) {
                throw new Error('Access to closed resource');
            }
            return sqlite;
        }

        return {
            async execAsync(sql) {
                connection().exec(sql);
            },
            async runAsync(sql, params = []) {
                if (disk.isFull) {
                    throw new Error('database or disk is full');
                }
                const { changes, lastInsertRowid } = connection().prepare(sql).run(params);
                return { changes, lastInsertRowId: lastInsertRowid };
            },
            getAllAsync: async (sql, params = []) => connection().prepare(sql).all(params),
            getFirstAsync: async (sql, params = []) => connection().prepare(sql).get(params) ?? null,
            async closeAsync() {
                isClosed = true;
                disk.isOpen = false;
            },
        };
    }

    return disk;
}
