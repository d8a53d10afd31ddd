import { systemClock } from '@lineside/core/clock.js';
import { createCiphers } from '@lineside/core/protocols/opcua/ciphers.js';
import Constants from 'expo-constants';
import { openDatabaseAsync } from 'expo-sqlite';
import QuickCrypto from 'react-native-quick-crypto';
import { createServerPushService } from '../serverPushService';
import { phoneBrowser } from './phoneBrowser';
import { phoneCrypto } from './phoneCrypto';
import { phoneFiles } from './phoneFiles';
import { createPhoneNetwork } from './phoneNetwork';
import { createPhoneNotifications } from './phoneNotifications';
import { createPhoneSecureStore } from './phoneSecureStore';

const DATABASE_NAME = 'lineside.db';

/** Everything that the app needs of the phone. */
export function createPhoneServices() {
    return {
        platform: {
            network: createPhoneNetwork(),
            clock: systemClock,
            crypto: phoneCrypto,
            ciphers: createCiphers(QuickCrypto),
        },
        openDatabase: () => openDatabaseAsync(DATABASE_NAME),
        secureStore: createPhoneSecureStore(),
        files: phoneFiles,
        http: (url, options) => fetch(url, options),
        browser: phoneBrowser,
        notifications: createPhoneNotifications(),
        createPushService: createServerPushService,
        config: { serverUrl: process.env.EXPO_PUBLIC_SERVER_URL ?? null, appVersion: Constants.expoConfig.version },
    };
}
