import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import http from 'node:http';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import sirv from 'sirv';

const { resolve } = createRequire(import.meta.url);

/** Exports an Expo workspace, such as `@lineside/preview`, for the web, and serves it. Returns `{ origin, stop }`. */
export async function serveWebExport(workspace) {
    const folder = await mkdtemp(path.join(tmpdir(), 'lineside-web-'));
    await promisify(execFile)(
        process.execPath,
        [resolve('expo/bin/cli'), 'export', '--platform', 'web', '--max-workers', '1', '--output-dir', folder],
        {
            cwd: path.dirname(resolve(`${workspace}/package.json`)),
            env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
        },
    );
    const server = http.createServer(sirv(folder, { single: true }));
    await once(server.listen(0, '127.0.0.1'), 'listening');

    return {
        origin: `http://127.0.0.1:${server.address().port}`,
        async stop() {
            server.close();
            server.closeAllConnections();
            await rm(folder, { recursive: true });
        },
    };
}
