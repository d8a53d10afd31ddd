import {
    CLOSE_NOT_ENROLLED,
    MAX_UPLINK_MESSAGE_BYTES,
    UPLINK_PATH,
    UPLINK_SILENCE_MS,
} from '@lineside/core/remote/server/uplink.js';
import { DAY_MS } from '@lineside/server/src/common/time.js';
import { dial, newGatewayKey, requestEnrolment, StandInGateway } from '../support/server/StandInGateway.js';
import { refusal, shareServer } from './world.js';

const world = shareServer();

async function statusOf(plant) {
    return (await world.owner.browser.open(plant.path)).textOf('.chip');
}

test('the page follows a gateway from its code to its connection', async () => {
    const plant = await world.owner.addGateway('Bottling');
    expect(await statusOf(plant)).toBe('Not enrolled');

    const gateway = await StandInGateway.enrol(world.server.url, plant.code);
    expect(await statusOf(plant)).toBe('Offline');

    await gateway.connect();
    expect(await statusOf(plant)).toBe('Online');
});

test.each([
    ['it was used', (plant) => StandInGateway.enrol(world.server.url, plant.code)],
    ['a newer one was made', (plant) => world.owner.makeEnrolmentCode(plant)],
    [
        'an admin was removed',
        async (plant) => world.owner.removeMember(plant, await world.owner.addMember(plant, 'admin')),
    ],
    ['a day has passed', () => world.skipDate(DAY_MS)],
])('an enrolment code is refused once %s', async (_when, spoil) => {
    const plant = await world.owner.addGateway('Bottling');
    await spoil(plant);

    const answer = await requestEnrolment(world.server.url, { code: plant.code, key: await newGatewayKey() });

    expect(answer).toEqual(refusal(400, 'enrolmentCodeRefused'));
});

test('a public key is refused from somebody who does not hold its private key', async () => {
    const { code } = await world.owner.addGateway('Bottling');
    const keys = { key: await newGatewayKey(), signingKey: await newGatewayKey() };

    expect(await requestEnrolment(world.server.url, { code, ...keys })).toEqual(refusal(400, 'enrolmentProofRefused'));
});

test('one gateway cannot be enrolled under two names', async () => {
    const { key } = (await world.openPlant()).gateway;
    const { code } = await world.owner.addGateway('Second name');

    expect(await requestEnrolment(world.server.url, { code, key })).toEqual(refusal(409, 'gatewayAlreadyEnrolled'));
});

test('a new installation takes over the relay ID, and the old one is turned away', async () => {
    const { plant, gateway } = await world.openPlant();

    const successor = await StandInGateway.enrol(world.server.url, await world.owner.makeEnrolmentCode(plant));

    expect(successor.relayId).toBe(gateway.relayId);
    expect(await gateway.closed).toBe(CLOSE_NOT_ENROLLED);
});

test('a deleted gateway is told that it is not enrolled', async () => {
    const { plant, gateway } = await world.openPlant();

    await world.owner.browser.submit(plant.path, { action: `${plant.path}/delete` });

    expect(await gateway.closed).toBe(CLOSE_NOT_ENROLLED);
});

test('the token of a phone opens no uplink', async () => {
    const { phone } = await world.openPlant();

    expect(await dial(world.server.url + UPLINK_PATH, phone.token).closed).toBe(CLOSE_NOT_ENROLLED);
});

test('a gateway hears of its new name', async () => {
    const { plant, gateway } = await world.openPlant();

    await world.owner.browser.submit(plant.path, { action: `${plant.path}/name`, values: { name: 'Line 2' } });

    await world.server.eventually(() => expect(gateway.state.name).toBe('Line 2'));
});

test('a gateway that dials again replaces its earlier socket and stays online', async () => {
    const { plant, gateway } = await world.openPlant();
    const earlierClosed = gateway.closed;

    await gateway.connect();
    await earlierClosed;

    expect(await statusOf(plant)).toBe('Online');
});

test.each([
    ['not JSON', '{', 1008],
    ['of no known type', '{"type":"reboot"}', 1008],
    ['too long', 'x'.repeat(MAX_UPLINK_MESSAGE_BYTES + 1), 1009],
])('a message that is %s closes that socket alone', async (_what, text, closeCode) => {
    const { gateway } = await world.openPlant();
    const { gateway: neighbour } = await world.openPlant();

    gateway.socket.send(text);

    expect(await gateway.closed).toBe(closeCode);
    expect(await neighbour.report({})).toHaveLength(1);
});

test('a silent socket is dropped, and one with a heartbeat is kept', async () => {
    const silent = await world.openPlant();
    const beating = await world.openPlant();

    await world.server.skip(UPLINK_SILENCE_MS / 2);
    await beating.gateway.beat();
    await world.server.skip(UPLINK_SILENCE_MS / 2);
    await silent.gateway.closed;

    expect([await statusOf(silent.plant), await statusOf(beating.plant)]).toEqual(['Offline', 'Online']);
});
