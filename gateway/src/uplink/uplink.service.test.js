import { EventEmitter } from 'node:events';
import { CLOSE_NOT_ENROLLED, HEARTBEAT_MS, UPLINK_SILENCE_MS } from '@lineside/core/remote/server/uplink.js';
import { startGatewayServerFake } from '@lineside/test/fakes/gatewayServerFake.js';
import { eventually } from '@lineside/test/support/eventually.js';
import { startProxy } from '@lineside/test/support/gateway/startProxy.js';
import { createManualClock } from '@lineside/test/support/manualClock.js';
import { EnrolmentService } from '../enrolment/enrolment.service.js';
import { UplinkService } from './uplink.service.js';

const IDENTITY = { publicKeyDer: Buffer.alloc(1), sign: () => Buffer.alloc(1) };
const cleanUps = [];

afterEach(() => Promise.all(cleanUps.splice(0).map((cleanUp) => cleanUp())));

async function startServerFake() {
    const server = await startGatewayServerFake();
    cleanUps.push(server.stop);
    return server;
}

async function startUplink() {
    const clock = createManualClock();
    const server = await startServerFake();
    const internet = await startProxy(Number(new URL(server.url).port));
    const database = { save: async () => null };
    const plants = { isStorageFailing: false };
    const enrolment = new EnrolmentService({ clock }, IDENTITY, database);
    const uplink = new UplinkService({ clock }, enrolment, plants, new EventEmitter(), { oldest: async () => [] });
    cleanUps.push(() => uplink.onModuleDestroy(), internet.stop);
    await enrolment.enrol({ serverUrl: `http://127.0.0.1:${internet.port}`, code: server.code });
    await eventually(() => expect(uplink.status.state).toBe('online'));
    return { clock, server, internet, database, plants, enrolment, uplink };
}

test('the next heartbeat tells the server that alarms cannot be stored', async () => {
    const { clock, server, plants } = await startUplink();

    plants.isStorageFailing = true;
    await clock.advance(HEARTBEAT_MS);

    await eventually(() => expect(server.heartbeats.map((beat) => beat.isStorageFailing)).toEqual([false, true]));
});

test('a server that is silent for 30 s is given up, and dialled again', async () => {
    const { clock, internet, uplink } = await startUplink();

    internet.stall();
    await clock.advance(UPLINK_SILENCE_MS + HEARTBEAT_MS);

    await eventually(() => expect(uplink.status.state).toBe('connecting'));
});

test('a new enrolment is not undone when the old uplink is dismissed while the disk is busy', async () => {
    const { server, database, enrolment } = await startUplink();
    const next = await startServerFake();
    database.save = () => {
        server.closeUplinks(CLOSE_NOT_ENROLLED);
        return new Promise(() => null);
    };

    enrolment.enrol({ serverUrl: next.url, code: next.code });

    await eventually(() => expect(next.heartbeats).toHaveLength(1));
    expect(enrolment.isEnrolled).toBe(true);
});
