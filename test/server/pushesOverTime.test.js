import { MINUTE_MS } from '@lineside/server/src/common/time.js';
import { shareServer } from './world.js';

const FIRST = '1 critical alarm';
const REPEAT = 'Not yet acknowledged. 1 critical alarm';
const UNREACHABLE = expect.stringContaining('Gateway unreachable');
const BACK = expect.stringContaining('The gateway is back');

const world = shareServer();

test('an unacknowledged critical repeats every five minutes for an hour', async () => {
    const watched = await world.openWatchedPlant();
    const [{ alarmId }] = await watched.gateway.report({});
    const expected = [FIRST];
    await watched.inbox.toHold(...expected);

    for (let minutes = 5; minutes <= 60; minutes += 5) {
        await world.server.skipDate(5 * MINUTE_MS);
        expected.push(REPEAT);
        await watched.inbox.toHold(...expected);
    }
    expect(watched.inbox.pushes().at(-1).data.alarmId).toBe(alarmId);

    await world.server.skipDate(5 * MINUTE_MS);
    await watched.toGetNothingBut(...expected);
}, 60000);

test('acknowledging ends the repeats', async () => {
    const { gateway, inbox, toGetNothingBut } = await world.openWatchedPlant();
    const [{ alarmId }] = await gateway.report({});
    await inbox.toHold(FIRST);

    await gateway.report({ alarmId, isAcknowledged: true });
    await world.server.skipDate(5 * MINUTE_MS);

    await toGetNothingBut(FIRST);
});

test('one repeat counts the unacknowledged criticals, and no warning', async () => {
    const { gateway, inbox } = await world.openWatchedPlant();
    await gateway.report({}, {}, { isAcknowledged: true }, { severity: 'warning' });
    await inbox.toHold('3 critical alarms, 1 warning');

    await world.server.skipDate(5 * MINUTE_MS);

    await inbox.toHold('3 critical alarms, 1 warning', 'Not yet acknowledged. 2 critical alarms');
});

test('in a flood a later critical waits ten seconds, and takes the waiting warnings with it', async () => {
    const { gateway, inbox } = await world.openWatchedPlant();
    await gateway.report(...Array(20).fill({}));
    await inbox.toHold('20 critical alarms');

    await gateway.report({ severity: 'warning' }, {});
    await world.server.skipDate(10000);

    await inbox.toHold('20 critical alarms', '1 critical alarm, 1 warning');
});

describe.each([
    ['cannot save its alarms', 'isStorageFailing'],
    ['cannot load its project', 'isProjectFailing'],
])('a gateway that %s', (words, flag) => {
    test('is pushed once, and so is its recovery', async () => {
        const { gateway, inbox, toGetNothingBut } = await world.openWatchedPlant();
        const fault = expect.stringContaining(words);

        gateway[flag] = true;
        await gateway.beat();
        await inbox.toHold(fault);
        await toGetNothingBut(fault);
        gateway[flag] = false;
        await gateway.beat();

        await inbox.toHold(fault, '1 warning', BACK);
    });

    test('says so on its page', async () => {
        const { plant, gateway, operator } = await world.openPlant();

        gateway[flag] = true;
        await gateway.beat();

        expect((await operator.browser.open(plant.path)).text).toContain(words);
    });
});

test('a gateway that returns without its project is pushed as that, and not as back', async () => {
    const { gateway, inbox } = await world.openWatchedPlant();
    await world.server.skip(MINUTE_MS);
    await inbox.toHold(UNREACHABLE);

    gateway.isProjectFailing = true;
    await gateway.connect();

    await inbox.toHold(UNREACHABLE, expect.stringContaining('cannot load its project'));
});

test('a gateway that is silent for a minute is pushed once, and so is its return', async () => {
    const { gateway, inbox, toGetNothingBut } = await world.openWatchedPlant();

    await world.server.skip(MINUTE_MS);
    await inbox.toHold(UNREACHABLE);
    await world.server.skip(10 * MINUTE_MS);
    await gateway.connect();

    await inbox.toHold(UNREACHABLE, BACK);
    await toGetNothingBut(UNREACHABLE, BACK);
});

test('a gateway that is back within the minute is not pushed', async () => {
    const { gateway, toGetNothingBut } = await world.openWatchedPlant();
    await gateway.disconnect();

    await world.server.skip(45000);
    await gateway.connect();

    await toGetNothingBut();
});

test('a gateway that does not return after a restart of the server is pushed', async () => {
    const { phone, inbox } = await world.openWatchedPlant();
    await world.server.halt();
    await world.server.start();
    await phone.call('POST', `${inbox.path}/test`);
    await inbox.toHold(expect.stringContaining('Test'));

    await world.server.skip(MINUTE_MS);

    await inbox.toHold(expect.stringContaining('Test'), UNREACHABLE);
});
