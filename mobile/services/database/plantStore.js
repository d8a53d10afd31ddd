import { HISTORY_LIMIT } from '@lineside/core/alarms/alarmEvents.js';

// A whole batch is one statement, so a flood of alarms is one trip to the native side. Without the WHERE, SQLite
// would read ON CONFLICT as the start of a join.
const SAVE_EVENTS = `
    INSERT INTO alarmEvents (connectionId, id, state, raisedAt, content)
    SELECT ?, value ->> 'id', value ->> 'state', value ->> 'raisedAt', value FROM json_each(?) WHERE true
    ON CONFLICT (connectionId, id) DO UPDATE SET state = excluded.state, content = excluded.content`;

const SAVE_CURSOR = 'INSERT OR REPLACE INTO alarmCursors VALUES (?, ?)';

const DROP_OLDEST_CLOSED = `
    DELETE FROM alarmEvents WHERE rowid IN (
        SELECT rowid FROM alarmEvents WHERE connectionId = ? AND state = 'closed' ORDER BY raisedAt, rowid
        LIMIT max(0, (SELECT count(*) FROM alarmEvents WHERE connectionId = ?) - ${HISTORY_LIMIT})
    )`;

/** One connection's alarm events and owed releases: the `store` of core's `Plant`, and the history for screens. */
export function createPlantStore(database, connectionId) {
    async function contentsOf(sql, ...params) {
        const rows = await database.all(sql, [connectionId, ...params]);
        return rows.map((row) => JSON.parse(row.content));
    }

    return {
        /** Every event, the newest first, each without its `leadUp`. */
        loadAlarms() {
            return contentsOf(
                `SELECT json_remove(content, '$.leadUp') AS content FROM alarmEvents
                WHERE connectionId = ? ORDER BY raisedAt DESC, rowid DESC`,
            );
        },
        async loadLeadUp(eventId) {
            const [event] = await contentsOf(
                'SELECT content FROM alarmEvents WHERE connectionId = ? AND id = ?',
                eventId,
            );
            return event?.leadUp ?? [];
        },
        loadOpenAlarms() {
            return contentsOf("SELECT content FROM alarmEvents WHERE connectionId = ? AND state <> 'closed'");
        },
        /** A remote connection also gives its `cursor`: how far these events bring it in the gateway's journal. */
        saveAlarms(events, cursor) {
            return database.transaction(async (sqlite) => {
                await sqlite.runAsync(SAVE_EVENTS, [connectionId, JSON.stringify(events)]);
                await sqlite.runAsync(DROP_OLDEST_CLOSED, [connectionId, connectionId]);
                if (cursor) {
                    await sqlite.runAsync(SAVE_CURSOR, [connectionId, JSON.stringify(cursor)]);
                }
            });
        },
        async loadAlarmCursor() {
            const [cursor = null] = await contentsOf('SELECT content FROM alarmCursors WHERE connectionId = ?');
            return cursor;
        },
        async loadOwedReleases() {
            const [releases = []] = await contentsOf('SELECT content FROM owedReleases WHERE connectionId = ?');
            return releases;
        },
        saveOwedReleases(releases) {
            return database.run('INSERT OR REPLACE INTO owedReleases VALUES (?, ?)', [
                connectionId,
                JSON.stringify(releases),
            ]);
        },
    };
}
