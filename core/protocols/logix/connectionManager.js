import { ByteReader } from '../shared/ByteReader.js';
import { startRequest } from './codec.js';
import { LITTLE_ENDIAN } from './framing.js';
import { CONNECTION_MANAGER } from './paths.js';

// CIP Volume 1, 3-5.5.
const FORWARD_CLOSE = 0x4e;
const FORWARD_OPEN = 0x54;
const LARGE_FORWARD_OPEN = 0x5b;
const MAX_STANDARD_BYTES = 0x1ff;
const POINT_TO_POINT_VARIABLE_SIZE = 0x4200;
const CLASS_3_SERVER = 0xa3;

// Modules on the route give up after 16 ticks of 2^7 ms.
const TICK_EXPONENT = 7;
const TIMEOUT_TICKS = 16;
export const ROUTE_TIMEOUT_MS = TIMEOUT_TICKS * 2 ** TICK_EXPONENT;

// The controller drops a connection that is idle for 16 intervals: 32 s, or three of the slowest polls.
const PACKET_INTERVAL_US = 2_000_000;
const TIMEOUT_TIMES_16 = 2;

// Lineside has no vendor ID. This one is far above those that ODVA has given out.
const VENDOR_ID = 0x4c53;

function startManagerRequest(service) {
    return startRequest(service, CONNECTION_MANAGER).uint8(TICK_EXPONENT).uint8(TIMEOUT_TICKS);
}

/** Random numbers tell this connection from every other panel's, and from our own last one. */
export function createConnection(path, crypto) {
    const random = new ByteReader(crypto.randomBytes(10));
    return { path, replyId: random.uint32(), serial: random.uint16(), originatorSerial: random.uint32() };
}

export function encodeForwardOpen({ path, replyId, serial, originatorSerial }, connectionBytes) {
    const isLarge = connectionBytes > MAX_STANDARD_BYTES;
    const writer = startManagerRequest(isLarge ? LARGE_FORWARD_OPEN : FORWARD_OPEN);

    function writeDirection() {
        writer.uint32(PACKET_INTERVAL_US);
        if (isLarge) {
            writer.uint16(connectionBytes).uint16(POINT_TO_POINT_VARIABLE_SIZE);
        } else {
            writer.uint16(POINT_TO_POINT_VARIABLE_SIZE | connectionBytes);
        }
    }

    writer.uint32(0).uint32(replyId);
    writer.uint16(serial).uint16(VENDOR_ID).uint32(originatorSerial);
    writer.uint8(TIMEOUT_TIMES_16).zeros(3);
    writeDirection(); // to the controller
    writeDirection(); // and back
    writer.uint8(CLASS_3_SERVER).uint8(path.length / 2);
    return writer.bytes(path).toBytes();
}

/** The ID that the controller wants on the connection's requests. */
export function decodeForwardOpen(data) {
    return new ByteReader(data, LITTLE_ENDIAN).uint32();
}

export function encodeForwardClose({ path, serial, originatorSerial }) {
    const writer = startManagerRequest(FORWARD_CLOSE);
    writer.uint16(serial).uint16(VENDOR_ID).uint32(originatorSerial);
    writer.uint8(path.length / 2).zeros(1);
    return writer.bytes(path).toBytes();
}
