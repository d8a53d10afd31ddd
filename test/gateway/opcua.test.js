import { X509Certificate } from 'node:crypto';
import { startOpcuaFake } from '../fakes/opcuaFake.js';
import { projectFileText } from '../support/buildProject.js';
import { eventually } from '../support/eventually.js';
import { useSharedSite } from './useSite.js';

const site = useSharedSite();
const LOGIN = { user: 'line', password: 'kept on the gateway' };
let plc;

beforeAll(async () => {
    plc = await startOpcuaFake(
        { 'ns=2;s=Level': 2.5 },
        { users: { [LOGIN.user]: LOGIN.password }, allowsGuests: false },
    );
});
afterAll(() => plc.stop());

function untilPageSays(id, words) {
    return eventually(async () => expect(await site.gateway.manager.textOf(`/device?id=${id}`)).toContain(words));
}

/** The file names the server's right fingerprint. Gives the page that follows saving the login. */
async function installDevice(id) {
    const device = { id, protocol: 'opcua', port: plc.port, options: plc.deviceOptions };
    await site.gateway.manager.install(
        await projectFileText({ device, tags: [{ name: 'Level', address: 'ns=2;s=Level', dataType: 'float64' }] }),
    );
    return site.gateway.manager.saveDeviceLogin(id, LOGIN);
}

test('the fingerprint in the project file is not trusted', async () => {
    await installDevice('untrusted');

    await untilPageSays('untrusted', 'Not trusted yet');
});

test('a certificate other than the presented one cannot be trusted', async () => {
    await installDevice('other');
    await untilPageSays('other', 'Not trusted yet');

    const page = await site.gateway.manager.browser.post('/device/trust?id=other', { fingerprint: '0'.repeat(64) });

    expect(page.text).toMatch(/Nothing was trusted.*Not trusted yet/);
});

test('trust and a login bring the device online, also after a restart', async () => {
    await installDevice('filler');
    await site.gateway.manager.trustDevice('filler');
    await untilPageSays('filler', 'Online');

    await site.gateway.halt();
    await site.gateway.start();

    expect((await site.phone({ watch: ['Level'] })).link.tagValueOf('Level').value).toBe(2.5);
});

test('a saved password is on no page and not in the audit log', async () => {
    const page = await installDevice('secret');

    expect(page.document.toString() + JSON.stringify(await site.gateway.manager.auditLog())).not.toContain(
        LOGIN.password,
    );
});

test('the gateway’s own certificate can be downloaded, with the thumbprint that the page shows', async () => {
    const page = await installDevice('download');
    const { origin, cookies } = site.gateway.manager.browser;

    const answer = await fetch(`${origin}/device/client-certificate`, {
        headers: { Cookie: [...cookies][0].join('=') },
    });

    const { fingerprint } = new X509Certificate(Buffer.from(await answer.arrayBuffer()));
    expect(page.text.replaceAll(' ', '')).toContain(fingerprint.replaceAll(':', ''));
});
