import { badReply } from '../shared/errors.js';
import { standardNode, UaReader, UaWriter } from './binary.js';
import { readDataValue, writeDataValue } from './dataValue.js';
import { isGood, requestError, writeError } from './statusCodes.js';

// Each function named for a service of OPC 10000-4 returns a call: `{ requestType, responseType, body, decode }`.
// The types are the ids of the binary encodings, `body` is what follows the request's header, and `decode(reader)`
// reads what follows the response's. A call can be sent any number of times.

const SERVICE_FAULT = 397;
const VALUE_ATTRIBUTE = 13;
const NO_TIMESTAMPS = 3;

export const NO_SESSION = new UaWriter().nodeId(standardNode(0)).toBytes();

export function encodeRequestHeader(call, { sessionToken, wallNow, handle, timeoutMs }) {
    return new UaWriter()
        .nodeId(standardNode(call.requestType))
        .bytes(sessionToken)
        .dateTime(wallNow)
        .uint32(handle)
        .uint32(0) // returnDiagnostics
        .string(null) // auditEntryId
        .uint32(Math.max(1, timeoutMs)) // 0 would mean no limit
        .emptyExtensionObject()
        .toBytes();
}

/** Gives what the call decodes, or throws why the server refused it. */
export function decodeResponse(call, bytes) {
    const reader = new UaReader(bytes);
    const type = reader.nodeId();
    if (type !== call.responseType && type !== SERVICE_FAULT) {
        throw badReply('the response is for another service');
    }
    reader.skip(8); // timestamp
    reader.uint32(); // requestHandle
    const status = reader.uint32();
    if (!isGood(status)) {
        throw (call.errorOf ?? requestError)(status);
    }
    if (type === SERVICE_FAULT) {
        throw badReply('a fault names no cause');
    }
    reader.skipDiagnosticInfo();
    reader.array(() => reader.byteString()); // stringTable
    reader.skipExtensionObject();
    return call.decode(reader);
}

/** Reads the one result of each operation, and the diagnostics that end a Read or Write response. */
function readResults(reader, operations, readResult) {
    if (reader.count() !== operations.length) {
        throw badReply('the number of results is not the number asked for');
    }
    const results = operations.map(readResult);
    reader.array(() => reader.skipDiagnosticInfo());
    if (reader.remaining > 0) {
        throw badReply('bytes follow the end of the response');
    }
    return results;
}

/** One node's entry in a Read request. */
export function encodeReadItem(nodeId) {
    return new UaWriter()
        .nodeId(nodeId)
        .uint32(VALUE_ATTRIBUTE)
        .string(null) // indexRange
        .uint16(0) // dataEncoding: namespace
        .string(null) // dataEncoding: name
        .toBytes();
}

/** Each item is `{ bytes, variant }`: its `encodeReadItem`, and the type that is wanted of it. */
export function read(items) {
    const writer = new UaWriter()
        .float64(0) // maxAge: not from a cache
        .uint32(NO_TIMESTAMPS)
        .int32(items.length);
    items.forEach((item) => writer.bytes(item.bytes));
    return {
        requestType: 631,
        responseType: 634,
        body: writer.toBytes(),
        decode: (reader) => readResults(reader, items, (item) => readDataValue(reader, item.variant)),
    };
}

export function write(nodeId, dataType, raw) {
    const writer = new UaWriter().int32(1).nodeId(nodeId).uint32(VALUE_ATTRIBUTE).string(null); // indexRange
    return {
        requestType: 673,
        responseType: 676,
        body: writeDataValue(writer, dataType, raw).toBytes(),
        errorOf: writeError,
        decode(reader) {
            const [status] = readResults(reader, [nodeId], () => reader.uint32());
            if (!isGood(status)) {
                throw writeError(status);
            }
        },
    };
}
