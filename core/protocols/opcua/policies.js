// The security policies of OPC 10000-7. A `scheme` is the name that `ciphers` knows an algorithm by.
const POLICY = 'http://opcfoundation.org/UA/SecurityPolicy#';

const RSA_SHA256 = { scheme: 'pkcs1', uri: 'http://www.w3.org/2001/04/xmldsig-more#rsa-sha256' };
const RSA_PSS = { scheme: 'pss', uri: 'http://opcfoundation.org/UA/security/rsa-pss-sha2-256' };

const RSA_15 = { scheme: 'pkcs1', paddingBytes: 11, uri: 'http://www.w3.org/2001/04/xmlenc#rsa-1_5' };
const RSA_OAEP = { scheme: 'oaepSha1', paddingBytes: 42, uri: 'http://www.w3.org/2001/04/xmlenc#rsa-oaep' };
const RSA_OAEP_SHA256 = {
    scheme: 'oaepSha256',
    paddingBytes: 66,
    uri: 'http://opcfoundation.org/UA/security/rsa-oaep-sha2-256',
};

export const NONCE_BYTES = 32;
export const KEY_BYTES = { min: 256, max: 512 };

export const NO_POLICY = { uri: `${POLICY}None` };

/** What may secure a channel, strongest first. */
export const CHANNEL_POLICIES = [
    { uri: `${POLICY}Aes256_Sha256_RsaPss`, signature: RSA_PSS, encryption: RSA_OAEP_SHA256, aesKeyBytes: 32 },
    { uri: `${POLICY}Basic256Sha256`, signature: RSA_SHA256, encryption: RSA_OAEP, aesKeyBytes: 32 },
    { uri: `${POLICY}Aes128_Sha256_RsaOaep`, signature: RSA_SHA256, encryption: RSA_OAEP, aesKeyBytes: 16 },
];

/** What may encrypt a password, strongest first. Some PLCs name a retired policy for it, even on a current channel. */
export const PASSWORD_POLICIES = [
    ...CHANNEL_POLICIES,
    { uri: `${POLICY}Basic256`, encryption: RSA_OAEP },
    { uri: `${POLICY}Basic128Rsa15`, encryption: RSA_15 },
];
