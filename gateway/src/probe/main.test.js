import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm, truncate, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { startModbusFake } from '@lineside/test/fakes/modbusFake.js';
import { projectFileText } from '@lineside/test/support/buildProject.js';

const MAIN = fileURLToPath(new URL('./main.js', import.meta.url));
const ROOT = fileURLToPath(new URL('../../..', import.meta.url));
const FILE = 'skid.lineside.json';
const TEMPERATURE = { name: 'Temperature', address: '40001', scale: 0.1, unit: '°C', writable: true };

let folder;
let fake;

function run(command, args) {
    return new Promise((resolve) => {
        execFile(command, args, { cwd: folder }, (error, stdout, stderr) =>
            resolve({ status: error?.code ?? 0, stdout, stderr }),
        );
    });
}

const probe = (...args) => run(process.execPath, [MAIN, ...args]);

async function saveProject(tags) {
    await writeFile(path.join(folder, FILE), await projectFileText({ device: { port: fake.port }, tags }));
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
