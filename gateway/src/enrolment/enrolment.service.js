import { EventEmitter } from 'node:events';
import { Dependencies, Injectable, Logger } from '@nestjs/common';
import { DatabaseService } from '../database/database.service.js';
import { IDENTITY, PLATFORM } from '../tokens.js';
import { requestEnrolment } from './request-enrolment.js';

const ENROLMENT = 'enrolment';
const NOTHING_HEARD = { ticketKey: null, revocations: null, isPro: false, proUntil: null, serverAheadMs: 0 };
const CLOCK_SHIFT_WORTH_STORING_MS = 60000;

/**
 * What the gateway knows of its server. It is kept on the disk, so that tickets and revocations hold after a restart
 * with no internet.
 *
 * Events: `enrolled` (with a server, perhaps another one) and `change` (anything).
 */
@Injectable()
@Dependencies(PLATFORM, IDENTITY, DatabaseService)
export class EnrolmentService extends EventEmitter {
    #logger = new Logger('Enrolment');
    #clock;
    #identity;
    #database;
    #isStored = true;

    /** Null, or `{ serverUrl, token, name, relayId }` and the rest of the server's last `state`. */
    current = null;

    constructor(platform, identity, database) {
        super();
        this.#clock = platform.clock;
        this.#identity = identity;
        this.#database = database;
    }

    get isEnrolled() {
        return Boolean(this.current?.token);
    }

    get isPro() {
        return this.current?.isPro ?? false;
    }

    /** A plant PC's date is often wrong, and tickets run out by the server's. */
    get serverNow() {
        return this.#clock.wallNow() + (this.current?.serverAheadMs ?? 0);
    }

    async onModuleInit() {
        this.current = await this.#database.load(ENROLMENT);
    }

    async enrol({ serverUrl, code }) {
        const reply = await requestEnrolment({ serverUrl, code, identity: this.#identity });
        const stored = this.#change({ serverUrl, ...reply, ...NOTHING_HEARD });
        // The old uplink must end in this turn. The server is about to dismiss it, which would undo the new enrolment.
        this.emit('enrolled');
        await stored;
    }

    noteState({ serverTime, name, relayId, ticketKey, revocations, isPro, proUntil }) {
        const serverAheadMs = serverTime - this.#clock.wallNow();
        return this.#change({ name, relayId, ticketKey, revocations, isPro, proUntil, serverAheadMs });
    }

    async noteHeartbeat({ serverTime }) {
        if (!this.#isStored || Math.abs(serverTime - this.serverNow) > CLOCK_SHIFT_WORTH_STORING_MS) {
            await this.#change({ serverAheadMs: serverTime - this.#clock.wallNow() });
        }
    }

    /** The server deleted or replaced this gateway, so its tickets count for nothing any more. */
    noteDismissal() {
        return this.#change({ ...NOTHING_HEARD, token: null, relayId: null });
    }

    /** A revocation takes effect at once. If it cannot be stored, each heartbeat tries again. */
    async #change(fields) {
        this.current = { ...this.current, ...fields };
        this.emit('change');
        try {
            await this.#database.save(ENROLMENT, this.current);
            this.#isStored = true;
        } catch (error) {
            this.#isStored = false;
            this.#logger.error(`The enrolment could not be stored: ${error.message}`);
        }
    }
}
