import { startS7Fake } from '../fakes/s7Fake.js';
import { describeContract } from './describeContract.js';

// Close enough for a string to be read as one item with its neighbour.
const SLOT_BYTES = 14;
const WIDTH_LETTERS = { int16: 'W', uint16: 'W', int32: 'D', uint32: 'D', float32: 'D' };

// The places of the length fields in the reply to a read of one item.
const FRAME_LENGTH_AT = 2;
const DATA_LENGTH_AT = 15;
const ITEM_BITS_AT = 23;
const VALUE_AT = 25;

function placeOf(dataType, slot) {
    const start = slot * SLOT_BYTES;
    return { address: dataType === 'bool' ? `DB1.DBX${start}.3` : `DB1.DB${WIDTH_LETTERS[dataType] ?? 'B'}${start}` };
}

function withValueBytes(byteCount) {
    return (reply) => {
        const altered = Buffer.concat([reply], VALUE_AT + byteCount);
        altered.writeUInt16BE(altered.length, FRAME_LENGTH_AT);
        altered.writeUInt16BE(4 + byteCount, DATA_LENGTH_AT);
        altered.writeUInt16BE(byteCount * 8, ITEM_BITS_AT);
        return altered;
    };
}

describeContract({
    protocol: 's7',
    startFake: () => startS7Fake(),
    placeOf,
    alterReply: {
        shorter: withValueBytes(1),
        longer: withValueBytes(4),
        absurdLength: (reply) => reply.fill(0xff, FRAME_LENGTH_AT, FRAME_LENGTH_AT + 2),
    },
});
