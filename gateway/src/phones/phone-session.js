import { refused } from '@lineside/core/link/outcomes.js';
import { thinSamples } from '@lineside/core/link/thinSamples.js';
import { remoteError } from '@lineside/core/remote/errors.js';
import { CLOSE_CODES, parseMessage, phoneMessageSchema } from '@lineside/core/remote/messages.js';
import { MAX_LAG_MS } from '@lineside/core/remote/timing.js';
import { Logger } from '@nestjs/common';
import { Holds } from './holds.js';

// RFC 6455, 7.4.1.
const POLICY_VIOLATION = 1008;
const INTERNAL_ERROR = 1011;

const MAX_UNSENT_BYTES = 8 * 1024 * 1024;
const MAX_OPEN_REQUESTS = 64;
const PROJECT_PART_LENGTH = 128 * 1024;
const TREND_SAMPLES = 600;

// Each refused command is synced to the audit log, where real ones wait behind it. No finger comes near this rate.
const MAX_REFUSALS = 50;
const REFUSAL_WINDOW_MS = 10000;

const logger = new Logger('Phones');

/** One phone's socket. Whatever goes wrong with it ends this socket alone. */
export class PhoneSession {
    #socket;
    #stream;
    #clock;
    #services;
    #onEnd;
    #seen;
    #openRequests = 0;
    #refusalTimes = [];
    #subscription = null;
    #waitingAlarmRequest = null;
    #handlers = {
        hello: (message) => this.#renewTicket(message),
        ping: (message) => this.#answerPing(message),
        subscribe: (message) => this.#subscribe(message),
        write: (message) => this.#write(message),
        ack: (message) => this.#acknowledge(message),
        alarm: (message) => this.#sendAlarms(message),
        project: (message) => this.#sendProjectPart(message),
    };

    isOpen = true;

    constructor({ socket, stream, claims, way, clock, services, onEnd }) {
        this.claims = claims;
        this.way = way;
        this.connectedAt = clock.wallNow();
        this.holds = new Holds(clock, (hold, reason) => services.commands.release(this, hold, reason));
        this.#socket = socket;
        this.#stream = stream;
        this.#clock = clock;
        this.#services = services;
        this.#onEnd = onEnd;
        this.#seen = clock.now();
        socket.on('message', (data, isBinary) => this.#receive(data, isBinary));
        // After an oversized or broken frame, `ws` closes the socket with the code that fits.
        socket.on('error', () => this.#end());
        socket.on('close', () => this.#end());
    }

    send(message) {
        this.#sendText(JSON.stringify({ ...message, now: this.#clock.now() }));
    }

    close(closeCode) {
        this.#end();
        this.#socket.close(closeCode);
    }

    /** Ends the session if its ticket no longer holds, or if what the phone last saw of us is too old. */
    check() {
        const end = this.#services.tickets.endOf(this.claims);
        if (end) {
            this.close(CLOSE_CODES[end]);
        } else if (this.#clock.now() - this.#seen >= MAX_LAG_MS) {
            this.#drop();
        }
    }

    noteAlarmChange() {
        const request = this.#waitingAlarmRequest;
        if (request) {
            this.#waitingAlarmRequest = null;
            this.#handle(request);
        }
    }

    unsubscribe() {
        this.#subscription?.end();
        this.#subscription = null;
    }

    #receive(data, isBinary) {
        if (!this.isOpen) {
            return;
        }
        const message = isBinary ? null : parseMessage(phoneMessageSchema, data.toString());
        if (message && this.#openRequests < MAX_OPEN_REQUESTS) {
            this.#handle(message);
        } else {
            this.close(POLICY_VIOLATION);
        }
    }

    async #handle(message) {
        try {
            const answered = this.#handlers[message.type](message);
            if (answered instanceof Promise) {
                this.#openRequests += 1;
                await answered;
                this.#openRequests -= 1;
            }
        } catch (error) {
            logger.error(`A ${message.type} message failed.`, error.stack);
            this.close(INTERNAL_ERROR);
        }
    }

    async #renewTicket({ ticket }) {
        const claims = await this.#services.tickets.verify(ticket);
        if (claims?.sub === this.claims.sub && claims.role === this.claims.role) {
            this.claims = claims;
        } else {
            this.close(claims ? CLOSE_CODES.accessChanged : CLOSE_CODES.ticketRefused);
        }
    }

    #answerPing({ sentAt, seen, sinceSeenMs, holding }) {
        const now = this.#clock.now();
        this.#seen = Math.min(seen, now);
        this.holds.keepAlive(holding, now - (seen + sinceSeenMs));
        this.send({ type: 'ping', sentAt });
    }

    /** A phone with another project gets no values. A `hello` has told it so, or is on its way. */
    #subscribe({ checksum, tags }) {
        const { running } = this.#services.plants;
        if (checksum !== running?.project.checksum) {
            this.unsubscribe();
            return;
        }
        const { feed, plant } = running;
        const tagIds = [...new Set(tags)];
        if (!tagIds.every((tagId) => feed.has(tagId))) {
            this.close(POLICY_VIOLATION);
            return;
        }
        // The new one begins before the old one ends, so that a tag in both never leaves the poll.
        const earlier = this.#subscription;
        this.#subscription = { tagIds: new Set(tagIds), end: feed.subscribe(tagIds, (text) => this.#sendText(text)) };
        earlier?.end();

        this.send({ type: 'subscribe' });
        const added = tagIds.filter((tagId) => !earlier?.tagIds.has(tagId));
        added.forEach((tagId) => this.#sendTrend(tagId, plant.trendOf(tagId)));
        feed.readingsOf(added).forEach((message) => this.send(message));
    }

    #sendTrend(tagId, history) {
        if (history.length > 0) {
            const wallNow = this.#clock.wallNow();
            const samples = thinSamples(history, TREND_SAMPLES).map(({ t, value }) => [wallNow - t, value]);
            this.send({ type: 'trend', tagId, samples });
        }
    }

    /** What the confirming read found goes first, so that the phone never shows "confirmed" beside the old value. */
    async #write(message) {
        const result = await this.#services.commands.write(this, message);
        // A second TLS write would wait for the next turn, which comes only once the outcome is on the disk.
        this.#stream.cork();
        if (result.outcome !== 'refused' && this.#subscription?.tagIds.has(message.tagId)) {
            this.#services.plants.running.feed.readingsOf([message.tagId]).forEach((reading) => this.send(reading));
        }
        this.#answerCommand(message, result);
        this.#stream.uncork();
    }

    async #acknowledge(message) {
        this.#answerCommand(message, await this.#services.commands.acknowledge(this, message));
    }

    #answerCommand({ id }, result) {
        this.send({ type: 'result', id, ...result });
        if (result.outcome === 'refused') {
            this.#countRefusal();
        }
    }

    #countRefusal() {
        const now = this.#clock.now();
        this.#refusalTimes = [...this.#refusalTimes.filter((time) => now - time < REFUSAL_WINDOW_MS), now];
        if (this.#refusalTimes.length > MAX_REFUSALS) {
            this.close(POLICY_VIOLATION);
        }
    }

    async #sendAlarms(request) {
        const { journal } = this.#services;
        if (request.wait && journal.isNewest(request.cursor)) {
            this.#waitingAlarmRequest = request;
        } else {
            this.send({ type: 'alarm', id: request.id, ...(await journal.pageAfter(request.cursor)) });
        }
    }

    #sendProjectPart({ id, checksum, offset }) {
        const { running } = this.#services.plants;
        if (checksum === running?.project.checksum) {
            const { text } = running;
            this.send({
                type: 'project',
                id,
                text: text.slice(offset, offset + PROJECT_PART_LENGTH),
                length: text.length,
            });
        } else {
            this.send({ type: 'result', id, ...refused(remoteError('projectChanged')) });
        }
    }

    #sendText(text) {
        if (this.#socket.bufferedAmount > MAX_UNSENT_BYTES) {
            this.#drop();
        } else if (this.isOpen) {
            this.#socket.send(text);
        }
    }

    /** A close frame would only queue behind all that the phone has not taken. */
    #drop() {
        this.#end();
        this.#socket.terminate();
    }

    #end() {
        if (this.isOpen) {
            this.isOpen = false;
            this.holds.endAll('The phone’s connection ended.');
            this.unsubscribe();
            this.#onEnd();
        }
    }
}
