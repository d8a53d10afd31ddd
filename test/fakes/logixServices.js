// The services of a controller's message router, after Logix 5000 Controllers Data Access (1756-PM020).

const OK = [0x00];
const UNKNOWN_NAME = [0x04, 0x0000];
const UNKNOWN_DESTINATION = [0x05, 0x0000];
const PARTIAL = [0x06];
export const UNSUPPORTED = [0x08];
const NOT_ALLOWED = [0x0f];
const DOWNLOADING = [0x10, 0x2108];
const REPLY_TOO_LARGE = [0x11];
const TOO_LITTLE_DATA = [0x13];
const TOO_MUCH_DATA = [0x15];
const SOME_FAILED = [0x1e];
const PAST_THE_END = [0xff, 0x2105];
const WRONG_TYPE = [0xff, 0x2107];

const REPLY_HEADER_BYTES = 4;
const LONGEST_REFUSAL_BYTES = 6;
const IDENTITY_PATH = Buffer.of(0x20, 0x01, 0x24, 0x01);
export const ROUTER_PATH = Buffer.of(0x20, 0x02, 0x24, 0x01);

export function words(...numbers) {
    const bytes = Buffer.allocUnsafe(2 * numbers.length);
    numbers.forEach((number, at) => bytes.writeUInt16LE(number, 2 * at));
    return bytes;
}

export function splitRequest(request) {
    const dataAt = 2 + 2 * request[1];
    return { service: request[0], path: request.subarray(2, dataAt), data: request.subarray(dataAt) };
}

export function replyTo({ service }, [status, ...extended], ...data) {
    return Buffer.concat([words(service | 0x80, status | (extended.length << 8), ...extended), ...data]);
}

/** The names and indexes in a path, or none if it holds anything else. */
function parseTagPath(bytes) {
    const path = [];
    for (let at = 0; at < bytes.length;) {
        const indexBytes = { 0x28: 1, 0x29: 2, 0x2a: 4 }[bytes[at]];
        if (bytes[at] === 0x91) {
            const length = bytes[at + 1];
            path.push(bytes.toString('latin1', at + 2, at + 2 + length));
            at += 2 + length + (length % 2);
        } else if (indexBytes) {
            const indexAt = at + Math.min(indexBytes, 2);
            path.push(bytes.readUIntLE(indexAt, indexBytes));
            at = indexAt + indexBytes;
        } else {
            return [];
        }
    }
    return path;
}

function sizeRefusal(actualBytes, expectedBytes) {
    if (actualBytes === expectedBytes) {
        return null;
    }
    return actualBytes < expectedBytes ? TOO_LITTLE_DATA : TOO_MUCH_DATA;
}

/** Returns `serve(request, { module, room })`, whose reply has at most `room` bytes. */
export function createLogixServices({ memory, faults, writes }) {
    function withTag(serveTag) {
        return (request, context) => {
            if (faults.isDownloading) {
                return replyTo(request, DOWNLOADING);
            }
            const path = parseTagPath(request.path);
            const found = memory.findVariable(path) ?? (faults.hidesStringMembers ? null : memory.findCharacter(path));
            if (!found || !context.module.hasTags) {
                return replyTo(request, UNKNOWN_NAME);
            }
            const { type, bytes, firstIndex, lastIndex, access } = found.variable;
            const rest = bytes.subarray(found.element * type.size);
            if (rest.length === 0 || found.element < firstIndex || found.element > lastIndex) {
                return replyTo(request, UNKNOWN_DESTINATION);
            }
            return serveTag(request, { path, type, rest, access }, context);
        };
    }

    function read(request, { type, rest }, { room }) {
        const isFragment = request.service === 0x52;
        const refusal = sizeRefusal(request.data.length, isFragment ? 6 : 2);
        if (refusal) {
            return replyTo(request, refusal);
        }
        const count = request.data.readUInt16LE(0);
        if (count * type.size > rest.length || (type.isCounted && count > 1)) {
            return replyTo(request, PAST_THE_END);
        }
        const start = isFragment ? request.data.readUInt32LE(2) : 0;
        const values = rest.subarray(start, type.isCounted ? 1 + rest[0] : count * type.size);
        const valueRoom = room - REPLY_HEADER_BYTES - type.header.length;
        if (values.length <= valueRoom) {
            return replyTo(request, OK, type.header, values);
        }
        const part = values.subarray(0, Math.max(0, valueRoom - (valueRoom % 8)));
        return part.length > 0 ? replyTo(request, PARTIAL, type.header, part) : replyTo(request, PARTIAL);
    }

    function applyWrite(request, { path, access }, refusal, apply) {
        if (refusal || access !== 'readWrite') {
            return replyTo(request, refusal ?? NOT_ALLOWED);
        }
        faults.beforeWrite?.();
        apply();
        writes.push({ service: request.service, path, data: Buffer.from(request.data) });
        return replyTo(request, OK);
    }

    function write(request, tag) {
        const { type, rest } = tag;
        if (!request.data.subarray(0, type.header.length).equals(type.header)) {
            return replyTo(request, WRONG_TYPE);
        }
        const count = request.data.readUInt16LE(type.header.length);
        const values = request.data.subarray(type.header.length + 2);
        const expectedBytes = type.isCounted ? 1 + values[0] : count * type.size;
        const refusal = expectedBytes > rest.length ? PAST_THE_END : sizeRefusal(values.length, expectedBytes);
        return applyWrite(request, tag, refusal, () => values.copy(rest));
    }

    function writeMasked(request, tag) {
        const { type, rest } = tag;
        if (faults.refusesMaskedWrite) {
            return replyTo(request, UNSUPPORTED);
        }
        const masks = request.data.subarray(2);
        const isRightWidth = type.hasBits && request.data.readUInt16LE(0) === type.size;
        const refusal = isRightWidth ? sizeRefusal(masks.length, 2 * type.size) : WRONG_TYPE;
        return applyWrite(request, tag, refusal, () => {
            for (let at = 0; at < type.size; at += 1) {
                rest[at] = (rest[at] | masks[at]) & masks[type.size + at];
            }
        });
    }

    function multiple(request, { module, room }) {
        if (faults.refusesMultipleService || !request.path.equals(ROUTER_PATH)) {
            return replyTo(request, UNSUPPORTED);
        }
        const count = request.data.readUInt16LE(0);
        const starts = Array.from({ length: count }, (_start, at) => request.data.readUInt16LE(2 + 2 * at));
        const offsets = [];
        let offset = 2 + 2 * count;
        if (REPLY_HEADER_BYTES + offset + count * LONGEST_REFUSAL_BYTES > room) {
            return replyTo(request, REPLY_TOO_LARGE);
        }
        const replies = starts.map((start, at) => {
            const keptForOthers = (count - at - 1) * LONGEST_REFUSAL_BYTES;
            const ownRoom = room - REPLY_HEADER_BYTES - offset - keptForOthers;
            const reply = serve(request.data.subarray(start, starts[at + 1]), { module, room: ownRoom });
            offsets.push(offset);
            offset += reply.length;
            return reply;
        });
        const status = replies.every((reply) => reply[2] === 0) ? OK : SOME_FAILED;
        return replyTo(request, status, words(count, ...offsets), ...replies);
    }

    function identify(request, { module }) {
        if (faults.hasNoIdentity || !request.path.equals(IDENTITY_PATH)) {
            return replyTo(request, UNKNOWN_DESTINATION);
        }
        const [vendor, productCode, revision, status, serial] = [1, 0xa4, 0x0b21, 0x3060, [0x5678, 0x1234]];
        const fields = words(vendor, module.deviceType, productCode, revision, status, ...serial);
        return replyTo(request, OK, fields, Buffer.of(module.name.length), Buffer.from(module.name));
    }

    const services = {
        0x01: identify,
        0x0a: multiple,
        0x4c: withTag(read),
        0x4d: withTag(write),
        0x4e: withTag(writeMasked),
        0x52: withTag(read),
    };

    function serve(bytes, context) {
        const request = splitRequest(bytes);
        return services[request.service]?.(request, context) ?? replyTo(request, UNSUPPORTED);
    }

    return serve;
}
