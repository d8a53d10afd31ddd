import { testDevice } from '@lineside/core/link/testDevice.js';
import { nodePlatform } from '@lineside/gateway/src/platform/node-platform.js';
import { loadPanelIdentity, useOpcuaRig } from '../fakes/opcuaRig.js';
import { POLICIES } from '../fakes/opcuaServer.js';

const start = useOpcuaRig();

const login = { user: 'Bediener', password: 'Schlüssel 7' };
const users = { [login.user]: login.password };
const WAYS_IN = [
    { mode: 'none', policy: 'None' },
    ...['sign', 'signEncrypt'].flatMap((mode) => POLICIES.map((policy) => ({ mode, policy }))),
];

// Over the server's 8 KB buffer, so that both the write and the read travel in chunks.
const LONG_TEXT = 'Charge 0123456789 '.repeat(1200);

async function writeAndReadBack({ rig, addTag }, securityMode) {
    const tag = addTag('', { dataType: 'string' });
    const adapter = await rig.connectAdapter({ securityMode });
    await adapter.write(tag, LONG_TEXT, rig.inTime());
    const [{ raw }] = await adapter.read([tag]);
    return raw;
}

function serverOffering({ mode, policy }) {
    return { modes: [mode], policies: mode === 'none' ? POLICIES : [policy] };
}

describe('against the node-opcua server', () => {
    test.each(WAYS_IN)('a guest writes and reads in mode $mode with $policy', async (wayIn) => {
        const peer = await start(serverOffering(wayIn));

        expect(await writeAndReadBack(peer, wayIn.mode)).toBe(LONG_TEXT);
    });

    test.each(WAYS_IN)('a user writes and reads in mode $mode with $policy', async (wayIn) => {
        const peer = await start({ ...serverOffering(wayIn), users, allowsGuests: false, login });

        expect(await writeAndReadBack(peer, wayIn.mode)).toBe(LONG_TEXT);
    });

    test('a certificate that the server made itself, with a 4096-bit key, works', async () => {
        const peer = await start({ identity: null, keyBits: 4096, users, login });

        expect(await writeAndReadBack(peer, 'signEncrypt')).toBe(LONG_TEXT);
    }, 120000);

    test('a password longer than one RSA block is accepted', async () => {
        const password = 'p'.repeat(300);
        const peer = await start({ users: { operator: password }, login: { user: 'operator', password } });

        expect(await writeAndReadBack(peer, 'sign')).toBe(LONG_TEXT);
    });

    test('a login that names the retired Basic256 policy is accepted', async () => {
        const peer = await start({ modes: ['none'], policies: ['Basic256'], users, login });

        expect(await writeAndReadBack(peer, 'none')).toBe(LONG_TEXT);
    });

    test('of several policies, the strongest is used', async () => {
        const { fake, rig } = await start();

        await rig.connectAdapter();

        expect(fake.server().getChannels().at(-1).securityPolicy).toMatch(/#Aes256_Sha256_RsaPss$/);
    });

    test('the test of a connection times a real read, and leaves no session', async () => {
        const { fake } = await start();
        const device = { protocol: 'opcua', host: fake.host, port: fake.port, options: fake.deviceOptions };

        const outcome = await testDevice({ device, platform: nodePlatform, loadCredentials: loadPanelIdentity });

        expect(outcome).toEqual({ roundTripMs: expect.any(Number), error: null });
        expect(fake.openSessions()).toBe(0);
    });
});
