import { linkError } from '../link/errors.js';
import { MAX_FILE_BYTES } from '../project/projectFile.js';
import { remoteError } from './errors.js';
import { GatewayChannel } from './GatewayChannel.js';
import { connectPinned } from './pinnedSocket.js';
import { tryWays } from './tryWays.js';

// Short visits to a gateway, for the Connection Editor and Project Import. Each takes
// `{ connection, platform, getTicket, getRelayWay }` as GatewayConnection does, never rejects, and resolves with
// `{ way, error, warning }` beside what it went for.

function presentedFingerprint(platform, way) {
    return new Promise((resolve, reject) => {
        function onFail(error) {
            if (error.details.presented) {
                resolve(error.details.presented);
            } else {
                reject(error.code === 'fingerprintMismatch' ? remoteError('notAGateway') : error);
            }
        }
        // Pinned to no key, the socket refuses whichever is presented, and names it.
        connectPinned({ platform, way, fingerprint: null }, { onFail });
    });
}

/** A stored ticket that is refused gets one more round, with a new one. */
async function visit({ connection, platform, getTicket, getRelayWay, signal }, errand) {
    let renew = false;
    async function visitBy(way) {
        if (signal?.aborted) {
            throw linkError('offline');
        }
        const channel = new GatewayChannel({ platform });
        const close = () => channel.close();
        signal?.addEventListener('abort', close);
        try {
            await channel.open({ way, fingerprint: connection.certFingerprint, getTicket: () => getTicket({ renew }) });
            return await errand(channel);
        } catch (error) {
            renew ||= error.code === 'ticketRefused';
            throw error;
        } finally {
            signal?.removeEventListener('abort', close);
            close();
        }
    }
    const ways = { connection, getRelayWay, isAbandoned: () => signal?.aborted };
    const first = await tryWays(ways, visitBy);
    return first.error && renew ? tryWays(ways, visitBy) : first;
}

async function fetchProjectText(channel, onProgress) {
    const { project } = channel.hello;
    if (!project) {
        return { text: null, error: remoteError('gatewayHasNoProject') };
    }
    let text = '';
    for (;;) {
        const part = await channel.request({ type: 'project', checksum: project.checksum, offset: text.length });
        if (part.type !== 'project' || part.length > MAX_FILE_BYTES) {
            return { text: null, error: part.error ?? remoteError('gatewayBadMessage') };
        }
        text += part.text;
        onProgress?.(text.length / part.length);
        if (text.length >= part.length) {
            return { text, error: null };
        }
    }
}

/** Gives the `fingerprint` that the gateway presents, for a person to confirm. It sends nothing and needs no ticket. */
export async function readFingerprint({ connection, platform, getRelayWay }) {
    const { result, ...rest } = await tryWays({ connection, getRelayWay }, (way) =>
        presentedFingerprint(platform, way),
    );
    return { fingerprint: result, ...rest };
}

/** Signs in at the gateway. Gives `roundTripMs` and its `hello`. */
export async function testGateway(options) {
    const { result, ...rest } = await visit(options, ({ roundTripMs, hello }) => ({ roundTripMs, hello }));
    return { roundTripMs: null, hello: null, ...rest, ...result };
}

/**
 * Gives the `text` of the gateway's project file. `onProgress(share)` goes from 0 to 1. Aborting `signal` closes the
 * socket and ends the download with an error.
 */
export async function downloadProject({ onProgress, ...options }) {
    const { result, ...rest } = await visit(options, (channel) => fetchProjectText(channel, onProgress));
    return { text: null, ...rest, ...result };
}
