import { hex } from '@scure/base';

// A PLC whose clock was never set lives years in the past, and would refuse a certificate made today.
const VALID_FROM = Date.UTC(2000, 0, 1);
const LIFETIME_MS = 20 * 365 * 24 * 60 * 60 * 1000;
const SERIAL_BYTES = 15;
const ALT_NAME_TYPES = { dns: 2, uri: 6 };

// OPC 10000-6, 6.2.2. They suit a TLS server too.
const FIXED_EXTENSIONS = [
    { name: 'basicConstraints', cA: false, critical: true },
    {
        name: 'keyUsage',
        critical: true,
        digitalSignature: true,
        nonRepudiation: true,
        keyEncipherment: true,
        dataEncipherment: true,
        keyCertSign: true,
    },
    { name: 'extKeyUsage', serverAuth: true, clientAuth: true },
    { name: 'subjectKeyIdentifier' },
    { name: 'authorityKeyIdentifier', keyIdentifier: true, authorityCertIssuer: true, serialNumber: true },
];

/** A self-signed certificate, as PEM text, for a key pair from `ciphers`. `altNames` is `{ uri, dns }`, or one of them. */
export async function createCertificate({ platform, keyPair, commonName, altNames }) {
    // node-forge is large, and is needed once per installation.
    const { asn1, md, pki, util } = (await import('node-forge')).default;
    const name = [
        { name: 'commonName', value: commonName },
        { name: 'organizationName', value: 'Lineside' },
    ];
    const certificate = pki.createCertificate();
    certificate.publicKey = pki.publicKeyFromPem(keyPair.publicKey);
    // The leading 01 keeps the number positive.
    certificate.serialNumber = `01${hex.encode(platform.crypto.randomBytes(SERIAL_BYTES))}`;
    certificate.validity.notBefore = new Date(VALID_FROM);
    certificate.validity.notAfter = new Date(platform.clock.wallNow() + LIFETIME_MS);
    certificate.setSubject(name);
    certificate.setIssuer(name);
    certificate.setExtensions([
        // node-forge writes this certificate's values into the objects that it is given.
        ...FIXED_EXTENSIONS.map((extension) => ({ ...extension })),
        {
            name: 'subjectAltName',
            altNames: Object.entries(altNames).map(([kind, value]) => ({ type: ALT_NAME_TYPES[kind], value })),
        },
    ]);

    // RSA in JavaScript takes seconds on a phone, so `ciphers` signs in place of node-forge.
    const privateKey = platform.ciphers.readPrivateKey(keyPair.privateKey);
    const sign = () => {
        const signedPart = hex.decode(asn1.toDer(certificate.tbsCertificate).toHex());
        return util.binary.raw.encode(privateKey.sign('pkcs1', signedPart));
    };
    certificate.sign({ sign }, md.sha256.create());
    return pki.certificateToPem(certificate);
}
