import { createRig } from '../contract/rig.js';
import { startLogixFake } from './logixFake.js';

export function tag(address, dataType = 'int32', fields = {}) {
    return { address, dataType, ...fields };
}

/** `count` tags at `addressOf(0)`, `addressOf(1)` and so on. */
export function tagsAt(count, addressOf, dataType) {
    return Array.from({ length: count }, (_tag, at) => tag(addressOf(at), dataType));
}

/** For a test file: `start` and `connect` take the fake's arguments, and what they open is stopped after each test. */
export function setUpLogix() {
    const rigs = [];
    afterEach(() => Promise.all(rigs.splice(0).map((rig) => rig.stop())));

    async function start(values, options) {
        const fake = await startLogixFake(values, { clock: { now: () => rig.clock.now() }, ...options });
        const rig = createRig({ protocol: 'logix', server: fake });
        rigs.push(rig);
        return { fake, rig };
    }

    async function connect(values, options) {
        const { fake, rig } = await start(values, options);
        const adapter = await rig.connectAdapter();

        /** Each tag's raw value, or the code of its error. */
        async function read(tags) {
            const results = await adapter.read(tags);
            return results.map(({ raw, error }) => error?.code ?? raw);
        }

        /** The requests in a cycle, once the first ones have found out the types and the bad elements. */
        async function requestsPerCycle(tags) {
            await read(tags);
            await read(tags);
            const before = fake.traffic.requests;
            await read(tags);
            return fake.traffic.requests - before;
        }

        const write = (target, raw) => adapter.write(target, raw, rig.inTime());
        return { fake, rig, adapter, read, write, requestsPerCycle };
    }

    return { start, connect };
}
