import { createStore } from 'zustand';
import { loadConnections } from '../../../services/database/connectionRows';
import { createPlantStore } from '../../../services/database/plantStore';
import { withChanges } from '../utils/alarmLists';

/**
 * The stored alarm events, for the screens. `store` holds each connection's by its id, the newest first.
 *
 * Here an event has its `connectionId`, and lacks its `leadUp`, which is most of its size.
 */
export class AlarmLog {
    store = createStore(() => ({}));
    #database;

    constructor({ database, links }) {
        this.#database = database;
        links.on('alarms', (events, connectionId) => this.#take(events, connectionId));
        links.on('forgotten', (connectionId) =>
            this.store.setState(({ [connectionId]: forgotten, ...others }) => others, true),
        );
    }

    async load() {
        for (const { id } of await loadConnections(this.#database)) {
            this.#take(await createPlantStore(this.#database, id).loadAlarms(), id);
        }
    }

    loadLeadUp(connectionId, eventId) {
        return createPlantStore(this.#database, connectionId).loadLeadUp(eventId);
    }

    #take(events, connectionId) {
        const changed = events.map(({ leadUp, ...event }) => ({ ...event, connectionId }));
        this.store.setState((histories) => ({ [connectionId]: withChanges(histories[connectionId] ?? [], changed) }));
    }
}
