import { exec } from 'node:child_process';
import { promisify } from 'node:util';
import { DevError } from './DevError.js';
import { ROOT } from './options.js';

export async function buildServers() {
    try {
        await promisify(exec)('npm run --silent build', { cwd: ROOT });
    } catch ({ stderr }) {
        throw new DevError(`The server and the gateway did not build:\n${stderr}`);
    }
}
