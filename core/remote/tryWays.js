import { LinesideError } from '../errors.js';
import { explained } from '../link/errors.js';
import { remoteError } from './errors.js';

const CONNECT_TIMEOUT_MS = 10000;

// Away from the plant its address usually stays silent, and the relay should not have to wait long for that.
const HOST_TIMEOUT_BEFORE_RELAY_MS = 3000;

function waysOf({ host, port, relayId }, getRelayWay) {
    const connectTimeoutMs = relayId ? HOST_TIMEOUT_BEFORE_RELAY_MS : CONNECT_TIMEOUT_MS;
    const byHost = async () => ({ name: 'host', host, port, connectTimeoutMs });
    const byRelay = async () => ({ ...(await getRelayWay()), name: 'relay', connectTimeoutMs: CONNECT_TIMEOUT_MS });
    return [host && byHost, relayId && byRelay].filter(Boolean);
}

/** The last error. It stops the retries only if no way can work without a person: the LAN needs no licence. */
function errorOfAll(errors) {
    const last = errors.at(-1) ?? remoteError('gatewayUnreachable');
    if (!last.needsPerson || errors.every((error) => error.needsPerson)) {
        return last;
    }
    return new LinesideError({ ...last.toJSON(), needsPerson: false });
}

/**
 * Calls `tryWay(way)` for a connection's host and, after any failure there, for the relay. Resolves with
 * `{ way, result, error, warning }`, where `way` is 'host' or 'relay' and `warning` is a fingerprint mismatch met on
 * either one.
 */
export async function tryWays({ connection, getRelayWay, isAbandoned }, tryWay) {
    const errors = [];
    const warning = () => errors.find((error) => error.code === 'fingerprintMismatch') ?? null;
    for (const findWay of waysOf(connection, getRelayWay)) {
        try {
            const way = await findWay();
            return { way: way.name, result: await tryWay(way), error: null, warning: warning() };
        } catch (error) {
            errors.push(explained(error));
        }
        if (isAbandoned?.()) {
            break;
        }
    }
    return { way: null, result: null, error: errorOfAll(errors), warning: warning() };
}
