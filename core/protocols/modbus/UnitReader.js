import { WeakCache } from '../shared/WeakCache.js';
import { dataOfRead } from './codec.js';
import { modbusError } from './errors.js';
import { blockOf, planReads } from './readPlan.js';

// So that many missing tags cannot slow the good ones, they take turns at being tried again.
export const MAX_RETRIES_PER_READ = 8;

// These say nothing about the addresses, so a smaller read would fare no better.
const NOT_WORTH_SPLITTING = ['modbusFunctionUnsupported', 'modbusDeviceBusy'];

function storeValues({ offset, spans }, view, results) {
    for (let spanIndex = 0; spanIndex < spans.length; spanIndex++) {
        const span = spans[spanIndex];
        for (let fieldIndex = 0; fieldIndex < span.fields.length; fieldIndex++) {
            const field = span.fields[fieldIndex];
            results[field.index] = { raw: field.decode(view, span.offset - offset) };
        }
    }
}

export function storeError(spans, error, results) {
    for (const span of spans) {
        for (const field of span.fields) {
            results[field.index] = { error };
        }
    }
}

/** Reads one unit, and learns from its refusals which values are missing and where a read must be split. */
export class UnitReader {
    #unitId;
    #spanGaps;
    #splits = new Set();
    #missing = new Map();
    #plans = new WeakCache((spans) =>
        planReads(spans, { spanGaps: this.#spanGaps, splits: this.#splits, missing: this.#missing }),
    );

    constructor({ unitId, spanGaps }) {
        this.#unitId = unitId;
        this.#spanGaps = spanGaps;
    }

    /** Fills the spans' places in `results`. Rejects if the unit or the link fails, and then sends nothing more. */
    async read(spans, { session, results, urgent }) {
        const pass = { session, results, urgent, failure: null };
        const { blocks, retries } = this.#plans.get(spans);
        const retriedNow = retries.splice(0, MAX_RETRIES_PER_READ);
        for (const skipped of retries) {
            storeError(skipped.spans, this.#missing.get(skipped.spans[0].key), results);
        }
        retries.push(...retriedNow);
        await Promise.all([
            ...blocks.map((block) => this.#readBlock(block, pass)),
            ...retriedNow.map((block) => this.#retry(block, pass)),
        ]);
    }

    /** A value that appears shows that the unit has changed, so every missing one gets a fresh chance. */
    async #retry(block, pass) {
        if (await this.#readBlock(block, pass)) {
            this.#missing.clear();
            this.#plans.clear();
        }
    }

    /** Resolves with whether the block could be read in one piece. */
    async #readBlock(block, pass) {
        const { view, error } = await this.#fetch(block, pass);
        if (view) {
            storeValues(block, view, pass.results);
            return true;
        }
        if (NOT_WORTH_SPLITTING.includes(error.code)) {
            storeError(block.spans, error, pass.results);
        } else if (block.spans.length > 1) {
            await this.#readInHalves(block.spans, pass);
        } else {
            storeError(block.spans, error, pass.results);
            this.#noteMissing(block.spans[0], error);
        }
        return false;
    }

    #noteMissing(span, error) {
        if (!this.#missing.has(span.key)) {
            this.#plans.clear();
        }
        this.#missing.set(span.key, error);
    }

    /** A split is kept only where it is what cures the refusal, so that later reads stay few. */
    async #readInHalves(spans, pass) {
        const middle = Math.floor(spans.length / 2);
        const halves = [blockOf(spans.slice(0, middle)), blockOf(spans.slice(middle))];
        const wereWhole = await Promise.all(halves.map((half) => this.#readBlock(half, pass)));
        if (this.#missing.has(spans[middle - 1].key) || this.#missing.has(spans[middle].key)) {
            return;
        }
        if (wereWhole.every(Boolean) || (await this.#refusesGapBetween(halves, pass))) {
            this.#splits.add(spans[middle].key);
            this.#plans.clear();
        }
    }

    async #refusesGapBetween([first, second], pass) {
        const offset = first.offset + first.count;
        if (offset >= second.offset) {
            return false;
        }
        const gap = blockOf([{ area: first.area, offset, count: second.offset - offset }]);
        const { error } = await this.#fetch(gap, pass);
        return error !== undefined;
    }

    /** Resolves with `{ view }` of the data, or with the `{ error }` of a refusal. */
    async #fetch(block, pass) {
        const stopIfFailed = () => {
            if (pass.failure) {
                throw pass.failure;
            }
        };
        try {
            const options = { urgent: pass.urgent, beforeSend: stopIfFailed };
            const { pdu, error } = await pass.session.request(this.#unitId, block.request, options);
            stopIfFailed();
            if (error?.code === 'modbusUnitUnreachable') {
                throw error;
            }
            const view = error ? null : dataOfRead(block, pdu);
            return view ? { view } : { error: error ?? modbusError('modbusReplyWrongSize') };
        } catch (error) {
            pass.failure ??= error;
            throw error;
        }
    }
}
