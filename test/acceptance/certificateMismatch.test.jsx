import '../fakes/nativeSocketsFake.js';
import { createPhoneNetwork } from '@lineside/mobile/services/phone/phoneNetwork.js';
import { screen } from '@testing-library/react-native';
import { BY_RELAY_ALONE, startBottlingGateway, startRemoteSite } from '../support/app/remoteSite.js';
import { eventually } from '../support/eventually.js';

// The release socket code, over TLS that gives only what iOS gives.
const platform = { network: createPhoneNetwork() };

async function expectRefusal(gateway) {
    expect(await screen.findByText('Wrong fingerprint')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Connection status: Error' })).toBeOnTheScreen();
    await eventually(() => expect(gateway.openSockets()).toBe(0));
    expect(gateway.applicationBytes).toBe(0);
}

test('check 10: a gateway that presents another fingerprint is refused with a warning, and is sent no byte', async () => {
    const site = await startRemoteSite();
    const stranger = await startBottlingGateway();

    await site.launch({ platform, connections: [site.saved({ port: stranger.connection.port })] });

    await expectRefusal(stranger);
});

test('a relay that leads to another gateway is refused in the same way', async () => {
    const site = await startRemoteSite();
    const stranger = await startBottlingGateway();
    site.server.relayWay.port = stranger.connection.port;

    await site.launch({ platform, connections: [site.saved(BY_RELAY_ALONE)] });

    await expectRefusal(stranger);
});

test('the same sockets let in the gateway that has the saved fingerprint', async () => {
    const site = await startRemoteSite();

    await site.launch({ platform });

    expect(await screen.findByText('25.0')).toBeOnTheScreen();
    expect(site.gateway.applicationBytes).toBeGreaterThan(0);
});
