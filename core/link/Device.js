import { wait } from '../clock.js';
import { readOnlyError } from '../project/binding.js';
import { rawError } from '../project/scaling.js';
import { createAdapter as createProtocolAdapter } from '../protocols/createAdapter.js';
import { isLinkFailure, wireError } from '../protocols/shared/errors.js';
import { explained, linkError } from './errors.js';
import { CONFIRMED, notConfirmed, refused } from './outcomes.js';
import { WRITE_DEADLINE_MS } from './timing.js';
import { stampOf } from './ValueTable.js';

const READ_BACK_INTERVAL_MS = 50;

/** One device above its adapter: reads land in the value table, and writes are confirmed. It never retries. */
export class Device {
    #adapter;
    #clock;
    #values;
    #onBroken;
    #session = null;
    #unansweredWrites = 0;

    constructor({ device, platform, values, loadCredentials, onBroken, createAdapter = createProtocolAdapter }) {
        this.#clock = platform.clock;
        this.#values = values;
        this.#onBroken = onBroken;
        this.#adapter = createAdapter({
            device,
            platform,
            loadCredentials,
            onBroken: (error) => this.#break(this.#session, error),
        });
    }

    get isOpen() {
        return this.#session?.isOpen ?? false;
    }

    get hasUnansweredWrite() {
        return this.#unansweredWrites > 0;
    }

    async open() {
        this.reset();
        const session = { isOpen: false };
        this.#session = session;
        await this.#adapter.connect();
        session.isOpen = true;
    }

    reset() {
        this.#session = null;
        this.#adapter.reset();
    }

    /** A polite close would let TCP deliver an unanswered write later, so then it resets. */
    async close() {
        if (!this.isOpen || this.hasUnansweredWrite) {
            this.reset();
            return;
        }
        this.#session = null;
        await this.#adapter.close();
    }

    /** Reads into the value table and returns the read's stamp. Rejects if the link failed. */
    async read(tags, options) {
        const session = this.#session;
        const stamp = stampOf(this.#clock);
        const results = await this.#adapter.read(tags, options);
        if (session !== this.#session) {
            throw wireError('connectionLost');
        }
        this.#values.apply(tags, results, stamp);
        return stamp;
    }

    /** Why this write would be refused now, or null. */
    refusalOf(tag, raw) {
        const error = readOnlyError(tag) ?? rawError(tag, raw);
        if (error || !this.isOpen) {
            return error ?? linkError('offline');
        }
        return this.#values.isFresh(tag.id) ? null : (this.#values.get(tag.id).error ?? linkError('valueNotFresh'));
    }

    /** A whole confirmed write. Resolves with its outcome by the deadline. */
    async write(tag, raw, deadline = this.#clock.now() + WRITE_DEADLINE_MS) {
        const refusal = this.refusalOf(tag, raw);
        if (refusal) {
            return refused(refusal);
        }
        const expected = tag.dataType === 'float32' ? Math.fround(raw) : raw;
        const failure = await this.send(tag, raw, deadline);
        return failure ?? this.confirm(tag, (held) => held === expected, deadline);
    }

    /** Sends a write once, unchecked. Resolves with null if the device acknowledged it, or else with the outcome. */
    async send(tag, raw, deadline) {
        if (!this.isOpen) {
            return refused(linkError('offline'));
        }
        const session = this.#session;
        this.#unansweredWrites += 1;
        try {
            await this.#adapter.write(tag, raw, { deadline });
            return null;
        } catch (cause) {
            const error = explained(cause);
            if (error.code === 'writeUncertain') {
                return notConfirmed(error);
            }
            if (!isLinkFailure(error) && error.code !== 'unexpected') {
                return refused(error);
            }
            // Left open, the socket would deliver the write whenever the network returns.
            this.#break(session, error);
            return notConfirmed(linkError('writeUnanswered'));
        } finally {
            this.#unansweredWrites -= 1;
        }
    }

    /** Reads the tag until `isExpected(raw)` or the deadline. */
    async confirm(tag, isExpected, deadline) {
        const session = this.#session;
        const tags = [tag];
        let error = linkError('writeNotReadBack');
        while (session && session === this.#session && this.#clock.now() < deadline) {
            if (!(await this.#readsBy(deadline, tags))) {
                break;
            }
            const held = this.#values.get(tag.id);
            if (held.quality !== 'bad') {
                if (isExpected(held.raw)) {
                    return CONFIRMED;
                }
                error = linkError('writeNotHeld', { value: held.value });
            }
            await wait(this.#clock, Math.min(READ_BACK_INTERVAL_MS, deadline - this.#clock.now()));
        }
        return notConfirmed(error);
    }

    /** Whether the read was answered in time. A failed link is the poll's to find and report. */
    #readsBy(deadline, tags) {
        return new Promise((resolve) => {
            const timer = this.#clock.setTimeout(() => resolve(false), deadline - this.#clock.now());
            const finish = (isAnswered) => () => {
                this.#clock.clearTimeout(timer);
                resolve(isAnswered);
            };
            this.read(tags, { urgent: true }).then(finish(true), finish(false));
        });
    }

    #break(session, error) {
        if (session?.isOpen && session === this.#session) {
            this.reset();
            this.#onBroken(error);
        }
    }
}
