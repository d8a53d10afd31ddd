import { once } from 'node:events';
import tls from 'node:tls';
import { MAX_PHONE_MESSAGE_BYTES } from '@lineside/core/remote/messages.js';
import { eventually } from '../support/eventually.js';
import { useSharedSite } from './useSite.js';

const site = useSharedSite({ parts: { notes: 'x'.repeat(200000) } });
const CUT_OFF = 1006;

async function handshake(options) {
    const socket = tls.connect({
        host: site.gateway.host,
        port: site.gateway.port,
        rejectUnauthorized: false,
        ...options,
    });
    await once(socket, 'secureConnect');
    const agreed = { cipher: socket.getCipher().name, subject: { ...socket.getPeerCertificate().subject } };
    socket.destroy();
    return agreed;
}

test.each([
    ['an oversized message', () => 'x'.repeat(MAX_PHONE_MESSAGE_BYTES + 1), 1009],
    ['text that is no JSON', () => '{"type":', 1008],
    ['JSON that is no object', () => 'null', 1008],
    ['JSON nested without end', () => '['.repeat(500000) + ']'.repeat(500000), 1008],
    ['an unknown type', () => '{"type":"constructor"}', 1008],
    [
        'a write without a deadline',
        (checksum) => JSON.stringify({ type: 'write', id: 1, checksum, tagId: 'Speed', raw: 1 }),
        1008,
    ],
    [
        'a tag that the project lacks',
        (checksum) => JSON.stringify({ type: 'subscribe', checksum, tags: ['Other'] }),
        1008,
    ],
    ['a binary frame', () => Buffer.from('{}'), 1008],
])('%s closes that socket alone', async (_name, makeMessage, closeCode) => {
    const [faulty, other] = [await site.rawPhone(), await site.rawPhone()];

    faulty.socket.send(makeMessage(faulty.hello.project.checksum));

    expect(await faulty.closeCode).toBe(closeCode);
    expect(await other.subscribe(['Speed'])).toMatchObject({ values: [['Speed', 40]] });
});

test('a stream of refused commands closes that socket alone', async () => {
    const [viewer, other] = [await site.rawPhone({ role: 'viewer' }), await site.rawPhone()];
    const { checksum } = viewer.hello.project;

    for (let id = 0; id < 51; id++) {
        viewer.send({ type: 'write', id, checksum, deadline: viewer.gatewayNow + 2000, tagId: 'Speed', raw: 55 });
    }

    expect(await viewer.closeCode).toBe(1008);
    expect(await other.subscribe(['Speed'])).toMatchObject({ values: [['Speed', 40]] });
});

test('a phone that runs 10 s behind is dropped', async () => {
    const phone = await site.rawPhone();

    phone.ping({ seen: phone.gatewayNow - 10000 });

    await eventually(() => expect(phone.socket.readyState).toBe(phone.socket.CLOSED), { timeoutMs: 5000 });
});

test('a phone that asks and never reads is dropped before it fills the gateway’s memory', async () => {
    const phone = await site.rawPhone();
    const { checksum } = phone.hello.project;
    phone.socket.pause();

    await eventually(() => {
        for (let id = 0; id < 50; id++) {
            phone.send({ type: 'project', id, checksum, offset: 0 });
        }
        phone.ping();
        expect(phone.socket.readyState).toBe(phone.socket.CLOSED);
    });

    expect(await phone.closeCode).toBe(CUT_OFF);
});

test('an app of another protocol version is told so by a 404', async () => {
    await expect(site.rawPhone({ path: '/v2' })).rejects.toThrow('404');
});

test('a phone that stops at TLS 1.2 gets in, with ECDHE', async () => {
    expect((await handshake({ maxVersion: 'TLSv1.2' })).cipher).toMatch(/^ECDHE-RSA-/);
});

test('a cipher without forward secrecy is refused', async () => {
    await expect(handshake({ maxVersion: 'TLSv1.2', ciphers: 'AES128-GCM-SHA256' })).rejects.toThrow(
        'handshake failure',
    );
});

test('the certificate’s name says nothing of the plant', async () => {
    expect((await handshake()).subject).toEqual({ CN: 'Lineside gateway', O: 'Lineside' });
});
