import { once } from 'node:events';
import net from 'node:net';
import { eventually } from '../support/eventually.js';
import { findFreePort } from '../support/server/startServer.js';
import { enter, refusal, shareServer } from './world.js';

const onlyPort = await findFreePort();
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
