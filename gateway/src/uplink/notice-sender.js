/** Empties the outbox over one uplink socket, a message at a time. A notice leaves the outbox only with its receipt. */
export class NoticeSender {
    #outbox;
    #socket;
    #awaitsReceipt = false;

    constructor(outbox, socket) {
        this.#outbox = outbox;
        this.#socket = socket;
    }

    async sendOldest() {
        const notices = this.#awaitsReceipt ? [] : await this.#outbox.oldest();
        // Another call may have sent them while this one read.
        if (notices.length > 0 && !this.#awaitsReceipt) {
            this.#awaitsReceipt = true;
            this.#socket.send({ type: 'notices', notices });
        }
    }

    async takeReceipt({ number }) {
        await this.#outbox.removeThrough(number);
        this.#awaitsReceipt = false;
        await this.sendOldest();
    }
}
