import { randomBytes } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import { TUNNEL_PATH } from '@lineside/core/remote/server/uplink.js';
import { eventually } from '../support/eventually.js';
import { dial } from '../support/server/StandInGateway.js';
import { enter, shareServer } from './world.js';

const MEGABYTE = 1024 * 1024;
const TUNNELS_PER_PERSON = 10;
const world = shareServer({ settings: { RELAY_TUNNELS_PER_PERSON: TUNNELS_PER_PERSON } });

test('bytes pass both ways unchanged', async () => {
    const { gateway, phone } = await world.openProPlant();
    const sent = randomBytes(3 * MEGABYTE);
    const { socket } = await enter(await phone.relay(gateway.relayId));
    const chunks = [];

    socket.on('data', (chunk) => chunks.push(chunk)).write(sent);

    await eventually(() => expect(socket.bytesRead).toBe(sent.length));
    expect(Buffer.concat(chunks).equals(sent)).toBe(true);
});

test('the last bytes of a gateway arrive before the tunnel closes', async () => {
    const { gateway, phone } = await world.openProPlant();
    gateway.serveTunnel = (stream) => stream.once('data', () => stream.end(Buffer.alloc(MEGABYTE)));
    const { socket } = await enter(await phone.relay(gateway.relayId));

    socket.write('hello');

    expect((await buffer(socket)).length).toBe(MEGABYTE);
});

test('the last bytes of a phone arrive before the tunnel closes', async () => {
    const { gateway, phone } = await world.openProPlant();
    const heard = new Promise((resolve) => (gateway.serveTunnel = (stream) => resolve(buffer(stream))));
    const { socket } = await enter(await phone.relay(gateway.relayId));

    socket.end('release the button');

    expect(String(await heard)).toBe('release the button');
});

test('a phone that stops reading holds its gateway back, and loses nothing', async () => {
    const { gateway, phone } = await world.openProPlant();
    const megabytes = 64;
    let sentMegabytes = 0;
    gateway.serveTunnel = (stream) => {
        for (let index = 0; index < megabytes; index++) {
            stream.write(Buffer.alloc(MEGABYTE), () => sentMegabytes++);
        }
        stream.end();
    };
    const stalled = await enter(await phone.relay(gateway.relayId));

    // By the time a second phone has taken everything, a relay that buffered would have taken the first one's too.
    await buffer((await enter(await phone.relay(gateway.relayId))).socket);

    expect(sentMegabytes - megabytes).toBeLessThan(megabytes * 0.75);
    expect((await buffer(stalled.socket)).length).toBe(megabytes * MEGABYTE);
});

test('a port accepts one connection', async () => {
    const { gateway, phone } = await world.openProPlant();
    const way = await phone.relay(gateway.relayId);
    await (await enter(way)).echo('first');

    await expect(enter(way)).rejects.toMatchObject({ code: 'ECONNREFUSED' });
});

test('a port that nobody uses closes after ten seconds, and so does its tunnel', async () => {
    const { gateway, phone } = await world.openProPlant();
    const tunnelEnded = new Promise(
        (resolve) => (gateway.serveTunnel = (stream) => stream.resume().on('end', resolve)),
    );
    const way = await phone.relay(gateway.relayId);

    await world.server.skip(way.expiresInMs);
    await tunnelEnded;

    expect(way.expiresInMs).toBe(10000);
    await expect(enter(way)).rejects.toMatchObject({ code: 'ECONNREFUSED' });
});

test('the token of a tunnel works once', async () => {
    const { gateway, phone } = await world.openProPlant();
    const way = await phone.relay(gateway.relayId);

    await dial(world.server.url + TUNNEL_PATH, gateway.latest('tunnel').token).closed;

    expect(await (await enter(way)).echo('untouched')).toBe('untouched');
});

test('a gateway that is offline is named as the cause', async () => {
    const { gateway, phone } = await world.openProPlant();
    await gateway.disconnect();

    await expect(phone.relay(gateway.relayId)).rejects.toMatchObject({ code: 'relayGatewayOffline' });
});

test('a gateway that does not dial within five seconds counts as offline', async () => {
    const { gateway, phone } = await world.openProPlant();
    gateway.dialsTunnels = false;
    const answer = phone.call('POST', '/relay', { relayId: gateway.relayId });
    await eventually(() => gateway.latest('tunnel'));

    await world.server.skip(5000);

    expect((await answer).body.error.code).toBe('relayGatewayOffline');
});

test.each([
    ['signing out', ({ phone }) => phone.signOut()],
    ['removal', ({ plant, operator }) => world.owner.removeMember(plant, operator)],
    ['a role change', ({ plant, operator }) => world.owner.changeRole(plant, operator, 'viewer')],
])('%s closes that tunnel, and no other', async (_cause, revoke) => {
    const opened = await world.openProPlant();
    const tunnel = await enter(await opened.phone.relay(opened.gateway.relayId));
    const bystander = await enter(await (await world.owner.signInPhone()).relay(opened.gateway.relayId));

    await revoke(opened);

    await tunnel.toClose();
    expect(await bystander.echo('still open')).toBe('still open');
});

test('a person who holds four ports waits for a fifth, while others are served', async () => {
    const { gateway, phone } = await world.openProPlant();
    const colleague = await world.owner.signInPhone();
    const held = await Promise.all([1, 2, 3, 4].map(() => phone.relay(gateway.relayId)));
    const fifth = phone.relay(gateway.relayId);
    await phone.call('GET', '/me');

    await colleague.relay(gateway.relayId);
    expect(gateway.received.filter(({ type }) => type === 'tunnel')).toHaveLength(5);

    await enter(held[0]);
    expect(await (await enter(await fifth)).echo('fifth')).toBe('fifth');
});

test('a tunnel past a person’s limit is refused until one closes', async () => {
    const { gateway, phone } = await world.openProPlant();
    const open = async () => enter(await phone.relay(gateway.relayId));
    const [first] = await Promise.all(Array.from({ length: TUNNELS_PER_PERSON }, open));
    await expect(open()).rejects.toMatchObject({ code: 'relayLimitReached' });

    first.socket.destroy();

    expect(await (await eventually(open)).echo('next')).toBe('next');
});

test('200 phones that ask at once all get in through 50 ports', async () => {
    const { plant, gateway, phone } = await world.openProPlant();
    const accounts = [phone];
    while (accounts.length < 200 / TUNNELS_PER_PERSON) {
        accounts.push(await (await world.owner.addMember(plant, 'viewer')).signInPhone());
    }
    const names = Array.from({ length: 200 }, (_, index) => `phone ${index}`);
    const ports = new Set();

    const echoes = await Promise.all(
        names.map(async (name, index) => {
            const way = await accounts[index % accounts.length].relay(gateway.relayId);
            ports.add(way.port);
            return (await enter(way)).echo(name);
        }),
    );

    expect(echoes).toEqual(names);
    expect(ports.size).toBeLessThanOrEqual(50);
}, 60000);
