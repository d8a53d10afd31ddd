import { nodePlatform as platform } from '@lineside/gateway/src/platform/node-platform.js';
import { damaged, expectReadOrRefused, SEEDED } from '@lineside/test/contract/damagedBytes.js';
import { keepIdentityInMemory } from '@lineside/test/fakes/opcuaIdentity.js';
import fc from 'fast-check';
import { sameBytes, UaWriter } from './binary.js';
import { decodeChunk, encodeChunk, MessageAssembler, nextSequenceNumber } from './chunks.js';
import { decodeAcknowledge, frameLength, startFrame } from './framing.js';
import { CHANNEL_POLICIES } from './policies.js';
import { createSecurity, NO_SECURITY } from './security.js';
import { readClient } from './trust.js';

const BAD_REPLY = expect.objectContaining({ code: 'badReply' });
const [ourNonce, theirNonce] = [1, 2].map((byte) => new Uint8Array(32).fill(byte));
const tokenHeader = new UaWriter().uint32(1).toBytes();
const chunk = { type: 'MSGF', channelId: 7, sequenceNumber: 2, requestId: 3, body: Uint8Array.of(1, 2, 3, 4, 5) };
let keys;

beforeAll(async () => {
    keys = await readClient(await keepIdentityInMemory('Both ends')(), platform);
});

function securityOf(mode) {
    return createSecurity({ platform, mode, policy: CHANNEL_POLICIES[0], client: keys, server: keys });
}

function expectAnyDamageRefused(frame, guard) {
    const copies = damaged(frame).filter((copy) => !sameBytes(copy, frame));
    expect(decodeChunk(frame, () => guard).body).toEqual(chunk.body);
    fc.assert(
        fc.property(copies, (copy) => expect(() => decodeChunk(copy, () => guard)).toThrow(BAD_REPLY)),
        SEEDED,
    );
}

describe('a chunk that was cut or altered', () => {
    test.each(['sign', 'signEncrypt'])('is always refused in mode %s', (mode) => {
        const { guardOfToken } = securityOf(mode);
        const frame = encodeChunk(chunk, { header: tokenHeader, guard: guardOfToken(theirNonce, ourNonce) });

        expectAnyDamageRefused(frame, guardOfToken(ourNonce, theirNonce));
    });

    test('is always refused when it brings a token', () => {
        const { opening } = securityOf('sign');

        expectAnyDamageRefused(encodeChunk({ ...chunk, type: 'OPNF' }, opening), opening.guard);
    });

    test('is read or refused in mode none', () => {
        const { opening } = NO_SECURITY;

        expectReadOrRefused(encodeChunk({ ...chunk, type: 'OPNF' }, opening), (frame) => {
            frameLength(frame);
            decodeChunk(frame, () => opening.guard);
        });
    });
});

test('an acknowledgement that was cut or altered is read or refused', () => {
    const frame = startFrame('ACKF', 20).uint32(0).uint32(8192).uint32(8192).uint32(0).uint32(0).toBytes();

    expectReadOrRefused(frame, decodeAcknowledge);
});

test('the answer of a web server is refused at once', () => {
    expect(() => frameLength(new TextEncoder().encode('HTTP/1.1 400'))).toThrow(BAD_REPLY);
});

test.each([
    ['too short', theirNonce.subarray(16)],
    ['our own', ourNonce],
])('no keys are made from a server nonce that is %s', (_fault, nonce) => {
    expect(() => securityOf('sign').guardOfToken(ourNonce, nonce)).toThrow(BAD_REPLY);
});

describe('joining chunks', () => {
    function openedAt(sequenceNumber) {
        const messages = new MessageAssembler();
        messages.add({ ...chunk, type: 'OPNF', sequenceNumber });
        return messages;
    }

    test.each([
        ['repeated', 51],
        ['missing', 53],
    ])('a %s chunk is noticed', (_fault, sequenceNumber) => {
        expect(() => openedAt(51).add({ ...chunk, sequenceNumber })).toThrow(BAD_REPLY);
    });

    test('sequence numbers may start over near the end of their range', () => {
        const last = 4294966272;

        expect(openedAt(last).add({ ...chunk, sequenceNumber: nextSequenceNumber(last) })).toEqual(chunk.body);
    });

    test('a message between the chunks of another is kept apart from it', () => {
        const messages = openedAt(1);

        const bodies = [
            messages.add({ type: 'MSGC', sequenceNumber: 2, requestId: 8, body: Uint8Array.of(1) }),
            messages.add({ type: 'MSGF', sequenceNumber: 3, requestId: 9, body: Uint8Array.of(7) }),
            messages.add({ type: 'MSGF', sequenceNumber: 4, requestId: 8, body: Uint8Array.of(2) }),
        ];

        expect(bodies).toEqual([null, Uint8Array.of(7), Uint8Array.of(1, 2)]);
    });

    test('an aborted message gives its reason, without the chunks before it', () => {
        const messages = openedAt(1);
        const reason = Uint8Array.of(0, 0, 0xb9, 0x80);
        messages.add({ ...chunk, type: 'MSGC', sequenceNumber: 2 });

        expect(messages.add({ ...chunk, type: 'MSGA', sequenceNumber: 3, body: reason })).toEqual(reason);
    });

    test.each([0, 65000])('a message of endless %i-byte chunks is refused', (bodyBytes) => {
        const messages = openedAt(0);
        const body = new Uint8Array(bodyBytes);

        expect(() => {
            for (let sequenceNumber = 1; sequenceNumber < 5000; sequenceNumber++) {
                messages.add({ ...chunk, type: 'MSGC', sequenceNumber, body });
            }
        }).toThrow(BAD_REPLY);
    });
});
