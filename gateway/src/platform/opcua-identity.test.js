import { mkdtemp, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { IDENTITY_KEYS } from '@lineside/core/protocols/opcua/identity.js';
import { keepIdentityInFolder } from './opcua-identity.js';

let folder;

beforeEach(async () => {
    folder = await mkdtemp(path.join(tmpdir(), 'lineside-identity-'));
});

afterEach(() => rm(folder, { recursive: true }));

test('a later start finds the identity that the first one made', async () => {
    const missingFolder = path.join(folder, 'opcua');
    const first = await keepIdentityInFolder(missingFolder, 'Gateway')();

    expect(await keepIdentityInFolder(missingFolder, 'Gateway')()).toEqual(first);
});

test('only its owner can read the key', async () => {
    await keepIdentityInFolder(folder, 'Gateway')();

    const { mode } = await stat(path.join(folder, IDENTITY_KEYS.privateKey));

    expect(mode & 0o777).toBe(0o600);
});
