import { hex } from '@scure/base';
import { badReply } from '../shared/errors.js';
import { joinBytes, NO_BYTES, sameBytes, UaWriter } from './binary.js';
import { NO_POLICY, NONCE_BYTES } from './policies.js';

// A guard protects the chunks of a channel under one set of keys:
//
//   sending:   { signatureBytes, sign(bytes), cipher }
//   receiving: { signatureBytes, verify(bytes, signature), cipher }
//
// A cipher is `{ plainBlockBytes, blockBytes, run(bytes) }`, or null where nothing is encrypted.

const HMAC_BYTES = 32;
const AES_BLOCK_BYTES = 16;

const NO_GUARD = {
    sending: { signatureBytes: 0, sign: () => NO_BYTES, cipher: null },
    receiving: { signatureBytes: 0, verify: () => true, cipher: null },
};

function inBlocks(bytes, blockBytes, convert) {
    const blocks = [];
    for (let start = 0; start < bytes.length; start += blockBytes) {
        blocks.push(convert(bytes.subarray(start, start + blockBytes)));
    }
    return joinBytes(...blocks);
}

/** Encrypts for the holder of `certificate`. */
export function rsaCipher(certificate, { scheme, paddingBytes }) {
    const plainBlockBytes = certificate.keyBytes - paddingBytes;
    return {
        plainBlockBytes,
        blockBytes: certificate.keyBytes,
        run: (bytes) => inBlocks(bytes, plainBlockBytes, (block) => certificate.encrypt(scheme, block)),
    };
}

function rsaGuard({ signature, encryption }, client, server) {
    const decrypt = (block) => client.decrypt(encryption.scheme, block);
    return {
        sending: {
            signatureBytes: client.keyBytes,
            sign: (bytes) => client.sign(signature.scheme, bytes),
            cipher: rsaCipher(server, encryption),
        },
        receiving: {
            signatureBytes: server.keyBytes,
            verify: (bytes, signed) => server.verify(signature.scheme, bytes, signed),
            cipher: { blockBytes: client.keyBytes, run: (bytes) => inBlocks(bytes, client.keyBytes, decrypt) },
        },
    };
}

// OPC 10000-6, 6.7.5, with the P_SHA256 of RFC 5246, 5.
function deriveKeys(ciphers, secret, seed, aesKeyBytes) {
    const ivStart = HMAC_BYTES + aesKeyBytes;
    let stream = NO_BYTES;
    let link = seed;
    while (stream.length < ivStart + AES_BLOCK_BYTES) {
        link = ciphers.hmacSha256(secret, link);
        stream = joinBytes(stream, ciphers.hmacSha256(secret, joinBytes(link, seed)));
    }
    return {
        signing: stream.subarray(0, HMAC_BYTES),
        aes: stream.subarray(HMAC_BYTES, ivStart),
        iv: stream.subarray(ivStart, ivStart + AES_BLOCK_BYTES),
    };
}

function aesGuard(ciphers, mode, ours, theirs) {
    const cipherOf = (run) =>
        mode === 'signEncrypt' ? { plainBlockBytes: AES_BLOCK_BYTES, blockBytes: AES_BLOCK_BYTES, run } : null;
    return {
        sending: {
            signatureBytes: HMAC_BYTES,
            sign: (bytes) => ciphers.hmacSha256(ours.signing, bytes),
            cipher: cipherOf((bytes) => ciphers.encryptAes(ours.aes, ours.iv, bytes)),
        },
        receiving: {
            signatureBytes: HMAC_BYTES,
            verify: (bytes, signed) => sameBytes(ciphers.hmacSha256(theirs.signing, bytes), signed),
            cipher: cipherOf((bytes) => ciphers.decryptAes(theirs.aes, theirs.iv, bytes)),
        },
    };
}

// OPC 10000-6, 6.7.2.3.
function encodeOpeningHeader(policy, certificate, serverThumbprint) {
    return new UaWriter().string(policy.uri).byteString(certificate).byteString(serverThumbprint).toBytes();
}

/**
 * How a channel is secured. `opening` is the header and guard of the messages that ask for a token, and
 * `guardOfToken(clientNonce, serverNonce)` makes the guard of all others.
 */
export const NO_SECURITY = {
    mode: 'none',
    opening: { header: encodeOpeningHeader(NO_POLICY, null, null), guard: NO_GUARD },
    createNonce: () => NO_BYTES,
    guardOfToken: () => NO_GUARD,
};

/** The same as `NO_SECURITY`, for a mode that signs. */
export function createSecurity({ platform: { ciphers, crypto }, mode, policy, client, server }) {
    return {
        mode,
        opening: {
            header: encodeOpeningHeader(policy, client.der, hex.decode(server.thumbprint)),
            guard: rsaGuard(policy, client, server),
        },
        createNonce: () => crypto.randomBytes(NONCE_BYTES),
        guardOfToken(clientNonce, serverNonce) {
            if (serverNonce.length !== NONCE_BYTES || sameBytes(serverNonce, clientNonce)) {
                throw badReply('the nonce of the channel is of the wrong length, or is our own');
            }
            const ours = deriveKeys(ciphers, serverNonce, clientNonce, policy.aesKeyBytes);
            const theirs = deriveKeys(ciphers, clientNonce, serverNonce, policy.aesKeyBytes);
            return aesGuard(ciphers, mode, ours, theirs);
        },
    };
}
