import { startModbusFake } from '../fakes/modbusFake.js';
import { describeContract } from './describeContract.js';

const REGISTERS_PER_SLOT = 6;
const LENGTH_AT = 4;
const BYTE_COUNT_AT = 8;

function withLength(reply, length) {
    reply.writeUInt16BE(length, LENGTH_AT);
    return reply;
}

function withData(reply, data) {
    const altered = Buffer.concat([reply.subarray(0, BYTE_COUNT_AT), Buffer.of(data.length, ...data)]);
    return withLength(altered, 3 + data.length);
}

describeContract({
    protocol: 'modbus',
    startFake: () => startModbusFake(),
    placeOf: (dataType, slot) => ({
        area: dataType === 'bool' ? 'coil' : 'holdingRegister',
        address: `@${slot * REGISTERS_PER_SLOT}`,
    }),
    alterReply: {
        shorter: (reply) => withData(reply, [1]),
        longer: (reply) => withData(reply, [0, 1, 0, 2]),
        absurdLength: (reply) => withLength(reply, 0xffff),
    },
});
