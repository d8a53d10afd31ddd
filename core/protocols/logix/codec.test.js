import { damaged, expectReadOrRefused, SEEDED } from '@lineside/test/contract/damagedBytes.js';
import { createManualClock } from '@lineside/test/support/manualClock.js';
import { hex } from '@scure/base';
import fc from 'fast-check';
import { LinesideError } from '../../errors.js';
import {
    dataOf,
    decodeIdentity,
    decodeMultiple,
    decodeReply,
    encodeMultiple,
    encodeReadFragment,
    encodeReadTag,
    SERVICES,
} from './codec.js';
import { decodeForwardOpen } from './connectionManager.js';
import { decodeFrame, frameLength } from './framing.js';
import { parseRoute } from './options.js';
import { encodeConnectionPath, encodeTagPath, tagPathBytes } from './paths.js';
import { TagReader } from './TagReader.js';
import { LOGIX_TYPES } from './types.js';
import { encodeWrite } from './values.js';

describe('a request has the bytes that pycomm3 1.2.16 makes', () => {
    const counts = encodeTagPath(['Counts', 3]);
    const typeNamed = (name) => LOGIX_TYPES.find((type) => type.name === name);

    test.each([
        [['Motor', 'Speed'], '91054d6f746f72009105537065656400'],
        [['Grid', 1, 2], '91044772696428012802'],
        [['Counts', 300], '9106436f756e747329002c01'],
        [['Program:Main', 'Count'], '910c50726f6772616d3a4d61696e9105436f756e7400'],
    ])('for the path to %j', (segments, expected) => {
        expect(hex.encode(encodeTagPath(segments))).toBe(expected);
    });

    test('for a route through a second chassis', () => {
        const path = encodeConnectionPath(parseRoute('1,2,2,192.0.2.7,1,0'));

        expect(hex.encode(path)).toBe('010212093139322e302e322e3700010020022401');
    });

    test('for Read Tag Fragmented', () => {
        const request = encodeReadFragment({ path: counts, count: 1000, byteOffset: 490 });

        expect(hex.encode(request)).toBe('52059106436f756e74732803e803ea010000');
    });

    test('for two reads in a Multiple Service Packet', () => {
        const request = encodeMultiple([
            encodeReadTag({ path: encodeTagPath(['rate']), count: 1 }),
            encodeReadTag({ path: counts, count: 10 }),
        ]);

        expect(hex.encode(request)).toBe('0a02200224010200060010004c0391047261746501004c059106436f756e747328030a00');
    });

    test('for writing a REAL', () => {
        const location = { segments: ['Flow'], index: null, bit: null, dataType: 'float32' };

        expect(hex.encode(encodeWrite(location, typeNamed('REAL'), 21.3))).toBe('4d039104466c6f77ca0001006666aa41');
    });

    test('for clearing a bit of a LINT', () => {
        const location = { segments: ['Word'], index: null, bit: 40, dataType: 'bool' };

        const request = encodeWrite(location, typeNamed('LINT'), false);

        expect(hex.encode(request)).toBe('4e039104576f726408000000000000000000fffffffffffeffff');
    });
});

test.each(['Odd', 'Even', 0xff, 0x100, 0xffff, 0x10000])('the segment %s is as long as it was planned', (segment) => {
    expect(encodeTagPath([segment])).toHaveLength(tagPathBytes([segment]));
});

// Frames that libplctag's ab_server sent.
const FORWARD_OPEN = hex.decode(
    '6f002e00225e686500000000000000000000000000000000000000000000020000000000b2001e00' +
        'db000000840ba8075e78490b72dd534c59a345c480841e0080841e000000',
);
const IDENTITY = hex.decode(
    '70003400225e6865000000000000000000000000000000000000000000000200a10004005e78490bb10020000100' +
        '8100000001000e00a4001f0b60305617c0000b313735362d4c3831452f42',
);
const THREE_READS = hex.decode(
    '70009600225e6865000000000000000000000000000000000000000000000200a10004005e78490bb10082000800' +
        '8a0000000300080068007200' +
        `cc000000a002ce0f030000004f4b21${'00'.repeat(81)}` +
        'cc000000ca000000ac41' +
        'cc000000c40016020000',
);
const THREE_TAGS = [
    { address: 'A', dataType: 'int32' },
    { address: 'R', dataType: 'float32' },
    { address: 'T', dataType: 'string' },
];

const replyIn = (frame, service) => decodeReply(decodeFrame(frame).message, service);

/** Reads the three tags from a device that answers its first request with `message`, and then knows no tag. */
function readFrom(message) {
    const answers = [message];
    const session = {
        messageBytes: 500,
        request: async ([service]) => decodeReply(answers.pop() ?? Uint8Array.of(service | 0x80, 0, 0x04, 0), service),
    };
    return new TagReader({ session, clock: createManualClock(), isMicro800: false }).read(THREE_TAGS);
}

describe('a reply from another server', () => {
    test('gives the connection’s ID', () => {
        expect(decodeForwardOpen(dataOf(replyIn(FORWARD_OPEN, 0x5b)))).toBe(0x07a80b84);
    });

    test('gives the controller’s identity', () => {
        const identity = decodeIdentity(dataOf(replyIn(IDENTITY, SERVICES.getAttributesAll)));

        expect(identity).toEqual({ deviceType: 0x0e, productName: '1756-L81E/B' });
    });

    test('gives the values', async () => {
        expect(await readFrom(decodeFrame(THREE_READS).message)).toEqual([{ raw: 534 }, { raw: 21.5 }, { raw: 'OK!' }]);
    });
});

describe('damaged bytes', () => {
    const { message } = decodeFrame(THREE_READS);

    test.each([
        ['a frame’s length', THREE_READS.subarray(0, 8), frameLength],
        ['a connected frame', IDENTITY, decodeFrame],
        ['an unconnected frame', FORWARD_OPEN, decodeFrame],
        ['a Forward Open', dataOf(replyIn(FORWARD_OPEN, 0x5b)), decodeForwardOpen],
        ['an identity', dataOf(replyIn(IDENTITY, SERVICES.getAttributesAll)), decodeIdentity],
        ['several replies', message, (bytes) => decodeMultiple(decodeReply(bytes, SERVICES.multiple), 3)],
    ])('in %s are read or refused', (_what, bytes, decode) => {
        expectReadOrRefused(bytes, decode);
    });

    test('in a poll give each tag a value or an error with a sentence', async () => {
        const isExplained = fc.asyncProperty(damaged(message), async (bytes) => {
            const results = await readFrom(bytes).catch((error) => THREE_TAGS.map(() => ({ error })));

            const explained = results.filter(({ raw, error }) => raw !== undefined || error instanceof LinesideError);
            expect(explained).toHaveLength(THREE_TAGS.length);
        });

        await fc.assert(isExplained, { ...SEEDED, numRuns: 2000 });
    });

    test('from a web server are refused at once', () => {
        expect(() => frameLength(new TextEncoder().encode('HTTP/1.1 400'))).toThrow('Check the protocol and the port');
    });
});
