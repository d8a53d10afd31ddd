import { wireError } from '../shared/errors.js';
import { dataOf, decodeIdentity, encodeReadIdentity, SERVICES } from './codec.js';
import { logixError } from './errors.js';
import { parseRoute } from './options.js';
import { LogixSession } from './session.js';
import { isUnsupported, openError, STATUS, writeError } from './statuses.js';
import { TagReader } from './TagReader.js';
import { encodeWrite } from './values.js';

const PROGRAMMABLE_CONTROLLER = 0x0e;
const LINK_FAILURES = ['timeout', 'connectionLost', 'badReply'];

/** ControlLogix, CompactLogix and Micro800 over EtherNet/IP. Its contract is in ../createAdapter.js. */
export class LogixAdapter {
    #device;
    #platform;
    #onBroken;
    #session = null;
    #reader = null;

    constructor({ device, platform, onBroken }) {
        this.#device = device;
        this.#platform = platform;
        this.#onBroken = onBroken;
    }

    async connect() {
        this.reset();
        const hops = parseRoute(this.#device.options.path);
        const session = new LogixSession({ platform: this.#platform, hops, onBroken: this.#onBroken });
        this.#session = session;
        await session.open(this.#device);
        if (session !== this.#session) {
            throw wireError('connectionLost');
        }
        this.#reader = new TagReader({ session, clock: this.#platform.clock, isMicro800: hops.length === 0 });
    }

    async read(tags, { urgent = false } = {}) {
        this.#requireOpen('connectionLost');
        return this.#reader.read(tags, { urgent });
    }

    async write(tag, raw, { deadline }) {
        this.#requireOpen('writeNotSent');
        const session = this.#session;
        const { location, type } = await this.#reader.resolve(tag, { deadline }).catch((error) => {
            throw LINK_FAILURES.includes(error.code) ? wireError('writeNotSent') : error;
        });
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
        this.#requireOpen('connectionLost');
        const reply = await this.#session.request(encodeReadIdentity());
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
        this.#takeSession()?.close();
    }

    reset() {
        this.#takeSession()?.reset();
    }

    #requireOpen(codeOtherwise) {
        if (!this.#reader) {
            throw wireError(codeOtherwise);
        }
    }

    #takeSession() {
        const session = this.#session;
        this.#session = null;
        this.#reader = null;
        return session;
    }
}
