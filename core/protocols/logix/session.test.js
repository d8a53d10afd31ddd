import { ETHERNET_MODULE_SLOT } from '@lineside/test/fakes/logixConnections.js';
import { setUpLogix, tag, tagsAt } from '@lineside/test/fakes/logixRig.js';
import { eventually } from '@lineside/test/support/eventually.js';
import { MAX_POLL_MS } from '../../link/timing.js';

const { start, connect } = setUpLogix();
const FRAME_STATUS_AT = 8;
const CIP_STATUS_AT = 48;

test('a controller that refuses Large Forward Open is read in requests of about 500 bytes', async () => {
    const { fake, read } = await connect({}, { refusesLargeForwardOpen: true });
    const tags = tagsAt(200, (at) => `Value${at}`);
    tags.forEach((each) => fake.setRaw(each, 7));

    expect(await read(tags)).toEqual(Array(200).fill(7));
    expect(fake.traffic.largestRequestBytes).toBeGreaterThan(480);
    expect(fake.traffic.largestRequestBytes).toBeLessThanOrEqual(500);
});

test('the connection outlives the slowest polling interval', async () => {
    const { rig, read } = await connect({ Flow: 7 });

    await rig.clock.advance(2 * MAX_POLL_MS);

    expect(await read([tag('Flow')])).toEqual([7]);
});

test('a connection that nobody uses is freed by the controller within a minute', async () => {
    const { rig } = await connect({}, { maxConnections: 1 });

    await rig.clock.advance(60000);

    await expect(rig.newAdapter().connect()).resolves.toBeUndefined();
});

test('two panels each get a connection of their own', async () => {
    const { fake, rig } = await connect();

    await rig.connectAdapter();

    expect(fake.connectionCounts.opened).toBe(2);
});

test('close gives the connection back with Forward Close', async () => {
    const { fake, adapter } = await connect();

    await adapter.close();

    await eventually(() => expect(fake.connectionCounts.closedPolitely).toBe(1));
});

test('a controller in another slot is reached by its path', async () => {
    const { read } = await connect({ Flow: 7 }, { slot: 3 });

    expect(await read([tag('Flow')])).toEqual([7]);
});

test.each([
    { cause: 'an empty slot', options: { slot: 3 }, code: 'logixWrongPath' },
    { cause: 'a backplane path on a Micro800', options: { isMicro800: true }, code: 'logixWrongPath' },
    { cause: 'a controller with no free connection', options: { maxConnections: 0 }, code: 'logixOutOfConnections' },
])('$cause fails with $code and leaves no socket', async ({ options, code }) => {
    const { rig } = await start({}, options);

    await expect(rig.connectAdapter({ path: '1,0' })).rejects.toMatchObject({ code });
    expect(rig.ownSockets()).toBe(0);
});

test('a refused session fails the connect, and is not reported as a break', async () => {
    const { fake, rig } = await start();
    fake.alterNextReply((reply) => reply.fill(0x02, FRAME_STATUS_AT, FRAME_STATUS_AT + 1));

    await expect(rig.connectAdapter()).rejects.toMatchObject({ code: 'logixSessionRefused' });
    expect(rig.breaks).toEqual([]);
});

test.each([
    { what: 'session', at: FRAME_STATUS_AT, status: 0x64 },
    { what: 'connection', at: CIP_STATUS_AT, status: 0x07 },
])('a reply that says the $what is gone breaks the link', async ({ at, status }) => {
    const { fake, rig, read } = await connect({ Flow: 7 });
    fake.alterNextReply((reply) => reply.fill(status, at, at + 1));

    await expect(read([tag('Flow')])).rejects.toMatchObject({ code: 'connectionLost' });
    expect(rig.breaks).toHaveLength(1);
});

test('check names the module that a wrong slot leads to', async () => {
    const { rig } = await start();
    const adapter = await rig.connectAdapter({ path: `1,${ETHERNET_MODULE_SLOT}` });

    await expect(adapter.check()).rejects.toThrow('leads to 1756-EN2T/D, which is not a controller');
});

test('check passes on a server that has no Identity object', async () => {
    const { adapter } = await connect({}, { hasNoIdentity: true });

    await expect(adapter.check()).resolves.toBeUndefined();
});
