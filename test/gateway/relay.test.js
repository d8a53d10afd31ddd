import { once } from 'node:events';
import https from 'node:https';
import { TUNNEL_PATH } from '@lineside/core/remote/server/uplink.js';
import { readFingerprint, testGateway } from '@lineside/core/remote/visits.js';
import { eventually } from '../support/eventually.js';
import { createPhone, importProject, phoneOptions, retryUntil, untilOnline } from '../support/gateway/headlessPhone.js';
import { ADDRESSES, SKID_TAGS } from '../support/gateway/skid.js';
import { overheat, useRealServer } from './useRealServer.js';

const world = useRealServer({ PHONE_BIND: 'none', POLL_MS: 1000 });
let session;

function byRelay(changes) {
    return { connection: { ...world.site.connection, ...changes }, session };
}

function relayPhone(options) {
    return world.site.phone({ session, via: world.site.connection, ...options });
}

beforeAll(async () => {
    ({ session } = await world.signIn('operator'));
});

beforeEach(async () => {
    await world.owner.grantPro(world.plant);
    await eventually(async () => expect(await world.site.gateway.manager.textOf('/server')).toMatch(/Licence ?Pro/));
});

test('the gateway accepts no inbound connection', async () => {
    await expect(world.site.rawPhone({ session })).rejects.toThrow('ECONNREFUSED');
});

test('a phone watches, writes and acknowledges through the relay, which sees no tag name and no ticket', async () => {
    const { site, internet } = world;
    const ticket = await session.ticket(site.gateway.fingerprint);
    // What a gateway sends is masked by its WebSocket, so the bytes are taken at the relay's own port as well.
    const recordings = [internet.record()];
    async function relay(relayId) {
        const proxy = await site.proxy((await session.relay(relayId)).port);
        recordings.push(proxy.record());
        return { host: proxy.host, port: proxy.port };
    }
    const phone = await relayPhone({ session: { ticket: () => ticket, relay } });

    await phone.link.write('Speed', 55);
    const event = await overheat(site, phone);
    await phone.link.acknowledge([event.id]);

    await eventually(() => expect(phone.store.events.get(event.id).state).toBe('activeAcked'));
    expect([phone.link.status.way, site.plc.get(ADDRESSES.Speed)]).toEqual(['relay', 55]);
    const seen = Buffer.concat(recordings.flat());
    const secrets = [...SKID_TAGS.map((name) => `"${name}"`), ...ticket.split('.'), event.text];
    expect(seen.length).toBeGreaterThan(10000);
    expect(secrets.filter((secret) => seen.includes(secret))).toEqual([]);
});

test('the pin is checked through the relay too', async () => {
    const result = await testGateway(phoneOptions(byRelay({ certFingerprint: 'ab'.repeat(32) })));

    expect(result).toMatchObject({ error: { code: 'fingerprintMismatch' }, warning: { code: 'fingerprintMismatch' } });
});

test('the fingerprint can be read by relay alone', async () => {
    const result = await readFingerprint(phoneOptions(byRelay({ certFingerprint: null })));

    expect(result).toMatchObject({ fingerprint: world.site.gateway.fingerprint, way: 'relay' });
});

test('a tunnel does not lead to the Manager', async () => {
    const { host, port } = await session.relay(world.site.connection.relayId);
    const { pathname, search } = new URL(world.site.gateway.managerLink);

    const request = https.get({ host, port, path: pathname + search, rejectUnauthorized: false, agent: false });

    expect((await once(request, 'response'))[0].resume().statusCode).toBe(404);
});

test('the Manager shows a phone that came by relay, and its tunnel ends with it', async () => {
    const socketsBefore = world.internet.openSockets();
    const { link } = await relayPhone();
    expect(await world.site.gateway.manager.textOf('/')).toMatch(/Connected phones · 1 Operator .* Relay Connect/);

    await link.stop();

    await eventually(() => expect(world.internet.openSockets()).toBeLessThanOrEqual(socketsBefore));
});

test('a phone comes back after the plant’s internet was cut, with a tunnel half dialled', async () => {
    const { internet, site } = world;
    const { link } = await relayPhone();
    internet.stall(['up']);
    const chunks = internet.record();
    const halfDialled = session.call('POST', '/relay', { relayId: site.connection.relayId });
    await eventually(() => expect(Buffer.concat(chunks).includes(TUNNEL_PATH)).toBe(true));

    internet.cut();
    await eventually(() => expect(link.status.state).toBe('connecting'));
    internet.mend();
    await site.gateway.manager.reconnectToServer();

    await untilOnline(link);
    await world.server.skip(5000);
    expect((await halfDialled).body.error.code).toBe('relayGatewayOffline');
});

test('when the licence ends, a phone on the relay is told that it needs Pro', async () => {
    const { link } = await relayPhone();

    await world.owner.endPro(world.plant);

    await retryUntil(link, () =>
        expect(link.status).toMatchObject({ state: 'error', error: { message: 'Relay needs Pro licence' } }),
    );
});

test('200 phones that connect at once through 50 relay ports all get in', async () => {
    const project = await importProject(phoneOptions(byRelay()));
    const phones = await Promise.all(Array.from({ length: 200 }, () => createPhone({ ...byRelay(), project })));
    const onlineCount = () => phones.filter(({ link }) => link.status.way === 'relay').length;

    phones.forEach(({ link }) => link.start());

    await eventually(() => expect(onlineCount()).toBe(200), { timeoutMs: 80000 }).finally(() =>
        phones.forEach(({ link }) => link.stop()),
    );
}, 90000);
