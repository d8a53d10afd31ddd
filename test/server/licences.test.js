import { DAY_MS } from '@lineside/server/src/common/time.js';
import { StandInGateway } from '../support/server/StandInGateway.js';
import { enter, shareServer } from './world.js';

const world = shareServer();

function toBeTold(gateway, facts) {
    return world.server.eventually(() => expect(gateway.state).toMatchObject(facts));
}

/** Deletes the plant, and adds one that is not enrolled yet. */
async function replacePlant(plant) {
    await world.owner.browser.post(`${plant.path}/delete`);
    return world.owner.addGateway('Bottling');
}

test('without Pro the relay answers "Relay needs Pro licence"', async () => {
    const { gateway, phone } = await world.openPlant();

    const { body } = await phone.call('POST', '/relay', { relayId: gateway.relayId });

    expect(body.error).toEqual({ code: 'relayNeedsPro', message: 'Relay needs Pro licence' });
});

test('the gateway hears when Pro is granted and when it is ended', async () => {
    const { plant, gateway } = await world.openProPlant();
    await toBeTold(gateway, { isPro: true, proUntil: null });

    await world.owner.endPro(plant);

    await toBeTold(gateway, { isPro: false });
});

test('a grant lasts to the end of its last day', async () => {
    const { plant, gateway } = await world.openPlant();

    await world.owner.grantPro(plant, '2999-01-31');

    await toBeTold(gateway, { isPro: true, proUntil: Date.UTC(2999, 1, 1) - 1 });
});

test.each([
    ['2020-01-31', 'That day has passed'],
    ['2999-02-31', 'Enter a date'],
])('the last day %s is refused', async (lastDay, reason) => {
    await expect(world.owner.grantPro(await world.owner.addGateway('Bottling'), lastDay)).rejects.toThrow(reason);
});

test('the trial opens the relay for thirty days, and its end closes the tunnels', async () => {
    const { plant, gateway, phone } = await world.openPlant();
    await (await world.owner.addMember(plant, 'admin')).startTrial(plant);
    await world.skipDate(29 * DAY_MS);
    const tunnel = await enter(await phone.relay(gateway.relayId));
    expect(await tunnel.echo('still open')).toBe('still open');

    await world.skipDate(DAY_MS);

    await tunnel.toClose();
    await toBeTold(gateway, { isPro: false });
});

test('a gateway has one trial', async () => {
    const plant = await world.owner.addGateway('Bottling');
    await world.owner.startTrial(plant);
    await world.skipDate(30 * DAY_MS);

    const page = await world.owner.browser.post(`${plant.path}/trial`);

    expect(page.text).toMatch(/has had its trial.*Free, without the relay/);
});

test('a gateway that is deleted and enrolled again gets no second trial', async () => {
    const { plant, gateway } = await world.openPlant();
    await world.owner.startTrial(plant);
    await world.skipDate(30 * DAY_MS);
    const next = await replacePlant(plant);
    await StandInGateway.enrol(world.server.url, next.code, gateway.key);

    const page = await world.owner.browser.post(`${next.path}/trial`);

    expect(page.text).toMatch(/has had its trial.*Free, without the relay/);
});

test('starting each trial before enrolling gives a key no second one', async () => {
    const plant = await world.owner.addGateway('Bottling');
    await world.owner.startTrial(plant);
    const { key } = await StandInGateway.enrol(world.server.url, plant.code);
    await world.skipDate(30 * DAY_MS);
    const next = await replacePlant(plant);
    await world.owner.startTrial(next);

    await StandInGateway.enrol(world.server.url, next.code, key);

    expect((await world.owner.browser.open(next.path)).text).toContain('Free, without the relay');
});

test('a gateway that is deleted and enrolled again keeps the rest of its trial', async () => {
    const { plant, gateway } = await world.openPlant();
    await world.owner.startTrial(plant);
    await toBeTold(gateway, { isPro: true });
    const next = await replacePlant(plant);

    const again = await StandInGateway.enrol(world.server.url, next.code, gateway.key);
    await again.connect();

    await toBeTold(again, { isPro: true, proUntil: gateway.state.proUntil });
});

test('tickets and pushes go on after Pro has run out', async () => {
    const { plant, gateway, phone, inbox } = await world.openWatchedPlant();
    await world.owner.startTrial(plant);
    await world.skipDate(31 * DAY_MS);

    await gateway.report({});

    await inbox.toHold('1 critical alarm');
    await expect(phone.ticket(gateway.fingerprint)).resolves.toEqual(expect.any(String));
});
