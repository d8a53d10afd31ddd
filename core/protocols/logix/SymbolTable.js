import { WeakCache } from '../shared/WeakCache.js';
import { parseAddress } from './address.js';
import { stringCapacityOf } from './stringCapacity.js';
import { decodeTypedData, foreignType, guessType, stringType, structureType } from './types.js';

/**
 * What one session has learnt of the controller's tags. A symbol is a value, or a row of array elements:
 *
 * - `type` is the controller's as of `confirmedAt`, and a guess before that;
 * - `suspects` are elements that may not exist, such as those of a failed read. Each is read alone until it answers.
 */
export class SymbolTable {
    #session;
    #builtInTypes;
    #learntTypes = new Map();
    #symbols = new Map();
    #entries = new WeakCache((tag) => this.#entryOf(tag));

    constructor(session, builtInTypes) {
        this.#session = session;
        this.#builtInTypes = builtInTypes;
    }

    /** A tag's `{ symbol, location }`. */
    lookUp(tag) {
        return this.#entries.get(tag);
    }

    /** The type in `data`, which answers a read of `count` values at `segments`. */
    async typeIn(data, { segments, count }, options) {
        const { code, handle, values } = decodeTypedData(data);
        const builtIn = this.#builtInTypes.find((type) => type.code === code && type.handle === handle);
        if (builtIn) {
            return builtIn;
        }
        if (handle === null) {
            return foreignType({ code });
        }
        const shape = { handle, bytes: Math.floor(values.length / count) };
        const key = `${handle} ${shape.bytes}`;
        if (!this.#learntTypes.has(key)) {
            const value = values.subarray(0, shape.bytes);
            const capacity = await stringCapacityOf(this.#session, { segments, value }, options);
            this.#learntTypes.set(key, capacity === null ? structureType(shape) : stringType(shape, capacity));
        }
        return this.#learntTypes.get(key);
    }

    #entryOf(tag) {
        const { segments, index, bit } = parseAddress(tag);
        const location = { segments, index, bit, dataType: tag.dataType };
        const symbol = this.#symbolAt(location);
        // The controller checks only the index at which a read starts. Past the end of a row, it goes on into the next.
        if (typeof segments.at(-1) === 'number') {
            symbol.suspects.add(index);
        }
        return { symbol, location };
    }

    #symbolAt(location) {
        const { segments, index } = location;
        // The controller ignores case.
        const key = segments.join('.').toLowerCase() + (index === null ? '' : '[]');
        if (!this.#symbols.has(key)) {
            const type = guessType(location, this.#builtInTypes);
            this.#symbols.set(key, { segments, type, confirmedAt: -Infinity, suspects: new Set() });
        }
        return this.#symbols.get(key);
    }
}
