import { X509Certificate } from 'node:crypto';
import { nodePlatform } from '@lineside/gateway/src/platform/node-platform.js';
import { loadPanelIdentity, useOpcuaRig } from '@lineside/test/fakes/opcuaRig.js';
import { eventually } from '@lineside/test/support/eventually.js';
import { joinBytes, NO_BYTES } from './binary.js';
import { readPinnedServer } from './trust.js';

const start = useOpcuaRig();

const login = { user: 'operator', password: 'open-the-valve' };
const users = { [login.user]: login.password };

describe('the certificate of the server', () => {
    test.each(['none', 'sign', 'signEncrypt'])(
        'in mode %s, is shown to confirm before any login',
        async (securityMode) => {
            const { fake, rig, requests } = await start({ users, login });
            const certificate = new X509Certificate(fake.server().getCertificate());

            await expect(rig.connectAdapter({ securityMode, serverFingerprint: undefined })).rejects.toMatchObject({
                code: 'opcuaServerUnconfirmed',
                needsPerson: true,
                details: {
                    fingerprint: fake.deviceOptions.serverFingerprint,
                    thumbprint: certificate.fingerprint.replaceAll(':', ''),
                    subject: expect.stringMatching(/^CN=Fake PLC \w+, O=Lineside$/),
                },
            });
            expect(requests('ActivateSession')).toEqual([]);
        },
    );

    test('is refused before any login when another one is pinned', async () => {
        const { rig, requests } = await start({ users, login });

        const connecting = rig.connectAdapter({ serverFingerprint: 'ab'.repeat(32) });

        await expect(connecting).rejects.toMatchObject({ code: 'opcuaServerChanged', needsPerson: true });
        expect(requests('ActivateSession')).toEqual([]);
    });

    test('does not matter to a guest in mode none', async () => {
        const { rig, addTag } = await start();

        const adapter = await rig.connectAdapter({ securityMode: 'none', serverFingerprint: undefined });

        expect(await adapter.read([addTag(111)])).toEqual([{ raw: 111 }]);
    });

    test('is pinned without the issuers that follow it', async () => {
        const { raw, fingerprint256 } = new X509Certificate((await loadPanelIdentity()).certificate);
        const pin = fingerprint256.replaceAll(':', '').toLowerCase();

        const { der } = await readPinnedServer(joinBytes(raw, raw), pin, nodePlatform);

        expect(der).toEqual(Uint8Array.from(raw));
    });

    test.each([NO_BYTES, Uint8Array.of(0x30, 0x82, 0, 1, 7)])(
        'is called unusable if it cannot be read',
        async (der) => {
            const reading = readPinnedServer(der, '', nodePlatform);

            await expect(reading).rejects.toMatchObject({ code: 'opcuaServerCertificateUnusable' });
        },
    );
});

describe('the proof of the server', () => {
    const badReply = (reason) => ({ code: 'badReply', details: { reason: expect.stringContaining(reason) } });

    test('with a wrong signature gets no login', async () => {
        const { fake, rig, requests } = await start({ users, login });
        fake.server().computeServerSignatureAsync = async () => ({ signature: Buffer.alloc(256, 1) });

        await expect(rig.connectAdapter()).rejects.toMatchObject(badReply('signature'));
        expect(requests('ActivateSession')).toEqual([]);
    });

    test('with a short nonce gets no login', async () => {
        const { fake, rig, requests } = await start({ users, login });
        fake.server().makeServerNonce = () => Buffer.alloc(8, 1);

        await expect(rig.connectAdapter()).rejects.toMatchObject(badReply('nonce'));
        expect(requests('ActivateSession')).toEqual([]);
    });

    test('shows up a stronger policy that was hidden from discovery', async () => {
        const { fake, rig } = await start({ bufferBytes: 65536 });
        const hide = (reply) => Buffer.from(reply.toString('latin1').replaceAll('_RsaPss', '_Hidden'), 'latin1');
        fake.server().once('request', () => fake.alterNextReply(hide));

        await expect(rig.connectAdapter()).rejects.toMatchObject(badReply('stronger'));
    });
});

describe('our certificate', () => {
    test('is named by its thumbprint when the server does not trust it yet', async () => {
        const { rig } = await start({ trustsAnyClient: false });
        const { thumbprint } = await loadPanelIdentity();

        await expect(rig.connectAdapter()).rejects.toMatchObject({
            code: 'opcuaClientUntrusted',
            message: expect.stringContaining(`On the server, add the certificate with thumbprint ${thumbprint}`),
        });
    });

    test('is named too when the server hangs up on it without a reason', async () => {
        const { fake, rig } = await start();
        const { thumbprint } = await loadPanelIdentity();
        fake.server().once('request', () => {
            fake.server().once('newChannel', (channel) => channel.abruptlyInterrupt());
        });

        await expect(rig.connectAdapter()).rejects.toMatchObject({
            code: 'opcuaClientDropped',
            details: { thumbprint },
        });
    });

    test('is the same at the next try, so the link comes up by itself once the server trusts it', async () => {
        const { fake, rig, addTag } = await start({ trustsAnyClient: false });
        const link = await rig.startLink({ tags: [addTag(111)] });
        await eventually(() => expect(link.status.error?.code).toBe('opcuaClientUntrusted'));

        await fake.trust((await loadPanelIdentity()).certificate);
        await rig.clock.advance(1000);

        await eventually(() => expect(link.status.state).toBe('online'));
    });
});

describe('a login', () => {
    test('in mode none sends the password encrypted, as the login policy asks', async () => {
        const { fake, rig } = await start({ modes: ['none'], policies: ['Basic256Sha256'], users, login });
        const sent = fake.recordRequests();

        await rig.connectAdapter({ securityMode: 'none' });

        expect(Buffer.concat(sent).includes(login.user)).toBe(true);
        expect(Buffer.concat(sent).includes(login.password)).toBe(false);
    });

    test('with a wrong password waits for a person, and leaves no session', async () => {
        const { fake, rig } = await start({ users, login: { ...login, password: 'wrong' } });

        await expect(rig.connectAdapter()).rejects.toMatchObject({ code: 'opcuaLoginRefused', needsPerson: true });
        await eventually(() => expect([fake.openSockets(), fake.openSessions()]).toEqual([0, 0]));
    });

    test('is asked for when the server lets no guests in', async () => {
        const { rig } = await start({ users, allowsGuests: false });

        await expect(rig.connectAdapter()).rejects.toMatchObject({ code: 'opcuaLoginNeeded', needsPerson: true });
    });
});
