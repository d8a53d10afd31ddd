import path from 'node:path';
import { Manager } from '@lineside/test/support/gateway/Manager.js';
import { ROOT } from './options.js';
import { LOOPBACK, loopbackUrl, originsOf, RELAY_PORT_COUNT } from './ports.js';
import { setUpSite } from './setUpSite.js';

const SETUP_LINK = /\S+\/setup\/\S+/;
const MANAGER_LINE = /Manager +(http\S+)/;

/** Nest prints its warnings on standard output. */
function isTrouble(line, isError) {
    return isError || line.includes(' WARN ');
}

async function startServer(children, { ports, phoneBind, databaseUrl, pushUrl }) {
    const url = loopbackUrl(ports.server);
    const previewOrigins = originsOf(ports.preview);
    const output = await children.start({
        name: 'server',
        script: path.join(ROOT, 'server/dist/main.js'),
        env: {
            DATABASE_URL: databaseUrl,
            PUBLIC_URL: url,
            HOST: LOOPBACK,
            PORT: ports.server,
            BROWSER_ORIGINS: previewOrigins.join(),
            RETURN_LINKS: previewOrigins.map((origin) => `${origin}/signed-in`).join(),
            RELAY_HOST: LOOPBACK,
            RELAY_BIND: phoneBind,
            RELAY_PORTS: `${ports.relay}-${ports.relay + RELAY_PORT_COUNT - 1}`,
            PUSH_URL: pushUrl,
            PUSH_IOS_TOPIC: 'app.lineside.panel',
        },
        readyLine: /Lineside server is ready/,
        isTrouble,
    });
    return { url, setupLink: SETUP_LINK.exec(output)?.[0] };
}

/** Gives the link to its Manager. */
async function startGateway(children, { ports, phoneBind, folders }) {
    const output = await children.start({
        name: 'gateway',
        script: path.join(ROOT, 'gateway/dist/main.js'),
        env: {
            DATA_FOLDER: folders.gateway,
            PHONE_BIND: phoneBind,
            PHONE_PORT: ports.gateway,
            MANAGER_PORT: ports.manager,
        },
        readyLine: MANAGER_LINE,
        isTrouble,
    });
    return MANAGER_LINE.exec(output)[1];
}

/** Runs the built server and gateway, and sets them up. `appLink` is the link in the Manager's QR code. */
export async function startRemoteMode(children, settings) {
    const [server, managerLink] = await Promise.all([
        startServer(children, settings),
        startGateway(children, settings),
    ]);
    const manager = await Manager.open(managerLink);
    await setUpSite({ server, manager, projectText: settings.projectText });
    return { serverUrl: server.url, managerLink, appLink: await manager.appLink() };
}
