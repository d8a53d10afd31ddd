import { explained } from '../link/errors.js';
import { wireError } from '../protocols/shared/errors.js';
import { remoteError } from './errors.js';
import { fingerprintOf } from './fingerprint.js';

const UNREACHABLE = { host: 'gatewayUnreachable', relay: 'relayUnreachable' };

/**
 * Opens a TLS socket along a way, and compares the peer's key with `fingerprint` on that same socket. Only after a
 * match does `onOpen(write)` hand over the means to write. `onFail(error)` comes at most once, and never after
 * `close()` or `reset()`. A mismatch's `details.presented` is the peer's fingerprint, or null for a key that is not RSA.
 */
export function connectPinned({ platform: { network, clock, crypto }, way, fingerprint }, { onOpen, onData, onFail }) {
    let state = 'opening';
    const unreachable = () => remoteError(UNREACHABLE[way.name]);
    const timer = clock.setTimeout(() => fail(unreachable()), way.connectTimeoutMs);
    const socket = network.connectTls(
        { host: way.host, port: way.port },
        {
            onOpen: (key) => compare(key).catch((error) => fail(explained(error))),
            // A gateway never speaks first.
            onData: (bytes) => (state === 'open' ? onData(bytes) : fail(remoteError('notAGateway'))),
            onClose: () => fail(state === 'open' ? wireError('connectionLost') : unreachable()),
        },
    );

    async function compare(key) {
        const presented = key?.modulus && key.exponent ? await fingerprintOf(key, crypto) : null;
        if (presented === null || presented !== fingerprint) {
            throw remoteError('fingerprintMismatch', { presented });
        }
        if (state === 'opening') {
            state = 'open';
            clock.clearTimeout(timer);
            onOpen(write);
        }
    }

    function write(bytes) {
        if (state === 'open') {
            socket.write(bytes);
        }
    }

    function end(endSocket) {
        if (state !== 'ended') {
            state = 'ended';
            clock.clearTimeout(timer);
            endSocket();
        }
    }

    function fail(error) {
        end(() => {
            socket.reset();
            onFail(error);
        });
    }

    return { close: () => end(() => socket.close()), reset: () => end(() => socket.reset()) };
}
