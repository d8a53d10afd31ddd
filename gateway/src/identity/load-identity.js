import { createHash, createPublicKey, sign } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { createCertificate } from '@lineside/core/protocols/opcua/createCertificate.js';
import { StartError } from '../start-error.js';

const KEY_FILE = 'gateway-key.pem';

// The relay can read the certificate, so its names say nothing of the plant.
const GENERIC_NAMES = { commonName: 'Lineside gateway', altNames: { dns: 'lineside-gateway' } };

async function loadKey(file, platform) {
    if (!existsSync(file)) {
        const { privateKey } = await platform.ciphers.generateKeyPair();
        await writeFile(`${file}.new`, privateKey, { mode: 0o600, flush: true });
        await rename(`${file}.new`, file);
    }
    try {
        const privateKey = await readFile(file, 'utf8');
        return { privateKey, publicKey: createPublicKey(privateKey) };
    } catch (cause) {
        const advice = 'Restore it from a backup. If you delete it, the gateway gets a new fingerprint.';
        throw new StartError(`The key in ${file} cannot be read. ${advice}`, { cause });
    }
}

/** The gateway's key, made on the first start. Phones pin the key, so each start can sign a new certificate for it. */
export async function loadIdentity(dataFolder, platform) {
    const { privateKey, publicKey } = await loadKey(path.join(dataFolder, KEY_FILE), platform);
    const keyPair = { privateKey, publicKey: publicKey.export({ type: 'spki', format: 'pem' }) };
    const publicKeyDer = publicKey.export({ type: 'spki', format: 'der' });
    return {
        privateKey,
        publicKeyDer,
        certificate: await createCertificate({ platform, keyPair, ...GENERIC_NAMES }),
        fingerprint: createHash('sha256').update(publicKeyDer).digest('hex'),
        sign: (text) => sign('sha256', Buffer.from(text), privateKey),
    };
}
