import { keepIdentity } from '@lineside/core/protocols/opcua/identity.js';

export const ANONYMOUS = { user: '', password: '' };

function keyOf(connectionId) {
    return `deviceLogin.${connectionId}`;
}

/** What OPC UA servers know this app by: one certificate for the installation, and a login for each connection. */
export function createDeviceLogins({ platform, secureStore }) {
    const loadIdentity = keepIdentity({ platform, store: secureStore, name: 'Lineside panel' });
    const remove = (connectionId) => secureStore.remove(keyOf(connectionId));

    return {
        loadIdentity,
        remove,
        async load(connectionId) {
            return JSON.parse(await secureStore.get(keyOf(connectionId))) ?? ANONYMOUS;
        },
        save(connectionId, login) {
            return login.user ? secureStore.set(keyOf(connectionId), JSON.stringify(login)) : remove(connectionId);
        },
        async credentialsFor(login) {
            return { ...(await loadIdentity()), ...login };
        },
    };
}
