import { linkError } from '@lineside/core/link/errors.js';
import { createStore } from 'zustand';
import {
    deleteConnection,
    loadConnections,
    loadProjects,
    newConnection,
    saveConnection,
    saveProject,
} from '../../../services/database/connectionRows';
import { createQueue } from '../../../utils/createQueue';

/**
 * The saved connections and their projects. `store` holds `{ connections, projects }`: a list, and an object by
 * connection id. A connection that has a project has a link.
 *
 * Changes run one at a time, and each is stored before it is shown. One that cannot be stored rejects with
 * `storageFailed`, and leaves the old connection, project and link as they were.
 */
export class Connections {
    store = createStore(() => ({ connections: [], projects: {} }));
    #database;
    #links;
    #clock;
    #cleanUps = [];
    #enqueue = createQueue();

    constructor({ database, links, clock }) {
        this.#database = database;
        this.#links = links;
        this.#clock = clock;
        links.on('status', (status, connectionId) => this.#recordStatus(connectionId, status));
    }

    /** Reads what is stored, and links every connection that has a project. */
    async load() {
        const connections = await loadConnections(this.#database);
        const projects = await loadProjects(this.#database);
        this.store.setState({ connections, projects });
        connections.forEach(({ id }) => this.#link(id));
    }

    get(connectionId) {
        return this.store.getState().connections.find(({ id }) => id === connectionId) ?? null;
    }

    /** `cleanUp(connection)` removes what a feature keeps outside the database. If it rejects, nothing is deleted. */
    beforeDelete(cleanUp) {
        this.#cleanUps.push(cleanUp);
    }

    add(fields) {
        return this.#change(async () => {
            const connection = newConnection({ ...fields, createdAt: this.#clock.wallNow() });
            await saveConnection(this.#database, connection);
            this.store.setState(({ connections }) => ({ connections: [...connections, connection] }));
        });
    }

    /** Changes the way in. The old link has stopped before the new one starts, so the device never sees two. */
    edit(connectionId, changes) {
        return this.#change(async () => {
            await saveConnection(this.#database, { ...this.get(connectionId), ...changes });
            await this.#links.close(connectionId);
            this.#show(connectionId, changes);
            this.#link(connectionId);
        });
    }

    /** Changes fields that the link does not use, such as `pushEnabled`, and leaves it running. */
    amend(connectionId, changes) {
        return this.#change(() => this.#saveAndShow(connectionId, changes));
    }

    installProject(connectionId, project) {
        return this.#change(async () => {
            const installed = { ...project, installedAt: this.#clock.wallNow() };
            await saveProject(this.#database, connectionId, installed);
            await this.#links.close(connectionId);
            this.store.setState(({ projects }) => ({ projects: { ...projects, [connectionId]: installed } }));
            this.#show(connectionId, { projectId: project.id });
            this.#link(connectionId);
        });
    }

    delete(connectionId) {
        return this.#change(async () => {
            // The link goes first, since it releases its buttons and stores its last alarms as it stops.
            await this.#links.close(connectionId);
            try {
                for (const cleanUp of this.#cleanUps) {
                    await cleanUp(this.get(connectionId));
                }
                await deleteConnection(this.#database, connectionId);
            } catch (error) {
                this.#link(connectionId);
                throw error;
            }
            this.#links.forget(connectionId);
            this.store.setState(({ connections, projects: { [connectionId]: deleted, ...projects } }) => ({
                connections: connections.filter(({ id }) => id !== connectionId),
                projects,
            }));
        });
    }

    /** Stops every link, once the changes under way are done. */
    async stop() {
        await this.#enqueue(() => this.#links.stop());
        // Going offline queued a status for each.
        await this.#enqueue(() => null);
    }

    #change(work) {
        return this.#enqueue(work).catch((cause) => {
            throw Object.assign(linkError('storageFailed'), { cause });
        });
    }

    #link(connectionId) {
        const project = this.store.getState().projects[connectionId];
        if (project) {
            this.#links.open(this.get(connectionId), project);
        }
    }

    #show(connectionId, changes) {
        this.store.setState(({ connections }) => ({
            connections: connections.map((each) => (each.id === connectionId ? { ...each, ...changes } : each)),
        }));
    }

    async #saveAndShow(connectionId, changes) {
        await saveConnection(this.#database, { ...this.get(connectionId), ...changes });
        this.#show(connectionId, changes);
    }

    /** Keeps the last state and error code. Screens show the live status, so nobody is told if this fails. */
    #recordStatus(connectionId, { state, error }) {
        this.#enqueue(async () => {
            const connection = this.get(connectionId);
            const lastError = state === 'online' ? null : (error?.code ?? connection?.lastError);
            if (connection && (connection.status !== state || connection.lastError !== lastError)) {
                await this.#saveAndShow(connectionId, { status: state, lastError });
            }
        });
    }
}
