import { EventEmitter } from 'eventemitter3';
import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';
import { createStore } from 'zustand';

function withTagValues(tagValues, changed) {
    const next = new Map(tagValues);
    changed.forEach((tagValue) => next.set(tagValue.tagId, tagValue));
    return next;
}

/**
 * Keeps links running while the app is in the foreground, and mirrors them into zustand for the screens.
 *
 * `store` holds `{ link, status, values }` by connection id. `values` is a store of its own, with a Map of tag
 * values, so that a poll wakes nothing but the elements that show them.
 *
 * Events, from every link: `status` (status, connectionId) and `alarms` (the stored events, connectionId).
 * `forgotten` (connectionId) comes once a connection is deleted.
 */
export class LinkManager extends EventEmitter {
    store = createStore(() => ({}));
    #settings;
    #createLink;
    #running = new Map();
    #neverStarted = new WeakSet();
    #isInBackground = AppState.currentState === 'background';
    #subscriptions;

    constructor({ settings, createLink }) {
        super();
        this.#settings = settings.store;
        this.#createLink = createLink;
        this.#subscriptions = [
            AppState.addEventListener('change', (appState) => this.#handleAppState(appState)),
            // Only a hint: plant Wi-Fi reports no internet, so what the event says is of no use.
            addNetworkStateListener(() => this.#running.forEach((link) => link.retryNow())),
            { remove: settings.store.subscribe((now, before) => this.#handleSettings(now, before)) },
        ];
    }

    /** Links a connection. An earlier link of the same connection must have been closed. */
    open(connection, project) {
        const { id } = connection;
        const link = this.#createLink({ connection, project, pollMs: this.#settings.getState().pollMs });
        const values = createStore(() => new Map());
        const publish = () => this.store.setState({ [id]: { link, status: link.status, values } });
        link.on('values', (changed) => values.setState((tagValues) => withTagValues(tagValues, changed), true));
        link.on('alarms', (events) => this.emit('alarms', events, id));
        link.on('status', (status) => {
            publish();
            this.emit('status', status, id);
        });
        this.#running.set(id, link);
        publish();
        if (this.#isInBackground) {
            this.#neverStarted.add(link);
        } else {
            link.start();
        }
    }

    /** Stops a link for good. Screens show it as offline until it is replaced or forgotten. */
    async close(connectionId) {
        const link = this.#running.get(connectionId);
        this.#running.delete(connectionId);
        await link?.stop();
        link?.removeAllListeners();
    }

    forget(connectionId) {
        this.store.setState(({ [connectionId]: forgotten, ...others }) => others, true);
        this.emit('forgotten', connectionId);
    }

    /** Connects afresh a link that is offline, or that waits for a person. */
    reconnect(connectionId) {
        if (!this.#isInBackground) {
            this.#running.get(connectionId)?.start();
        }
    }

    /** Frees the link's socket for the length of `work`. */
    async whileStopped(connectionId, work) {
        await this.#running.get(connectionId)?.stop();
        try {
            return await work();
        } finally {
            this.reconnect(connectionId);
        }
    }

    /** Lets go of every held button. */
    releaseAll() {
        return Promise.all([...this.#running.values()].map((link) => link.releaseAll()));
    }

    async stop() {
        this.#subscriptions.forEach((subscription) => subscription.remove());
        await Promise.all([...this.#running.keys()].map((connectionId) => this.close(connectionId)));
    }

    #handleAppState(appState) {
        if (appState === 'inactive') {
            this.releaseAll();
        } else if (appState === 'background') {
            this.#isInBackground = true;
            this.#running.forEach((link) => link.stop());
        } else if (appState === 'active' && this.#isInBackground) {
            this.#isInBackground = false;
            this.#running.forEach((link) => this.#wake(link));
        }
    }

    #wake(link) {
        if (this.#neverStarted.has(link) || this.#settings.getState().autoReconnect) {
            this.#neverStarted.delete(link);
            link.start();
        }
    }

    #handleSettings({ pollMs }, before) {
        if (pollMs !== before.pollMs) {
            this.#running.forEach((link) => link.setPollMs(pollMs));
        }
    }
}
