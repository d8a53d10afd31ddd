import { spawn } from 'node:child_process';
import { once } from 'node:events';
import net from 'node:net';
import { text } from 'node:stream/consumers';
import { nodeNetwork } from './node-network.js';

const host = '127.0.0.1';
const device = net.createServer();

beforeAll(() => once(device.listen(0, host), 'listening'));
afterAll(() => device.close());

test('a killed process resets its socket to a device, so that TCP delivers no write for it later', async () => {
    const script = `
        import { nodeNetwork } from '@lineside/gateway/src/platform/node-network.js';
        const handlers = { onOpen: () => socket.write('start'), onData() {}, onClose() {} };
        const socket = nodeNetwork.connect({ host: '${host}', port: ${device.address().port} }, handlers);`;
    const child = spawn(process.execPath, ['--input-type=module', '--eval', script]);
    const [socket] = await once(device, 'connection');
    await once(socket, 'data');

    child.kill('SIGKILL');

    await expect(once(socket, 'end')).rejects.toMatchObject({ code: 'ECONNRESET' });
});

test('a polite close still delivers all that was written before it', async () => {
    // More than the system takes at once, so that some of it is unsent at the close.
    const goodbye = 'x'.repeat(8 * 1024 * 1024);
    function onOpen() {
        client.write(goodbye);
        client.close();
    }
    const client = nodeNetwork.connect({ host, port: device.address().port }, { onOpen, onData() {}, onClose() {} });

    const [socket] = await once(device, 'connection');

    expect((await text(socket)).length).toBe(goodbye.length);
});
