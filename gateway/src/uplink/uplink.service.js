import { Reconnector } from '@lineside/core/link/Reconnector.js';
import { serverError } from '@lineside/core/remote/server/errors.js';
import { CLOSE_NOT_ENROLLED, TUNNEL_PATH } from '@lineside/core/remote/server/uplink.js';
import { Dependencies, Injectable, Logger } from '@nestjs/common';
import { createWebSocketStream } from 'ws';
import { JournalService } from '../alarms/journal.service.js';
import { OutboxService } from '../alarms/outbox.service.js';
import { EnrolmentService } from '../enrolment/enrolment.service.js';
import { PhoneListenerService } from '../phones/phone-listener.service.js';
import { PlantService } from '../plant/plant.service.js';
import { PLATFORM } from '../tokens.js';
import { dialServer } from './dial-server.js';
import { NoticeSender } from './notice-sender.js';
import { UplinkSocket } from './uplink-socket.js';

/** Keeps the one outbound socket to the server: revocations and the licence come in, and alarm notices go out. */
@Injectable()
@Dependencies(PLATFORM, EnrolmentService, PlantService, JournalService, OutboxService, PhoneListenerService)
export class UplinkService {
    #logger = new Logger('Uplink');
    #clock;
    #enrolment;
    #plants;
    #outbox;
    #listener;
    #reconnector;
    #socket = null;
    #notices = null;
    #handlers = {
        state: (message) => this.#takeState(message),
        heartbeat: (message) => this.#enrolment.noteHeartbeat(message),
        receipt: (message) => this.#notices.takeReceipt(message),
        tunnel: (message) => this.#openTunnel(message),
    };

    /** As a device link's: `{ state, error, retryAt }`. */
    status;

    constructor(platform, enrolment, plants, journal, outbox, listener) {
        this.#clock = platform.clock;
        this.#enrolment = enrolment;
        this.#plants = plants;
        this.#outbox = outbox;
        this.#listener = listener;
        this.#reconnector = new Reconnector({
            clock: platform.clock,
            connect: () => this.#connect(),
            onStatus: (status) => (this.status = status),
        });
        this.status = this.#reconnector.status;
        enrolment.on('enrolled', () => this.#reconnector.start());
        journal.on('change', () => this.#sendNotices());
    }

    onApplicationBootstrap() {
        if (this.#enrolment.isEnrolled) {
            this.#reconnector.start();
        }
    }

    onModuleDestroy() {
        this.#socket?.end();
        this.#reconnector.stop();
    }

    retryNow() {
        this.#reconnector.retryNow();
    }

    #connect() {
        const { serverUrl, token } = this.#enrolment.current;
        this.#socket?.end();
        this.#socket = new UplinkSocket({
            serverUrl,
            token,
            clock: this.#clock,
            getHealth: () => ({
                isStorageFailing: this.#plants.isStorageFailing,
                isProjectFailing: this.#plants.isProjectFailing,
            }),
            onMessage: (message) => this.#orReconnect(() => this.#handlers[message.type](message)),
            onClose: (closeCode) => this.#handleClose(closeCode),
        });
        this.#notices = new NoticeSender(this.#outbox, this.#socket);
    }

    #handleClose(closeCode) {
        if (closeCode === CLOSE_NOT_ENROLLED) {
            this.#logger.warn('The server no longer knows this gateway. Enrol it again on the Manager page.');
            this.#reconnector.stop();
            this.#enrolment.noteDismissal();
        } else {
            this.#reconnector.fail(serverError('serverUnavailable'));
        }
    }

    #takeState(state) {
        this.#enrolment.noteState(state);
        this.#reconnector.succeed();
        this.#sendNotices();
    }

    #sendNotices() {
        if (this.status.state === 'online') {
            this.#orReconnect(() => this.#notices.sendOldest());
        }
    }

    /** A tunnel is handed to the phones' listener in memory. It has no way to any port, the Manager's least of all. */
    #openTunnel({ token }) {
        const { serverUrl } = this.#enrolment.current;
        const stream = createWebSocketStream(dialServer({ serverUrl, path: TUNNEL_PATH, token }));
        stream.on('error', () => stream.destroy());
        this.#listener.acceptTunnel(stream);
    }

    async #orReconnect(work) {
        const socket = this.#socket;
        try {
            await work();
        } catch (error) {
            this.#logger.error('The uplink failed, and starts again.', error.stack);
            socket.drop();
        }
    }
}
