import { viewOf } from '../shared/ByteReader.js';
import { ByteWriter } from '../shared/ByteWriter.js';
import { decodeReadReply, ITEM_OK } from './codec.js';
import { s7Error } from './errors.js';
import { planReads } from './readPlan.js';
import { isRefusal, itemRefusal, JOB_ERROR, jobRefusal } from './refusals.js';
import { decodeString, decodeStringHeader, STRING_HEADER_BYTES } from './strings.js';

/**
 * One read of a tag set. It is one round of requests, unless the PLC refuses or leaves out something. Then further
 * rounds ask for that in smaller parts, until each tag has a value or a refusal of its own.
 */
export class ReadCycle {
    #session;
    #tagSet;
    #options;
    #results;
    #failure = null;
    #maxItems = Infinity;
    #unanswered = [];
    #unfinishedStrings = [];
    #splitItems = [];
    #refusedEntries = new Set();

    constructor(session, tagSet, options) {
        this.#session = session;
        this.#tagSet = tagSet;
        this.#options = { ...options, beforeSend: () => this.#withdrawIfFailed() };
        this.#results = tagSet.initialResults.slice();
    }

    async run() {
        try {
            await this.#readAll(this.#tagSet.requestsWithin(this.#session.limits));
            while (this.#unanswered.length > 0) {
                const items = Math.min(this.#session.limits.items, this.#maxItems);
                await this.#readAll(planReads(this.#unanswered.splice(0), { ...this.#session.limits, items }));
            }
            await Promise.all(this.#unfinishedStrings.map((string) => this.#readWholeString(string)));
        } catch (error) {
            this.#failure = error;
            throw error;
        }
        this.#rememberRefusedGaps();
        return this.#results;
    }

    #readAll(requests) {
        return Promise.all(requests.map((request) => this.#read(request)));
    }

    // Once one request has failed, nobody waits for the rest.
    #withdrawIfFailed() {
        if (this.#failure) {
            throw this.#failure;
        }
    }

    async #read({ job, items }) {
        const reply = await this.#session.request(job, this.#options);
        if (reply.errorCode !== 0) {
            this.#handleRefusedJob(items, reply.errorCode);
            return;
        }
        const { data } = reply;
        const view = viewOf(data);
        const answers = decodeReadReply(reply, items);
        answers.forEach(({ returnCode, offset }, index) => {
            if (returnCode === ITEM_OK) {
                this.#takeValues(items[index], data, view, offset);
            } else {
                this.#handleRefusedItem(items[index], itemRefusal(returnCode, items[index]));
            }
        });
        if (answers.length < items.length) {
            this.#session.lowerItemLimit(answers.length);
            this.#askAgain(items.slice(answers.length));
        }
    }

    #takeValues(item, data, view, offset) {
        const results = this.#results;
        for (let index = 0; index < item.entries.length; index++) {
            const entry = item.entries[index];
            const at = offset + entry.start - item.start;
            if (entry.numberType) {
                results[entry.index] = { raw: entry.numberType.get(view, at) };
            } else if (entry.dataType === 'bool') {
                results[entry.index] = { raw: ((data[at] >> entry.bit) & 1) === 1 };
            } else {
                this.#takeString(entry, data.subarray(at, offset + item.byteCount));
            }
        }
        if (item.isolated) {
            this.#tagSet.revise(item.entries[0], 'isolated', false);
        }
    }

    #takeString(entry, bytes) {
        const header = decodeStringHeader(bytes);
        if (!header) {
            this.#results[entry.index] = { error: s7Error('s7NotAString') };
            return;
        }
        const declaredBytes = STRING_HEADER_BYTES + header.declaredLength;
        if (declaredBytes < entry.byteCount) {
            this.#tagSet.revise(entry, 'byteCount', declaredBytes);
        }
        const raw = decodeString(bytes);
        if (raw === null) {
            this.#unfinishedStrings.push({ entry, declaredBytes });
        } else {
            this.#results[entry.index] = { raw };
        }
    }

    /** For text that is longer than the plan expected, or than one reply holds. */
    async #readWholeString({ entry, declaredBytes }) {
        const { readBytes } = this.#session.limits;
        const reads = [];
        for (let offset = 0; offset < declaredBytes; offset += readBytes) {
            const byteCount = Math.min(readBytes, declaredBytes - offset);
            reads.push(this.#session.readItem({ ...entry, start: entry.start + offset, byteCount }, this.#options));
        }
        try {
            const whole = new ByteWriter();
            (await Promise.all(reads)).forEach((piece) => whole.bytes(piece));
            const raw = decodeString(whole.toBytes());
            this.#results[entry.index] = raw === null ? { error: s7Error('s7NotAString') } : { raw };
            this.#tagSet.revise(entry, 'byteCount', Math.min(declaredBytes, readBytes));
        } catch (error) {
            if (!isRefusal(error)) {
                throw error;
            }
            this.#results[entry.index] = { error };
        }
    }

    #handleRefusedJob(items, errorCode) {
        if (errorCode === JOB_ERROR.serviceUnavailable) {
            throw jobRefusal(errorCode);
        }
        if (items.length === 1) {
            this.#handleRefusedItem(items[0], jobRefusal(errorCode));
            return;
        }
        // Either there were too many items, or this server fails a whole job for one of them.
        const half = Math.ceil(items.length / 2);
        this.#maxItems = Math.min(this.#maxItems, half);
        if (errorCode === JOB_ERROR.tooLarge) {
            this.#session.lowerItemLimit(half);
        }
        this.#askAgain(items);
    }

    #handleRefusedItem(item, error) {
        item.entries.forEach((entry) => this.#tagSet.revise(entry, 'isolated', true));
        if (item.entries.length > 1) {
            this.#splitItems.push(item);
            this.#askAgain([item]);
            return;
        }
        const [entry] = item.entries;
        this.#refusedEntries.add(entry);
        if (entry.dataType === 'string' && item.byteCount > STRING_HEADER_BYTES) {
            // The STRING may be shorter than the tag says, and the last thing in its block. Its header will tell.
            this.#tagSet.revise(entry, 'byteCount', STRING_HEADER_BYTES);
            this.#askAgain([item]);
        } else {
            this.#results[entry.index] = { error };
        }
    }

    #askAgain(items) {
        this.#unanswered.push(...items.flatMap((item) => item.entries));
    }

    /** Where a range was refused and none of its tags was, the PLC lacks something between them. */
    #rememberRefusedGaps() {
        for (const { entries } of this.#splitItems) {
            if (!entries.some((entry) => this.#refusedEntries.has(entry))) {
                entries.forEach((entry) => this.#tagSet.revise(entry, 'avoidsGaps', true));
            }
        }
    }
}
