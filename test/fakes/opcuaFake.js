import net from 'node:net';
import { FrameBuffer } from '@lineside/core/protocols/shared/FrameBuffer.js';
import { keepIdentityInMemory } from './opcuaIdentity.js';
import { startOpcuaServer } from './opcuaServer.js';
import { createVariables, describeWrite, rawOfVariant, variantOf } from './opcuaVariables.js';
import { startTcpFake } from './tcpFake.js';

const TYPES_OF_VALUES = { boolean: 'bool', number: 'float64', string: 'string' };

// Making a key is most of a server's start, so the fakes of one process share theirs.
const loadSharedIdentity = keepIdentityInMemory('Fake PLC');

function frameLength(bytes) {
    return bytes.length < 8 ? null : new DataView(bytes.buffer, bytes.byteOffset).getUint32(4, true);
}

/**
 * The node-opcua server, behind a proxy with the socket faults of tcpFake.js. `values` are Booleans, Doubles and
 * Strings by node id. Beside `host` and `port`, the options are those of `startOpcuaServer`, and `namespaces`, which
 * are URIs that come before those of the variables.
 */
export async function startOpcuaFake(values = {}, { host, port, ...firstOptions } = {}) {
    const variables = createVariables();
    const options = { identity: await loadSharedIdentity(), ...firstOptions };
    const writes = [];
    let running = null;
    let recorded = null;

    async function startServer() {
        running = await startOpcuaServer(options);
        const { addressSpace } = running.server.engine;
        options.namespaces?.forEach((uri) => addressSpace.registerNamespace(uri));
        variables.showIn(addressSpace);
        running.server.on('request', ({ nodesToWrite = [] }) => writes.push(...nodesToWrite.map(describeWrite)));
    }

    function relay(socket, send) {
        const upstream = net.connect({ host: '127.0.0.1', port: running.port, noDelay: true });
        const replies = new FrameBuffer(frameLength);
        upstream.on('data', (chunk) => replies.push(chunk).forEach((reply) => send(reply)));
        upstream.on('error', () => socket.destroy());
        upstream.on('close', () => socket.end());
        socket.on('close', () => upstream.end());
        return (request) => {
            recorded?.push(request);
            upstream.write(request);
            return null;
        };
    }

    for (const [address, raw] of Object.entries(values)) {
        variables.set(address, variantOf(TYPES_OF_VALUES[typeof raw], raw));
    }
    await startServer();
    const proxy = await startTcpFake({ frameLength, openSession: relay, host, port }).catch(async (error) => {
        await running.stop();
        throw error;
    });

    return {
        ...proxy,
        writes,
        deviceOptions: { securityMode: 'signEncrypt', serverFingerprint: running.fingerprint },
        openSessions: () => running?.server.currentSessionCount ?? 0,

        /** `state` may hold a `status` and an `accessLevel`, by node-opcua's names. */
        setRaw: (tag, raw, state) => variables.set(tag.address, variantOf(tag.dataType, raw), state),
        /** For what no tag can hold: `variant` is node-opcua's. */
        setVariant: (tag, variant) => variables.set(tag.address, variant),
        rawOf: (tag) => rawOfVariant(variables.variantAt(tag.address)),
        remove: (tag) => variables.remove(tag.address),

        /** Returns a list that gets each frame that clients send from now on. */
        recordRequests() {
            recorded = [];
            return recorded;
        },
        trust: (certificate) => running.trust(certificate),
        /** The node-opcua server that runs now, for its events and its engine. */
        server: () => running.server,

        /** Starts again, as after a download to the PLC that made these changes to its options. */
        async start(changes) {
            Object.assign(options, changes);
            await startServer();
            await proxy.start();
        },
        async stop() {
            await proxy.stop();
            variables.showIn(null);
            await running?.stop();
            running = null;
        },
    };
}
