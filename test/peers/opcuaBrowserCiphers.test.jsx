import { derOfPem } from '@lineside/core/protocols/opcua/identity.js';
import { nodePlatform } from '@lineside/gateway/src/platform/node-platform.js';
import { browserCiphers } from '../../dev/preview/browserCiphers.js';
import { keepIdentityInMemory } from '../fakes/opcuaIdentity.js';

const { ciphers: nodeCiphers } = nodePlatform;
const loadIdentity = keepIdentityInMemory('Preview', { ...nodePlatform, ciphers: browserCiphers });
const bytesOf = (length) => Uint8Array.from({ length }, (_byte, index) => index * 37);
const message = bytesOf(48);

async function keysOf(ciphers) {
    const { certificate, privateKey } = await loadIdentity();
    return { ...ciphers.readCertificate(derOfPem(certificate)), ...ciphers.readPrivateKey(privateKey) };
}

describe('the ciphers of the preview, beside those of Node', () => {
    let browser;
    let node;

    beforeAll(async () => {
        browser = await keysOf(browserCiphers);
        node = await keysOf(nodeCiphers);
    });

    test('read the same facts from a certificate', () => {
        expect(browser).toMatchObject({ subject: node.subject, applicationUri: node.applicationUri, keyBytes: 256 });
    });

    test.each(['pkcs1', 'pss'])('accept each other’s %s signatures', (scheme) => {
        expect(node.verify(scheme, message, browser.sign(scheme, message))).toBe(true);
        expect(browser.verify(scheme, message, node.sign(scheme, message))).toBe(true);
    });

    test.each(['pkcs1', 'pss'])('refuse a forged %s signature', (scheme) => {
        expect(browser.verify(scheme, message, bytesOf(256))).toBe(false);
    });

    test.each(['oaepSha1', 'oaepSha256'])('decrypt each other’s %s blocks', (scheme) => {
        expect(node.decrypt(scheme, browser.encrypt(scheme, message))).toEqual(message);
        expect(browser.decrypt(scheme, node.encrypt(scheme, message))).toEqual(message);
    });

    test.each([
        ['hmacSha256', [bytesOf(32), message]],
        ['encryptAes', [bytesOf(32), bytesOf(16), message]],
        ['decryptAes', [bytesOf(16), bytesOf(16), message]],
    ])('give the same bytes from %s', (method, inputs) => {
        expect(browserCiphers[method](...inputs)).toEqual(nodeCiphers[method](...inputs));
    });
});
