import { once } from 'node:events';
import { opcua } from '@lineside/test/fakes/opcuaLibrary.js';
import { useOpcuaRig } from '@lineside/test/fakes/opcuaRig.js';
import { eventually } from '@lineside/test/support/eventually.js';

const start = useOpcuaRig();

function spoilActivations(fake, times) {
    let left = times;
    fake.server().on('request', ({ schema }) => {
        if (schema.name === 'ActivateSessionRequest' && left > 0) {
            left -= 1;
            fake.alterNextReply((reply) => reply.fill(0));
        }
    });
}

describe('finding the endpoint', () => {
    test('the typed host and port are kept when the endpoints name a host that cannot be resolved', async () => {
        const { fake, rig, requests } = await start({ hostname: 'plc-1.invalid' });

        await rig.connectAdapter();

        expect(requests('CreateSession')[0].endpointUrl).toBe(`opc.tcp://${fake.host}:${fake.port}`);
    });

    test.each(['none', 'signEncrypt'])('in mode %s, the path need not be typed', async (securityMode) => {
        const { fake, rig, requests } = await start({ resourcePath: '/UA/Line1' });

        await rig.connectAdapter({ securityMode });

        expect(requests('CreateSession')[0].endpointUrl).toBe(`opc.tcp://${fake.host}:${fake.port}/UA/Line1`);
    });
});

describe('staying connected', () => {
    test('thirty seconds of encrypted polling have no gap when a token lives three', async () => {
        const { fake, rig, addTag } = await start({ tokenLifetimeMs: 3000 });
        const link = await rig.connectLink({ tags: [addTag(111)] });
        const changes = [];
        link.on('values', (values) => changes.push(values)).on('status', (status) => changes.push(status));
        const sent = fake.recordRequests();

        await rig.pass(30000);

        expect(changes).toEqual([]);
        expect(sent.filter((frame) => frame.indexOf('OPN') === 0).length).toBeGreaterThanOrEqual(10);
    });

    test('a renewal that is never answered breaks the session', async () => {
        const { fake, rig } = await start({ tokenLifetimeMs: 3000 });
        await rig.connectAdapter();

        fake.setSilent(true);
        await rig.clock.advance(19000);

        expect(rig.breaks).toMatchObject([{ code: 'timeout' }]);
    });

    test('a session that nobody polls is used before its time-out', async () => {
        const { rig, requests } = await start();
        await rig.connectAdapter();
        const earlierReads = requests('Read').length;

        await rig.pass(requests('CreateSession')[0].requestedSessionTimeout / 2);

        expect(requests('Read').length).toBeGreaterThan(earlierReads);
    });

    test('a session whose time-out the server cut to three seconds outlives a ten-second poll', async () => {
        const { fake, rig, requests } = await start();
        fake.server().on('request', (request) => Object.assign(request, { requestedSessionTimeout: 3000 }));
        await rig.connectAdapter();
        const earlierReads = requests('Read').length;

        await rig.pass(10000);

        expect(requests('Read').length - earlierReads).toBeGreaterThan(10000 / 3000);
    });

    test('a PLC may take ten seconds over a step of the handshake', async () => {
        const { fake, rig } = await start();
        const connecting = rig.newAdapter().connect();
        const outcomes = [];
        connecting.catch((error) => outcomes.push(error.code));
        fake.server().once('create_session', () => fake.holdNextReplyUntilNextRequest());
        await once(fake.server(), 'create_session');

        await rig.clock.advance(10000);

        expect(outcomes).toEqual([]);
        await expect(rig.hurry(connecting)).rejects.toMatchObject({ code: 'timeout' });
    });

    test('a server that answers but is not running fails the check', async () => {
        const { fake, rig } = await start();
        const adapter = await rig.connectAdapter();

        fake.server().engine.setServerState(opcua.ServerState.Suspended);

        await expect(adapter.check()).rejects.toMatchObject({ code: 'opcuaServerNotRunning' });
    });

    test('a session that the server ended fails the next read', async () => {
        const { fake, rig, addTag, requests } = await start();
        const adapter = await rig.connectAdapter();
        const { authenticationToken } = requests('Read')[0].requestHeader;

        fake.server().engine.closeSession(authenticationToken, true, 'Forcing');

        await expect(adapter.read([addTag(1)])).rejects.toMatchObject({ code: 'opcuaSessionEnded' });
    });
});

describe('one session at the device', () => {
    test.each(['none', 'sign', 'signEncrypt'])(
        'in mode %s, that of a reset socket is taken over',
        async (securityMode) => {
            const { rig, addTag, requests } = await start();
            const adapter = await rig.connectAdapter({ securityMode });

            adapter.reset();
            await adapter.connect();

            expect(await adapter.read([addTag(111)])).toEqual([{ raw: 111 }]);
            expect(requests('CreateSession')).toHaveLength(1);
        },
    );

    test('a takeover whose answer was lost is tried again', async () => {
        const { fake, rig, requests } = await start();
        const adapter = await rig.connectAdapter({ securityMode: 'none' });
        spoilActivations(fake, 1);
        await expect(adapter.connect()).rejects.toMatchObject({ code: 'badReply' });

        await adapter.connect();

        expect(requests('CreateSession')).toHaveLength(1);
    });

    test('a takeover that keeps failing gives way to a new session', async () => {
        const { fake, rig, requests } = await start();
        const adapter = await rig.connectAdapter({ securityMode: 'none' });
        spoilActivations(fake, 2);
        await expect(adapter.connect()).rejects.toMatchObject({ code: 'badReply' });
        await expect(adapter.connect()).rejects.toMatchObject({ code: 'badReply' });

        await adapter.connect();

        expect(requests('CreateSession')).toHaveLength(2);
    });

    test('one that was being activated at a reset is closed', async () => {
        const { fake, rig } = await start();
        const adapter = rig.newAdapter();
        fake.server().once('session_activated', () => adapter.reset());

        await expect(adapter.connect()).rejects.toMatchObject({ code: 'connectionLost' });

        await eventually(() => expect([fake.openSockets(), fake.openSessions()]).toEqual([0, 0]));
    });

    test('a full server says so', async () => {
        const { rig } = await start({ maxSessions: 2 });
        await rig.connectAdapter();
        await rig.connectAdapter();

        await expect(rig.connectAdapter()).rejects.toMatchObject({ code: 'opcuaServerFull', needsPerson: false });
    });
});
