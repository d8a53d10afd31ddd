import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import net from 'node:net';
import { startFakeForwarder } from '@lineside/dev/push/fakeForwarder.js';
import { eventually } from '../support/eventually.js';
import { bodyOf } from '../support/server/httpFetch.js';
import { StandInGateway } from '../support/server/StandInGateway.js';
import { startServer } from '../support/server/startServer.js';

/** One server, its owner and a push forwarder for the tests of a file. Each test opens a plant of its own. */
export function shareServer({ settings, ...options } = {}) {
    const world = {
        async openPlant(name = 'Bottling') {
            // A browser of its own, since tests may open their plants side by side.
            const owner = world.server.person(world.owner.account);
            await owner.signIn();
            const plant = await owner.addGateway(name);
            const gateway = await StandInGateway.enrol(world.server.url, plant.code);
            await gateway.connect();
            const operator = await owner.addMember(plant, 'operator');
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

            // A warning raised now takes longer than any push that is already due, so it marks the end.
            async function toGetNothingBut(...expected) {
                await opened.gateway.report({ severity: 'warning' });
                await inbox.toHold(...expected, '1 warning');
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
                wasTried: () => world.forwarder.received.some(({ tokens }) => tokens.includes(device.token)),
                toHold: (...expected) => eventually(() => expect(messages()).toEqual(expected), { timeoutMs: 20000 }),
            };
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
