import { startFakeForwarder } from '@lineside/dev/push/fakeForwarder.js';
import { eventually } from '../support/eventually.js';
import { ADDRESSES } from '../support/gateway/skid.js';
import { startProxy } from '../support/gateway/startProxy.js';
import { startSite } from '../support/gateway/startSite.js';
import { startServer } from '../support/server/startServer.js';

/**
 * For all the tests of a file: the real `server` on PostgreSQL with a fake `forwarder`, and a `site` whose gateway
 * reaches it through the plant's `internet`, a proxy. `settings` are the gateway's.
 */
export function useRealServer(settings) {
    const world = {
        /** A new member, and a phone's session for them. */
        async signIn(role) {
            const member = await world.owner.addMember(world.plant, role);
            return { member, session: await member.signInPhone() };
        },
    };

    async function startServerAndAddPlant() {
        world.forwarder = await startFakeForwarder();
        world.server = await startServer({ settings: { PUSH_URL: world.forwarder.url }, withDatabaseProxy: true });
        world.owner = await world.server.createOwner();
        world.plant = await world.owner.addGateway('Bottling');
        world.internet = await startProxy(Number(new URL(world.server.url).port));
        return { serverUrl: `http://127.0.0.1:${world.internet.port}`, code: world.plant.code };
    }

    beforeAll(async () => {
        const enrolment = startServerAndAddPlant();
        [world.site] = await Promise.all([startSite({ settings, enrolment }), enrolment]);
    }, 60000);
    afterEach(() => world.site.hangUp());
    afterAll(() =>
        Promise.all([world.site, world.internet, world.server, world.forwarder].map((each) => each?.stop())),
    );

    return world;
}

/** Makes the skid's pump too hot, and gives the event once a phone has stored it. */
export function overheat(site, { store }) {
    site.plc.set(ADDRESSES.Temperature, 850);
    return eventually(() => {
        const event = [...store.events.values()].find(({ state }) => state === 'activeUnacked');
        expect(event).toBeDefined();
        return event;
    });
}
