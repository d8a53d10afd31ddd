import { keepIdentity } from '@lineside/core/protocols/opcua/identity.js';
import { nodePlatform } from '@lineside/gateway/src/platform/node-platform.js';

/** `keepIdentity` for as long as the process runs. What it returns also serves as a guest's `loadCredentials`. */
export function keepIdentityInMemory(name, platform = nodePlatform) {
    return keepIdentity({ platform, store: new Map(), name });
}
