import { base64, hex } from '@scure/base';
import { createCertificate } from './createCertificate.js';

export const IDENTITY_KEYS = { certificate: 'opcua-client-certificate.pem', privateKey: 'opcua-client-key.pem' };

export function derOfPem(pem) {
    return base64.decode(pem.replace(/-----[A-Z ]+-----|\s/g, ''));
}

/** The SHA-1 by which OPC UA servers list a certificate, in the capitals that they show. */
export async function thumbprintOf(der, crypto) {
    return hex.encode(await crypto.digest('SHA-1', der)).toUpperCase();
}

async function createIdentity({ platform, store, name }) {
    // Tells this installation from the others in a server's list of clients.
    const id = hex.encode(platform.crypto.randomBytes(4));
    const host = `lineside-${id}`;
    const keyPair = await platform.ciphers.generateKeyPair();
    const altNames = { uri: `urn:${host}:Lineside`, dns: host };
    const certificate = await createCertificate({ platform, keyPair, commonName: `${name} ${id}`, altNames });
    // The certificate goes last, so that an interrupted save never leaves one without its key.
    await store.set(IDENTITY_KEYS.privateKey, keyPair.privateKey);
    await store.set(IDENTITY_KEYS.certificate, certificate);
    return { certificate, privateKey: keyPair.privateKey };
}

async function loadIdentity({ platform, store, name }) {
    const certificate = await store.get(IDENTITY_KEYS.certificate);
    const privateKey = await store.get(IDENTITY_KEYS.privateKey);
    const identity =
        certificate && privateKey ? { certificate, privateKey } : await createIdentity({ platform, store, name });
    return { ...identity, thumbprint: await thumbprintOf(derOfPem(identity.certificate), platform.crypto) };
}

/**
 * Returns a function that resolves with this installation's `{ certificate, privateKey, thumbprint }`. The first call
 * ever makes them, and saves two PEM texts of under 2 KB with `store.set(key, text)`. `store.get(key)` gives the text
 * or null. `name` is what a person sees in the server's list of clients.
 */
export function keepIdentity({ platform, store, name }) {
    let loading = null;
    return () => {
        loading ??= loadIdentity({ platform, store, name }).catch((error) => {
            loading = null;
            throw error;
        });
        return loading;
    };
}
