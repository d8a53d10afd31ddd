import { createRig } from '../contract/rig.js';
import { startS7Fake } from './s7Fake.js';

/**
 * `setUp({ values, faults, options })` starts a fake `plc`, and gives it with its rig and an `adapter` for it.
 * `connect` connects that adapter too. All are ended after each test.
 */
export function s7RigForEachTest() {
    let rig = null;

    afterEach(() => rig.stop());

    async function setUp({ values, faults, options } = {}) {
        const plc = await startS7Fake(values, faults);
        rig = createRig({ protocol: 's7', server: plc });
        const adapter = rig.newAdapter(options);
        return { ...rig, plc, adapter, write: (tag, raw) => adapter.write(tag, raw, rig.inTime()) };
    }

    async function connect(parts) {
        const subject = await setUp(parts);
        await subject.adapter.connect();
        return subject;
    }

    return { setUp, connect };
}
