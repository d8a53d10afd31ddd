import { createRig } from '@lineside/test/contract/rig.js';
import { keepIdentityInMemory } from '@lineside/test/fakes/opcuaIdentity.js';
import { createManualClock } from '@lineside/test/support/manualClock.js';
import { demoProject } from '../demo/project.js';
import { SCAN_MS, startPlant } from './startPlant.js';

const ANY_PORTS = { modbus: 0, s7: 0, logix: 0, opcua: 0 };
const PROTOCOLS = Object.keys(ANY_PORTS);

const loadCredentials = keepIdentityInMemory('Lineside test');

let clock;
let plant;
let rigs;

async function startOn(protocols) {
    clock = createManualClock();
    rigs = [];
    plant = await startPlant({ ports: ANY_PORTS, protocols, clock });
}

function connectOver(protocol) {
    const rig = createRig({ protocol, server: plant.fakes[protocol], loadCredentials });
    rigs.push(rig);
    return rig.connectLink({ tags: demoProject(protocol).tags.map(({ deviceId, ...tag }) => tag) });
}

function rawOf(tagId, protocol) {
    return plant.fakes[protocol].rawOf(demoProject(protocol).tags.find(({ id }) => id === tagId));
}

afterEach(async () => {
    await Promise.all(rigs.map((rig) => rig.disconnect()));
    await plant.stop();
});

test.each(PROTOCOLS)('every tag of the demo reads good over %s', async (protocol) => {
    await startOn([protocol]);

    const link = await connectOver(protocol);

    const tagValues = link.project.tags.map(({ id }) => link.tagValueOf(id));
    expect(tagValues.filter(({ quality }) => quality !== 'good')).toEqual([]);
    expect(link.tagValueOf('status').value).toBe('Pumping');
});

test('a command over one protocol moves the station on all of them', async () => {
    await startOn(PROTOCOLS);
    const link = await connectOver('s7');

    await link.write('pump2Run', true);
    await clock.advance(SCAN_MS);

    for (const protocol of PROTOCOLS) {
        expect([rawOf('pump2Run', protocol), rawOf('pump2Running', protocol)]).toEqual([true, true]);
    }
});

test('a command that the station clears is cleared in the PLC', async () => {
    await startOn(['modbus']);

    plant.fakes.modbus.set('00007', true);
    await clock.advance(SCAN_MS);

    expect([rawOf('resetVolume', 'modbus'), rawOf('pumpedVolume', 'modbus')]).toEqual([false, 0]);
});

test('a set-point that is no number is put back', async () => {
    await startOn(['modbus']);

    plant.fakes.modbus.set(40001, 0xffff);
    await clock.advance(SCAN_MS);

    expect(rawOf('levelSetpoint', 'modbus')).toBe(55);
});

test('a port that is taken fails the start', async () => {
    await startOn(['modbus']);

    const second = startPlant({ ports: { s7: 0, modbus: plant.wayIn('modbus').port }, clock });

    await expect(second).rejects.toMatchObject({ code: 'EADDRINUSE' });
});
