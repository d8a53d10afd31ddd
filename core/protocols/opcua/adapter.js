import { opcuaError } from './errors.js';
import { Nodes } from './nodes.js';
import { readState, RUNNING } from './serverNodes.js';
import { Session } from './session.js';

/** OPC UA over its binary TCP protocol. createAdapter.js states the contract. */
export class OpcuaAdapter {
    #sessionOptions;
    #loadCredentials;
    #session = null;
    #nodes = null;

    constructor({ loadCredentials, ...sessionOptions }) {
        this.#sessionOptions = sessionOptions;
        this.#loadCredentials = loadCredentials;
        this.#startAfresh();
    }

    async connect() {
        this.reset();
        this.#startAfresh();
        const session = this.#session;
        const nodes = this.#nodes;
        await session.open(this.#loadCredentials);
        try {
            await nodes.learnServer();
        } catch (error) {
            await session.close();
            throw error;
        }
    }

    read(tags, { urgent = false } = {}) {
        return this.#nodes.read(tags, { urgent });
    }

    write(tag, raw, { deadline }) {
        return this.#nodes.write(tag, raw, { deadline });
    }

    async check() {
        if ((await readState(this.#session)) !== RUNNING) {
            throw opcuaError('opcuaServerNotRunning');
        }
    }

    close() {
        return this.#session.close();
    }

    reset() {
        this.#session.reset();
    }

    #startAfresh() {
        this.#session = new Session({ ...this.#sessionOptions, earlier: this.#session });
        this.#nodes = new Nodes(this.#session);
    }
}
