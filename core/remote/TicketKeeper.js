const CHECK_INTERVAL_MS = 60000;
const TICKET_ERRORS = ['ticketRefused', 'ticketExpired', 'accessChanged'];

/** Gets the ticket for each new socket, and hands a renewed one to the open socket, so that renewal leaves no gap. */
export class TicketKeeper {
    #clock;
    #getTicket;
    #ticket = null;
    #mustRenew = false;
    #timer = null;

    constructor({ clock, getTicket }) {
        this.#clock = clock;
        this.#getTicket = getTicket;
    }

    async get() {
        const renew = this.#mustRenew;
        // If the server cannot be reached, the stored ticket gets another try: the fault may have been the gateway's.
        this.#mustRenew = false;
        this.#ticket = await this.#getTicket({ renew });
        return this.#ticket;
    }

    noteFailure(error) {
        this.#mustRenew ||= TICKET_ERRORS.includes(error.code);
    }

    keepFresh(channel) {
        this.#timer = this.#clock.setTimeout(() => this.#handOver(channel), CHECK_INTERVAL_MS);
    }

    stop() {
        this.#clock.clearTimeout(this.#timer);
    }

    async #handOver(channel) {
        const inUse = this.#ticket;
        // Without a new ticket, the one in use serves until the gateway ends it.
        const ticket = await this.get().catch(() => inUse);
        if (channel.isOpen) {
            if (ticket !== inUse) {
                channel.send({ type: 'hello', ticket });
            }
            this.keepFresh(channel);
        }
    }
}
