import { createStore } from 'zustand';
import { AlarmLog } from '../features/alarms/services/AlarmLog';
import { Annunciator } from '../features/alarms/services/Annunciator';
import { Horn } from '../features/alarms/services/Horn';
import { WatchLog } from '../features/alarms/services/WatchLog';
import { Connections } from '../features/connections/services/Connections';
import { createLink } from '../features/connections/services/createLink';
import { createDeviceLogins } from '../features/connections/services/deviceLogins';
import { LinkManager } from '../features/connections/services/LinkManager';
import { Crashes } from '../features/crash/services/Crashes';
import { Kiosk } from '../features/kiosk/services/Kiosk';
import { createRemoteMode, startRemoteMode } from '../features/remote/services/remoteMode';
import { createTapFilter } from '../features/runner/utils/createTapFilter';
import { Database } from './database/Database';
import { loadSettings } from './settings';

/** Runs before the first screen, so that no link or notification that starts the app gets past the lock. */
function lockToLastUsed({ kiosk, connections, settings }) {
    const lastUsed = connections.get(settings.store.getState().lastConnectionId);
    if (lastUsed?.projectId) {
        kiosk.lockTo(lastUsed.id);
    }
}

/**
 * Everything that one run of the app holds, loaded before its first screen. Screens reach it with `useRuntime()`.
 * No module keeps state of its own, so a second run starts from nothing but what was stored.
 */
export async function startRuntime(services) {
    const { clock } = services.platform;
    const settings = await loadSettings();
    const database = await Database.open(services.openDatabase);
    const deviceLogins = createDeviceLogins(services);
    const links = new LinkManager({ settings, createLink: (options) => createLink(options, runtime) });
    const connections = new Connections({ database, links, clock });
    connections.beforeDelete(({ id }) => deviceLogins.remove(id));
    const alarms = new AlarmLog({ database, links });
    const annunciator = new Annunciator({ alarms, horn: new Horn(clock), clock });
    const watchLog = new WatchLog({ database, links, connections, clock });
    const kiosk = new Kiosk(services);
    const crashes = new Crashes({ services, links });

    let stopRemoteMode = null;

    const runtime = {
        services,
        settings,
        database,
        deviceLogins,
        links,
        connections,
        alarms,
        annunciator,
        watchLog,
        kiosk,
        crashes,
        taps: createTapFilter(clock),
        notificationPermission: createStore(() => null),
        ...createRemoteMode({ services, settings, database, connections }),
        async stop() {
            stopRemoteMode?.();
            annunciator.stop();
            crashes.stop();
            await kiosk.stop();
            await connections.stop();
            await database.close();
        },
    };

    try {
        await Promise.all([alarms.load(), watchLog.load(), kiosk.load(), crashes.load(), runtime.account.load()]);
        annunciator.start();
        // After those, so that whatever listens to the links hears their first event.
        await connections.load();
        lockToLastUsed(runtime);
        stopRemoteMode = startRemoteMode(runtime);
    } catch (error) {
        await runtime.stop();
        throw error;
    }
    return runtime;
}
