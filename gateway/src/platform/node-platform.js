import { webcrypto } from 'node:crypto';
import { systemClock } from '@lineside/core/clock.js';
import { createWebCrypto } from '@lineside/core/webCrypto.js';
import { nodeNetwork } from './node-network.js';

/** What `core` is handed when it runs on Node. */
export const nodePlatform = {
    network: nodeNetwork,
    clock: systemClock,
    crypto: createWebCrypto(webcrypto),
};
