import { wait } from '@lineside/core/clock.js';
import { Plant } from '@lineside/core/link/Plant.js';
import { createAdapterFake } from '@lineside/test/fakes/adapterFake.js';
import { buildProject } from '@lineside/test/support/buildProject.js';
import { createManualClock } from '@lineside/test/support/manualClock.js';
import { createMemoryStore } from '@lineside/test/support/memoryStore.js';
import { WriteRules } from '../plant/write-rules.js';
import { CommandsService } from './commands.service.js';

const project = buildProject({
    tags: [{ name: 'Speed', address: '40001', writable: true }],
    elements: [{ kind: 'numericInput', tagId: 'Speed' }],
});

/** Writes 55 to Speed. `whileAudited({ clock, plc, plants, phone })` runs while its entry is being stored. */
async function writeSpeed(whileAudited, { deadlineInMs = 2000 } = {}) {
    const clock = createManualClock();
    const plc = createAdapterFake(clock, { Speed: 40 });
    const plant = new Plant({
        project,
        createAdapter: plc.createAdapter,
        store: createMemoryStore(),
        platform: { clock },
    });
    const plants = { project, isRemoteControlOn: true, running: { plant, rules: new WriteRules(project) } };
    const phone = { isOpen: true, claims: { role: 'operator' } };
    const audit = {
        async begin() {
            await whileAudited({ clock, plc, plants, phone });
            return [1];
        },
        finish: () => null,
    };
    await plant.start();
    await clock.advance(100);

    const message = { tagId: 'Speed', raw: 55, deadline: clock.now() + deadlineInMs };
    const result = new CommandsService({ clock }, plants, null, audit).write(phone, message);
    await clock.advance(5000);
    return { code: (await result).error?.code, speed: plc.memory.Speed };
}

test('a write goes ahead once its entry is stored', async () => {
    expect(await writeSpeed(({ clock }) => wait(clock, 20))).toEqual({ speed: 55 });
});

test.each([
    ['its audit entry cannot be stored', () => Promise.reject(new Error('The disk is full.')), 'gatewayStorageFailed'],
    ['a slow disk takes it past its deadline', ({ clock }) => wait(clock, 2000), 'commandTooLate'],
    ['its socket ends meanwhile', ({ phone }) => (phone.isOpen = false), 'commandTooLate'],
    ['Remote control goes off meanwhile', ({ plants }) => (plants.isRemoteControlOn = false), 'remoteControlOff'],
])('a write is not sent if %s', async (_name, whileAudited, code) => {
    expect(await writeSpeed(whileAudited)).toEqual({ code, speed: 40 });
});

test('a write whose deadline passes behind a slow read is not sent', async () => {
    function untilSlowPollBegins({ plc, clock }) {
        plc.roundTripMs = 900;
        return wait(clock, 410);
    }

    expect(await writeSpeed(untilSlowPollBegins, { deadlineInMs: 1000 })).toEqual({ code: 'writeNotSent', speed: 40 });
});
