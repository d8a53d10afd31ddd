import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { keepIdentity } from '@lineside/core/protocols/opcua/identity.js';
import { nodePlatform } from './node-platform.js';

/** `keepIdentity` on two files in `folder`, which only their owner can read. */
export function keepIdentityInFolder(folder, name) {
    const store = {
        async get(key) {
            const file = path.join(folder, key);
            return existsSync(file) ? readFile(file, 'utf8') : null;
        },
        async set(key, text) {
            const file = path.join(folder, key);
            await mkdir(folder, { recursive: true, mode: 0o700 });
            await writeFile(`${file}.new`, text, { mode: 0o600, flush: true });
            await rename(`${file}.new`, file);
        },
    };
    return keepIdentity({ platform: nodePlatform, store, name });
}
