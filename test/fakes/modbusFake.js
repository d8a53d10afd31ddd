import { areaOfReference, parseAddress } from '@lineside/core/protocols/modbus/address.js';
import { createModbusUnit, exceptionTo } from './modbusUnit.js';
import { rawOfWords, wordsWithRaw } from './modbusValues.js';
import { startTcpFake } from './tcpFake.js';

const HEADER_BYTES = 7;
const REQUESTS_KEPT = 2000;

const NO_FAULTS = {
    /** Like a PLC's memory: addresses that were never set read as 0. Otherwise they get exception 2. */
    hasEveryAddress: false,
    /** A read across a missing address gets the later values moved up, and no exception. */
    shiftsDataOverGaps: false,
    /** A request that arrives before the one ahead of it is answered is lost. */
    dropsOverlappingRequests: false,
    /** Function 6 is acknowledged and changes nothing. */
    ignoresFunction6: false,
    /** These function codes get exception 1. */
    missingFunctions: [],
    /** These units act as if they were not there. */
    deadUnitIds: [],
    /** What a bridge answers for a unit that is not there: 0x0a, 0x0b, or null for nothing. */
    deadUnitException: null,
    /** Every request gets this exception. */
    exception: null,
    maxRegistersPerRead: 125,
    maxSockets: Infinity,
};

/** A tag from its address alone: a bit is a bool, and a register a uint16 unless `fields` say otherwise. */
export function modbusTag(reference, fields = {}) {
    const address = String(reference);
    const area = fields.area ?? areaOfReference(address) ?? (address.startsWith('@') ? 'holdingRegister' : 'coil');
    const isBit = area === 'coil' || area === 'discreteInput' || address.includes('.');
    return { name: address, address, area, dataType: isBit ? 'bool' : 'uint16', writable: true, ...fields };
}

function frameLength(buffer) {
    return buffer.length < HEADER_BYTES ? null : HEADER_BYTES - 1 + buffer.readUInt16BE(4);
}

function replyFrame(request, pdu) {
    const frame = Buffer.concat([request.subarray(0, HEADER_BYTES), pdu]);
    frame.writeUInt16BE(pdu.length + 1, 4);
    return frame;
}

/**
 * A Modbus TCP device, or a bridge to several `unitIds`. `values` fills the first unit by address, as in
 * `{ 40001: 250, '@800': 7, '00001': true }`. Faults are given as options, or changed later on `fake.faults`.
 * `onRequest(request)` is called just before each answer is made.
 */
export async function startModbusFake(values = {}, options = {}) {
    const { host, port, unitIds = [1], wordOrder = 'ABCD', onRequest, ...chosenFaults } = options;
    const faults = { ...NO_FAULTS, ...chosenFaults };
    const writes = [];
    const requests = [];
    const units = new Map();
    for (const unitId of unitIds) {
        units.set(unitId, createModbusUnit({ faults, onWrite: (write) => writes.push({ unitId, ...write }) }));
    }

    function logRequest(unitId, pdu) {
        const count = pdu[0] <= 4 || pdu[0] === 16 ? pdu.readUInt16BE(3) : 1;
        requests.push({ unitId, functionCode: pdu[0], start: pdu.readUInt16BE(1), count });
        onRequest?.(requests.at(-1));
        if (requests.length > REQUESTS_KEPT) {
            requests.shift();
        }
    }

    function answer(frame) {
        const unitId = frame[HEADER_BYTES - 1];
        const pdu = frame.subarray(HEADER_BYTES);
        if (frame.readUInt16BE(2) !== 0 || pdu.length < 5) {
            return null;
        }
        logRequest(unitId, pdu);
        if (!units.has(unitId) || faults.deadUnitIds.includes(unitId)) {
            return faults.deadUnitException && replyFrame(frame, exceptionTo(pdu, faults.deadUnitException));
        }
        return replyFrame(frame, faults.exception ? exceptionTo(pdu, faults.exception) : units.get(unitId).answer(pdu));
    }

    function openSession(socket) {
        if (fake.openSockets() >= faults.maxSockets) {
            socket.destroy();
        }
        let openReply = null;
        return (frame) => {
            if (!faults.dropsOverlappingRequests) {
                return answer(frame);
            }
            openReply ??= setImmediate(() => {
                openReply = null;
                socket.write(answer(frame) ?? '');
            });
            return null;
        };
    }

    function locate(tag) {
        const place = { ...parseAddress(tag), dataType: tag.dataType, wordOrder: tag.wordOrder ?? wordOrder };
        return { unit: units.get(tag.unitId ?? unitIds[0]), place };
    }

    function setRaw(tag, raw) {
        const { unit, place } = locate(tag);
        unit.store(place, wordsWithRaw(unit.load(place), raw, place));
    }

    function rawOf(tag) {
        const { unit, place } = locate(tag);
        return rawOfWords(unit.load(place), place);
    }

    function remove(tag) {
        const { unit, place } = locate(tag);
        unit.remove(place);
    }

    const set = (address, value) => setRaw(modbusTag(address), value & 0xffff);
    Object.entries(values).forEach(([address, value]) => set(address, value));

    const fake = await startTcpFake({ frameLength, openSession, host, port });
    return Object.assign(fake, {
        faults,
        writes,
        requests,
        deviceOptions: { unitId: unitIds[0], wordOrder },
        openSessions: fake.openSockets,
        setRaw,
        rawOf,
        remove,
        set,
        get: (address) => rawOf(modbusTag(address)),
    });
}
