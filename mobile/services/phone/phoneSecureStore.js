import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';
import { createQueue } from '../../utils/createQueue';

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
    const enqueue = createQueue();
    let usedKeys = null;

    /** Calls run one at a time. If the list could not be loaded, the next call tries again. */
    function onceLoaded(work) {
        return enqueue(async () => {
            usedKeys ??= await loadUsedKeys();
            return work();
        });
    }

    /** No secret is stored before the list is, or the next launch would take it for an earlier installation's. */
    async function store(key, text) {
        if (!usedKeys.includes(key)) {
            await SecureStore.setItemAsync(slotKey(usedKeys.length), key, OPTIONS);
            await AsyncStorage.setItem(USED_KEYS, JSON.stringify([...usedKeys, key]));
            usedKeys.push(key);
        }
        await SecureStore.setItemAsync(key, text, OPTIONS);
    }

    return {
        get: (key) => onceLoaded(() => SecureStore.getItemAsync(key, OPTIONS)),
        set: (key, text) => onceLoaded(() => store(key, text)),
        remove: (key) => onceLoaded(() => SecureStore.deleteItemAsync(key, OPTIONS)),
    };
}
