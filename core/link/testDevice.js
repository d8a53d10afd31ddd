import { createAdapter } from '../protocols/createAdapter.js';
import { PROTOCOLS } from '../protocols/protocols.js';
import { explained } from './errors.js';

/** Connects to `{ protocol, host, port, options }` and times one real read. Returns `{ roundTripMs, error }`. */
export async function testDevice({ device, platform, loadCredentials }) {
    const options = PROTOCOLS[device.protocol].optionsSchema.parse(device.options);
    // A session that breaks also fails the call that waits on it.
    const adapter = createAdapter({ device: { ...device, options }, platform, loadCredentials, onBroken: () => null });
    try {
        await adapter.connect();
        const startedAt = platform.clock.now();
        await adapter.check();
        const roundTripMs = platform.clock.now() - startedAt;
        await adapter.close();
        return { roundTripMs, error: null };
    } catch (error) {
        adapter.reset();
        return { roundTripMs: null, error: explained(error) };
    }
}
