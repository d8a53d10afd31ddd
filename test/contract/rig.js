import { setImmediate as nextTurn } from 'node:timers/promises';
import { DirectConnection } from '@lineside/core/link/DirectConnection.js';
import { WRITE_DEADLINE_MS } from '@lineside/core/link/timing.js';
import { createAdapter } from '@lineside/core/protocols/createAdapter.js';
import { PROTOCOLS } from '@lineside/core/protocols/protocols.js';
import { nodePlatform } from '@lineside/gateway/src/platform/node-platform.js';
import { buildProject } from '../support/buildProject.js';
import { eventually } from '../support/eventually.js';
import { createManualClock } from '../support/manualClock.js';
import { createMemoryStore } from '../support/memoryStore.js';

const STEP_MS = 100;
const SOCKET_THAT_NEVER_OPENS = { write: () => null, close: () => null, reset: () => null };

/** A manual clock on which what is due at once runs without being asked. */
function createClock() {
    const clock = createManualClock();
    return {
        ...clock,
        setTimeout: (callback, delayMs) =>
            delayMs > 0 ? { timer: clock.setTimeout(callback, delayMs) } : { immediate: setImmediate(callback) },
        clearTimeout(handle) {
            clock.clearTimeout(handle?.timer);
            clearImmediate(handle?.immediate);
        },
    };
}

/** A network that keeps its open sockets in `sockets`, each with whether it has yet to hear from the device. */
function watchNetwork(network, sockets) {
    return {
        connect(endpoint, { onOpen, onData, onClose }) {
            const state = { isWaiting: true };
            const heard = (handler) => (data) => {
                state.isWaiting = false;
                handler(data);
            };
            const ended = (handler) => () => {
                sockets.delete(state);
                handler();
            };
            const handlers = { onOpen: heard(onOpen), onData: heard(onData), onClose: ended(onClose) };
            const socket = network.connect(endpoint, handlers);
            sockets.add(state);
            return {
                write(bytes) {
                    state.isWaiting = true;
                    socket.write(bytes);
                },
                close: ended(socket.close),
                reset: ended(socket.reset),
            };
        },
    };
}

/**
 * Connects adapters and links to one `server` (a fake or a peer) over real sockets, on a clock that the test moves.
 * `disconnect()` ends them, and `stop()` ends the server too.
 */
export function createRig({ protocol, server, loadCredentials, platform: platformChanges }) {
    const clock = createClock();
    const sockets = new Set();
    let isReachable = true;
    const network = {
        connect: (...args) => (isReachable ? nodePlatform.network.connect(...args) : SOCKET_THAT_NEVER_OPENS),
    };
    const platform = {
        ...nodePlatform,
        ...platformChanges,
        clock,
        network: watchNetwork(network, sockets),
    };
    const breaks = [];
    const endings = [];

    function deviceWith(options) {
        return { protocol, host: server.host, port: server.port, options: { ...server.deviceOptions, ...options } };
    }

    function newAdapter(options) {
        const device = deviceWith(options);
        device.options = PROTOCOLS[protocol].optionsSchema.parse(device.options);
        const adapter = createAdapter({ device, platform, loadCredentials, onBroken: (error) => breaks.push(error) });
        endings.push(() => adapter.reset());
        return adapter;
    }

    async function startLink({ options, ...parts }) {
        const device = deviceWith(options);
        const project = buildProject({ device, ...parts });
        const store = createMemoryStore();
        const link = new DirectConnection({ connection: device, project, platform, store, loadCredentials });
        link.watch(project.tags.map(({ id }) => id));
        endings.push(() => link.stop());
        await link.start();
        return link;
    }

    /** Moves the clock, with no regard for the device, until `check` passes. */
    function hurryUntil(check) {
        return eventually(async () => {
            await clock.advance(5 * STEP_MS);
            return check();
        });
    }

    /** The same, until the promise settles. */
    async function hurry(promise) {
        let isSettled = false;
        Promise.allSettled([promise]).then(() => {
            isSettled = true;
        });
        await hurryUntil(() => expect(isSettled).toBe(true));
        return promise;
    }

    function disconnect() {
        return hurry(Promise.all(endings.map((end) => end())));
    }

    return {
        clock,
        breaks,
        disconnect,
        newAdapter,
        startLink,
        hurry,
        hurryUntil,
        ownSockets: () => sockets.size,
        inTime: () => ({ deadline: clock.now() + WRITE_DEADLINE_MS }),

        /** While the server is out of reach, a connect gets no answer at all. */
        setReachable(isNowReachable) {
            isReachable = isNowReachable;
        },

        async connectAdapter(options) {
            const adapter = newAdapter(options);
            await adapter.connect();
            return adapter;
        },

        /** A link that watches all its tags, once it is online. `parts` are those of `buildProject`, and `options`. */
        async connectLink(parts) {
            const link = await startLink(parts);
            await eventually(() => expect(link.status).toMatchObject({ state: 'online', error: null }));
            return link;
        },

        /** Lets time pass for a device that answers everything: the clock stands still while a reply is due. */
        async pass(durationMs) {
            for (let passedMs = 0; passedMs < durationMs; passedMs += STEP_MS) {
                await clock.advance(STEP_MS);
                do {
                    await nextTurn();
                } while ([...sockets].some(({ isWaiting }) => isWaiting));
            }
        },

        async stop() {
            await disconnect();
            await server.stop();
        },
    };
}
