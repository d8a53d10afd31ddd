import { once } from 'node:events';
import { WRITE_DEADLINE_MS } from '@lineside/core/link/timing.js';
import { SOCKET_PATH } from '@lineside/core/remote/messages.js';
import { WebSocket } from 'ws';
import { eventually } from '../eventually.js';

/** A bare `ws` client of the gateway. It sends what it is told to, so it shows what the gateway alone refuses. */
export class RawPhone {
    #lastId = 0;
    #newestArrivedAt = 0;
    received = [];

    /** Rejects with the HTTP status in its message if the gateway does not let it in. */
    static async open({ port, ticket, path = SOCKET_PATH, ...tlsOptions }) {
        const headers = ticket ? { Authorization: `Bearer ${ticket}` } : {};
        const options = { headers, rejectUnauthorized: false, ...tlsOptions };
        const phone = new RawPhone(new WebSocket(`wss://127.0.0.1:${port}${path}`, options));
        await once(phone.socket, 'message');
        return phone;
    }

    constructor(socket) {
        this.socket = socket;
        this.closeCode = new Promise((resolve) => socket.on('close', resolve));
        socket.on('error', () => socket.terminate());
        socket.on('message', (data) => {
            this.#newestArrivedAt = performance.now();
            this.received.push(JSON.parse(data));
        });
    }

    get hello() {
        return this.all('hello').at(-1);
    }

    get gatewayNow() {
        return this.received.at(-1).now + performance.now() - this.#newestArrivedAt;
    }

    all(type) {
        return this.received.filter((message) => message.type === type);
    }

    send(message) {
        this.socket.send(JSON.stringify(message));
    }

    /** The first message from now on that is wanted. */
    next(isWanted) {
        const start = this.received.length;
        return eventually(
            () =>
                this.received.slice(start).find(isWanted) ??
                Promise.reject(new Error(`No message came for ${isWanted}`)),
        );
    }

    nextPoll() {
        return this.next((message) => message.polledDeviceId);
    }

    request(message) {
        const id = ++this.#lastId;
        this.send({ id, ...message });
        return this.next((reply) => reply.id === id);
    }

    ping(fields) {
        this.send({ type: 'ping', sentAt: 0, seen: this.gatewayNow, sinceSeenMs: 0, holding: [], ...fields });
    }

    /** Resolves once a poll has brought the first of these tags. */
    subscribe(tags) {
        this.send({ type: 'subscribe', checksum: this.hello.project.checksum, tags });
        return this.next((message) => message.polledDeviceId && message.values.some(([tagId]) => tagId === tags[0]));
    }

    write(fields) {
        const deadline = this.gatewayNow + WRITE_DEADLINE_MS;
        return this.request({ type: 'write', checksum: this.hello.project.checksum, deadline, ...fields });
    }

    acknowledge(alarmIds, fields) {
        return this.request({ type: 'ack', deadline: this.gatewayNow + WRITE_DEADLINE_MS, alarmIds, ...fields });
    }
}
