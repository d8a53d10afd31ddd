import { failBeforeWrite } from '../shared/errors.js';
import { encodeNumber } from '../shared/numberTypes.js';
import { SessionHolder } from '../shared/SessionHolder.js';
import { WeakCache } from '../shared/WeakCache.js';
import { parseAddress } from './address.js';
import { ReadCycle } from './ReadCycle.js';
import { S7Session } from './session.js';
import { encodeString, STRING_HEADER_BYTES } from './strings.js';
import { TagSet } from './TagSet.js';

// Every S7 family and the LOGO! have bit memory, and no program has to set it up.
const CHECK_LOCATION = parseAddress({ address: 'MB0', dataType: 'uint8' });

/** Siemens S7 over ISO-on-TCP. The contract is in createAdapter.js. */
export class S7Adapter {
    #sessionOptions;
    #session = new SessionHolder();
    #tagSets = null;

    constructor({ device, platform, onBroken }) {
        this.#sessionOptions = { device, platform, onBroken };
    }

    connect() {
        const session = new S7Session(this.#sessionOptions);
        this.#tagSets = new WeakCache((tags) => new TagSet(tags, session.limits));
        return this.#session.open(session);
    }

    async read(tags, { urgent = false } = {}) {
        return new ReadCycle(this.#session.forRead(), this.#tagSets.get(tags), { urgent }).run();
    }

    async write(tag, raw, { deadline }) {
        const session = this.#session.forWrite();
        const location = parseAddress(tag);
        if (tag.dataType === 'string') {
            const header = { ...location, byteCount: STRING_HEADER_BYTES };
            const heldHeader = await session.readItem(header, { deadline }).catch(failBeforeWrite);
            const maxBytes = session.limits.writeBytes;
            const { offset, bytes } = encodeString(raw, { heldHeader, tagLength: tag.length, maxBytes });
            await session.writeItem({ ...location, start: location.start + offset }, bytes, { deadline });
        } else {
            const bytes = tag.dataType === 'bool' ? Uint8Array.of(raw ? 1 : 0) : encodeNumber(tag.dataType, raw);
            await session.writeItem(location, bytes, { deadline });
        }
    }

    async check() {
        try {
            await this.#session.forRead().readItem(CHECK_LOCATION);
        } catch (error) {
            // A server that offers only data blocks has still answered a read.
            if (error.code !== 's7AddressUnavailable') {
                throw error;
            }
        }
    }

    /** S7 has no parting message. Closing the socket frees the PLC's connection. */
    async close() {
        this.#session.close();
    }

    reset() {
        this.#session.reset();
    }
}
