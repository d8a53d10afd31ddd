import { WRITE_DEADLINE_MS } from '@lineside/core/link/timing.js';
import { createAdapter } from '@lineside/core/protocols/createAdapter.js';
import { nodePlatform } from '@lineside/gateway/src/platform/node-platform.js';
import { createManualClock } from '../support/manualClock.js';
import { startS7Fake } from './s7Fake.js';

/**
 * `setUp({ values, faults, options })` starts a fake and makes an adapter for it, on a manual clock, and `connect`
 * connects it too. Fake and adapter are ended after each test.
 */
export function s7RigForEachTest() {
    const rigs = [];

    afterEach(async () => {
        for (const { adapter, plc } of rigs.splice(0)) {
            adapter.reset();
            await plc.stop();
        }
    });

    async function setUp({ values, faults, options } = {}) {
        const plc = await startS7Fake(values, faults);
        const clock = createManualClock();
        const platform = { ...nodePlatform, clock };
        const device = { protocol: 's7', host: plc.host, port: plc.port, options: options ?? plc.deviceOptions };
        const breaks = [];
        const adapter = createAdapter({ device, platform, onBroken: (error) => breaks.push(error) });
        const write = (tag, raw) => adapter.write(tag, raw, { deadline: clock.now() + WRITE_DEADLINE_MS });
        const rig = { plc, adapter, write, clock, platform, device, breaks };
        rigs.push(rig);
        return rig;
    }

    async function connect(parts) {
        const rig = await setUp(parts);
        await rig.adapter.connect();
        return rig;
    }

    return { setUp, connect };
}
