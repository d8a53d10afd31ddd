import { startLogixFake } from '../fakes/logixFake.js';
import { describeContract } from './describeContract.js';

const FRAME_LENGTH_AT = 2;
const ITEM_LENGTH_AT = 42;

function resized(reply, changeBytes) {
    const altered = Buffer.concat([reply], reply.length + changeBytes);
    for (const at of [FRAME_LENGTH_AT, ITEM_LENGTH_AT]) {
        altered.writeUInt16LE(reply.readUInt16LE(at) + changeBytes, at);
    }
    return altered;
}

describe.each([
    { family: 'ControlLogix', options: {} },
    { family: 'Micro800', options: { isMicro800: true } },
])('$family', ({ options }) => {
    describeContract({
        protocol: 'logix',
        startFake: () => startLogixFake({}, options),
        placeOf: (_dataType, slot) => ({ address: `Value${slot}` }),
        alterReply: {
            shorter: (reply) => resized(reply, -1),
            longer: (reply) => resized(reply, 2),
            absurdLength: (reply) => reply.fill(0xff, FRAME_LENGTH_AT, FRAME_LENGTH_AT + 2),
        },
    });
});
