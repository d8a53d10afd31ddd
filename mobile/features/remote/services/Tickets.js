import { remoteError } from '@lineside/core/remote/errors.js';
import { secureRecord } from '../../../services/secureRecord';

const RENEW_AFTER_MS = 60 * 60 * 1000;

function fingerprintsOf({ connections }) {
    return [...new Set(connections.map(({ certFingerprint }) => certFingerprint).filter(Boolean))];
}

/** The session's ticket for each saved gateway, kept in the secure store so that the LAN works without the server. */
export class Tickets {
    #secureStore;
    #clock;
    #api;
    #account;
    #connections;
    #knownToHaveExpired = new Set();

    constructor({ services, api, account, connections }) {
        this.#secureStore = services.secureStore;
        this.#clock = services.platform.clock;
        this.#api = api;
        this.#account = account;
        this.#connections = connections.store;
        account.onSessionChange(() => this.#drop(this.#savedGateways));
        connections.store.subscribe((_now, before) =>
            this.#drop(fingerprintsOf(before).filter((fingerprint) => !this.#savedGateways.includes(fingerprint))),
        );
    }

    /** The stored ticket at once, if it is good. With `renew`, the gateway has refused that one. */
    async get(fingerprint, { renew }) {
        const stored = await this.#load(fingerprint);
        if (stored && this.#ageOf(stored) >= stored.expiresInMs) {
            return this.#replaceExpired(fingerprint, stored, renew);
        }
        return stored && !renew ? stored.ticket : this.#fetch(fingerprint);
    }

    /** Renews those that are an hour old. Never rejects: the old ticket serves until the next round. */
    renewDue() {
        const renewIfDue = async (fingerprint) => {
            const stored = await this.#load(fingerprint);
            if (!stored || this.#ageOf(stored) >= RENEW_AFTER_MS) {
                await this.#fetch(fingerprint);
            }
        };
        return Promise.allSettled(this.#savedGateways.map(renewIfDue));
    }

    get #savedGateways() {
        return fingerprintsOf(this.#connections.getState());
    }

    /** The phone's date may have jumped, so with the server away the gateway has the last word. */
    async #replaceExpired(fingerprint, { ticket }, wasRefused) {
        if (wasRefused) {
            this.#knownToHaveExpired.add(ticket);
        }
        try {
            return await this.#fetch(fingerprint);
        } catch (error) {
            if (error.needsPerson) {
                throw error;
            }
            if (this.#knownToHaveExpired.has(ticket)) {
                throw remoteError('ticketExpired');
            }
            return ticket;
        }
    }

    #fetch(fingerprint) {
        return this.#account.withSession(async (session) => {
            const { ticket, expiresInMs } = await this.#api.ticket(session, fingerprint).catch(async (error) => {
                if (error.code === 'notAMember') {
                    await this.#drop([fingerprint]);
                }
                throw error;
            });
            if (session === this.#account.session && this.#savedGateways.includes(fingerprint)) {
                const stored = { ticket, expiresInMs, sessionId: session.id, receivedAt: this.#clock.wallNow() };
                // A ticket that cannot be kept still opens the gateway now.
                await Promise.allSettled([this.#recordOf(fingerprint).save(stored)]);
            }
            return ticket;
        });
    }

    async #load(fingerprint) {
        const stored = await this.#recordOf(fingerprint).load();
        return stored && stored.sessionId === this.#account.session?.id ? stored : null;
    }

    /** One that is left behind does no harm, since only its own session loads it. */
    #drop(fingerprints) {
        return Promise.allSettled(fingerprints.map((fingerprint) => this.#recordOf(fingerprint).remove()));
    }

    /** A date that was set back must not make a ticket look young for longer. */
    #ageOf({ receivedAt }) {
        return Math.abs(this.#clock.wallNow() - receivedAt);
    }

    #recordOf(fingerprint) {
        return secureRecord(this.#secureStore, `ticket.${fingerprint}`);
    }
}
