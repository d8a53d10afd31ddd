// A controller's Connection Manager, after CIP Volume 1, 3-5.5.
import { replyTo, ROUTER_PATH, splitRequest, UNSUPPORTED, words } from './logixServices.js';

const MANAGER_PATH = Buffer.of(0x20, 0x06, 0x24, 0x01);
const CLASS_3_SERVER = 0xa3;
const BACKPLANE = 1;
const MAX_BYTES = { large: 4002, standard: 508 };

const OK = [0x00];
const DUPLICATE = [0x01, 0x0100];
const BAD_TRANSPORT = [0x01, 0x0103];
const NOT_FOUND = [0x01, 0x0107];
const BAD_SIZE = [0x01, 0x0109];
const OUT_OF_CONNECTIONS = [0x01, 0x0113];
const NO_SUCH_PORT = [0x01, 0x0311];
const NO_SUCH_SLOT = [0x01, 0x0312];

export const ETHERNET_MODULE_SLOT = 9;
const ETHERNET_MODULE = { name: '1756-EN2T/D', deviceType: 0x0c, hasTags: false };
const CONTROL_LOGIX = { name: '1756-L83E/B', deviceType: 0x0e, hasTags: true };
const MICRO800 = { name: '2080-LC50-24QWB', deviceType: 0x0e, hasTags: true };

function parseForwardOpen(data, isLarge) {
    const parameterBytes = isLarge ? 4 : 2;
    const sizeAt = (at) => data.readUInt16LE(at) & (isLarge ? 0xffff : 0x01ff);
    const transportAt = 30 + 2 * parameterBytes;
    return {
        replyId: Buffer.from(data.subarray(6, 10)),
        triad: Buffer.from(data.subarray(10, 18)),
        interval: Buffer.from(data.subarray(22, 26)),
        timeoutMs: (data.readUInt32LE(22) / 1000) * (4 << data[18]),
        requestBytes: sizeAt(26),
        replyBytes: sizeAt(30 + parameterBytes),
        transport: data[transportAt],
        path: data.subarray(transportAt + 2, transportAt + 2 + 2 * data[transportAt + 1]),
    };
}

export function createLogixConnections({ isMicro800, slot, faults, clock }) {
    const connections = new Map();
    const counts = { opened: 0, closedPolitely: 0 };

    function dropWhere(isDropped) {
        connections.forEach((connection, id) => isDropped(connection) && connections.delete(id));
    }

    function dropIdle() {
        dropWhere(({ usedAt, timeoutMs }) => clock.now() - usedAt > timeoutMs);
    }

    function moduleAt(path) {
        const leadsThrough = (...route) => path.equals(Buffer.of(...route, ...ROUTER_PATH));
        if (isMicro800) {
            return leadsThrough() ? MICRO800 : null;
        }
        if (leadsThrough(BACKPLANE, slot)) {
            return CONTROL_LOGIX;
        }
        return leadsThrough() || leadsThrough(BACKPLANE, ETHERNET_MODULE_SLOT) ? ETHERNET_MODULE : null;
    }

    function refusalOf(asked, isLarge) {
        const rules = [
            [isLarge && faults.refusesLargeForwardOpen, UNSUPPORTED],
            [!moduleAt(asked.path), isMicro800 ? NO_SUCH_PORT : NO_SUCH_SLOT],
            [asked.transport !== CLASS_3_SERVER, BAD_TRANSPORT],
            [Math.max(asked.requestBytes, asked.replyBytes) > MAX_BYTES[isLarge ? 'large' : 'standard'], BAD_SIZE],
            [[...connections.values()].some(({ triad }) => triad.equals(asked.triad)), DUPLICATE],
            [connections.size >= faults.maxConnections, OUT_OF_CONNECTIONS],
        ];
        return rules.find(([applies]) => applies)?.[1];
    }

    function open(request, session) {
        const isLarge = request.service === 0x5b;
        const asked = parseForwardOpen(request.data, isLarge);
        const refusal = refusalOf(asked, isLarge);
        if (refusal) {
            return replyTo(request, refusal, asked.triad, words(0));
        }
        counts.opened += 1;
        const id = words(counts.opened & 0xffff, 0x00ab);
        connections.set(id.readUInt32LE(0), { ...asked, module: moduleAt(asked.path), session, usedAt: clock.now() });
        return replyTo(request, OK, id, asked.replyId, asked.triad, asked.interval, asked.interval, words(0));
    }

    function close(request) {
        const triad = request.data.subarray(2, 10);
        const sizeBefore = connections.size;
        dropWhere((connection) => connection.triad.equals(triad));
        counts.closedPolitely += sizeBefore - connections.size;
        return replyTo(request, connections.size < sizeBefore ? OK : NOT_FOUND, triad, words(0));
    }

    return {
        counts,
        endSession: (session) => dropWhere((connection) => connection.session === session),

        serve(bytes, session) {
            const request = splitRequest(bytes);
            const service =
                request.path.equals(MANAGER_PATH) && { 0x4e: close, 0x54: open, 0x5b: open }[request.service];
            dropIdle();
            return service ? service(request, session) : replyTo(request, UNSUPPORTED);
        },

        /** The session's connection with this ID, which the use keeps alive, or null. */
        use(id, session) {
            dropIdle();
            const connection = connections.get(id);
            if (connection?.session !== session) {
                return null;
            }
            connection.usedAt = clock.now();
            return connection;
        },
    };
}
