import { wireError } from '../shared/errors.js';
import { countRequestIds } from '../shared/requestIds.js';
import { CONNECT_TIMEOUT_MS, Wire } from '../shared/Wire.js';
import {
    decodeReadReply,
    decodeReply,
    decodeSetUpReply,
    decodeWriteReply,
    encodeJob,
    ITEM_OK,
    limitsOf,
    readJob,
    setUpJob,
    writeJob,
} from './codec.js';
import { hexWord, s7Error } from './errors.js';
import { decodeFrame, encodeConnectionRequest, encodeMessage, FragmentBuffer, frameLength, TPDU } from './framing.js';
import { itemRefusal, jobRefusal } from './refusals.js';

// The PLC answers with as much of this as it can do.
const PROPOSAL = { maxJobs: 8, pduBytes: 960 };

// The high byte of a TSAP is the kind of connection. Every CPU keeps one for a programming device.
const PROGRAMMING_DEVICE_TSAP = 0x0100;
const SLOTS_PER_RACK = 32;

const CONNECTION_REQUEST_ID = 'connectionRequest';

function tsapsOf({ rack, slot, localTsap, remoteTsap }) {
    return {
        localTsap: localTsap ?? PROGRAMMING_DEVICE_TSAP,
        remoteTsap: remoteTsap ?? PROGRAMMING_DEVICE_TSAP + rack * SLOTS_PER_RACK + slot,
    };
}

function connectionRefusal({ rack, slot, localTsap, remoteTsap }) {
    return remoteTsap === undefined
        ? s7Error('s7SlotRefused', { rack, slot })
        : s7Error('s7TsapRefused', { localTsap: hexWord(localTsap), remoteTsap: hexWord(remoteTsap) });
}

/** One connection to one CPU. It is used once. */
export class S7Session {
    #device;
    #wire;
    #fragments = new FragmentBuffer();
    #tpduBytes = null;
    #nextReference = countRequestIds();
    #isSetUp = false;
    #hasEnded = false;
    #wasEndedByPlc = false;

    /** What fits the agreed PDU, as `limitsOf` gives it. */
    limits = null;

    constructor({ device, platform, onBroken }) {
        this.#device = device;
        this.#wire = new Wire({
            network: platform.network,
            clock: platform.clock,
            frameLength,
            onFrame: (frame) => this.#handleFrame(frame),
            onBroken: (error) => {
                this.#wasEndedByPlc = error.code === 'connectionLost';
                this.#hasEnded = true;
                if (this.#isSetUp) {
                    onBroken(error);
                }
            },
        });
    }

    async open() {
        try {
            await this.#wire.open(this.#device);
            await this.#connectTransport();
            await this.#setUpCommunication();
            if (this.#hasEnded) {
                throw wireError('connectionLost');
            }
            this.#isSetUp = true;
        } catch (error) {
            this.reset();
            // A PLC gives no reason for a wrong slot or TSAP. It sends a disconnect request, or only drops the socket.
            throw this.#wasEndedByPlc ? connectionRefusal(this.#device.options) : error;
        }
    }

    close() {
        this.#hasEnded = true;
        this.#wire.close();
    }

    reset() {
        this.#hasEnded = true;
        this.#wire.reset();
    }

    /** Some PLCs take fewer items in a read than their PDU has room for. */
    lowerItemLimit(items) {
        if (items < this.limits.items) {
            this.limits = { ...this.limits, items };
        }
    }

    /** Resolves with the job's reply, as `decodeReply` gives it. `options` are the request queue's. */
    request(job, options) {
        return this.#wire.requests.request(() => {
            const reference = this.#nextReference();
            this.#wire.send(encodeMessage(encodeJob(reference, job), this.#tpduBytes));
            return reference;
        }, options);
    }

    /** The bytes of one item. Rejects if the PLC refuses it. */
    async readItem(item, options) {
        const reply = await this.#requestAccepted(readJob([item]), options);
        const [{ returnCode, offset }] = decodeReadReply(reply, [item]);
        if (returnCode !== ITEM_OK) {
            throw itemRefusal(returnCode, item);
        }
        return reply.data.subarray(offset, offset + item.byteCount);
    }

    async writeItem(location, bytes, options) {
        const returnCode = decodeWriteReply(await this.#requestAccepted(writeJob(location, bytes), options));
        if (returnCode !== ITEM_OK) {
            throw itemRefusal(returnCode, location);
        }
    }

    async #requestAccepted(job, options) {
        const reply = await this.request(job, options);
        if (reply.errorCode !== 0) {
            throw jobRefusal(reply.errorCode);
        }
        return reply;
    }

    async #connectTransport() {
        const send = () => {
            this.#wire.send(encodeConnectionRequest(tsapsOf(this.#device.options)));
            return CONNECTION_REQUEST_ID;
        };
        const confirm = await this.#wire.requests.request(send, { timeoutMs: CONNECT_TIMEOUT_MS });
        this.#tpduBytes = confirm.tpduBytes;
    }

    async #setUpCommunication() {
        const reply = await this.request(setUpJob(PROPOSAL), { timeoutMs: CONNECT_TIMEOUT_MS });
        if (reply.errorCode !== 0) {
            throw connectionRefusal(this.#device.options);
        }
        const granted = decodeSetUpReply(reply);
        this.limits = limitsOf(Math.min(granted.pduBytes, PROPOSAL.pduBytes));
        this.#wire.requests.maxInFlight = Math.min(granted.maxJobs, PROPOSAL.maxJobs);
    }

    #handleFrame(frame) {
        const tpdu = decodeFrame(frame);
        if (tpdu.type === TPDU.data) {
            this.#handleFragment(tpdu);
        } else if (tpdu.type === TPDU.connectionConfirm) {
            this.#wire.requests.answer(CONNECTION_REQUEST_ID, tpdu);
        } else {
            // Class 0 has two more kinds, a disconnect request and an error, and both end the connection.
            throw wireError('connectionLost');
        }
    }

    #handleFragment(fragment) {
        const message = this.#fragments.push(fragment);
        const reply = message && decodeReply(message);
        if (reply) {
            this.#wire.requests.answer(reply.reference, reply);
        }
    }
}
