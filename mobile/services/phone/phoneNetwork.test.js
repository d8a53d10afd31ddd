import { once } from 'node:events';
import net from 'node:net';
import { nativeSockets } from '@lineside/test/fakes/nativeSocketsFake.js';
import { eventually } from '@lineside/test/support/eventually.js';
import { Platform } from 'react-native';
import { createPhoneNetwork } from './phoneNetwork';

let server;
let peers;
let received;
let network;

beforeEach(async () => {
    Object.assign(nativeSockets, { calls: [], needsWifiBinding: false });
    network = createPhoneNetwork();
    peers = [];
    received = [];
    server = net.createServer((peer) => {
        peers.push(peer);
        peer.on('data', (data) => received.push(...data)).on('error', () => peer.destroy());
    });
    await once(server.listen(0, '127.0.0.1'), 'listening');
});

afterEach(() => {
    peers.forEach((peer) => peer.destroy());
    server.close();
    jest.restoreAllMocks();
});

function dial(host = 'localhost', port = server.address().port) {
    const handlers = { onOpen: jest.fn(), onData: jest.fn(), onClose: jest.fn() };
    return { socket: network.connect({ host, port }, handlers), ...handlers };
}

async function connect(host) {
    const connection = dial(host);
    await eventually(() => expect([connection.onOpen.mock.calls.length, peers.length > 0]).toEqual([1, true]));
    return connection;
}

function interfacesTried() {
    return nativeSockets.calls.filter((call) => call.method === 'connect').map((call) => call.options.interface);
}

test('data arrives as a plain Uint8Array', async () => {
    const { onData } = await connect();

    peers[0].write(Uint8Array.of(1, 2));

    await eventually(() => expect(onData.mock.calls).toStrictEqual([[Uint8Array.of(1, 2)]]));
});

test('a failed connect is reported once, without the native text that names the host', async () => {
    nativeSockets.needsWifiBinding = true;

    const { onClose } = dial();

    await eventually(() => expect(onClose.mock.calls).toEqual([[]]));
});

test('a write after the peer closed is dropped', async () => {
    const { socket, onClose } = await connect();
    peers[0].end();
    await eventually(() => expect(onClose).toHaveBeenCalled());

    expect(() => socket.write(Uint8Array.of(1))).not.toThrow();
});

test('a polite close waits for the last write', async () => {
    const { socket } = await connect();

    socket.write(Uint8Array.of(7));
    socket.close();

    expect(nativeSockets.calls.at(-1).method).toBe('connect');
    await eventually(() => expect([received, nativeSockets.calls.at(-1).method]).toEqual([[7], 'end']));
});

test('a reset destroys the native socket at once', async () => {
    const { socket } = await connect();

    socket.write(Uint8Array.of(7));
    socket.reset();

    expect(nativeSockets.calls.at(-1).method).toBe('destroy');
});

test('a socket that connects after it was given up is closed, unannounced', async () => {
    const { socket, onOpen } = dial();

    socket.reset();

    await eventually(() => expect(peers[0].destroyed).toBe(true));
    expect(onOpen).not.toHaveBeenCalled();
});

describe('on Android, with a plant Wi-Fi that has no internet', () => {
    beforeEach(() => {
        jest.replaceProperty(Platform, 'OS', 'android');
        nativeSockets.needsWifiBinding = true;
    });

    test('a local address is tried again bound to Wi-Fi', async () => {
        await connect('plc.local');

        expect(interfacesTried()).toEqual([undefined, 'wifi']);
    });

    test('the way that worked is tried first next time', async () => {
        await connect('plc.local');
        nativeSockets.calls = [];

        await connect('plc.local');

        expect(interfacesTried()).toEqual(['wifi']);
    });

    test('a public address is not bound to Wi-Fi', async () => {
        const { onClose } = dial('relay.example');

        await eventually(() => expect(onClose).toHaveBeenCalled());
        expect(interfacesTried()).toEqual([undefined]);
    });
});
