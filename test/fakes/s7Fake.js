import { openCpuSession } from './s7Cpu.js';
import { S7Memory } from './s7Memory.js';
import { startTcpFake } from './tcpFake.js';

const TPDU = { connectionRequest: 0xe0, connectionConfirm: 0xd0, disconnectRequest: 0x80, data: 0xf0 };
const PARAMETER = { tpduSize: 0xc0, callingTsap: 0xc1, calledTsap: 0xc2 };
const END_OF_MESSAGE = 0x80;
const FIRST_PARAMETER_AT = 11;
const PAYLOAD_AT = 7;
const SHORTEST_JOB_BYTES = 18;

// By default the fake has the limits of an S7-1200.
const DEFAULT_FAULTS = {
    pduBytes: 240,
    /** A client that has more jobs open than this loses its socket. */
    maxJobs: 3,
    /** A message that is larger goes in fragments, both ways. */
    tpduBytes: 1024,
    rack: 0,
    slot: 1,
    /** A LOGO! takes only its `{ localTsap, remoteTsap }`, named as the client names them. */
    tsaps: null,
    /** A wrong slot or TSAP gets a disconnect request, where otherwise the socket is only dropped. */
    refusesWithDisconnect: false,
    /** Older CPUs send an empty fragment ahead of each reply. */
    sendsFastAcknowledge: false,
    isPutGetOff: false,
    /** Names such as `DB1`. */
    optimisedBlocks: [],
    /** Items of a read past this many are left out of its reply. */
    dropsItemsPast: Infinity,
    /** A read of more items than this gets error 0x8500. */
    refusesItemsPast: Infinity,
    /** One bad item gets the whole read an error. */
    failsJobForOneItem: false,
    /** Every item gets this return code. */
    itemReturnCode: null,
};

function frameOf(header, payload = []) {
    const length = 5 + header.length + payload.length;
    return Buffer.concat([
        Buffer.from([3, 0, length >> 8, length & 0xff, header.length, ...header]),
        Buffer.from(payload),
    ]);
}

function parametersOf(request) {
    const parameters = {};
    for (let at = FIRST_PARAMETER_AT; at < request.length; at += 2 + request[at + 1]) {
        parameters[request[at]] = request.readUIntBE(at + 2, request[at + 1]);
    }
    return parameters;
}

function isForThisCpu(parameters, { tsaps, rack, slot }) {
    const called = parameters[PARAMETER.calledTsap];
    if (tsaps) {
        return called === tsaps.remoteTsap && parameters[PARAMETER.callingTsap] === tsaps.localTsap;
    }
    return [1, 2, 3].includes(called >> 8) && (called & 0xff) === ((rack << 5) | slot);
}

function fragmentsOf(reply, { tpduBytes, sendsFastAcknowledge }) {
    const frames = sendsFastAcknowledge ? [frameOf([TPDU.data, 0])] : [];
    const size = tpduBytes - 3;
    for (let rest = reply; rest.length > 0; rest = rest.subarray(size)) {
        frames.push(frameOf([TPDU.data, rest.length <= size ? END_OF_MESSAGE : 0], rest.subarray(0, size)));
    }
    return Buffer.concat(frames);
}

/** The ISO-on-TCP side of one connection. */
function openConnection(socket, plc) {
    const { faults } = plc;
    let answerJob = null;
    let fragments = [];
    let openJobs = 0;

    // Jobs are answered at once, so those that arrive together are the ones that the client had open together.
    socket.on('data', () => (openJobs = 0));

    function drop() {
        socket.destroy();
        return null;
    }

    function connect(request) {
        const references = [request[8], request[9], 0x44, 0x31];
        const parameters = parametersOf(request);
        if (!isForThisCpu(parameters, faults)) {
            return faults.refusesWithDisconnect ? frameOf([TPDU.disconnectRequest, ...references, 0x80]) : drop();
        }
        answerJob = openCpuSession(plc);
        const tpduSize = [PARAMETER.tpduSize, 1, Math.log2(faults.tpduBytes)];
        const echoOf = (code) => [code, 2, parameters[code] >> 8, parameters[code] & 0xff];
        const tsaps = [PARAMETER.callingTsap, PARAMETER.calledTsap].flatMap(echoOf);
        return frameOf([TPDU.connectionConfirm, ...references, 0, ...tpduSize, ...tsaps]);
    }

    return (frame) => {
        if (frame[5] === TPDU.connectionRequest) {
            return connect(frame);
        }
        if (frame[5] !== TPDU.data || !answerJob || frame.length - 4 > faults.tpduBytes) {
            return drop();
        }
        fragments.push(frame.subarray(PAYLOAD_AT));
        if (!(frame[6] & END_OF_MESSAGE)) {
            return null;
        }
        const job = Buffer.concat(fragments);
        fragments = [];
        openJobs += 1;
        const isTaken = job.length >= SHORTEST_JOB_BYTES && openJobs <= faults.maxJobs;
        return isTaken ? fragmentsOf(answerJob(job), faults) : drop();
    };
}

/** The tag that an address and a value imply: a DBD holds a REAL unless its value is a whole number. */
function tagFor(address, raw) {
    if (typeof raw !== 'number') {
        return { address, dataType: typeof raw === 'string' ? 'string' : 'bool' };
    }
    const bits = { B: 8, W: 16, D: 32 }[/(\D)\d+$/.exec(address)[1]];
    return { address, dataType: Number.isInteger(raw) ? `${raw < 0 ? 'int' : 'uint'}${bits}` : 'float32' };
}

/**
 * An S7 CPU that holds `values`, such as `{ 'DB1.DBW0': 250, 'M0.0': true }`. A block is as long as its last tag.
 * `fake.faults` may be changed while it runs. `reads` has the items of each read, and `oversizedJobs` each job whose
 * request or reply did not fit the PDU.
 */
export async function startS7Fake(values = {}, { host, port, ...chosenFaults } = {}) {
    const memory = new S7Memory();
    const faults = { ...DEFAULT_FAULTS, ...chosenFaults };
    const plc = { memory, faults, reads: [], writes: [], oversizedJobs: [] };
    Object.entries(values).forEach(([address, raw]) => memory.setRaw(tagFor(address, raw), raw));

    const fake = await startTcpFake({
        host,
        port,
        frameLength: (buffer) => (buffer.length < 4 ? null : buffer.readUInt16BE(2)),
        openSession: (socket) => openConnection(socket, plc),
    });
    return Object.assign(fake, plc, {
        deviceOptions: { rack: faults.rack, slot: faults.slot, ...faults.tsaps },
        setRaw: (tag, raw) => memory.setRaw(tag, raw),
        rawOf: (tag) => memory.rawOf(tag),
        remove: (tag) => memory.remove(tag),
        openSessions: fake.openSockets,
    });
}
