import { once } from 'node:events';
import net from 'node:net';
import { eventually } from '../support/eventually.js';
import { findFreePort } from '../support/server/startServer.js';
import { enter, refusal, shareServer } from './world.js';

describe('with five tunnels allowed for each person', () => {
    const world = shareServer({ settings: { RELAY_TUNNELS_PER_PERSON: 5 } });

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

    test('a sixth tunnel is refused until one closes', async () => {
        const { gateway, phone } = await world.openProPlant();
        const open = async () => enter(await phone.relay(gateway.relayId));
        const [first] = await Promise.all([1, 2, 3, 4, 5].map(open));
        await expect(open()).rejects.toMatchObject({ code: 'relayLimitReached' });

        first.socket.destroy();

        expect(await (await eventually(open)).echo('sixth')).toBe('sixth');
    });
});

const onlyPort = await findFreePort();

describe('with one relay port', () => {
    const world = shareServer({ settings: { RELAY_PORTS: `${onlyPort}-${onlyPort}` } });

    test('the port serves the next phone while the first stays connected', async () => {
        const { gateway, phone } = await world.openProPlant();

        const tunnels = await Promise.all([1, 2, 3].map(async () => enter(await phone.relay(gateway.relayId))));

        expect(await Promise.all(tunnels.map((tunnel, index) => tunnel.echo(`${index}`)))).toEqual(['0', '1', '2']);
    });

    test('while another program has the port the relay is busy, and afterwards it works again', async () => {
        const { gateway, phone } = await world.openProPlant();
        const squatter = net.createServer();
        await once(squatter.listen(onlyPort, '127.0.0.1'), 'listening');

        const answer = phone.call('POST', '/relay', { relayId: gateway.relayId });
        await eventually(() => expect(world.server.output).toContain(`Port ${onlyPort} of RELAY_PORTS failed`));
        await world.server.skip(10000);
        expect(await answer.finally(() => squatter.close())).toEqual(refusal(503, 'relayBusy'));

        await world.server.skip(5000);
        expect((await phone.relay(gateway.relayId)).port).toBe(onlyPort);
    });
});
