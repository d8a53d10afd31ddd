import { createRequire } from 'node:module';
import path from 'node:path';
import { ROOT } from './options.js';

const EXPO_CLI = createRequire(import.meta.url).resolve('expo/bin/cli');

const OFF_THE_NETWORK = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };
// Offline, the CLI cannot fetch its list of a manifest's picture fields. Our manifest has none.
const OFFLINE_WARNING = 'Unable to resolve manifest assets';

function startMetro(children, { name, folder, port, flags, env }) {
    return children.start({
        name,
        script: EXPO_CLI,
        args: ['start', '--port', String(port), ...flags],
        cwd: path.join(ROOT, folder),
        env: { ...OFF_THE_NETWORK, ...env },
        readyLine: /Waiting on http/,
        isTrouble: (line, isError) => isError && !line.includes(OFFLINE_WARNING),
    });
}

export function startWebMetro(children, project) {
    return startMetro(children, { ...project, flags: ['--web', '--localhost'], env: { BROWSER: 'none' } });
}

/** `setup` reaches the dev entry in its manifest. */
export function startPhoneMetro(children, { port, isOnLan, setup }) {
    return startMetro(children, {
        name: 'metro',
        folder: 'dev/phone',
        port,
        flags: ['--dev-client', isOnLan ? '--lan' : '--localhost'],
        env: { LINESIDE_DEV_SETUP: JSON.stringify(setup) },
    });
}
