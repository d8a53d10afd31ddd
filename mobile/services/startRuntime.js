import { Connections } from '../features/connections/services/Connections';
import { createLink } from '../features/connections/services/createLink';
import { createDeviceLogins } from '../features/connections/services/deviceLogins';
import { LinkManager } from '../features/connections/services/LinkManager';
import { Database } from './database/Database';
import { loadSettings } from './settings';

/**
 * Everything that one run of the app holds, loaded before its first screen. Screens reach it with `useRuntime()`.
 * No module keeps state of its own, so a second run starts from nothing but what was stored.
 */
export async function startRuntime(services) {
    const settings = await loadSettings();
    const database = await Database.open(services.openDatabase);
    const deviceLogins = createDeviceLogins(services);
    const links = new LinkManager({ settings, createLink: (options) => createLink(options, runtime) });
    const connections = new Connections({ database, links, clock: services.platform.clock });
    connections.beforeDelete(({ id }) => deviceLogins.remove(id));

    const runtime = {
        services,
        settings,
        database,
        deviceLogins,
        links,
        connections,
        async stop() {
            await connections.stop();
            await database.close();
        },
    };

    try {
        // Last, so that whatever listens to the links hears their first event.
        await connections.load();
    } catch (error) {
        await runtime.stop();
        throw error;
    }
    return runtime;
}
