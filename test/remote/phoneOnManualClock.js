import { setImmediate as nextTurn } from 'node:timers/promises';
import { readProjectFile } from '@lineside/core/project/projectFile.js';
import { GatewayConnection } from '@lineside/core/remote/GatewayConnection.js';
import { nodePlatform } from '@lineside/gateway/src/platform/node-platform.js';
import { startGatewayFake } from '../fakes/gatewayFake.js';
import { createMirrorStore, untilFresh, untilOnline } from '../support/gateway/headlessPhone.js';
import { SKID_TAGS, skidFileText } from '../support/gateway/skid.js';
import { createManualClock } from '../support/manualClock.js';

export const POLL_MS = 100;
export const OTHER_FINGERPRINT = 'ab'.repeat(32);

const STEP_MS = 500;
const TURNS_FOR_SOCKETS = 10;

/** Notes in `endings` how each socket was ended. */
function watchedNetwork(endings) {
    return {
        connectTls(address, handlers) {
            const socket = nodePlatform.network.connectTls(address, handlers);
            const end = (how) => () => {
                endings.push(how);
                socket[how]();
            };
            return { ...socket, close: end('close'), reset: end('reset') };
        },
    };
}

/** Call it once in a test file. Its phones and fake gateways share real sockets and a manual clock. */
export function usePhones() {
    const running = [];
    let clock;

    beforeEach(() => {
        clock = createManualClock();
    });
    afterEach(() => Promise.all(running.splice(0).map((each) => each.stop())));

    async function pass(ms) {
        for (let left = ms; left >= 0; left -= STEP_MS) {
            await clock.advance(Math.min(left, STEP_MS));
            for (let turn = 0; turn < TURNS_FOR_SOCKETS; turn++) {
                await nextTurn();
            }
        }
    }

    async function startFake(hello) {
        const projectText = await skidFileText({ port: 502 });
        const values = { Temperature: 250, Speed: 40, Spare: 0, Pump: false, Reset: false, Jog: false };
        const fake = await startGatewayFake({ projectText, values, clock, pollMs: POLL_MS, ...hello });
        running.push(fake);
        return Object.assign(fake, { projectText });
    }

    /** Not yet started. `connection` changes the fake's own, and the rest goes to GatewayConnection. */
    async function create({ hello, fake: givenFake, connection, ...rest } = {}) {
        const fake = givenFake ?? (await startFake(hello));
        const { project } = await readProjectFile(fake.projectText, nodePlatform.crypto);
        const endings = [];
        const options = {
            connection: { ...fake.connection, ...connection },
            platform: { ...nodePlatform, clock, network: watchedNetwork(endings) },
            store: createMirrorStore(),
            getTicket: async () => 'ticket',
            getRelayWay: async () => ({ host: fake.connection.host, port: fake.connection.port }),
            pollMs: POLL_MS,
            ...rest,
        };
        const link = new GatewayConnection({ ...options, project });
        running.push(link);
        return { link, fake, clock, pass, endings, options, store: options.store };
    }

    /** Online, with the tags in `watch` fresh. */
    async function start({ watch = SKID_TAGS, ...options } = {}) {
        const phone = await create(options);
        phone.link.watch(watch);
        await phone.link.start();
        await untilOnline(phone.link);
        await untilFresh(phone.link, watch);
        return phone;
    }

    return { startFake, create, start };
}
