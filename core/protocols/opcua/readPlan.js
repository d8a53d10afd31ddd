import { parseAddress } from './address.js';
import { encodeReadItem, read } from './codec.js';
import { VARIANT_OF } from './dataValue.js';

// A write waits behind the request that the server is working on, so none is made as large as it could be.
const MOST_NODES_PER_READ = 1000;
// maxAge, timestampsToReturn and the number of nodes.
const READ_FIELDS_BYTES = 16;

/** The tag's node id on a server with these namespace URIs, or null if its namespace is not among them. */
export function nodeIdOf(tag, namespaces) {
    const location = parseAddress(tag);
    if (typeof location.namespace === 'number') {
        return location;
    }
    const namespace = namespaces.indexOf(location.namespace);
    return namespace === -1 ? null : { ...location, namespace };
}

function batchOf(items) {
    return { items, call: read(items) };
}

export function halvesOf({ items }) {
    const middle = Math.ceil(items.length / 2);
    return [batchOf(items.slice(0, middle)), batchOf(items.slice(middle))];
}

/**
 * Packs the tags into the fewest Read calls within the limits. Each item of a batch has the `index` of its tag.
 * `unresolved` lists the indexes of the tags whose namespace the server does not have.
 */
export function planReads(tags, { namespaces, maxNodes, maxBodyBytes }) {
    const nodesPerRead = Math.min(maxNodes, MOST_NODES_PER_READ);
    const groups = [];
    const unresolved = [];
    let group = null;
    tags.forEach((tag, index) => {
        const nodeId = nodeIdOf(tag, namespaces);
        if (!nodeId) {
            unresolved.push(index);
            return;
        }
        const bytes = encodeReadItem(nodeId);
        if (!group || group.items.length >= nodesPerRead || group.bodyBytes + bytes.length > maxBodyBytes) {
            group = { items: [], bodyBytes: READ_FIELDS_BYTES };
            groups.push(group);
        }
        group.items.push({ index, bytes, dataType: tag.dataType, variant: VARIANT_OF[tag.dataType] });
        group.bodyBytes += bytes.length;
    });
    return { batches: groups.map(({ items }) => batchOf(items)), unresolved };
}
