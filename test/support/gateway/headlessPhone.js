import { readProjectFile } from '@lineside/core/project/projectFile.js';
import { GatewayConnection } from '@lineside/core/remote/GatewayConnection.js';
import { downloadProject } from '@lineside/core/remote/visits.js';
import { nodePlatform } from '@lineside/gateway/src/platform/node-platform.js';
import { eventually } from '../eventually.js';
import { createMemoryStore } from '../memoryStore.js';

/** A phone's copy of the alarm journal, in memory. */
export function createMirrorStore() {
    const store = createMemoryStore();
    const saveEvents = store.saveAlarms;
    return Object.assign(store, {
        cursor: null,
        loadAlarmCursor: async () => store.cursor,
        async saveAlarms(events, cursor) {
            await saveEvents(events);
            store.cursor = cursor;
        },
    });
}

/**
 * What GatewayConnection and the visits take, for a `session` with `ticket(fingerprint)` and `relay(relayId)`. Like the
 * app, it keeps its ticket until the gateway refuses it.
 */
export function phoneOptions({ connection, session, platform = nodePlatform }) {
    let ticket = null;
    return {
        connection,
        platform,
        async getTicket({ renew }) {
            if (renew || !ticket) {
                ticket = await session.ticket(connection.certFingerprint);
            }
            return ticket;
        },
        getRelayWay: () => session.relay(connection.relayId),
    };
}

export async function importProject(options) {
    const { text, error } = await downloadProject(options);
    if (error) {
        throw error;
    }
    return (await readProjectFile(text, options.platform.crypto)).project;
}

/** `eventually`, cutting each of the link's backoffs short, so that a test need not sit it out. */
export function retryUntil(link, check) {
    return eventually(() => {
        link.retryNow();
        return check();
    });
}

export function untilOnline(link) {
    return retryUntil(link, () => {
        if (!link.status.hasCaughtUp) {
            throw new Error(`The phone is not online: ${link.status.error?.message}`);
        }
    });
}

export function untilFresh(link, tagIds) {
    return eventually(() => {
        const late = tagIds.find((tagId) => link.tagValueOf(tagId).quality !== 'good');
        if (late) {
            throw new Error(`${late} is not fresh`);
        }
    });
}

/** A phone with no screen, not yet started: `{ link, store }`. Without a `project` it imports the gateway's. */
export async function createPhone({ project, pollMs, store = createMirrorStore(), ...wayIn }) {
    const options = phoneOptions(wayIn);
    const link = new GatewayConnection({
        ...options,
        project: project ?? (await importProject(options)),
        pollMs,
        store,
    });
    return { link, store };
}

/** The same, online, with its alarms caught up and the tags in `watch` fresh. */
export async function startPhone({ watch = [], ...options }) {
    const phone = await createPhone(options);
    phone.link.watch(watch);
    await phone.link.start();
    try {
        await untilOnline(phone.link);
        await untilFresh(phone.link, watch);
    } catch (error) {
        await phone.link.stop();
        throw error;
    }
    return phone;
}
