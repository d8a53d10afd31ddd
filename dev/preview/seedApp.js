import { describeProblem } from '@lineside/core/project/problems.js';
import { readProjectFile } from '@lineside/core/project/projectFile.js';
import { newConnection, saveConnection, saveProject } from '@lineside/mobile/services/database/connectionRows';
import { Database } from '@lineside/mobile/services/database/Database';
import { createPlantStore } from '@lineside/mobile/services/database/plantStore';
import { loadSettings } from '@lineside/mobile/services/settings';

async function seedConnection(database, { clock, crypto }, { fileText, alarmEvents = [], ...fields }) {
    await saveConnection(database, newConnection({ createdAt: clock.wallNow(), ...fields }));
    await createPlantStore(database, fields.id).saveAlarms(alarmEvents);
    if (fileText) {
        const { project, problems } = await readProjectFile(fileText, crypto);
        if (!project) {
            throw new Error(problems.map(describeProblem).join('\n'));
        }
        await saveProject(database, fields.id, { ...project, installedAt: clock.wallNow() });
    }
}

/**
 * Stores what an earlier use of the app would have left, before it starts. Each of `connections` has a connection's
 * fields, and may have its project's `fileText` and `alarmEvents`. `secrets` go into the secure store by key.
 */
export async function seedApp(services, { connections = [], settings = {}, secrets = {} } = {}) {
    const database = await Database.open(services.openDatabase);
    try {
        for (const connection of connections) {
            await seedConnection(database, services.platform, connection);
        }
    } finally {
        await database.close();
    }
    await Promise.all(Object.entries(secrets).map(([key, text]) => services.secureStore.set(key, text)));
    await (await loadSettings()).change(settings);
}
