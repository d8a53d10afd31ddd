import { formatFingerprint } from '@lineside/core/remote/fingerprint.js';
import { nodePlatform } from './platform/node-platform.js';
import { readSettings } from './settings.js';
import { StartError } from './start-error.js';
import { startGateway } from './start-gateway.js';

try {
    const settings = readSettings(process.env);
    const { managerLink, phonePort, fingerprint } = await startGateway({ settings, platform: nodePlatform });
    const lines = [
        'Lineside gateway is running.',
        `  Data folder  ${settings.dataFolder}`,
        `  Phones       ${phonePort === null ? 'through the relay only' : `port ${phonePort}`}`,
        `  Fingerprint  ${formatFingerprint(fingerprint)}`,
        `  Manager      ${managerLink}`,
    ];
    console.log(lines.join('\n'));
} catch (error) {
    console.error(error instanceof StartError ? error.message : error);
    process.exit(1);
}
