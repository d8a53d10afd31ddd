import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };
const USED_KEYS = 'secureStoreKeys';

// The iOS keychain outlives an uninstall and cannot be listed, so it also holds each key's name in a numbered slot.
function slotKey(index) {
    return `keyName.${index}`;
}

async function clearEarlierInstallation() {
    for (let index = 0; ; index++) {
        const key = await SecureStore.getItemAsync(slotKey(index), OPTIONS);
        if (key === null) {
            return;
        }
        await SecureStore.deleteItemAsync(key, OPTIONS);
    }
}

/** The list goes with an uninstall, so its absence marks a first launch. */
async function loadUsedKeys() {
    const stored = await AsyncStorage.getItem(USED_KEYS);
    if (stored === null) {
        await clearEarlierInstallation();
    }
    return JSON.parse(stored ?? '[]');
}

export function createPhoneSecureStore() {
    const loading = loadUsedKeys();
    return {
        async get(key) {
            await loading;
            return SecureStore.getItemAsync(key, OPTIONS);
        },
        async set(key, text) {
            const usedKeys = await loading;
            if (!usedKeys.includes(key)) {
                usedKeys.push(key);
                await SecureStore.setItemAsync(slotKey(usedKeys.length - 1), key, OPTIONS);
                await AsyncStorage.setItem(USED_KEYS, JSON.stringify(usedKeys));
            }
            await SecureStore.setItemAsync(key, text, OPTIONS);
        },
        async remove(key) {
            await loading;
            await SecureStore.deleteItemAsync(key, OPTIONS);
        },
    };
}
