import { createPrivateKey, X509Certificate } from 'node:crypto';
import { nodePlatform } from '@lineside/gateway/src/platform/node-platform.js';
import { keepIdentity } from './identity.js';

function keeperOn(store = new Map()) {
    return keepIdentity({ platform: nodePlatform, store, name: 'Lineside panel' });
}

test('the certificate is signed by its own key', async () => {
    const identity = await keeperOn()();

    const certificate = new X509Certificate(identity.certificate);

    expect(certificate.checkPrivateKey(createPrivateKey(identity.privateKey))).toBe(true);
    expect(certificate.verify(certificate.publicKey)).toBe(true);
});

test('the thumbprint is the SHA-1 of the certificate', async () => {
    const { certificate, thumbprint } = await keeperOn()();

    expect(thumbprint).toBe(new X509Certificate(certificate).fingerprint.replaceAll(':', ''));
});

test('a PLC whose clock still shows its factory date finds the certificate valid', async () => {
    const { certificate } = await keeperOn()();

    expect(Date.parse(new X509Certificate(certificate).validFrom)).toBeLessThan(Date.UTC(2012, 0, 1));
});

test('each stored piece fits the secure store', async () => {
    const store = new Map();

    await keeperOn(store)();

    expect([...store.values()].map((text) => text.length < 2000)).toEqual([true, true]);
});

test('two connections that start together share one identity', async () => {
    const loadIdentity = keeperOn();

    const [one, other] = await Promise.all([loadIdentity(), loadIdentity()]);

    expect(one).toEqual(other);
});

test('a store that could not be read is asked again, and its identity is kept', async () => {
    const texts = new Map();
    const first = await keeperOn(texts)();
    const store = { get: () => Promise.reject(new Error('The keychain is locked.')) };
    const loadIdentity = keeperOn(store);
    await expect(loadIdentity()).rejects.toThrow('locked');

    store.get = (key) => texts.get(key);

    expect(await loadIdentity()).toEqual(first);
});
