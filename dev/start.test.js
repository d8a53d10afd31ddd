import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFile, rm } from 'node:fs/promises';
import path from 'node:path';
import { jest } from '@jest/globals';
import { readProjectFile } from '@lineside/core/project/projectFile.js';
import { nodePlatform } from '@lineside/gateway/src/platform/node-platform.js';
import { eventually } from '@lineside/test/support/eventually.js';
import { findFreePort } from '@lineside/test/support/server/startServer.js';
import { readOptions, ROOT } from './run/options.js';
import { checkPorts } from './run/ports.js';

// Each start loads three bundlers and the OPC UA server.
jest.setTimeout(180000);

// Apart from a developer's own run.
const ARGS = ['--port-offset', '1300'];
const { ports, folders } = readOptions(ARGS, {});

/** Without PostgreSQL, or it would rebuild the servers under the tests that are running them. */
async function startDev() {
    const env = { ...process.env, DATABASE_URL: `postgres://postgres@127.0.0.1:${await findFreePort()}/postgres` };
    const child = spawn(process.execPath, ['dev/start.js', ...ARGS], { cwd: ROOT, env });
    const ended = once(child, 'exit');
    let output = '';
    await new Promise((resolve, reject) => {
        function hear(text) {
            output += text;
            if (output.includes('Lineside is ready')) {
                resolve();
            }
        }
        [child.stdout, child.stderr].forEach((stream) => stream.setEncoding('utf8').on('data', hear));
        ended.then(() => reject(new Error(output)), reject);
    });
    return {
        output,
        /** The last word in the summary's row with this label. */
        printed: (label) => new RegExp(`^ +${label}  .*?(\\S+)$`, 'm').exec(output)[1],
        async end(signal) {
            child.kill(signal);
            await ended;
        },
    };
}

afterAll(async () => {
    await rm(path.dirname(folders.logs), { recursive: true, force: true });
    await rm(folders.projects, { recursive: true, force: true });
});

describe('without PostgreSQL', () => {
    let dev;

    beforeAll(async () => {
        dev = await startDev();
    });

    afterAll(() => dev.end('SIGTERM'));

    test('the summary says what to set', () => {
        expect(dev.output).toMatch(/Remote mode is off.*set DATABASE_URL/s);
    });

    test.each([
        ['The app', 'Lineside preview'],
        ['The designer', 'Lineside Designer'],
    ])('the printed link to "%s" answers', async (label, title) => {
        expect(await (await fetch(dev.printed(label))).text()).toContain(`<title>${title}</title>`);
    });

    test.each([
        ['Modbus TCP', 'modbus'],
        ['Siemens S7', 's7'],
        ['EtherNet/IP Logix', 'logix'],
        ['OPC UA', 'opcua'],
    ])('the printed file for %s is a project for that port', async (label, protocol) => {
        const text = await readFile(path.join(ROOT, dev.printed(label)), 'utf8');

        const { project } = await readProjectFile(text, nodePlatform.crypto);

        expect(project.devices).toMatchObject([{ protocol, host: '127.0.0.1', port: ports[protocol] }]);
    });

    test('a development build is sent to the dev entry, and told where the demo’s PLC is', async () => {
        const headers = { 'expo-platform': 'android', Accept: 'application/expo+json' };

        const { launchAsset, extra } = await (await fetch(dev.printed('Metro'), { headers })).json();

        expect(new URL(launchAsset.url).pathname).toBe('/dev/phone/index.bundle');
        expect(extra.expoClient.extra.setup.demoPlc.port).toBe(ports.modbus);
    });
});

test('no child outlives the command, even when it is killed', async () => {
    const dev = await startDev();

    await dev.end('SIGKILL');

    await eventually(() => expect(checkPorts(ports)).resolves.toBeUndefined(), { timeoutMs: 60000 });
});
