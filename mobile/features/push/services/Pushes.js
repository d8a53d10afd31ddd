import { remoteError } from '@lineside/core/remote/errors.js';
import { createStore } from 'zustand';
import { createQueue } from '../../../utils/createQueue';
import { withDeadline } from '../../../utils/withDeadline';

// Without a network, iOS neither gives a token nor fails.
const DEVICE_TOKEN_TIMEOUT_MS = 15000;

function wantingPush({ connections }) {
    return connections.filter(({ pushEnabled }) => pushEnabled);
}

function wishesOf(state) {
    return wantingPush(state)
        .map(({ id, certFingerprint }) => `${id} ${certFingerprint}`)
        .join();
}

/**
 * Brings the PushService's registrations into line with the connections' switches. `store` holds:
 *
 * - `outcomes`: by connection id, `{ error }` of its last registration, or of an unregistration that is still owed
 * - `tapped`: `{ alarmId, connectionId }` of a push that has not been opened yet, or null
 *
 * A connection is noted in the database before it is registered, and struck out once it is unregistered. So an
 * unregistration stays owed across launches, also for a connection that has been deleted.
 */
export class Pushes {
    store = createStore(() => ({ outcomes: {}, tapped: null }));
    #services;
    #pushService;
    #database;
    #connections;
    #settings;
    #deviceToken = null;
    #enqueue = createQueue();

    constructor({ services, pushService, database, connections, settings }) {
        this.#services = services;
        this.#pushService = pushService;
        this.#database = database;
        this.#connections = connections;
        this.#settings = settings;
    }

    /** Returns the function that stops it. */
    start() {
        const unsubscribes = [
            this.#connections.store.subscribe((now, before) => wishesOf(now) !== wishesOf(before) && this.sync()),
            this.#settings.store.subscribe((now, before) => now.language !== before.language && this.sync()),
            this.#services.notifications.onTokenChange((deviceToken) => this.#handleToken(deviceToken)),
            this.#pushService.onNotification((alarmId, connectionId) =>
                this.store.setState({ tapped: { alarmId, connectionId } }),
            ),
        ];
        return () => unsubscribes.forEach((unsubscribe) => unsubscribe());
    }

    /** Resolves once the wish is stored. Its outcome follows in `store`. */
    async setEnabled(connectionId, pushEnabled) {
        this.#show(connectionId, undefined);
        await this.#connections.amend(connectionId, { pushEnabled });
    }

    /** Never rejects: what fails shows in `outcomes`, and is tried again by the next call. */
    sync() {
        return Promise.allSettled([this.#enqueue(() => this.#syncNow())]);
    }

    sendTest(connectionId) {
        return this.#pushService.sendTest(connectionId);
    }

    forgetTap() {
        this.store.setState({ tapped: null });
    }

    async #syncNow() {
        const noted = await this.#database.all('SELECT connectionId AS id FROM pushRegistrations');
        const wanted = wantingPush(this.#connections.store.getState());
        const unwanted = noted.filter((row) => !wanted.some(({ id }) => id === row.id));
        await Promise.all([
            ...wanted.map(({ id }) => this.#register(id).catch((error) => this.#show(id, { error }))),
            ...unwanted.map(({ id }) => this.#unregister(id).catch((error) => this.#show(id, { error }))),
        ]);
    }

    async #register(connectionId) {
        await this.#database.run('INSERT OR IGNORE INTO pushRegistrations VALUES (?)', [connectionId]);
        this.#deviceToken ??= await this.#askForDeviceToken();
        await this.#pushService.register(connectionId, this.#deviceToken);
        this.#show(connectionId, { error: null });
    }

    async #unregister(connectionId) {
        await this.#pushService.unregister(connectionId);
        await this.#database.run('DELETE FROM pushRegistrations WHERE connectionId = ?', [connectionId]);
        this.#show(connectionId, undefined);
    }

    async #askForDeviceToken() {
        const { notifications, platform } = this.#services;
        const lateError = remoteError('noDeviceToken');
        try {
            const deadline = { clock: platform.clock, timeoutMs: DEVICE_TOKEN_TIMEOUT_MS, lateError };
            return await withDeadline(deadline, () => notifications.deviceToken());
        } catch {
            throw remoteError('noDeviceToken');
        }
    }

    /** Asking for the token reports it here too, so an unchanged one must start nothing. */
    #handleToken(deviceToken) {
        if (deviceToken.token !== this.#deviceToken?.token) {
            this.#deviceToken = deviceToken;
            this.sync();
        }
    }

    #show(connectionId, outcome) {
        this.store.setState(({ outcomes }) => ({ outcomes: { ...outcomes, [connectionId]: outcome } }));
    }
}
