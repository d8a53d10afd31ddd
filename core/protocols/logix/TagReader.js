import { badReply } from '../shared/errors.js';
import { WeakCache } from '../shared/WeakCache.js';
import { dataOf, decodeMultiple, encodeReadTag } from './codec.js';
import { logixError } from './errors.js';
import { readRest } from './fragments.js';
import { encodeTagPath } from './paths.js';
import { planReads } from './readPlan.js';
import { isCutShort, isUnsupported, readError, STATUS } from './statuses.js';
import { SymbolTable } from './SymbolTable.js';
import { holdsValues, LOGIX_TYPES, MICRO800_TYPES } from './types.js';

// Enough to find that batches are refused, a bad element, the true type, and a bad element of that type.
const MAX_PASSES = 5;
// No download is over this quickly, so a type that was seen this recently is still the controller's.
const TYPE_TRUSTED_MS = 1000;

/**
 * Reads tags over one session. Reads are planned from the types that the controller is expected to hold, and every
 * reply is checked against its plan. One that differs corrects the symbol table, and its tags are read again.
 */
export class TagReader {
    #session;
    #clock;
    #isMicro800;
    #canBatch;
    #symbols;
    #plans = new WeakCache((tags) => this.#plan(tags.map((tag, position) => this.#itemOf(tag, position))));

    constructor({ session, clock, isMicro800 }) {
        this.#session = session;
        this.#clock = clock;
        this.#isMicro800 = isMicro800;
        this.#canBatch = !isMicro800;
        this.#symbols = new SymbolTable(session, isMicro800 ? MICRO800_TYPES : LOGIX_TYPES);
    }

    async read(tags, options) {
        const cycle = { options, startedAt: this.#clock.now(), results: new Array(tags.length), again: [] };
        await this.#run(this.#plans.get(tags), cycle);
        for (let pass = 1; pass < MAX_PASSES && cycle.again.length > 0; pass += 1) {
            await this.#run(this.#plan(cycle.again.splice(0)), cycle);
        }
        for (const { position } of cycle.again) {
            cycle.results[position] = { error: logixError('logixBusy') };
        }
        return cycle.results;
    }

    /** A tag's `location` and the `type` that the controller holds there now. It reads the tag if it must. */
    async resolve(tag, options) {
        const { symbol, location } = this.#symbols.lookUp(tag);
        if (this.#clock.now() - symbol.confirmedAt > TYPE_TRUSTED_MS) {
            const [{ error }] = await this.read([tag], options);
            if (error) {
                throw error;
            }
        }
        return { location, type: symbol.type };
    }

    #itemOf(tag, position) {
        const { symbol, location } = this.#symbols.lookUp(tag);
        return { symbol, location, position };
    }

    #plan(items) {
        return planReads(items, { messageBytes: this.#session.messageBytes, canBatch: this.#canBatch });
    }

    async #run(packets, cycle) {
        for (const { request, reads } of packets) {
            const reply = await this.#session.request(request, cycle.options);
            if (reads.length > 1 && isUnsupported(reply)) {
                this.#canBatch = false;
                reads.forEach((read) => this.#readAgain(read, cycle));
                continue;
            }
            const replies = repliesIn(reply, reads.length);
            for (let at = 0; at < reads.length; at += 1) {
                if (!this.#accept(reads[at], replies[at], cycle)) {
                    await this.#recover(reads[at], replies[at], cycle);
                }
            }
        }
    }

    /** Takes the values from a reply that is as planned, and says whether it was. */
    #accept(read, reply, { results, startedAt }) {
        if (reply.status !== STATUS.ok || !holdsValues(reply, read)) {
            return false;
        }
        const { symbol, type, first, slots } = read;
        const valuesAt = reply.start + type.header.length;
        for (let at = 0; at < slots.length; at += 1) {
            const { item, element, decode } = slots[at];
            results[item.position] = decode(reply.view, valuesAt + (element - first) * type.bytes, reply.end);
        }
        symbol.type = type;
        symbol.confirmedAt = startedAt;
        if (symbol.suspects.delete(first)) {
            this.#plans.clear();
        }
        return true;
    }

    async #recover(read, firstReply, cycle) {
        const { symbol, slots } = read;
        const reply = isCutShort(firstReply)
            ? await readRest(this.#session, read, firstReply, cycle.options)
            : firstReply;
        if (this.#accept(read, reply, cycle)) {
            return;
        }
        if (reply.status === STATUS.ok) {
            await this.#learnType(read, reply, cycle);
        } else if (read.count > 1) {
            slots.forEach(({ element }) => symbol.suspects.add(element));
            this.#readAgain(read, cycle);
        } else if (!(await this.#learnFromOwnIndex(read, cycle))) {
            const hasIndex = read.segments.some((segment) => typeof segment === 'number');
            fail(read, readError(reply, { hasIndex }), cycle);
        }
    }

    async #learnType(read, reply, cycle) {
        const type = await this.#symbols.typeIn(dataOf(reply), read, cycle.options);
        if (holdsValues(reply, { type, count: read.count })) {
            read.symbol.type = type;
            this.#readAgain(read, cycle);
        } else {
            fail(read, badReply('the data is shorter or longer than was asked'), cycle);
        }
    }

    /**
     * A BOOL element is first asked for as a bit of a word. A Micro800's array need not start at 0, so there may be no
     * element with that word's number to learn the true type from.
     */
    async #learnFromOwnIndex(read, cycle) {
        const { segments, index } = read.slots[0].item.location;
        if (!this.#isMicro800 || index === read.first) {
            return false;
        }
        const request = encodeReadTag({ path: encodeTagPath([...segments, index]), count: 1 });
        const reply = await this.#session.request(request, cycle.options);
        if (reply.status !== STATUS.ok || holdsValues(reply, read)) {
            return false;
        }
        await this.#learnType(read, reply, cycle);
        return true;
    }

    #readAgain({ slots }, cycle) {
        slots.forEach(({ item }) => cycle.again.push(item));
        this.#plans.clear();
    }
}

/** A reply for each of a packet's reads. If the packet was refused as a whole, each of them was. */
function repliesIn(reply, count) {
    if (count === 1) {
        return [reply];
    }
    if (reply.status === STATUS.ok || reply.status === STATUS.embeddedServiceFailed) {
        return decodeMultiple(reply, count);
    }
    return new Array(count).fill({ ...reply, end: reply.start });
}

function fail({ slots }, error, { results }) {
    for (const { item } of slots) {
        results[item.position] = { error };
    }
}
