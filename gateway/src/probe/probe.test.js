import { startModbusFake } from '@lineside/test/fakes/modbusFake.js';
import { buildProject } from '@lineside/test/support/buildProject.js';
import { eventually } from '@lineside/test/support/eventually.js';
import { createManualClock } from '@lineside/test/support/manualClock.js';
import { nodePlatform } from '../platform/node-platform.js';
import { Probe } from './probe.js';

const TAGS = [
    { name: 'Speed', address: '40001', scale: 0.1, writable: true },
    { name: 'Batch', address: '40002', dataType: 'string', length: 4, writable: true },
    { name: 'Mode (1=auto)', address: '40004', writable: true },
    { name: 'Pump', address: '1', writable: true },
    { name: 'Level', address: '30001' },
    { id: 'first', name: 'Twin', address: '40001', writable: true },
    { id: 'second', name: 'Twin', address: '40004', writable: true },
];

let fake;

function newProbe(parts) {
    const project = buildProject({ device: { port: fake.port }, tags: TAGS, ...parts });
    return new Probe({ project, platform: { ...nodePlatform, clock: createManualClock() } });
}

beforeEach(async () => {
    fake = await startModbusFake({}, { hasEveryAddress: true });
});

afterEach(() => fake.stop());

test.each([
    { name: 'Speed', text: '12.5', value: 12.5 },
    { name: 'Speed', text: ' -1e2 ', value: -100 },
    { name: 'Pump', text: 'TRUE', value: true },
    { name: 'Pump', text: '1', value: true },
    { name: 'Batch', text: '007', value: '007' },
    { name: 'Batch', text: 'a=b', value: 'a=b' },
    { name: 'Mode (1=auto)', text: '1', value: 1 },
])('$name=$text writes $value', async ({ name, text, value }) => {
    const { write, tags } = await newProbe().run({ cycles: 1, assignment: `${name}=${text}` });

    expect(write.outcome).toBe('confirmed');
    expect(tags.find(({ tag }) => tag.name === name).value).toBe(value);
});

test.each([
    { assignment: 'Speed=', code: 'notANumber' },
    { assignment: 'Speed=1,5', code: 'notANumber' },
    { assignment: 'Speed=0x10', code: 'notANumber' },
    { assignment: 'Speed=true', code: 'notANumber' },
    { assignment: 'Speed=1e999', code: 'notANumber' },
    { assignment: 'Pump=2', code: 'notOnOrOff' },
    { assignment: 'Batch=12345', code: 'textTooLong' },
    { assignment: 'Level=1', code: 'areaReadOnly' },
    { assignment: 'Sped=1', code: 'tagUnknown' },
    { assignment: 'Twin=1', code: 'tagAmbiguous' },
])('$assignment is refused as $code, and nothing is written', async ({ assignment, code }) => {
    const { write } = await newProbe().run({ cycles: 1, assignment });

    expect(write).toMatchObject({ outcome: 'refused', error: { code } });
    expect(fake.writes).toEqual([]);
});

test('each cycle reads the device again', async () => {
    await newProbe({ tags: TAGS.slice(0, 1) }).run({ cycles: 5 });

    expect(fake.requests).toHaveLength(5);
});

test('a device that is off spoils only its own tags', async () => {
    const off = await startModbusFake();
    await off.stop();
    const devices = [{ port: fake.port }, { id: 'off', port: off.port }];
    const tags = [TAGS[0], { ...TAGS[1], deviceId: 'off' }];

    const report = await newProbe({ devices, tags }).run({ cycles: 1 });

    expect(report.tags).toMatchObject([
        { value: 0, quality: 'good' },
        { value: null, quality: 'bad', error: { code: 'connectFailed' } },
    ]);
});

test('a write to a dead unit spoils no other unit’s tags', async () => {
    const bridge = await startModbusFake({ 40001: 7 }, { unitIds: [1, 2], deadUnitIds: [2], deadUnitException: 0x0b });
    const tags = [1, 2].map((unitId) => ({ name: `Unit ${unitId}`, address: '40001', writable: true, unitId }));

    const report = await newProbe({ device: { port: bridge.port }, tags }).run({ cycles: 1, assignment: 'Unit 2=1' });
    await bridge.stop();

    expect(report.write).toMatchObject({ outcome: 'refused', error: { code: 'modbusUnitUnreachable' } });
    expect(report.tags).toMatchObject([{ value: 7 }, { quality: 'bad' }]);
});

test('values that were read before a device failed are not reported as good', async () => {
    const running = newProbe({ tags: TAGS.slice(0, 1) }).run({ cycles: Infinity });
    await eventually(() => expect(fake.requests.length).toBeGreaterThan(1));

    await fake.stop();

    expect((await running).tags).toMatchObject([{ value: null, quality: 'bad', error: { code: 'connectionLost' } }]);
});
