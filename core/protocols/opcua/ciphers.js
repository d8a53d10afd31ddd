const KEY_PAIR_OPTIONS = {
    modulusLength: 2048,
    publicKeyEncoding: { type: 'spki', format: 'pem' },
    privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
};

/** The phone's Buffer loses its methods after `subarray`, so none leaves this file. */
function plainBytes(buffer) {
    return new Uint8Array(buffer.buffer, buffer.byteOffset, buffer.byteLength);
}

/** Without padding, `update` gives every whole block, and `final` only checks that none was cut. */
function runBlocks(cipher, bytes) {
    const result = cipher.setAutoPadding(false).update(bytes);
    cipher.final();
    return plainBytes(result);
}

/**
 * The `ciphers` service, on node:crypto or react-native-quick-crypto. The two differ in their defaults, so each call
 * passes a key object and names its padding.
 *
 * A signature's scheme is 'pkcs1' or 'pss', both over SHA-256. An encryption's is 'oaepSha1', 'oaepSha256' or
 * 'pkcs1', and takes one RSA block. AES is CBC without padding.
 */
export function createCiphers(library) {
    const { RSA_PKCS1_PADDING, RSA_PKCS1_OAEP_PADDING, RSA_PKCS1_PSS_PADDING } = library.constants;
    const schemes = {
        pkcs1: { padding: RSA_PKCS1_PADDING },
        pss: { padding: RSA_PKCS1_PSS_PADDING, saltLength: 32 },
        oaepSha1: { padding: RSA_PKCS1_OAEP_PADDING, oaepHash: 'sha1' },
        oaepSha256: { padding: RSA_PKCS1_OAEP_PADDING, oaepHash: 'sha256' },
    };
    const aesOf = (key) => `aes-${key.length * 8}-cbc`;

    return {
        /** Resolves with an RSA-2048 `{ publicKey, privateKey }`, as PEM text. */
        generateKeyPair: () =>
            new Promise((resolve, reject) => {
                library.generateKeyPair('rsa', KEY_PAIR_OPTIONS, (error, publicKey, privateKey) =>
                    error ? reject(error) : resolve({ publicKey, privateKey }),
                );
            }),

        /** Throws unless `der` is a certificate with an RSA key. */
        readCertificate(der) {
            const { publicKey: key, subject = '', subjectAltName = '' } = new library.X509Certificate(der);
            if (key.asymmetricKeyType !== 'rsa') {
                throw new Error('The certificate has no RSA key.');
            }
            return {
                subject: subject.split('\n').join(', '),
                applicationUri: /URI:([^,]+)/.exec(subjectAltName)?.[1],
                keyBytes: Math.ceil(key.asymmetricKeyDetails.modulusLength / 8),
                encrypt: (scheme, bytes) => plainBytes(library.publicEncrypt({ key, ...schemes[scheme] }, bytes)),
                verify: (scheme, bytes, signature) =>
                    library.verify('sha256', bytes, { key, ...schemes[scheme] }, signature),
            };
        },

        readPrivateKey(pem) {
            const key = library.createPrivateKey(pem);
            return {
                decrypt: (scheme, bytes) => plainBytes(library.privateDecrypt({ key, ...schemes[scheme] }, bytes)),
                sign: (scheme, bytes) => plainBytes(library.sign('sha256', bytes, { key, ...schemes[scheme] })),
            };
        },

        hmacSha256: (key, bytes) => plainBytes(library.createHmac('sha256', key).update(bytes).digest()),
        encryptAes: (key, iv, bytes) => runBlocks(library.createCipheriv(aesOf(key), key, iv), bytes),
        decryptAes: (key, iv, bytes) => runBlocks(library.createDecipheriv(aesOf(key), key, iv), bytes),
    };
}
