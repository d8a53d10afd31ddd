import { linkError } from '@lineside/core/link/errors.js';

function failToStore(cause) {
    throw Object.assign(linkError('storageFailed'), { cause });
}

/** One JSON value in the secure store, of the kind that the server can give again. If it cannot be read, it is null. */
export function secureRecord(secureStore, key) {
    return {
        async load() {
            try {
                return JSON.parse(await secureStore.get(key));
            } catch {
                return null;
            }
        },
        save: (value) => secureStore.set(key, JSON.stringify(value)).catch(failToStore),
        remove: () => secureStore.remove(key).catch(failToStore),
    };
}
