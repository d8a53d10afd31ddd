import { createHash, createPublicKey, generateKeyPair, randomUUID, sign } from 'node:crypto';
import { once } from 'node:events';
import { promisify } from 'node:util';
import { ENROL_PATH, enrolmentProofText, enrolmentReplySchema } from '@lineside/core/remote/server/enrolment.js';
import {
    HEARTBEAT_MS,
    messageFromServerSchema,
    TUNNEL_PATH,
    UPLINK_PATH,
} from '@lineside/core/remote/server/uplink.js';
import { createWebSocketStream, WebSocket } from 'ws';
import { eventually } from '../eventually.js';
import { bodyOf, callApi } from './httpFetch.js';

export async function newGatewayKey() {
    return (await promisify(generateKeyPair)('rsa', { modulusLength: 2048 })).privateKey;
}

function publicKeyOf(key) {
    return createPublicKey(key).export({ format: 'der', type: 'spki' });
}

export function requestEnrolment(serverUrl, { code, key, signingKey = key }) {
    const signature = sign('sha256', Buffer.from(enrolmentProofText(code)), signingKey).toString('base64');
    const body = { code, publicKey: publicKeyOf(key).toString('base64'), signature };
    return callApi(serverUrl + ENROL_PATH, { method: 'POST', body });
}

/** `closed` gives the socket's close code. */
export function dial(url, token) {
    const socket = new WebSocket(url, { headers: { Authorization: `Bearer ${token}` } });
    socket.on('error', () => socket.terminate());
    return { socket, closed: new Promise((resolve) => socket.once('close', resolve)) };
}

/** The gateway's end of the uplink and nothing more, for the tests of what the server alone decides. */
export class StandInGateway {
    #noticeCount = 0;
    received = [];
    dialsTunnels = true;
    isStorageFailing = false;
    isProjectFailing = false;
    serveTunnel = (stream) => stream.pipe(stream);

    static async enrol(serverUrl, code, earlierKey) {
        const key = earlierKey ?? (await newGatewayKey());
        const reply = enrolmentReplySchema.parse(bodyOf(await requestEnrolment(serverUrl, { code, key })));
        const fingerprint = createHash('sha256').update(publicKeyOf(key)).digest('hex');
        return Object.assign(new StandInGateway(), { serverUrl, key, fingerprint, ...reply });
    }

    get state() {
        return this.latest('state');
    }

    /** Throws if there is none, for use in `eventually`. */
    latest(type, isWanted = () => true) {
        const found = this.received.findLast((message) => message.type === type && isWanted(message));
        if (!found) {
            throw new Error(`The server has sent no such ${type}`);
        }
        return found;
    }

    async connect() {
        const { socket, closed } = dial(this.serverUrl + UPLINK_PATH, this.token);
        Object.assign(this, { socket, closed, received: [] });
        socket.on('message', (data) => this.#receive(messageFromServerSchema.parse(JSON.parse(data))));
        await once(socket, 'open');
        const heartbeat = setInterval(() => this.#sendHeartbeat(), HEARTBEAT_MS);
        closed.then(() => clearInterval(heartbeat));
        await this.beat();
    }

    /** Sends a heartbeat and waits for its answer. */
    async beat() {
        const earlier = new Set(this.received);
        this.#sendHeartbeat();
        await eventually(() => this.latest('heartbeat', (message) => !earlier.has(message)));
    }

    async disconnect() {
        this.socket.close();
        await this.closed;
    }

    send(message) {
        this.socket.send(JSON.stringify(message));
    }

    /** Each is a new critical alarm, but for its changes. */
    sendNotices(...changes) {
        const notices = changes.map((change) => ({
            alarmId: randomUUID(),
            severity: 'critical',
            text: 'Pump too hot',
            isAcknowledged: false,
            ...change,
            number: ++this.#noticeCount,
        }));
        this.send({ type: 'notices', notices });
        return notices;
    }

    /** Also waits for the receipt. */
    async report(...changes) {
        const notices = this.sendNotices(...changes);
        await eventually(() => this.latest('receipt', ({ number }) => number === notices.at(-1).number));
        return notices;
    }

    #sendHeartbeat() {
        const { isStorageFailing, isProjectFailing } = this;
        this.send({ type: 'heartbeat', isStorageFailing, isProjectFailing });
    }

    #receive(message) {
        this.received.push(message);
        if (message.type === 'tunnel' && this.dialsTunnels) {
            const stream = createWebSocketStream(dial(this.serverUrl + TUNNEL_PATH, message.token).socket);
            this.serveTunnel(stream.on('error', () => stream.destroy()));
        }
    }
}
