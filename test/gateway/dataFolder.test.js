import { cp, mkdtemp, readdir, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { startGateway } from '../support/gateway/startGateway.js';
import { useSharedSite } from './useSite.js';

const site = useSharedSite();
const copiedFolder = await mkdtemp(path.join(tmpdir(), 'lineside-copy-'));

afterAll(() => rm(copiedFolder, { recursive: true }));

test('a second gateway on the same folder does not start', async () => {
    await expect(startGateway({ settings: { DATA_FOLDER: site.gateway.dataFolder } })).rejects.toThrow(
        'Another gateway is running',
    );
});

test.each(['PHONE_PORT', 'MANAGER_PORT'])('a %s that is taken stops the start with its name', async (name) => {
    await expect(startGateway({ settings: { [name]: site.gateway.port } })).rejects.toThrow(`change ${name}`);
});

test('only their owner can read the gateway’s files', async () => {
    const { dataFolder } = site.gateway;

    const files = await Promise.all((await readdir(dataFolder)).map((name) => stat(path.join(dataFolder, name))));

    expect(new Set(files.map(({ mode }) => mode & 0o777))).toEqual(new Set([0o600]));
});

test('a copy of the folder is the same gateway on another PC', async () => {
    await site.gateway.halt();
    await cp(site.gateway.dataFolder, copiedFolder, { recursive: true });

    const moved = await startGateway({ settings: { DATA_FOLDER: copiedFolder } });
    const { link } = await site.phone({ via: { port: moved.port } });
    const result = await link.write('Speed', 55).finally(moved.stop);

    expect(result.outcome).toBe('confirmed');
});
