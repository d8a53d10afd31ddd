import { linkError } from '@lineside/core/link/errors.js';
import { createStore } from 'zustand';
import { createQueue } from '../../../utils/createQueue';
import { hashSecret, matchesSecret, newRecoveryCode } from './secrets';

const STORAGE_KEY = 'kiosk';
const MAX_TRIES = 5;
const BLOCKED_MS = 60000;
const ROUTES_OPEN_WHILE_LOCKED = ['runner', 'alarm-list', 'alarm'];

/**
 * The kiosk lock. With a PIN set, opening a Runner locks the app to that connection until the PIN is entered.
 *
 * `store` holds `{ hasPin, lockedTo, triesLeft, blockedUntil }`. `lockedTo` is a connection's id, or null.
 * `blockedUntil` is on the monotonic clock, which setting the date does not move. A restart begins the minute again.
 */
export class Kiosk {
    store = createStore(() => ({ hasPin: false, lockedTo: null, triesLeft: MAX_TRIES, blockedUntil: null }));
    #secureStore;
    #clock;
    #crypto;
    /** `{ pin, recoveryCode, triesLeft }` as stored, or null without a PIN. */
    #record = null;
    #blockTimer = null;
    #enqueue = createQueue();

    constructor({ secureStore, platform }) {
        this.#secureStore = secureStore;
        this.#clock = platform.clock;
        this.#crypto = platform.crypto;
    }

    async load() {
        this.#show(JSON.parse(await this.#secureStore.get(STORAGE_KEY)));
        this.#blockIfOutOfTries();
    }

    /** Whether the app may go to this path now. While locked, only that connection's Runner and alarms are open. */
    allows(path) {
        const { lockedTo } = this.store.getState();
        const [, route, connectionId] = path.split(/[/?]/);
        return lockedTo === null || (ROUTES_OPEN_WHILE_LOCKED.includes(route) && connectionId === lockedTo);
    }

    /** Does nothing without a PIN, and never moves a lock to another connection. */
    lockTo(connectionId) {
        const { hasPin, lockedTo } = this.store.getState();
        if (hasPin && lockedTo === null) {
            this.store.setState({ lockedTo: connectionId });
        }
    }

    /** Resolves with whether this is the PIN. It uses up a try if not. */
    checkPin(pin) {
        return this.#check('pin', pin);
    }

    async unlock(pin) {
        const isRight = await this.checkPin(pin);
        if (isRight) {
            this.store.setState({ lockedTo: null });
        }
        return isRight;
    }

    /** The right code removes the PIN, and itself with it. */
    async recover(code) {
        const isRight = await this.#check('recoveryCode', code);
        if (isRight) {
            await this.removePin();
        }
        return isRight;
    }

    /** Resolves with the new recovery code, which cannot be read again. */
    setPin(pin) {
        return this.#enqueue(async () => {
            const code = newRecoveryCode(this.#crypto);
            await this.#save({
                pin: await hashSecret(pin, this.#crypto),
                recoveryCode: await hashSecret(code, this.#crypto),
                triesLeft: MAX_TRIES,
            });
            return code;
        });
    }

    removePin() {
        return this.#enqueue(async () => {
            await this.#save(null);
            this.store.setState({ lockedTo: null });
        });
    }

    stop() {
        return this.#enqueue(() => this.#clock.clearTimeout(this.#blockTimer));
    }

    #check(secretName, digits) {
        return this.#enqueue(async () => {
            if (this.#record.triesLeft === 0) {
                return false;
            }
            // Counted first, so that ending the app during the check gains no try.
            await this.#save({ ...this.#record, triesLeft: this.#record.triesLeft - 1 });
            try {
                const isRight = await matchesSecret(digits, this.#record[secretName], this.#crypto);
                if (isRight) {
                    await this.#save({ ...this.#record, triesLeft: MAX_TRIES });
                }
                return isRight;
            } finally {
                this.#blockIfOutOfTries();
            }
        });
    }

    #blockIfOutOfTries() {
        if (this.#record?.triesLeft === 0) {
            this.store.setState({ blockedUntil: this.#clock.now() + BLOCKED_MS });
            this.#blockTimer = this.#clock.setTimeout(() => this.#unblock(), BLOCKED_MS);
        }
    }

    #unblock() {
        this.#show({ ...this.#record, triesLeft: MAX_TRIES });
        this.store.setState({ blockedUntil: null });
        // Nobody is told if this fails: the next launch would only wait another minute.
        this.#enqueue(() => this.#save(this.#record));
    }

    async #save(record) {
        try {
            await this.#secureStore.set(STORAGE_KEY, JSON.stringify(record));
        } catch (cause) {
            throw Object.assign(linkError('storageFailed'), { cause });
        }
        this.#show(record);
    }

    #show(record) {
        this.#record = record;
        this.store.setState({ hasPin: record !== null, triesLeft: record?.triesLeft ?? MAX_TRIES });
    }
}
