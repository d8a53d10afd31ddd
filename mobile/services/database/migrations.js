/** A migration that has shipped is never edited. A change to the schema is a new one at the end. */
export const MIGRATIONS = [
    {
        version: 1,
        sql: `
            CREATE TABLE connections (
                id TEXT PRIMARY KEY,
                name TEXT NOT NULL,
                mode TEXT NOT NULL,
                protocol TEXT NOT NULL,
                host TEXT NOT NULL,
                port INTEGER NOT NULL,
                options TEXT NOT NULL,
                relayId TEXT,
                certFingerprint TEXT,
                pushEnabled INTEGER NOT NULL,
                status TEXT NOT NULL,
                lastError TEXT,
                projectId TEXT,
                createdAt INTEGER NOT NULL
            );
            CREATE TABLE projects (
                connectionId TEXT PRIMARY KEY REFERENCES connections (id) ON DELETE CASCADE,
                content TEXT NOT NULL
            );
            CREATE TABLE alarmCursors (
                connectionId TEXT PRIMARY KEY REFERENCES connections (id) ON DELETE CASCADE,
                content TEXT NOT NULL
            );
            -- A row outlives its connection, until the server has been told.
            CREATE TABLE pushRegistrations (connectionId TEXT PRIMARY KEY);
            CREATE TABLE alarmEvents (
                connectionId TEXT NOT NULL REFERENCES connections (id) ON DELETE CASCADE,
                id TEXT NOT NULL,
                state TEXT NOT NULL,
                raisedAt INTEGER NOT NULL,
                content TEXT NOT NULL,
                PRIMARY KEY (connectionId, id)
            );
            CREATE INDEX alarmEventsByState ON alarmEvents (connectionId, state, raisedAt);
            CREATE TABLE watchTimes (
                connectionId TEXT PRIMARY KEY REFERENCES connections (id) ON DELETE CASCADE,
                watchedUntil INTEGER NOT NULL,
                lastGap TEXT NOT NULL
            );
            CREATE TABLE owedReleases (
                connectionId TEXT PRIMARY KEY REFERENCES connections (id) ON DELETE CASCADE,
                content TEXT NOT NULL
            );`,
    },
];
