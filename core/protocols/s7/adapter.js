import { wireError } from '../shared/errors.js';
import { encodeNumber } from '../shared/numberTypes.js';
import { parseAddress } from './address.js';
import { ReadCycle } from './ReadCycle.js';
import { isRefusal } from './refusals.js';
import { S7Session } from './session.js';
import { encodeString, STRING_HEADER_BYTES } from './strings.js';
import { TagSet } from './TagSet.js';

// Every S7 family and the LOGO! have bit memory, and no program has to set it up.
const CHECK_LOCATION = parseAddress({ address: 'MB0', dataType: 'uint8' });

async function readHeaderBeforeWrite(session, location, deadline) {
    try {
        return await session.readItem({ ...location, byteCount: STRING_HEADER_BYTES }, { deadline });
    } catch (error) {
        // Whatever became of this read, the write has not left.
        throw isRefusal(error) ? error : wireError('writeNotSent');
    }
}

/** Siemens S7 over ISO-on-TCP. The contract is in createAdapter.js. */
export class S7Adapter {
    #sessionOptions;
    #session = null;
    #tagSets = null;

    constructor({ device, platform, onBroken }) {
        this.#sessionOptions = { device, platform, onBroken };
    }

    async connect() {
        this.reset();
        this.#session = new S7Session(this.#sessionOptions);
        this.#tagSets = new WeakMap();
        await this.#session.open();
    }

    async read(tags, { urgent = false } = {}) {
        const session = this.#sessionOr('connectionLost');
        if (!this.#tagSets.has(tags)) {
            this.#tagSets.set(tags, new TagSet(tags, session.limits));
        }
        return new ReadCycle(session, this.#tagSets.get(tags), { urgent }).run();
    }

    async write(tag, raw, { deadline }) {
        const session = this.#sessionOr('writeNotSent');
        const location = parseAddress(tag);
        if (tag.dataType === 'string') {
            const heldHeader = await readHeaderBeforeWrite(session, location, deadline);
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
            await this.#sessionOr('connectionLost').readItem(CHECK_LOCATION);
        } catch (error) {
            // A server that offers only data blocks has still answered a read.
            if (error.code !== 's7AddressUnavailable') {
                throw error;
            }
        }
    }

    /** S7 has no parting message. Closing the socket frees the PLC's connection. */
    async close() {
        this.#session?.close();
    }

    reset() {
        this.#session?.reset();
    }

    #sessionOr(errorCode) {
        if (!this.#session?.isOpen) {
            throw wireError(errorCode);
        }
        return this.#session;
    }
}
