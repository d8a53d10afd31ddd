import { homedir } from 'node:os';
import path from 'node:path';
import { keepIdentityInFolder } from '../platform/opcua-identity.js';

const loadIdentity = keepIdentityInFolder(path.join(homedir(), '.lineside', 'probe'), 'Lineside probe');

/** For OPC UA. The client certificate is kept between runs, so that a server has to be told only once to trust it. */
export async function loadCredentials() {
    return { ...(await loadIdentity()), user: process.env.DEVICE_USER, password: process.env.DEVICE_PASSWORD };
}
