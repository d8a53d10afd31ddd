import { REQUEST_TIMEOUT_MS } from '../shared/RequestQueue.js';
import { WeakCache } from '../shared/WeakCache.js';
import { write } from './codec.js';
import { errorOfValue, isUsable } from './dataValue.js';
import { opcuaError } from './errors.js';
import { halvesOf, nodeIdOf, planReads } from './readPlan.js';
import { HANDSHAKE_TIMEOUT_MS } from './secureChannel.js';
import { readMaxNodesPerRead, readNamespaces } from './serverNodes.js';

// A PLC looks up each node by name between its scans, so a long list takes it longer than one request may.
const TIMEOUT_MS_PER_NODE = 4;

/** The tags' nodes as one session sees them, with what it has learnt of the server's namespaces and limits. */
export class Nodes {
    #session;
    #namespaces = [];
    #limits = { maxNodes: Infinity, maxBodyBytes: Infinity };
    #plans = new WeakCache((tags) => planReads(tags, { namespaces: this.#namespaces, ...this.#limits }));
    #failures = new Map();

    constructor(session) {
        this.#session = session;
    }

    async learnServer() {
        const session = this.#session;
        const options = { timeoutMs: HANDSHAKE_TIMEOUT_MS };
        const { maxBodyBytes } = session;
        const [namespaces, maxNodes] = await Promise.all([
            readNamespaces(session, options),
            readMaxNodesPerRead(session, options),
        ]);
        this.#limits = { maxNodes, maxBodyBytes };
        this.#useNamespaces(namespaces);
    }

    async read(tags, { urgent }) {
        const timeoutMs = Math.max(REQUEST_TIMEOUT_MS, tags.length * TIMEOUT_MS_PER_NODE);
        const options = { urgent, timeoutMs: Math.min(timeoutMs, HANDSHAKE_TIMEOUT_MS) };
        if (this.#plans.get(tags).unresolved.length > 0) {
            await this.#lookForNewNamespaces(options);
        }
        const { batches, unresolved } = this.#plans.get(tags);
        const results = new Array(tags.length);
        if (unresolved.length > 0) {
            const failure = { error: opcuaError('opcuaNamespaceUnknown') };
            unresolved.forEach((index) => (results[index] = failure));
        }
        await this.#readBatches(batches, results, options);
        return results;
    }

    async write(tag, raw, { deadline }) {
        const nodeId = nodeIdOf(tag, this.#namespaces);
        if (!nodeId) {
            throw opcuaError('opcuaNamespaceUnknown');
        }
        await this.#session.request(write(nodeId, tag.dataType, raw), { deadline });
    }

    #useNamespaces(namespaces) {
        this.#namespaces = namespaces;
        this.#plans.clear();
    }

    // While a session lasts, a server may add namespaces but not move them.
    async #lookForNewNamespaces(options) {
        const namespaces = await readNamespaces(this.#session, options);
        if (namespaces.length > this.#namespaces.length) {
            this.#useNamespaces(namespaces);
        }
    }

    #readBatches(batches, results, options) {
        return Promise.all(batches.map((batch) => this.#readBatch(batch, results, options)));
    }

    /** A batch that is over a limit which the server did not announce is read in halves, now and from now on. */
    async #readBatch(batch, results, options) {
        if (batch.halves) {
            await this.#readBatches(batch.halves, results, options);
            return;
        }
        try {
            this.#store(batch.items, await this.#session.request(batch.call, options), results);
        } catch (error) {
            if (error.code !== 'opcuaTooLarge') {
                throw error;
            }
            if (batch.items.length === 1) {
                results[batch.items[0].index] = { error };
                return;
            }
            batch.halves = halvesOf(batch);
            await this.#readBatches(batch.halves, results, options);
        }
    }

    #store(items, values, results) {
        for (let at = 0; at < items.length; at++) {
            const { index, dataType } = items[at];
            const value = values[at];
            results[index] = isUsable(value) ? { raw: value.raw } : this.#failureOf(value, dataType);
        }
    }

    // An Error is slow to make, and a stopped PLC makes every tag bad at every poll.
    #failureOf(value, dataType) {
        const key = `${value.status >>> 16} ${value.variant} ${dataType}`;
        if (!this.#failures.has(key)) {
            this.#failures.set(key, { error: errorOfValue(value, dataType) });
        }
        return this.#failures.get(key);
    }
}
