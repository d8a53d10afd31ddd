import { spawnSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { Browser } from '../support/server/Browser.js';
import { queryDatabase } from '../support/server/database.js';
import { httpFetch } from '../support/server/httpFetch.js';
import { newAccount } from '../support/server/Person.js';
import { findFreePort, startServer } from '../support/server/startServer.js';
import { enter, refusal, shareServer } from './world.js';

const { resolve } = createRequire(import.meta.url);
const world = shareServer({ settings: { PUSH_URL: '' } });

function run(script, env, ...options) {
    return spawnSync(process.execPath, [resolve(script), ...options], { env, encoding: 'utf8' });
}

test('a missing setting stops the start with its name', () => {
    const result = run('@lineside/server/dist/main.js', { PUBLIC_URL: world.server.url });

    expect(result).toMatchObject({ status: 1, stderr: expect.stringMatching(/^Set DATABASE_URL [^\n]+\n$/) });
});

test.each([
    ['DATABASE_URL', () => ({ DATABASE_URL: new URL('/lineside_none', world.server.databaseUrl).href })],
    ['PORT', () => ({ DATABASE_URL: world.server.databaseUrl, PORT: new URL(world.forwarder.url).port })],
])('a %s that cannot be opened stops the start with its name', async (name, getSettings) => {
    await expect(startServer({ settings: getSettings() })).rejects.toThrow(new RegExp(`Cannot open .* ${name}`));
});

test('the migrations make exactly the tables that the entities describe', () => {
    const dataSource = resolve('@lineside/server/src/database/data-source.js');
    const env = { DATABASE_URL: world.server.databaseUrl };

    const result = run('typeorm/cli.js', env, 'migration:generate', 'drift', '--check', '--dataSource', dataSource);

    expect(result).toMatchObject({ status: 0, stdout: expect.stringContaining('No changes') });
});

test('the setup link makes one owner only', async () => {
    const page = await new Browser(world.server.url).post(world.server.setupLink(), newAccount('owner'));

    expect(page.status).toBe(410);
});

test('an owner who forgot their password gets a link from the command line', async () => {
    const env = { DATABASE_URL: world.server.databaseUrl, PUBLIC_URL: world.server.url };
    const [link] = /http\S+/.exec(run('@lineside/server/dist/reset-owner.js', env).stdout);
    world.owner.password = 'a brand new password';

    await world.owner.follow(link);

    expect((await world.owner.signIn()).path).toBe('/');
});

test('the database holds no password, token or code', async () => {
    const { plant, gateway, operator, phone } = await world.openPlant();
    const links = [
        await world.owner.invite(plant, { email: 'new@lineside.test', role: 'viewer' }),
        await world.owner.makeResetLink(operator),
    ];
    const secrets = [
        operator.password,
        operator.browser.cookies.get('lineside-server-session'),
        phone.token,
        gateway.token,
        await world.owner.makeEnrolmentCode(plant),
        ...links.map((link) => link.split('/').at(-1)),
    ];

    const tables = ['people', 'sessions', 'one_time_secrets', 'gateways', 'invitations'];
    const everyRow = tables.map((table) => `SELECT ${table}::text FROM ${table}`).join(' UNION ');
    const dump = JSON.stringify(await queryDatabase(world.server.databaseUrl, everyRow));

    expect(dump).toContain('$argon2id$');
    expect(secrets.filter((secret) => dump.includes(secret))).toEqual([]);
});

test('a server without a forwarder says that it sends no notifications', async () => {
    const { phone, inbox } = await world.openWatchedPlant();

    expect((await phone.call('GET', '/me')).body.sendsPushes).toBe(false);
    expect(await phone.call('POST', `${inbox.path}/test`)).toEqual(refusal(409, 'pushNotOffered'));
});

describe('restarted with a gateway connected, a tunnel open and a port waiting', () => {
    let shutdown;

    beforeAll(async () => {
        const { gateway, phone } = await world.openProPlant();
        await enter(await phone.relay(gateway.relayId));
        await phone.relay(gateway.relayId);
        shutdown = { exitCode: await world.server.halt(), output: world.server.output };
        await world.server.start();
    });

    test('it shuts down cleanly', () => {
        expect(shutdown).toEqual({ exitCode: 0, output: expect.not.stringMatching(/error/i) });
    });

    test('it prints no setup link, as it has its owner', () => {
        expect(world.server.setupLink()).toBeUndefined();
    });
});

test('behind https the session cookie is bound to the host and hidden from scripts', async () => {
    const PORT = await findFreePort();
    const server = await startServer({ settings: { PORT, PUBLIC_URL: 'https://lineside.test' } });

    const response = await httpFetch(`http://127.0.0.1:${PORT}${new URL(server.setupLink()).pathname}`, {
        method: 'POST',
        headers: { Origin: server.url, 'Content-Type': 'application/x-www-form-urlencoded' },
        body: new URLSearchParams(newAccount('owner')).toString(),
    }).finally(server.stop);

    expect(response.headers.getSetCookie()).toEqual([
        expect.stringMatching(/^__Host-.*HttpOnly; Secure; SameSite=Lax/),
    ]);
});
