import { systemClock } from '@lineside/core/clock.js';
import { createWebCrypto } from '@lineside/core/webCrypto.js';
import { version } from '@lineside/mobile/package.json';
import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import { BRIDGE_PORT } from '../bridge/constants.js';
import { createBridgedNetwork } from './bridgedNetwork';
import { browserCiphers } from './browserCiphers';
import { previewBrowser } from './previewBrowser';
import { previewFiles } from './previewFiles';
import { previewNotifications } from './previewNotifications';
import { createPreviewPush } from './previewPush';
import { seedApp } from './seedApp';

const DATABASE_NAME = 'lineside.db';
const INSTALLED_KEY = 'preview.installed';
const BRIDGE_KEY = 'preview.bridgePort';

const secureStore = {
    get: async (key) => localStorage.getItem(`secure.${key}`),
    set: async (key, text) => localStorage.setItem(`secure.${key}`, text),
    remove: async (key) => localStorage.removeItem(`secure.${key}`),
};

/** Reads a parameter and takes it off the address, so that a reload is an ordinary restart of the app. */
function takeParameter(name) {
    const url = new URL(window.location.href);
    const value = url.searchParams.get(name);
    url.searchParams.delete(name);
    window.history.replaceState(null, '', url);
    return value;
}

function bridgeAddress() {
    const port = takeParameter('bridge') ?? sessionStorage.getItem(BRIDGE_KEY) ?? BRIDGE_PORT;
    sessionStorage.setItem(BRIDGE_KEY, port);
    return `127.0.0.1:${Number(port)}`;
}

/**
 * Builds the app's services from stand-ins, and installs the demo on a first visit.
 *
 * `?fresh` starts over as a fresh install, `?demo` starts over with the demo, and `?bridge=PORT` names the bridge.
 */
export async function preparePreview() {
    const bridge = bridgeAddress();
    const { seed, serverUrl = null } = await (await fetch(`http://${bridge}/setup`)).json();
    const push = createPreviewPush({ bridge, serverUrl });
    const services = {
        platform: {
            network: createBridgedNetwork(`ws://${bridge}`),
            clock: systemClock,
            crypto: createWebCrypto(window.crypto),
            ciphers: browserCiphers,
        },
        openDatabase: () => openDatabaseAsync(DATABASE_NAME),
        secureStore,
        files: previewFiles,
        http: (url, options) => fetch(url, options),
        browser: previewBrowser,
        notifications: previewNotifications,
        createPushService: push.createPushService,
        config: { serverUrl, appVersion: version },
    };

    const wantsFresh = takeParameter('fresh') !== null;
    const wantsDemo = takeParameter('demo') !== null;
    if (wantsFresh || wantsDemo || !localStorage.getItem(INSTALLED_KEY)) {
        localStorage.clear();
        await deleteDatabaseAsync(DATABASE_NAME);
        if (!wantsFresh) {
            await seedApp(services, seed);
        }
        localStorage.setItem(INSTALLED_KEY, 'yes');
    }
    return { services, push };
}
