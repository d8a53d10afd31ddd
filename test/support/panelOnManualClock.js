import { webcrypto } from 'node:crypto';
import { DirectConnection } from '@lineside/core/link/DirectConnection.js';
import { createWebCrypto } from '@lineside/core/webCrypto.js';
import { createAdapterFake } from '../fakes/adapterFake.js';
import { buildProject } from './buildProject.js';
import { createManualClock } from './manualClock.js';
import { createMemoryStore } from './memoryStore.js';

const FIRST_READ_MS = 100;

/** A direct connection to an adapter fake that holds `memory`, not yet started. The rest describes the project. */
export function createPanel({ memory, store = createMemoryStore(), pollMs, ...parts }) {
    const clock = createManualClock();
    const plc = createAdapterFake(clock, memory);
    const connection = new DirectConnection({
        connection: { host: 'plc', port: 502, options: {} },
        project: buildProject(parts),
        platform: { clock, crypto: createWebCrypto(webcrypto) },
        store,
        pollMs,
        createAdapter: plc.createAdapter,
    });
    return { connection, plc, clock, store };
}

/** The same, online and watching every tag. */
export async function startPanel(options) {
    const panel = createPanel(options);
    panel.connection.watch(panel.connection.project.tags.map((tag) => tag.id));
    await panel.connection.start();
    await panel.clock.advance(FIRST_READ_MS);
    return panel;
}
