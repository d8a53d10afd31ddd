import '../fakes/nativeSocketsFake.js';
import { readFingerprint } from '@lineside/core/remote/visits.js';
import { nodePlatform } from '@lineside/gateway/src/platform/node-platform.js';
import { createPhoneNetwork } from '@lineside/mobile/services/phone/phoneNetwork.js';
import { startGatewayFake } from '../fakes/gatewayFake.js';
import { projectFileText } from '../support/buildProject.js';
import { ADDRESSES } from '../support/gateway/skid.js';
import { startSite } from '../support/gateway/startSite.js';

// The app's own socket code, over TLS 1.2 that gives only what iOS gives.
const platform = { ...nodePlatform, network: createPhoneNetwork() };
let running;

afterEach(() => running.stop());

test('the phone’s sockets give the fingerprint of the gateway’s key', async () => {
    running = await startGatewayFake({ projectText: await projectFileText() });

    const { fingerprint } = await readFingerprint({ connection: running.connection, platform });

    expect(fingerprint).toBe(running.connection.certFingerprint);
});

test('the phone’s sockets import from the real gateway and write through it', async () => {
    running = await startSite();
    const { link } = await running.phone({ platform });

    const { outcome } = await link.write('Speed', 55);

    expect([outcome, running.plc.get(ADDRESSES.Speed)]).toEqual(['confirmed', 55]);
});
