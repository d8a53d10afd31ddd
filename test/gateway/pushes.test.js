import { eventually } from '../support/eventually.js';
import { ADDRESSES } from '../support/gateway/skid.js';
import { overheat, useRealServer } from './useRealServer.js';

const world = useRealServer();
let phone;
let session;

beforeAll(async () => {
    ({ session } = await world.signIn('operator'));
    const registration = {
        fingerprint: world.site.gateway.fingerprint,
        platform: 'ios',
        token: 'device',
        language: 'en',
    };
    await session.call('PUT', '/push/registrations/bottling', registration);
});

beforeEach(async () => {
    world.site.plc.set(ADDRESSES.Temperature, 250);
    phone = await world.site.phone({ session });
    await phone.link.acknowledge([...phone.store.events.keys()]);
    await eventually(async () => expect(await phone.store.loadOpenAlarms()).toEqual([]));
});

async function bringBackForwarder(event) {
    await world.server.eventually(() => expect(JSON.stringify(world.forwarder.received)).toContain(event.id));
    world.forwarder.setDown(false);
}

test.each([
    ['the plant’s internet', () => world.internet.cut(), () => world.internet.mend()],
    ['the server', () => world.server.kill(), () => world.server.start()],
    ['PostgreSQL', () => world.server.database.cut(), () => world.server.database.mend()],
    ['the forwarder', () => world.forwarder.setDown(true), bringBackForwarder],
])(
    'an alarm raised while %s was down is pushed once it is back',
    async (_name, takeDown, bringBack) => {
        await takeDown();
        const event = await overheat(world.site, phone);

        await bringBack(event);
        await world.site.gateway.manager.reconnectToServer();

        const pushes = () => world.forwarder.pushes.filter(({ data }) => data.alarmId === event.id);
        await world.server.eventually(() =>
            expect(pushes()).toMatchObject([{ token: 'device', data: { connectionId: 'bottling' } }]),
        );
    },
    60000,
);
