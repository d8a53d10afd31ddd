import { NUMBER_TYPES } from '../shared/numberTypes.js';
import { parseAddress } from './address.js';
import { planReads } from './readPlan.js';

function entryOf(tag, index, limits) {
    const { area, dbNumber, start, byteCount, bit } = parseAddress(tag);
    return {
        index,
        dataType: tag.dataType,
        numberType: NUMBER_TYPES[tag.dataType] ?? null,
        area,
        dbNumber,
        start,
        bit,
        byteCount: Math.min(byteCount, limits.readBytes),
        isolated: false,
        avoidsGaps: false,
    };
}

/**
 * The tags of one array as one session reads them: an entry for each, which holds what the PLC's answers have taught
 * us about it, and the requests that read them all.
 */
export class TagSet {
    #entries = [];
    #requests = null;
    #plannedLimits = null;

    /** What each read's results start as. A tag whose address cannot be parsed has its error here. */
    initialResults;

    constructor(tags, limits) {
        this.initialResults = tags.map(() => null);
        tags.forEach((tag, index) => {
            try {
                this.#entries.push(entryOf(tag, index, limits));
            } catch (error) {
                this.initialResults[index] = { error };
            }
        });
    }

    requestsWithin(limits) {
        if (!this.#requests || limits !== this.#plannedLimits) {
            this.#requests = planReads(this.#entries, limits);
            this.#plannedLimits = limits;
        }
        return this.#requests;
    }

    /** Sets an entry's `isolated`, `avoidsGaps` or `byteCount`. If that changes it, the next read is planned anew. */
    revise(entry, field, value) {
        if (entry[field] !== value) {
            entry[field] = value;
            this.#requests = null;
        }
    }
}
