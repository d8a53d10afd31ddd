import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm, truncate, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { startLogixFake } from '@lineside/test/fakes/logixFake.js';
import { startModbusFake } from '@lineside/test/fakes/modbusFake.js';
import { startOpcuaFake } from '@lineside/test/fakes/opcuaFake.js';
import { startS7Fake } from '@lineside/test/fakes/s7Fake.js';
import { projectFileText } from '@lineside/test/support/buildProject.js';

const MAIN = fileURLToPath(new URL('./main.js', import.meta.url));
const ROOT = fileURLToPath(new URL('../../..', import.meta.url));
const FILE = 'skid.lineside.json';
const TEMPERATURE = { name: 'Temperature', address: '40001', scale: 0.1, unit: '°C', writable: true };

let folder;
let fake;

function run(command, args, variables) {
    const env = { ...process.env, ...variables };
    return new Promise((resolve) => {
        execFile(command, args, { cwd: folder, env }, (error, stdout, stderr) =>
            resolve({ status: error?.code ?? 0, stdout, stderr }),
        );
    });
}

const probe = (...args) => run(process.execPath, [MAIN, ...args]);

async function saveProject(tags, device) {
    await writeFile(path.join(folder, FILE), await projectFileText({ device: { port: fake.port, ...device }, tags }));
}

/** Puts another protocol's fake in place of the Modbus one, with the temperature at this address. */
async function switchTo(otherFake, { protocol, address, options = otherFake.deviceOptions }) {
    await fake.stop();
    fake = otherFake;
    fake.setRaw({ address, dataType: 'int16' }, 250);
    await saveProject([{ ...TEMPERATURE, address }], { protocol, options });
}

beforeEach(async () => {
    folder = await mkdtemp(path.join(tmpdir(), 'lineside-probe-'));
    fake = await startModbusFake({ 40001: 250 });
    await saveProject([TEMPERATURE]);
});

afterEach(() => Promise.all([fake.stop(), rm(folder, { recursive: true })]));

test('npm run probe finds the file in the folder where it was called', async () => {
    const { status, stdout } = await run('npm', ['--prefix', ROOT, 'run', '-s', 'probe', '--', FILE]);

    expect(stdout).toMatch(/^Temperature +25 °C +good$/m);
    expect(status).toBe(0);
});

test('--json prints one object', async () => {
    const { status, stdout } = await probe(FILE, '--json', '--cycles', '2', '--write', 'Temperature=-1.5');

    expect(JSON.parse(stdout)).toEqual({
        devices: [{ name: 'PLC', error: null }],
        tags: [{ name: 'Temperature', value: -1.5, quality: 'good', error: null }],
        write: { outcome: 'confirmed', error: null },
        cycleMs: [expect.any(Number), expect.any(Number)],
    });
    expect(status).toBe(0);
});

test('a bad tag shows its reason, and the exit status is 1', async () => {
    await saveProject([TEMPERATURE, { name: 'Flow', address: '40100' }]);

    const { status, stdout } = await probe(FILE);

    expect(stdout).toMatch(/^Flow +- +bad +The device does not offer this address/m);
    expect(status).toBe(1);
});

test('a device that is off is named with its error, and the exit status is 1', async () => {
    await fake.stop();

    const { status, stdout } = await probe(FILE, '--json');

    const error = { code: 'connectFailed', message: expect.stringContaining('Could not connect') };
    expect(JSON.parse(stdout).devices).toEqual([{ name: 'PLC', error }]);
    expect(status).toBe(1);
});

test('a write that is refused says why, and the exit status is 1', async () => {
    const { status, stdout } = await probe(FILE, '--write', 'Temperature=4000');

    expect(stdout).toContain('Write refused. 4000 does not fit this tag');
    expect(status).toBe(1);
});

test('control characters from a device do not reach the terminal', async () => {
    fake.set(40002, 0x1b63);
    await saveProject([{ name: 'Batch', address: '40002', dataType: 'string', length: 2 }]);

    expect((await probe(FILE)).stdout).toContain('"\\x1bc"');
});

test('a refused file is told by place and cause, and the exit status is 2', async () => {
    await saveProject([{ ...TEMPERATURE, scale: 0 }]);

    const { status, stdout, stderr } = await probe(FILE, '--json');

    expect(stderr).toContain('tags[0].scale (tag “Temperature”): The scale cannot be 0.');
    expect(JSON.parse(stdout).problems).toMatchObject([{ path: 'tags[0].scale', code: 'scaleZero' }]);
    expect(status).toBe(2);
});

test('a file of 3 GB is refused by its size', async () => {
    await truncate(path.join(folder, FILE), 3e9);

    expect(await probe(FILE)).toMatchObject({ status: 2, stderr: expect.stringContaining('larger than 10 MB') });
});

test('a file that was saved again with a byte-order mark and Windows line ends still runs', async () => {
    const text = await readFile(path.join(folder, FILE), 'utf8');
    await writeFile(path.join(folder, FILE), `\ufeff${text.replaceAll('\n', '\r\n')}`);

    expect((await probe(FILE)).status).toBe(0);
});

test.each([
    { args: [], cause: 'Name one project file' },
    { args: ['other.json'], cause: 'cannot be read' },
    { args: ['.'], cause: 'not a file' },
    { args: [FILE, '--cycles', '0'], cause: '--cycles takes a whole number' },
    { args: [FILE, '--write', 'Temperature'], cause: 'one NAME=VALUE' },
    { args: [FILE, '--write', 'Temperature=1', '--write', 'Temperature=2'], cause: 'one NAME=VALUE' },
    { args: [FILE, '--fast'], cause: 'Unknown option' },
])('$args is refused before any device is asked', async ({ args, cause }) => {
    expect(await probe(...args)).toEqual({ status: 2, stdout: '', stderr: expect.stringContaining(cause) });
    expect(fake.requests).toEqual([]);
});

test.each([
    { protocol: 's7', startFake: startS7Fake, address: 'DB1.DBW0' },
    { protocol: 'logix', startFake: startLogixFake, address: 'Temperature' },
])('it writes and reads over $protocol', async ({ startFake, ...place }) => {
    await switchTo(await startFake(), place);

    const { status, stdout } = await probe(FILE, '--write', 'Temperature=30');

    expect(stdout).toMatch(/^Temperature +30 °C +good$/m);
    expect(status).toBe(0);
});

describe('over OPC UA', () => {
    const PLACE = { protocol: 'opcua', address: 'ns=1;s=Temperature' };

    const probeAtHome = (args, variables) =>
        run(process.execPath, [MAIN, FILE, ...args], { HOME: folder, USERPROFILE: folder, ...variables });

    test('it writes and reads, and leaves no session', async () => {
        await switchTo(await startOpcuaFake(), PLACE);

        const { stdout } = await probeAtHome(['--write', 'Temperature=30']);

        expect(stdout).toMatch(/^Temperature +30 °C +good$/m);
        expect(fake.openSessions()).toBe(0);
    });

    test('the login comes from the environment', async () => {
        await switchTo(await startOpcuaFake({}, { users: { operator: 'right' } }), PLACE);

        const right = await probeAtHome([], { DEVICE_USER: 'operator', DEVICE_PASSWORD: 'right' });
        const wrong = await probeAtHome([], { DEVICE_USER: 'operator', DEVICE_PASSWORD: 'wrong' });

        expect([right.status, wrong.status]).toEqual([0, 1]);
    });

    test('a server that the file does not vouch for has its fingerprint shown', async () => {
        await switchTo(await startOpcuaFake(), { ...PLACE, options: {} });

        const { status, stdout } = await probeAtHome([]);

        expect(stdout).toContain(`set serverFingerprint to ${fake.deviceOptions.serverFingerprint}`);
        expect(status).toBe(1);
    });

    test('a server that does not trust us is shown the same certificate on the next run', async () => {
        await switchTo(await startOpcuaFake({}, { trustsAnyClient: false }), PLACE);

        const first = await probeAtHome(['--json']);
        const second = await probeAtHome(['--json']);

        expect(JSON.parse(first.stdout).devices[0].error.message).toMatch(/[0-9A-F]{40}/);
        expect(second.stdout).toBe(first.stdout);
    });
});
