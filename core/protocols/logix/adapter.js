import { failBeforeWrite } from '../shared/errors.js';
import { SessionHolder } from '../shared/SessionHolder.js';
import { WeakCache } from '../shared/WeakCache.js';
import { dataOf, decodeIdentity, encodeReadIdentity, SERVICES } from './codec.js';
import { logixError } from './errors.js';
import { parseRoute } from './options.js';
import { LogixSession } from './session.js';
import { isUnsupported, openError, STATUS, writeError } from './statuses.js';
import { TagReader } from './TagReader.js';
import { encodeWrite } from './values.js';

const PROGRAMMABLE_CONTROLLER = 0x0e;

/** ControlLogix, CompactLogix and Micro800 over EtherNet/IP. Its contract is in ../createAdapter.js. */
export class LogixAdapter {
    #sessionOptions;
    #session = new SessionHolder();
    #readers;

    constructor({ device, platform, onBroken }) {
        const hops = parseRoute(device.options.path);
        const isMicro800 = hops.length === 0;
        this.#sessionOptions = { device, platform, hops, onBroken };
        this.#readers = new WeakCache((session) => new TagReader({ session, clock: platform.clock, isMicro800 }));
    }

    connect() {
        return this.#session.open(new LogixSession(this.#sessionOptions));
    }

    async read(tags, { urgent = false } = {}) {
        return this.#readers.get(this.#session.forRead()).read(tags, { urgent });
    }

    async write(tag, raw, { deadline }) {
        const session = this.#session.forWrite();
        const { location, type } = await this.#readers.get(session).resolve(tag, { deadline }).catch(failBeforeWrite);
        const request = encodeWrite(location, type, raw);
        // In fragments, the program could see half of the old text and half of the new.
        if (request.length > session.messageBytes) {
            throw logixError('logixWriteTooLarge');
        }
        const reply = await session.request(request, { deadline });
        if (reply.status !== STATUS.ok) {
            throw writeError(reply, { isMasked: request[0] === SERVICES.readModifyWrite });
        }
    }

    /** Any module in a chassis takes a connection, so this asks what the path has led to. */
    async check() {
        const reply = await this.#session.forRead().request(encodeReadIdentity());
        // A server that only imitates a controller may have no Identity object. It has answered all the same.
        if (isUnsupported(reply)) {
            return;
        }
        if (reply.status !== STATUS.ok) {
            throw openError(reply);
        }
        const { deviceType, productName } = decodeIdentity(dataOf(reply));
        if (deviceType !== PROGRAMMABLE_CONTROLLER) {
            throw logixError('logixNotAController', { product: productName });
        }
    }

    async close() {
        this.#session.close();
    }

    reset() {
        this.#session.reset();
    }
}
