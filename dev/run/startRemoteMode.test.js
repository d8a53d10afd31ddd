import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { jest } from '@jest/globals';
import { nodePlatform } from '@lineside/gateway/src/platform/node-platform.js';
import { startPhone } from '@lineside/test/support/gateway/headlessPhone.js';
import { Manager } from '@lineside/test/support/gateway/Manager.js';
import { createDatabase } from '@lineside/test/support/server/database.js';
import { Person } from '@lineside/test/support/server/Person.js';
import { findFreePort } from '@lineside/test/support/server/startServer.js';
import { demoFileText } from '../demo/project.js';
import { MEMBERS } from '../logins.js';
import { startPlant } from '../plant/startPlant.js';
import { Children } from './Children.js';
import { startRemoteMode } from './startRemoteMode.js';

// Each test starts a server and a gateway.
jest.setTimeout(180000);

const IN_CONTROL = { role: 'operator', isPro: true, readOnlyReason: null, gatewayProject: { name: 'Pump station' } };

let folder, plant, database, ports, children, remote;

async function start() {
    children = new Children({ logFolder: folder, onTrouble: jest.fn(), onDeath: console.error });
    remote = await startRemoteMode(children, {
        ports,
        phoneBind: '127.0.0.1',
        folders: { gateway: path.join(folder, 'gateway') },
        databaseUrl: database.url,
        projectText: await demoFileText('modbus', plant.wayIn('modbus'), nodePlatform.crypto),
    });
}

function signIn(role) {
    return new Person(
        remote.serverUrl,
        MEMBERS.find((member) => member.role === role),
    ).signInPhone();
}

async function scanConnection() {
    return (await Manager.open(remote.managerLink)).connection();
}

async function statusOnPhone(session, connection) {
    const { link } = await startPhone({ connection, session, watch: [] });
    const { status } = link;
    await link.stop();
    return status;
}

beforeAll(async () => {
    folder = await mkdtemp(path.join(tmpdir(), 'lineside-dev-'));
    plant = await startPlant({ ports: { modbus: 0 } });
    database = await createDatabase();
    const [server, gateway, relay] = await Promise.all([findFreePort(), findFreePort(), findFreePort()]);
    ports = { server, gateway, relay, manager: 0, preview: 8082 };
    await start();
});

afterAll(async () => {
    await children.stop();
    await Promise.all([plant.stop(), database.drop(), rm(folder, { recursive: true })]);
});

test.each(['viewer', 'operator', 'admin'])('the %s’s test login opens the gateway in that role', async (role) => {
    expect(await statusOnPhone(await signIn(role), await scanConnection())).toMatchObject({ role });
});

test('the operator is in control of the demo by relay alone', async () => {
    const status = await statusOnPhone(await signIn('operator'), { ...(await scanConnection()), host: '' });

    expect(status).toMatchObject({ ...IN_CONTROL, way: 'relay' });
});

test('a phone’s session, pin and relay ID outlast a second start', async () => {
    const session = await signIn('operator');
    const connection = { ...(await scanConnection()), host: '' };

    await children.stop();
    await start();

    expect(await statusOnPhone(session, connection)).toMatchObject(IN_CONTROL);
});

test('a start after the gateway’s folder was deleted sets it up again', async () => {
    await children.stop();
    await rm(path.join(folder, 'gateway'), { recursive: true });

    await start();

    expect(await statusOnPhone(await signIn('operator'), await scanConnection())).toMatchObject(IN_CONTROL);
});

test('a start after the database was deleted sets it up again, and the pin still holds', async () => {
    const connection = await scanConnection();
    await children.stop();
    await database.drop();
    database = await createDatabase();

    await start();

    expect(await statusOnPhone(await signIn('operator'), connection)).toMatchObject(IN_CONTROL);
});
