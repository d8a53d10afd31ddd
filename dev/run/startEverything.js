import { readFile, rm } from 'node:fs/promises';
import { nodePlatform } from '@lineside/gateway/src/platform/node-platform.js';
import { demoSeed } from '../bridge/demoSeed.js';
import { startBridge } from '../bridge/startBridge.js';
import { startFakeForwarder } from '../push/fakeForwarder.js';
import { buildServers } from './buildServers.js';
import { dropDatabase, ensureDatabase } from './database.js';
import { checkPorts, loopbackUrl, originsOf } from './ports.js';
import { startDemoPlant } from './startDemoPlant.js';
import { startPhoneMetro, startWebMetro } from './startMetro.js';
import { startPhoneProxy } from './startPhoneProxy.js';
import { startRemoteMode } from './startRemoteMode.js';

function deleteKeysAndData({ gateway, opcuaIdentity }) {
    return Promise.all([gateway, opcuaIdentity].map((folder) => rm(folder, { recursive: true, force: true })));
}

/** Gives `{ url }`, or the `{ problem }` that keeps remote mode off. */
async function prepareDatabase({ database, wantsReset }) {
    try {
        if (wantsReset) {
            await dropDatabase(database);
        }
        return { url: await ensureDatabase(database) };
    } catch (error) {
        return { problem: error.message };
    }
}

/** What the preview and a development build lack. Gives the address that the server posts its pushes to. */
async function startStandIns({ ports, phoneBind, wantsDemo }, plant) {
    const serverUrl = loopbackUrl(ports.server);
    const seed = wantsDemo ? await demoSeed(plant, nodePlatform.crypto) : undefined;
    const bridge = await startBridge({
        port: ports.bridge,
        origins: originsOf(ports.preview),
        setup: { seed, serverUrl },
    });
    const proxy = await startPhoneProxy({ host: phoneBind, port: ports.phoneProxy, serverUrl });
    const forwarder = await startFakeForwarder({
        port: ports.forwarder,
        onPush(push) {
            bridge.showPush(push);
            proxy.showPush(push);
        },
    });
    return forwarder.url;
}

function startBundlers({ ports, isOnLan, wantsDemo }, children, plant) {
    const setup = { serverUrl: loopbackUrl(ports.phoneProxy), demoPlc: wantsDemo ? plant.wayIn('modbus') : undefined };
    return Promise.all([
        startWebMetro(children, { name: 'preview', folder: 'dev/preview', port: ports.preview }),
        startWebMetro(children, { name: 'designer', folder: 'designer', port: ports.designer }),
        startPhoneMetro(children, { port: ports.metro, isOnLan, setup }),
    ]);
}

/** Resolves once every part answers. Without PostgreSQL there is no `remote`, and `databaseProblem` says why. */
export async function startEverything(options, children) {
    await checkPorts(options.ports);
    if (options.wantsReset) {
        await deleteKeysAndData(options.folders);
    }
    const database = await prepareDatabase(options);
    const plant = await startDemoPlant(options);
    const pushUrl = await startStandIns(options, plant);

    async function buildAndStartRemoteMode() {
        await children.finishBeforeStopping(buildServers());
        const projectText = await readFile(plant.fileOf('modbus'), 'utf8');
        return startRemoteMode(children, { ...options, databaseUrl: database.url, pushUrl, projectText });
    }

    const [remote] = await Promise.all([
        database.url && buildAndStartRemoteMode(),
        startBundlers(options, children, plant),
    ]);
    return { plant, remote, databaseProblem: database.problem };
}
