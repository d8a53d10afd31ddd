import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { text as readText } from 'node:stream/consumers';

const COMMAND = `
    import { onStopRequest } from '@lineside/dev/run/onStopRequest.js';
    onStopRequest(() => { console.log('stopped'); process.exit(); });
    console.error('running');
    setTimeout(() => {}, 60000);`;

const SHELL = `require('node:child_process').spawn(process.execPath, ['--input-type=module', '--eval', process.argv[1]], { stdio: 'inherit' });`;

test('the end of npm’s shell counts as a request to stop', async () => {
    const env = { ...process.env, npm_lifecycle_event: 'dev' };
    const shell = spawn(process.execPath, ['--eval', SHELL, COMMAND], { env });
    await once(shell.stderr, 'data');

    shell.kill();

    expect(await readText(shell.stdout)).toBe('stopped\n');
});
