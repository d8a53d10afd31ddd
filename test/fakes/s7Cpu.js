import { setBit } from './s7Memory.js';

const FUNCTION = { read: 0x04, write: 0x05, setUp: 0xf0 };
const AREA_NAMES = { 0x81: 'I', 0x82: 'Q', 0x83: 'M' };
const RETURN_CODE = { ok: 0xff, invalidAddress: 0x05, typeUnsupported: 0x06, inconsistent: 0x07, noObject: 0x0a };
const JOB_ERROR = { noService: 0x8104, failed: 0x8404, tooLarge: 0x8500 };
const ITEM_TYPE = { bit: 1, byte: 2 };
const TRANSPORT = { bit: 3, bytes: 4 };

const JOB_HEADER_BYTES = 10;
const ITEM_BYTES = 12;
const KEPT_READS = 1000;

function words(...numbers) {
    return Buffer.from(numbers.flatMap((number) => [number >> 8, number & 0xff]));
}

function acknowledge(job, parameters, data = Buffer.alloc(0)) {
    const header = words(0x3203, 0, job.readUInt16BE(4), parameters.length, data.length, 0);
    return Buffer.concat([header, parameters, data]);
}

function refuse(job, errorCode) {
    return words(0x3202, 0, job.readUInt16BE(4), 0, 0, errorCode);
}

function itemsOf(job) {
    return Array.from({ length: job[JOB_HEADER_BYTES + 1] }, (_, index) => {
        const item = job.subarray(JOB_HEADER_BYTES + 2 + index * ITEM_BYTES);
        const bitAddress = item.readUIntBE(9, 3);
        return {
            type: item[3],
            size: item.readUInt16BE(4),
            name: AREA_NAMES[item[8]] ?? `DB${item.readUInt16BE(6)}`,
            start: bitAddress >> 3,
            bit: bitAddress & 7,
        };
    });
}

/** The S7 side of one connection: returns `answer(job)`, which gives the reply. */
export function openCpuSession({ memory, faults, reads, writes, oversizedJobs }) {
    let pduBytes = 0;

    function returnCodeOf({ type, size, name, start, bit }) {
        if (type === ITEM_TYPE.bit ? size !== 1 : type !== ITEM_TYPE.byte || bit !== 0) {
            return RETURN_CODE.typeUnsupported;
        }
        if (!memory.has(name)) {
            return RETURN_CODE.noObject;
        }
        const exists = memory.view(name, start, size) && !faults.optimisedBlocks.includes(name);
        return faults.itemReturnCode ?? (exists ? RETURN_CODE.ok : RETURN_CODE.invalidAddress);
    }

    function setUp(job) {
        const jobs = Math.min(job.readUInt16BE(JOB_HEADER_BYTES + 2), faults.maxJobs);
        pduBytes = Math.min(job.readUInt16BE(JOB_HEADER_BYTES + 6), faults.pduBytes);
        return acknowledge(job, words(FUNCTION.setUp << 8, jobs, jobs, pduBytes));
    }

    function readItem(item, isLast) {
        const returnCode = returnCodeOf(item);
        if (returnCode !== RETURN_CODE.ok) {
            return Buffer.from([returnCode, 0, 0, 0]);
        }
        const held = memory.view(item.name, item.start, item.size);
        const isBit = item.type === ITEM_TYPE.bit;
        return Buffer.concat([
            Buffer.from([returnCode, isBit ? TRANSPORT.bit : TRANSPORT.bytes]),
            words(isBit ? 1 : item.size * 8),
            isBit ? Buffer.from([(held[0] >> item.bit) & 1]) : held,
            Buffer.alloc(isLast ? 0 : item.size % 2),
        ]);
    }

    function read(job) {
        const asked = itemsOf(job);
        reads.push(asked);
        // Only the latest are kept, since the simulated plant runs for hours.
        reads.splice(0, reads.length - KEPT_READS);
        if (asked.length > faults.refusesItemsPast) {
            return refuse(job, JOB_ERROR.tooLarge);
        }
        if (faults.failsJobForOneItem && asked.some((item) => returnCodeOf(item) !== RETURN_CODE.ok)) {
            return refuse(job, JOB_ERROR.failed);
        }
        const items = asked.slice(0, faults.dropsItemsPast);
        const data = Buffer.concat(items.map((item, index) => readItem(item, index === items.length - 1)));
        const reply = acknowledge(job, Buffer.from([FUNCTION.read, items.length]), data);
        return reply.length > pduBytes ? refuseOversized(job) : reply;
    }

    function writeItem(item, transport, bytes) {
        const isBit = item.type === ITEM_TYPE.bit;
        if (bytes.length !== item.size || transport !== (isBit ? TRANSPORT.bit : TRANSPORT.bytes)) {
            return RETURN_CODE.inconsistent;
        }
        const returnCode = returnCodeOf(item);
        if (returnCode === RETURN_CODE.ok) {
            const held = memory.view(item.name, item.start, item.size);
            if (isBit) {
                setBit(held, item.bit, bytes[0] & 1);
            } else {
                held.set(bytes);
            }
            writes.push({ area: item.name, start: item.start, bit: isBit ? item.bit : null, bytes: [...bytes] });
        }
        return returnCode;
    }

    function write(job) {
        let data = job.subarray(JOB_HEADER_BYTES + job.readUInt16BE(6));
        const returnCodes = itemsOf(job).map((item) => {
            const size = Math.ceil(data.readUInt16BE(2) / 8);
            const returnCode = writeItem(item, data[1], data.subarray(4, 4 + size));
            data = data.subarray(4 + size + (size % 2));
            return returnCode;
        });
        return acknowledge(job, Buffer.from([FUNCTION.write, returnCodes.length]), Buffer.from(returnCodes));
    }

    function refuseOversized(job) {
        oversizedJobs.push(job);
        return refuse(job, JOB_ERROR.tooLarge);
    }

    return (job) => {
        const functionCode = job[JOB_HEADER_BYTES];
        const isWhole = job.length === JOB_HEADER_BYTES + job.readUInt16BE(6) + job.readUInt16BE(8);
        if (isWhole && functionCode === FUNCTION.setUp) {
            return setUp(job);
        }
        const serve = { [FUNCTION.read]: read, [FUNCTION.write]: write }[functionCode];
        if (!isWhole || !serve || faults.isPutGetOff) {
            return refuse(job, JOB_ERROR.noService);
        }
        return job.length > pduBytes ? refuseOversized(job) : serve(job);
    };
}
