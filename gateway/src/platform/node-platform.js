import nodeCrypto, { webcrypto } from 'node:crypto';
import { systemClock } from '@lineside/core/clock.js';
import { createCiphers } from '@lineside/core/protocols/opcua/ciphers.js';
import { createWebCrypto } from '@lineside/core/webCrypto.js';
import { nodeNetwork } from './node-network.js';

/** What `core` is handed when it runs on Node. */
export const nodePlatform = {
    network: nodeNetwork,
    clock: systemClock,
    crypto: createWebCrypto(webcrypto),
    ciphers: createCiphers(nodeCrypto),
};
