import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import net from 'node:net';
import { startFakeForwarder } from '@lineside/dev/push/fakeForwarder.js';
import { eventually } from '../support/eventually.js';
import { queryDatabase } from '../support/server/database.js';
import { bodyOf } from '../support/server/httpFetch.js';
import { StandInGateway } from '../support/server/StandInGateway.js';
import { startServer } from '../support/server/startServer.js';

/** One server, its owner and a push forwarder for the tests of a file. Each test opens a plant of its own. */
export function shareServer({ settings, ...options } = {}) {
    // Making an RSA key takes longer than most tests, so each test's gateways leave theirs to the next.
    const spareKeys = [];
    let gatewaysOfTest = [];

    const world = {
        async openPlant(name = 'Bottling') {
            // A browser of its own, since tests may open their plants side by side.
            const owner = world.server.person(world.owner.account);
            owner.browser.cookies = new Map(world.owner.browser.cookies);
            const plant = await owner.addGateway(name);
            const [gateway, operator] = await Promise.all([
                StandInGateway.enrol(world.server.url, plant.code, spareKeys.pop()),
                owner.addMember(plant, 'operator'),
            ]);
            gatewaysOfTest.push(gateway);
            await gateway.connect();
            return { plant, gateway, operator, phone: await operator.signInPhone() };
        },

        async openProPlant() {
            const opened = await world.openPlant();
            await world.owner.grantPro(opened.plant);
            return opened;
        },

        /** Its phone is registered for pushes, which arrive in `inbox`. */
        async openWatchedPlant(changes) {
            const opened = await world.openPlant();
            const inbox = await world.register(opened.phone, opened.gateway, changes);

            // A warning that is gathered for its real second comes after any push that is already due.
            async function toGetNothingBut(...expected) {
                await opened.gateway.report({ severity: 'warning' });
                await world.server.eventually(() => expect(inbox.messages()).toEqual([...expected, '1 warning']));
            }
            return { ...opened, inbox, toGetNothingBut };
        },

        async register(phone, { fingerprint }, { connectionId = randomUUID(), ...changes } = {}) {
            const path = `/push/registrations/${connectionId}`;
            const device = { fingerprint, platform: 'android', token: randomUUID(), language: 'en', ...changes };
            bodyOf(await phone.call('PUT', path, device));
            const pushes = () => world.forwarder.pushes.filter(({ token }) => token === device.token);
            const messages = () => pushes().map(({ message }) => message);
            return {
                path,
                connectionId,
                token: device.token,
                pushes,
                messages,
                wasTried: () => world.forwarder.received.some(({ tokens }) => tokens.includes(device.token)),
                toHold: (...expected) => world.afterGathering(() => expect(messages()).toEqual(expected)),
            };
        },

        /** Skips the second for which new alarms are gathered, and waits for `check` to pass. */
        async afterGathering(check) {
            await world.server.skipDate(1000);
            await world.server.eventually(check);
        },

        /** A long skip ends the owner's browser session, so they sign in again. */
        async skipDate(ms) {
            await world.server.skipDate(ms);
            await world.owner.signIn();
        },
    };

    beforeAll(async () => {
        world.forwarder = await startFakeForwarder();
        world.server = await startServer({ settings: { PUSH_URL: world.forwarder.url, ...settings }, ...options });
        world.owner = await world.server.createOwner();
    }, 60000);
    beforeEach(() => {
        gatewaysOfTest = [];
    });
    afterEach(async () => {
        for (const { fingerprint, key } of gatewaysOfTest) {
            await queryDatabase(world.server.databaseUrl, 'DELETE FROM gateways WHERE fingerprint = $1', [fingerprint]);
            await queryDatabase(world.server.databaseUrl, 'DELETE FROM trials WHERE fingerprint = $1', [fingerprint]);
            spareKeys.push(key);
        }
    });
    afterAll(async () => {
        await world.server?.stop();
        await world.forwarder.stop();
    });
    return world;
}

export function refusal(status, code) {
    return { status, body: { error: { code, message: expect.any(String) } } };
}

/** Connects to a relay port. `echo` needs a gateway that sends back what it gets. */
export async function enter({ host, port }) {
    const socket = net.connect({ host, port });
    await once(socket, 'connect');
    socket.on('error', () => socket.destroy());
    return {
        socket,
        async echo(text) {
            socket.write(text);
            return String(await once(socket, 'data'));
        },
        toClose: () => eventually(() => expect(socket.resume().destroyed).toBe(true)),
    };
}
