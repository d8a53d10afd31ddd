import forge from 'node-forge';

const { asn1, cipher, hmac, md, mgf, pki, pss, util } = forge;
const URI_ALT_NAME = 6;

// node-forge holds bytes as text, one character a byte.
const textOf = (bytes) => Array.from(bytes, (byte) => String.fromCharCode(byte)).join('');
const bytesOf = (text) => util.binary.raw.decode(text);
const sha256Of = (bytes) => md.sha256.create().update(textOf(bytes));

const SIGNATURE_SCHEMES = {
    pkcs1: () => 'RSASSA-PKCS1-V1_5',
    pss: () => pss.create({ md: md.sha256.create(), mgf: mgf.mgf1.create(md.sha256.create()), saltLength: 32 }),
};

const ENCRYPTION_SCHEMES = {
    pkcs1: () => ['RSAES-PKCS1-V1_5'],
    oaepSha1: () => ['RSA-OAEP', { md: md.sha1.create() }],
    oaepSha256: () => ['RSA-OAEP', { md: md.sha256.create() }],
};

function runBlocks(aes, iv, bytes) {
    const leaveUnpadded = () => true;
    aes.start({ iv: textOf(iv) });
    aes.update(util.createBuffer(textOf(bytes)));
    aes.finish(leaveUnpadded);
    return bytesOf(aes.output.getBytes());
}

/** The preview's stand-in for the `ciphers` service. Web Crypto cannot be it: it is asynchronous, and always pads AES. */
export const browserCiphers = {
    generateKeyPair: () =>
        new Promise((resolve, reject) => {
            pki.rsa.generateKeyPair({ bits: 2048 }, (error, pair) => (error ? reject(error) : resolve(pair)));
        }).then(({ publicKey, privateKey }) => ({
            publicKey: pki.publicKeyToPem(publicKey),
            privateKey: pki.privateKeyToPem(privateKey),
        })),

    readCertificate(der) {
        const certificate = pki.certificateFromAsn1(asn1.fromDer(textOf(der)));
        const { publicKey: key, subject } = certificate;
        const altNames = certificate.getExtension('subjectAltName')?.altNames ?? [];
        return {
            subject: subject.attributes.map(({ shortName, type, value }) => `${shortName ?? type}=${value}`).join(', '),
            applicationUri: altNames.find(({ type }) => type === URI_ALT_NAME)?.value,
            keyBytes: Math.ceil(key.n.bitLength() / 8),
            encrypt: (scheme, bytes) => bytesOf(key.encrypt(textOf(bytes), ...ENCRYPTION_SCHEMES[scheme]())),
            verify(scheme, bytes, signature) {
                const digest = sha256Of(bytes).digest().getBytes();
                try {
                    return key.verify(digest, textOf(signature), SIGNATURE_SCHEMES[scheme]());
                } catch {
                    // node-forge throws for a signature whose padding is wrong.
                    return false;
                }
            },
        };
    },

    readPrivateKey(pem) {
        const key = pki.privateKeyFromPem(pem);
        return {
            decrypt: (scheme, bytes) => bytesOf(key.decrypt(textOf(bytes), ...ENCRYPTION_SCHEMES[scheme]())),
            sign: (scheme, bytes) => bytesOf(key.sign(sha256Of(bytes), SIGNATURE_SCHEMES[scheme]())),
        };
    },

    hmacSha256(key, bytes) {
        const mac = hmac.create();
        mac.start('sha256', textOf(key));
        mac.update(textOf(bytes));
        return bytesOf(mac.digest().getBytes());
    },
    encryptAes: (key, iv, bytes) => runBlocks(cipher.createCipher('AES-CBC', textOf(key)), iv, bytes),
    decryptAes: (key, iv, bytes) => runBlocks(cipher.createDecipher('AES-CBC', textOf(key)), iv, bytes),
};
