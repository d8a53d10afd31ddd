import { readdirSync } from 'node:fs';
import path from 'node:path';

const APP_FOLDER = path.join(path.dirname(require.resolve('@lineside/mobile/package.json')), 'app');

/** What Metro's `require.context` gives for the app's routes. */
export function routeContext() {
    const files = readdirSync(APP_FOLDER, { recursive: true }).filter((file) => /\.jsx?$/.test(file));
    const keys = files.map((file) => `./${file.split(path.sep).join('/')}`);
    return Object.assign((key) => require(path.join(APP_FOLDER, key)), { keys: () => keys });
}
