import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { nodePlatform } from '@lineside/gateway/src/platform/node-platform.js';
import { keepIdentityInFolder } from '@lineside/gateway/src/platform/opcua-identity.js';
import { demoFileText } from '../demo/project.js';
import { startPlant } from '../plant/startPlant.js';
import { LOOPBACK } from './ports.js';

/** Runs the pump station on every protocol, and writes each one's project file. */
export async function startDemoPlant({ phoneBind, ports: { modbus, s7, logix, opcua }, folders }) {
    const ports = { modbus, s7, logix, opcua };
    const identity = await keepIdentityInFolder(folders.opcuaIdentity, 'Pump station')();
    const plant = await startPlant({ host: phoneBind, ports, fakeOptions: { opcua: { identity } } });
    const wayIn = (protocol) => ({ ...plant.wayIn(protocol), host: LOOPBACK });
    const fileOf = (protocol) => path.join(folders.projects, `pump-station-${protocol}.lineside.json`);

    await mkdir(folders.projects, { recursive: true });
    for (const protocol of Object.keys(ports)) {
        await writeFile(fileOf(protocol), await demoFileText(protocol, wayIn(protocol), nodePlatform.crypto));
    }
    return { wayIn, fileOf, opcuaThumbprint: identity.thumbprint };
}
