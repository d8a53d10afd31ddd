import { startOpcuaFake } from '../fakes/opcuaFake.js';
import { keepIdentityInMemory } from '../fakes/opcuaIdentity.js';
import { describeContract } from './describeContract.js';

function withLength(frame, length = frame.length) {
    frame.writeUInt32LE(length, 4);
    return frame;
}

// A whole AES block, so that the reply still decrypts.
const BLOCK_BYTES = 16;

describeContract({
    protocol: 'opcua',
    startFake: () => startOpcuaFake(),
    placeOf: (_dataType, slot) => ({ address: `ns=2;s=Line1.Tag${slot}` }),
    alterReply: {
        shorter: (reply) => withLength(reply.subarray(0, -BLOCK_BYTES)),
        longer: (reply) => withLength(Buffer.concat([reply, Buffer.alloc(BLOCK_BYTES)])),
        absurdLength: (reply) => withLength(reply, 0xfffffff0),
    },
    loadCredentials: keepIdentityInMemory('Test panel'),
});
