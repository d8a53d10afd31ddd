import { once } from 'node:events';
import net from 'node:net';
import { WebSocket } from 'ws';
import { POLITE_CLOSE } from './constants.js';
import { startBridge } from './startBridge.js';

const PREVIEW = 'http://localhost:8082';

let bridge;
let device;
let accepted;

function dial({ host = '127.0.0.1', origin = PREVIEW } = {}) {
    const target = new URLSearchParams({ host, port: device.address().port });
    return new WebSocket(`ws://127.0.0.1:${bridge.port}/tcp?${target}`, { origin });
}

async function connect() {
    const page = dial();
    const [[socket]] = await Promise.all([once(device, 'connection'), once(page, 'message')]);
    return { page, socket };
}

beforeEach(async () => {
    accepted = [];
    bridge = await startBridge({ port: 0, origins: [PREVIEW], setup: { serverUrl: null } });
    device = net.createServer((socket) => accepted.push(socket));
    await once(device.listen(0, '127.0.0.1'), 'listening');
});

afterEach(async () => {
    accepted.forEach((socket) => socket.destroy());
    await bridge.stop();
    await once(device.close(), 'close');
});

test('bytes pass both ways', async () => {
    const { page, socket } = await connect();
    socket.pipe(socket);

    page.send(Uint8Array.of(1, 2, 255));

    const [echo] = await once(page, 'message');
    expect([...echo]).toEqual([1, 2, 255]);
});

test('a polite close ends the device’s socket', async () => {
    const { page, socket } = await connect();

    page.close(POLITE_CLOSE);

    await expect(once(socket.resume(), 'end')).resolves.toHaveLength(0);
});

test('a page that vanishes resets the device’s socket', async () => {
    const { page, socket } = await connect();

    page.terminate();

    const [error] = await once(socket, 'error');
    expect(error.code).toBe('ECONNRESET');
});

test('a page from another origin gets no socket', async () => {
    const [error] = await once(dial({ origin: 'http://other.test' }), 'error');

    expect(error.message).toMatch('401');
});

test('a page from another origin gets no set-up', async () => {
    const response = await fetch(`http://127.0.0.1:${bridge.port}/setup`, { headers: { origin: 'http://other.test' } });

    expect(response.status).toBe(403);
});

test('a host that is not loopback is refused, and not taken for loopback', async () => {
    await once(dial({ host: 'plc.invalid' }), 'close');

    expect(accepted).toEqual([]);
});

test('a push reaches the preview as an event', async () => {
    const { body } = await fetch(`http://127.0.0.1:${bridge.port}/pushes`, { headers: { origin: PREVIEW } });
    const reader = body.getReader();

    bridge.showPush({ title: 'Bottling' });

    expect(Buffer.from((await reader.read()).value).toString()).toBe('data: {"title":"Bottling"}\n\n');
    await reader.cancel();
});
