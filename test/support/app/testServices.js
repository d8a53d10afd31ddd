import { nodePlatform } from '@lineside/gateway/src/platform/node-platform.js';
import { createServerPushService } from '@lineside/mobile/services/serverPushService';

function createSecureStore() {
    const entries = new Map();
    return {
        entries,
        get: async (key) => entries.get(key) ?? null,
        async set(key, text) {
            if (!/^[\w.-]+$/.test(key) || Buffer.byteLength(text) > 2048) {
                throw new Error(`A phone's secure store would refuse ${key}.`);
            }
            entries.set(key, text);
        },
        async remove(key) {
            entries.delete(key);
        },
    };
}

/** The app's services on Node: real sockets and cryptography, and `jest.fn`s for what asks a person. */
export function createTestServices({ sqlite, platform, overrides }) {
    return {
        platform: { ...nodePlatform, ...platform },
        openDatabase: () => sqlite.open(),
        secureStore: createSecureStore(),
        files: { pick: jest.fn().mockResolvedValue(null), share: jest.fn().mockResolvedValue() },
        http: jest.fn().mockRejectedValue(new TypeError('Network request failed')),
        browser: { returnUrl: 'lineside://signed-in', openSignIn: jest.fn().mockResolvedValue(null) },
        notifications: {
            permission: jest.fn().mockResolvedValue('undetermined'),
            requestPermission: jest.fn().mockResolvedValue('granted'),
            openSystemSettings: jest.fn().mockResolvedValue(),
            deviceToken: jest.fn().mockResolvedValue({ platform: 'ios', token: 'test-device' }),
            onTokenChange: jest.fn(() => jest.fn()),
            onTap: jest.fn(() => jest.fn()),
        },
        createPushService: createServerPushService,
        config: { serverUrl: null, appVersion: '1.0.0' },
        ...overrides,
    };
}
