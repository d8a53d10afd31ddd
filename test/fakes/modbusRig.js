import { createRig } from '../contract/rig.js';
import { startModbusFake } from './modbusFake.js';

/** Call it at the top of a test file. It gives `start(values, faults)`, whose fake and rig stop after each test. */
export function setUpModbusRig() {
    let rig;
    afterEach(() => rig.stop());
    return async (values, faults) => {
        const fake = await startModbusFake(values, faults);
        rig = createRig({ protocol: 'modbus', server: fake });
        return { fake, rig };
    };
}

/** Each tag's raw value, or the code of its error. */
export async function readAll(adapter, tags) {
    const results = await adapter.read(tags);
    return results.map(({ raw, error }) => error?.code ?? raw);
}
