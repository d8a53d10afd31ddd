import { UPLINK_PATH } from '@lineside/core/remote/server/uplink.js';
import { MINUTE_MS } from '@lineside/server/src/common/time.js';
import { eventually } from '../support/eventually.js';
import { dial } from '../support/server/StandInGateway.js';
import { enter, refusal, shareServer } from './world.js';

const CLOSE_TRY_AGAIN_LATER = 1013;
const world = shareServer({ withDatabaseProxy: true });

async function mendDatabase() {
    world.server.database.mend();
    await eventually(async () => expect((await world.owner.browser.open('/health')).status).toBe(200));
}

function toBeOffered({ token }, message) {
    const offer = expect.objectContaining({ tokens: [token], message });
    return world.afterGathering(() => expect(world.forwarder.received).toContainEqual(offer));
}

afterEach(async () => {
    world.forwarder.setDown(false);
    await mendDatabase();
});

describe('while the forwarder is down', () => {
    async function raiseDuringOutage() {
        const watched = await world.openWatchedPlant();
        world.forwarder.setDown(true);
        const [{ alarmId }] = await watched.gateway.report({});
        await toBeOffered(watched.inbox, '1 critical alarm');
        return { ...watched, alarmId };
    }

    test('alarms are kept, and arrive as one push once it is back', async () => {
        const { gateway, inbox } = await raiseDuringOutage();
        await gateway.report({ severity: 'warning' });
        await toBeOffered(inbox, '1 critical alarm, 1 warning');

        world.forwarder.setDown(false);

        await inbox.toHold('1 critical alarm, 1 warning');
    });

    test('a repeat that is acknowledged meanwhile is dropped', async () => {
        const { gateway, inbox, alarmId, toGetNothingBut } = await raiseDuringOutage();
        await world.server.skipDate(5 * MINUTE_MS);
        await toBeOffered(inbox, expect.stringContaining('Not yet acknowledged'));

        await gateway.report({ alarmId, isAcknowledged: true });
        world.forwarder.setDown(false);

        await inbox.toHold('1 critical alarm');
        await toGetNothingBut('1 critical alarm');
    });

    test('a phone that signs out does not get what was waiting for it', async () => {
        const { gateway, phone, inbox } = await raiseDuringOutage();
        const bystander = await world.register(await world.owner.signInPhone(), gateway);

        await phone.signOut();
        world.forwarder.setDown(false);

        await gateway.report({ severity: 'warning' });
        await bystander.toHold('1 warning');
        expect(inbox.pushes()).toEqual([]);
    });

    test('a waiting push survives a crash of the server', async () => {
        const { inbox } = await raiseDuringOutage();

        await world.server.kill();
        world.forwarder.setDown(false);
        await world.server.start();

        await inbox.toHold('1 critical alarm');
    }, 60000);
});

test('an alarm is pushed though the server dies just after its receipt', async () => {
    const { gateway, inbox } = await world.openWatchedPlant();
    await gateway.report({});

    await world.server.kill();
    await world.server.start();

    await inbox.toHold('1 critical alarm');
});

describe('while PostgreSQL is away', () => {
    test('the health check fails, and a phone is not signed out', async () => {
        const { phone } = await world.openPlant();

        world.server.database.cut();

        expect(await phone.call('GET', '/health')).toEqual(refusal(503, 'serverUnavailable'));
        expect(await phone.call('GET', '/me')).toEqual(refusal(503, 'serverUnavailable'));
        await mendDatabase();
        expect((await phone.call('GET', '/me')).status).toBe(200);
    });

    test('a page says so', async () => {
        world.server.database.cut();

        expect((await world.owner.browser.open('/')).textOf('h1')).toBe('The server is not available');
    });

    test('an alarm gets no receipt, and is pushed when the gateway sends it again', async () => {
        const { gateway, inbox } = await world.openWatchedPlant();
        world.server.database.cut();

        const [notice] = gateway.sendNotices({});
        expect(await gateway.closed).toBe(CLOSE_TRY_AGAIN_LATER);
        expect(gateway.received.map(({ type }) => type)).not.toContain('receipt');

        await mendDatabase();
        await gateway.connect();
        await gateway.report(notice);
        await inbox.toHold('1 critical alarm');
    });

    test('a gateway that dials is told to try later, not that it is not enrolled', async () => {
        const { gateway } = await world.openPlant();

        world.server.database.cut();

        expect(await dial(world.server.url + UPLINK_PATH, gateway.token).closed).toBe(CLOSE_TRY_AGAIN_LATER);
    });

    test('the time does not count towards "gateway unreachable"', async () => {
        const { gateway, toGetNothingBut } = await world.openWatchedPlant();
        await toGetNothingBut();
        world.server.output = '';
        world.server.database.cut();
        expect((await world.owner.browser.open('/health')).status).toBe(503);

        await world.server.skip(10 * MINUTE_MS);
        await eventually(() => expect(world.server.output).toContain('Watching for silent gateways failed'));
        await mendDatabase();
        await world.server.eventually(() =>
            expect(world.server.output).toContain('Watching for silent gateways works again'),
        );
        await gateway.connect();

        await toGetNothingBut('1 warning');
    });

    test('an open tunnel keeps working', async () => {
        const { gateway, phone } = await world.openProPlant();
        const tunnel = await enter(await phone.relay(gateway.relayId));

        world.server.database.cut();
        await world.server.skip(3000);
        await phone.call('GET', '/health');

        expect(await tunnel.echo('still open')).toBe('still open');
    });
});
