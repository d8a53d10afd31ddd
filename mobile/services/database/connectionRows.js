const COLUMNS = [
    'id',
    'name',
    'mode',
    'protocol',
    'host',
    'port',
    'options',
    'relayId',
    'certFingerprint',
    'pushEnabled',
    'status',
    'lastError',
    'projectId',
    'createdAt',
];

// Not INSERT OR REPLACE: that deletes the row first, and its project and alarms with it.
const SAVE_CONNECTION = `
    INSERT INTO connections (${COLUMNS.join(', ')}) VALUES (${COLUMNS.map(() => '?').join(', ')})
    ON CONFLICT (id) DO UPDATE SET ${COLUMNS.map((column) => `${column} = excluded.${column}`).join(', ')}`;

/** A connection that has not been linked yet. `fields` brings at least its id, name, way in and `createdAt`. */
export function newConnection(fields) {
    return {
        mode: 'direct',
        options: {},
        relayId: null,
        certFingerprint: null,
        pushEnabled: false,
        status: 'offline',
        lastError: null,
        projectId: null,
        ...fields,
    };
}

export async function loadConnections(database) {
    const rows = await database.all('SELECT * FROM connections ORDER BY rowid');
    return rows.map((row) => ({ ...row, options: JSON.parse(row.options), pushEnabled: row.pushEnabled === 1 }));
}

export function saveConnection(database, connection) {
    const row = {
        ...connection,
        options: JSON.stringify(connection.options),
        pushEnabled: Number(connection.pushEnabled),
    };
    const values = COLUMNS.map((column) => row[column]);
    return database.run(SAVE_CONNECTION, values);
}

/** Takes the connection's project, alarm events and owed releases with it. */
export function deleteConnection(database, connectionId) {
    return database.run('DELETE FROM connections WHERE id = ?', [connectionId]);
}

/** The installed projects, by connection id. */
export async function loadProjects(database) {
    const rows = await database.all('SELECT connectionId, content FROM projects');
    return Object.fromEntries(rows.map((row) => [row.connectionId, JSON.parse(row.content)]));
}

export function saveProject(database, connectionId, project) {
    return database.transaction(async (sqlite) => {
        await sqlite.runAsync('INSERT OR REPLACE INTO projects VALUES (?, ?)', [connectionId, JSON.stringify(project)]);
        await sqlite.runAsync('UPDATE connections SET projectId = ? WHERE id = ?', [project.id, connectionId]);
    });
}
