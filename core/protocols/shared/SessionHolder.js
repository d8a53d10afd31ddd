import { wireError } from './errors.js';

/** An adapter's one session, which has `open()`, `close()` and `reset()`. It is handed out only once it has opened. */
export class SessionHolder {
    #session = null;
    #isOpen = false;

    /** Ends the session before it. */
    async open(session) {
        this.reset();
        this.#session = session;
        await session.open();
        if (session !== this.#session) {
            throw wireError('connectionLost');
        }
        this.#isOpen = true;
    }

    forRead() {
        return this.#openSessionOr('connectionLost');
    }

    forWrite() {
        return this.#openSessionOr('writeNotSent');
    }

    close() {
        this.#take()?.close();
    }

    reset() {
        this.#take()?.reset();
    }

    #openSessionOr(errorCode) {
        if (!this.#isOpen) {
            throw wireError(errorCode);
        }
        return this.#session;
    }

    #take() {
        const session = this.#session;
        this.#session = null;
        this.#isOpen = false;
        return session;
    }
}
