import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { eventually } from '@lineside/test/support/eventually.js';
import { Children } from './Children.js';

const READY = "console.log('ready', process.pid);";
const KEEP_RUNNING = 'setInterval(() => {}, 1000);';

let folder, children, troubles, deaths;

beforeEach(async () => {
    folder = await mkdtemp(path.join(tmpdir(), 'lineside-children-'));
    troubles = [];
    deaths = [];
    children = new Children({
        logFolder: folder,
        onTrouble: (line) => troubles.push(line),
        onDeath: (error) => deaths.push(error.message),
        stopGraceMs: 100,
    });
});

afterEach(async () => {
    await children.stop();
    await rm(folder, { recursive: true });
});

/** Gives its process id. */
async function startChild(source) {
    const script = path.join(folder, 'pump.cjs');
    await writeFile(script, source);
    const output = await children.start({
        name: 'pump',
        script,
        readyLine: /^ready/,
        isTrouble: (_line, isError) => isError,
    });
    return Number(/ready (\d+)/.exec(output)[1]);
}

test('only what a child prints as an error is shown', async () => {
    await startChild(`${READY} setInterval(() => { console.log('all is well'); console.error('seal leaks'); }, 10);`);

    await eventually(() => expect(troubles.length).toBeGreaterThan(2));

    expect([...new Set(troubles)]).toEqual(['[pump] seal leaks']);
});

test('what is not shown is in the child’s log', async () => {
    await startChild(`console.log('priming'); ${READY} ${KEEP_RUNNING}`);

    expect(await readFile(path.join(folder, 'pump.log'), 'utf8')).toContain('priming');
});

test('a child that ends before it is ready fails its start with its last words', async () => {
    const starting = startChild("console.error('no water'); process.exitCode = 3;");

    await expect(starting).rejects.toThrow(/pump process ended \(exit code 3\).*no water/s);
});

test('a child that dies later is reported', async () => {
    process.kill(await startChild(READY + KEEP_RUNNING), 'SIGKILL');

    await eventually(() => expect(deaths).toEqual([expect.stringContaining('The pump process ended')]));
});

test('a child that ignores the request to stop is killed, and not reported', async () => {
    const pid = await startChild(`process.on('SIGTERM', () => {}); ${READY} ${KEEP_RUNNING}`);

    await children.stop();

    expect(() => process.kill(pid, 0)).toThrow('ESRCH');
    expect(deaths).toEqual([]);
});

test('no child is started once stopping has begun', async () => {
    await children.stop();

    await expect(startChild(READY + KEEP_RUNNING)).rejects.toThrow('everything is stopping');
});
