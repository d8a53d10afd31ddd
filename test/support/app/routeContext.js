import { readdirSync } from 'node:fs';
import path from 'node:path';

const APP_FOLDER = path.join(path.dirname(require.resolve('@lineside/mobile/package.json')), 'app');

/** What Metro's `require.context` gives for the app's routes. */
export function routeContext() {
    const files = readdirSync(APP_FOLDER, { recursive: true }).filter((file) => /\.jsx?$/.test(file));
    const keys = files.map((file) => `./${file.split(path.sep).join('/')}`);
    // Loaded now, since compiling the screens on a busy machine could use up the time of a file's first test.
    const modules = new Map(keys.map((key) => [key, require(path.join(APP_FOLDER, key))]));
    return Object.assign((key) => modules.get(key), { keys: () => keys });
}
