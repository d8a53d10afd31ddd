import { Browser } from '../support/server/Browser.js';
import { newGatewayKey, requestEnrolment } from '../support/server/StandInGateway.js';
import { refusal, shareServer } from './world.js';

async function repeat(times, action) {
    const results = [];
    for (let index = 0; index < times; index++) {
        results.push(await action(index));
    }
    return results;
}

/** The status of a sign-in that a proxy says came from `address`. */
async function signInFrom({ server }, address, account) {
    return (await new Browser(server.url, { 'X-Forwarded-For': address }).post('/sign-in', account)).status;
}

function guessTenTimes(world, { email }, addressOf) {
    return repeat(10, (index) => signInFrom(world, addressOf(index), { email, password: 'wrong' }));
}

describe('behind a trusted proxy', () => {
    const world = shareServer();
    const newViewer = async () => world.owner.addMember(await world.owner.addGateway('Bottling'), 'viewer');

    test('after ten wrong passwords even the right one is refused', async () => {
        const viewer = await newViewer();
        await guessTenTimes(world, viewer, () => '192.0.2.1');

        expect(await signInFrom(world, '192.0.2.1', viewer.account)).toBe(429);
    });

    test('guesses from one address do not lock the account at another', async () => {
        const viewer = await newViewer();
        await guessTenTimes(world, viewer, () => '192.0.2.1');

        expect(await signInFrom(world, '192.0.2.2', viewer.account)).toBe(200);
    });

    test('one forgetful colleague does not lock the plant out', async () => {
        await guessTenTimes(world, await newViewer(), () => '192.0.2.1');

        expect(await signInFrom(world, '192.0.2.1', world.owner.account)).toBe(200);
    });

    test('sign-ins that succeed count towards no limit', async () => {
        const statuses = await repeat(15, () => signInFrom(world, '192.0.2.1', world.owner.account));

        expect(new Set(statuses)).toEqual(new Set([200]));
    });

    test('an address that the client wrote into the header itself is not believed', async () => {
        const viewer = await newViewer();
        await guessTenTimes(world, viewer, (index) => `198.51.100.${index}, 192.0.2.1`);

        expect(await signInFrom(world, '198.51.100.99, 192.0.2.1', viewer.account)).toBe(429);
    });

    test('guesses spread over many addresses are stopped at a hundred', async () => {
        const viewer = await newViewer();
        await Promise.all(
            Array.from({ length: 10 }, () => guessTenTimes(world, viewer, (index) => `203.0.113.${index}`)),
        );

        expect(await signInFrom(world, '203.0.113.99', viewer.account)).toBe(429);
    });

    test('somebody who has reset their password need not wait', async () => {
        const viewer = await newViewer();
        await guessTenTimes(world, viewer, () => '192.0.2.1');

        await viewer.follow(await world.owner.makeResetLink(viewer));

        expect(await signInFrom(world, '192.0.2.1', viewer.account)).toBe(200);
    });

    test('guessing enrolment codes is stopped', async () => {
        const guess = { code: '0000-0000-0000', key: await newGatewayKey() };

        const answers = await repeat(31, () => requestEnrolment(world.server.url, guess));

        expect(answers.slice(-2)).toEqual([refusal(400, 'enrolmentCodeRefused'), refusal(429, 'tooManyTries')]);
    });
});

describe('with a client that is not the trusted proxy', () => {
    const world = shareServer({ settings: { TRUST_PROXY: '192.0.2.200' } });

    test('the forwarded address is ignored', async () => {
        await guessTenTimes(world, world.owner, (index) => `192.0.2.${index}`);

        expect(await signInFrom(world, '192.0.2.99', world.owner.account)).toBe(429);
    });
});
