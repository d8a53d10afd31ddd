import { existsSync } from 'node:fs';
import path from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome.exe'];

/** The browser that `CHROMIUM_PATH` names, or else the first on the PATH. */
export function findChromium() {
    const folders = process.env.PATH.split(path.delimiter);
    const candidates = NAMES.flatMap((name) => folders.map((folder) => path.join(folder, name)));
    const found = process.env.CHROMIUM_PATH ?? candidates.find((candidate) => existsSync(candidate));
    if (!found) {
        throw new Error('The browser tests need Chromium. Put it on the PATH, or set CHROMIUM_PATH to its program.');
    }
    return found;
}
