import { badReply } from '../shared/errors.js';
import { countRequestIds } from '../shared/requestIds.js';
import { REQUEST_TIMEOUT_MS } from '../shared/RequestQueue.js';
import { Wire } from '../shared/Wire.js';
import { exceptionOf } from './codec.js';
import { errorOfException } from './exceptions.js';
import { decodeFrame, encodeFrame, frameLength } from './framing.js';
import { DIRECT_UNIT_ID } from './options.js';

// A device that is reached directly need not repeat these in its reply.
const UNIT_IDS_WITHOUT_MEANING = [0, DIRECT_UNIT_ID];

/** `{ pdu }` for a normal reply and `{ error }` for an exception. Throws if the frame does not answer the request. */
function replyOf(frame, unitId, request) {
    if (frame.unitId !== unitId && !UNIT_IDS_WITHOUT_MEANING.includes(unitId)) {
        throw badReply(`unit ${frame.unitId} answered for unit ${unitId}`);
    }
    const exception = exceptionOf(request, frame.pdu);
    if (exception === null) {
        return { pdu: frame.pdu };
    }
    return { error: errorOfException({ exception, functionCode: request[0], unitId }) };
}

/** One socket, shared by every unit behind it. Modbus has no handshake. */
export class Session {
    #device;
    #clock;
    #wire;
    #nextTransactionId = countRequestIds();
    #knockByUnitId = new Map();

    constructor({ device, platform: { network, clock }, onBroken }) {
        this.#device = device;
        this.#clock = clock;
        this.#wire = new Wire({ network, clock, frameLength, onBroken, onFrame: (bytes) => this.#receive(bytes) });
        this.#wire.requests.maxInFlight = device.options.maxInFlight;
    }

    open() {
        return this.#wire.open(this.#device);
    }

    close() {
        this.#wire.close();
    }

    reset() {
        this.#wire.reset();
    }

    /** Resolves with `{ pdu }`, or with `{ error }` for an exception. The options are the request queue's. */
    async request(unitId, request, options) {
        const frame = await this.#wire.requests.request(() => this.#send(unitId, request), options);
        try {
            return replyOf(frame, unitId, request);
        } catch (error) {
            this.#wire.fail(error);
            throw error;
        }
    }

    /**
     * Sends a request that will probably go unanswered. Others wait behind it for `holdMs` at most, and then the
     * promise resolves. `onReply` still gets a reply that comes within the usual timeout.
     */
    async knock(unitId, request, { holdMs, onReply }) {
        const send = () => {
            const transactionId = this.#send(unitId, request);
            const expiresAt = this.#clock.now() + REQUEST_TIMEOUT_MS;
            this.#knockByUnitId.set(unitId, { transactionId, request, expiresAt, onReply });
            return transactionId;
        };
        await Promise.allSettled([this.#wire.requests.request(send, { urgent: true, timeoutMs: holdMs })]);
    }

    #send(unitId, pdu) {
        const transactionId = this.#nextTransactionId();
        this.#wire.send(encodeFrame({ transactionId, unitId, pdu }));
        return transactionId;
    }

    #receive(bytes) {
        const frame = decodeFrame(bytes);
        const knock = this.#knockByUnitId.get(frame.unitId);
        if (knock?.transactionId === frame.transactionId && this.#clock.now() < knock.expiresAt) {
            knock.onReply(replyOf(frame, frame.unitId, knock.request));
        }
        this.#wire.requests.answer(frame.transactionId, frame);
    }
}
