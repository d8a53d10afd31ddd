import { hex } from '@scure/base';
import { opcuaError } from './errors.js';
import { derOfPem, thumbprintOf } from './identity.js';
import { KEY_BYTES } from './policies.js';

// In DER, a certificate starts with a tag, a byte that says "two bytes of length", and that length.
const DER_HEADER_BYTES = 4;

// Servers are meant to hide why they refuse a certificate, so most answer with the first of these.
const UNTRUSTED_STATUSES = ['BadSecurityChecksFailed', 'BadCertificateUntrusted', 'BadCertificateInvalid'];

/** A server may send its issuers' certificates after its own. */
export function firstCertificateOf(chain) {
    return chain.subarray(0, DER_HEADER_BYTES + ((chain[2] << 8) | chain[3]));
}

/** Our certificate and key, as `ciphers` reads them, with `der` and `thumbprint`. */
export async function readClient({ certificate, privateKey }, { ciphers, crypto }) {
    const der = derOfPem(certificate);
    const thumbprint = await thumbprintOf(der, crypto);
    return { ...ciphers.readCertificate(der), ...ciphers.readPrivateKey(privateKey), der, thumbprint };
}

function readUsableCertificate(der, ciphers) {
    try {
        const certificate = ciphers.readCertificate(der);
        return certificate.keyBytes >= KEY_BYTES.min && certificate.keyBytes <= KEY_BYTES.max ? certificate : null;
    } catch {
        return null;
    }
}

/** The same for the server's certificate, if it is the pinned one. Nothing else gives us a key to encrypt with. */
export async function readPinnedServer(chain, pin, { ciphers, crypto }) {
    const der = firstCertificateOf(chain);
    const certificate = readUsableCertificate(der, ciphers);
    if (!certificate) {
        throw opcuaError('opcuaServerCertificateUnusable');
    }
    const fingerprint = hex.encode(await crypto.digest('SHA-256', der));
    const thumbprint = await thumbprintOf(der, crypto);
    if (fingerprint !== pin) {
        const presented = { fingerprint, thumbprint, subject: certificate.subject };
        throw opcuaError(pin ? 'opcuaServerChanged' : 'opcuaServerUnconfirmed', presented);
    }
    return { ...certificate, der, thumbprint };
}

/** Explains the failure of a step in which the server checks our certificate. */
export function asTrustError(error, { thumbprint }) {
    const status = error.details?.status;
    if (UNTRUSTED_STATUSES.includes(status)) {
        return opcuaError('opcuaClientUntrusted', { thumbprint });
    }
    return error.code === 'connectionLost' && !status ? opcuaError('opcuaClientDropped', { thumbprint }) : error;
}
