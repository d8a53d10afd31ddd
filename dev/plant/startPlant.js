import { systemClock } from '@lineside/core/clock.js';
import { rawError, rawOfValue, valueOfRaw } from '@lineside/core/project/scaling.js';
import { tagSchema } from '@lineside/core/project/schema.js';
import { DEMO_PORTS, demoProject } from '../demo/project.js';
import { PumpStation } from './PumpStation.js';

export const SCAN_MS = 100;

// Loaded on demand, as the OPC UA server alone takes seconds to load.
const FAKES = {
    modbus: async () => (await import('@lineside/test/fakes/modbusFake.js')).startModbusFake,
    s7: async () => (await import('@lineside/test/fakes/s7Fake.js')).startS7Fake,
    logix: async () => (await import('@lineside/test/fakes/logixFake.js')).startLogixFake,
    opcua: async () => (await import('@lineside/test/fakes/opcuaFake.js')).startOpcuaFake,
};

/** The station's PLC on one protocol. A value that differs from the one last published was written by a client. */
async function startPlc(protocol, options) {
    const startFake = await FAKES[protocol]();
    const fake = await startFake({}, options);
    const tags = demoProject(protocol).tags.map((tag) => tagSchema.parse(tag));
    const published = new Map();
    return {
        protocol,
        fake,
        collectCommands(commands) {
            for (const tag of tags.filter(({ writable }) => writable)) {
                const raw = fake.rawOf(tag);
                if (raw !== published.get(tag) && !rawError(tag, raw)) {
                    commands[tag.id] = valueOfRaw(tag, raw);
                }
                published.set(tag, raw);
            }
        },
        publish(values) {
            for (const tag of tags) {
                const raw = rawOfValue(tag, values[tag.id]);
                if (raw !== published.get(tag)) {
                    fake.setRaw(tag, raw);
                    published.set(tag, raw);
                }
            }
        },
    };
}

/**
 * Runs one pump station and serves it on each protocol, so that a command on one shows on all. `fakeOptions` holds
 * further options for a protocol's fake, such as the OPC UA server's `identity`.
 */
export async function startPlant({
    host = '127.0.0.1',
    ports = DEMO_PORTS,
    protocols = Object.keys(ports),
    fakeOptions = {},
    clock = systemClock,
} = {}) {
    const station = new PumpStation();
    const plcs = [];
    let timer = null;

    function scan() {
        plcs.forEach((plc) => plc.collectCommands(station.commands));
        station.step(SCAN_MS / 1000);
        plcs.forEach((plc) => plc.publish(station.values));
        timer = clock.setTimeout(scan, SCAN_MS);
    }

    async function stop() {
        clock.clearTimeout(timer);
        await Promise.all(plcs.map(({ fake }) => fake.stop()));
    }

    try {
        for (const protocol of protocols) {
            const plc = await startPlc(protocol, { host, port: ports[protocol], ...fakeOptions[protocol] });
            plcs.push(plc);
            plc.publish(station.values);
        }
    } catch (error) {
        await stop();
        throw error;
    }
    scan();

    const fakes = Object.fromEntries(plcs.map(({ protocol, fake }) => [protocol, fake]));
    const wayIn = (protocol) => ({ host, port: fakes[protocol].port, options: fakes[protocol].deviceOptions });
    return { fakes, wayIn, stop };
}
