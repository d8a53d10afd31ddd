import { standardNode } from './binary.js';
import { encodeReadItem, read } from './codec.js';
import { isUsable, STRING_LIST, VARIANT_OF } from './dataValue.js';

// What a server says of itself: the Server object of OPC 10000-5. Small servers leave some of it out.
const NAMESPACE_ARRAY = 2255;
const STATE = 2259;
const MAX_NODES_PER_READ = 11705;

export const RUNNING = 0;

async function readServerNode(session, identifier, variant, options) {
    const [value] = await session.request(
        read([{ bytes: encodeReadItem(standardNode(identifier)), variant }]),
        options,
    );
    return isUsable(value) ? value.raw : null;
}

/** The namespace URIs, by index. */
export async function readNamespaces(session, options) {
    return (await readServerNode(session, NAMESPACE_ARRAY, STRING_LIST, options)) ?? [];
}

export async function readState(session, options) {
    return (await readServerNode(session, STATE, VARIANT_OF.int32, options)) ?? RUNNING;
}

/** The server writes 0 for no limit. */
export async function readMaxNodesPerRead(session, options) {
    return (await readServerNode(session, MAX_NODES_PER_READ, VARIANT_OF.uint32, options)) || Infinity;
}
