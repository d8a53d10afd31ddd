import { webcrypto } from 'node:crypto';
import { createAdapterFake } from '@lineside/test/fakes/adapterFake.js';
import { buildProject } from '@lineside/test/support/buildProject.js';
import { createManualClock } from '@lineside/test/support/manualClock.js';
import { createMemoryStore } from '@lineside/test/support/memoryStore.js';
import { wait } from '../clock.js';
import { createWebCrypto } from '../webCrypto.js';
import { Plant } from './Plant.js';

const CLOSE_MS = 200;
const LISTENER_FAULT = new Error('A listener failed.');

/** A running plant, whose device takes a while to close, as an OPC UA server does. */
async function startPlant({ store = createMemoryStore(), device, address = '00001' } = {}) {
    const clock = createManualClock();
    const plc = createAdapterFake(clock, { Motor: false });
    const plant = new Plant({
        project: buildProject({
            device,
            tags: [{ name: 'Motor', address, dataType: 'bool', writable: true }],
            elements: [{ kind: 'pushButton', label: 'Jog', tagId: 'Motor', action: 'hold' }],
            alarms: [{ tagId: 'Motor', condition: 'true', text: 'Running' }],
        }),
        platform: { clock, crypto: createWebCrypto(webcrypto) },
        store,
        createAdapter: (options) => ({ ...plc.createAdapter(options), close: () => wait(clock, CLOSE_MS) }),
    });
    await plant.start();
    await clock.advance(100);
    return { plant, plc, clock, store };
}

function throwFault() {
    throw LISTENER_FAULT;
}

describe('a listener that throws', () => {
    test('is reported, and does not stop the polling', async () => {
        const { plant, plc, clock } = await startPlant();
        plant.on('values', throwFault);

        plc.memory.Motor = true;
        await expect(clock.advance(5000)).rejects.toBe(LISTENER_FAULT);

        expect(plant.tagValueOf('Motor')).toMatchObject({ value: true, quality: 'good' });
    });

    test('does not stop the reconnect that a release waits for', async () => {
        const { plant, plc, clock } = await startPlant();
        plant.press('Jog');
        await clock.advance(100);
        plc.dropConnection();

        plant.once('status', throwFault);
        await expect(clock.advance(5000)).rejects.toBe(LISTENER_FAULT);

        expect(plc.memory.Motor).toBe(false);
    });

    test('does not stop alarms from being stored', async () => {
        const { plant, plc, clock, store } = await startPlant();
        plant.once('storageError', throwFault);
        store.isFull = true;
        plc.memory.Motor = true;
        await expect(clock.advance(1000)).rejects.toBe(LISTENER_FAULT);

        store.isFull = false;
        await clock.advance(1000);

        expect(store.events.size).toBe(1);
    });
});

test('a stop that a start overtook does not end the tries to store an alarm', async () => {
    const { plant, plc, clock, store } = await startPlant();
    store.isFull = true;
    plc.memory.Motor = true;
    await clock.advance(1000);
    plant.stop();
    await clock.advance(CLOSE_MS / 2);
    await plant.start();
    await clock.advance(1000);

    store.isFull = false;
    await clock.advance(5000);

    expect(store.events.size).toBe(1);
});

describe('a release that is owed at a project update', () => {
    async function writesAfterUpdate(before, after) {
        const { plant, clock, store } = await startPlant(before);
        plant.press('Jog');
        await clock.advance(100);
        const { plc } = await startPlant({ store, ...after });
        return plc.writes;
    }

    function unit(id, unitId) {
        return { device: { id, options: { unitId } } };
    }

    test('finds its device under a new id', async () => {
        expect(await writesAfterUpdate(unit('old', 2), unit('new', 2))).toMatchObject([{ raw: false }]);
    });

    test('follows its device to a new address', async () => {
        expect(await writesAfterUpdate({}, { device: { port: 5020 } })).toMatchObject([{ raw: false }]);
    });

    test('is not sent to another unit behind the same bridge', async () => {
        expect(await writesAfterUpdate(unit('mixer', 2), unit('pump', 1))).toEqual([]);
    });

    test('is not sent to a device of another protocol that has taken the id', async () => {
        const siemens = { device: { protocol: 's7' }, address: 'M0.0' };

        expect(await writesAfterUpdate({}, siemens)).toEqual([]);
    });
});
