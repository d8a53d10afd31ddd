import { hex } from '@scure/base';
import { expectReadOrRefused } from '@lineside/test/contract/damagedBytes.js';
import {
    decodeReadReply,
    decodeReply,
    decodeSetUpReply,
    decodeWriteReply,
    encodeJob,
    ITEM_OK,
    limitsOf,
    readJob,
    setUpJob,
    writeJob,
} from './codec.js';

// Captured between the client and the server of Snap7.
const SET_UP = '32010000000000080000f0000001000101e0';
const SET_UP_REPLY = '320300000000000800000000f0000001000101e0';
const READ = '320100000100002600000403120a1002000300018401ffe0120a10020002000984000000120a10020001000083000050';
const READ_REPLY = '3203000001000002001100000403ff040018010203000a000004ff04000807';
const WRITE_REAL = '320100000200000e00080501120a100200040001840000200004002041ac0000';
const WRITE_BIT = '320100000300000e00050501120a100100010000830000530003000101';
const WRITE_REPLY = '3203000002000002000100000501ff';

// What an S7-1200 without PUT/GET answers, from github.com/plcpeople/nodeS7/issues/72.
const PUT_GET_REFUSAL = '320200000002000000008104';

const ITEMS = [
    { area: 0x84, dbNumber: 1, start: 16380, byteCount: 3 },
    { area: 0x84, dbNumber: 9, start: 0, byteCount: 2 },
    { area: 0x83, dbNumber: 0, start: 10, byteCount: 1 },
];
const BAD_REPLY = expect.objectContaining({ code: 'badReply' });

const replyOf = (text) => decodeReply(hex.decode(text));

test.each([
    ['set-up', 0x0000, setUpJob({ maxJobs: 1, pduBytes: 480 }), SET_UP],
    ['read of three items', 0x0100, readJob(ITEMS), READ],
    [
        'write of a REAL',
        0x0200,
        writeJob({ area: 0x84, dbNumber: 1, start: 4, bit: null }, hex.decode('41ac0000')),
        WRITE_REAL,
    ],
    ['write of a bit', 0x0300, writeJob({ area: 0x83, dbNumber: 0, start: 10, bit: 3 }, [1]), WRITE_BIT],
])('a %s has the bytes that Snap7 sends', (_name, reference, job, expected) => {
    expect(hex.encode(encodeJob(reference, job))).toBe(expected);
});

test('a PDU of 240 bytes takes 19 items, reads 222 bytes and writes 212', () => {
    expect(limitsOf(240)).toMatchObject({ items: 19, readBytes: 222, writeBytes: 212 });
});

test('a set-up reply gives the job count and the PDU size', () => {
    expect(decodeSetUpReply(replyOf(SET_UP_REPLY))).toEqual({ maxJobs: 1, pduBytes: 480 });
});

test('a read reply is followed past padding and past a refused item', () => {
    expect(decodeReadReply(replyOf(READ_REPLY), ITEMS)).toEqual([
        { returnCode: 0xff, offset: 4 },
        { returnCode: 0x0a, offset: 12 },
        { returnCode: 0xff, offset: 16 },
    ]);
});

test('an item whose length counts bytes, padded although it is the last, is read', () => {
    const reply = { parameters: hex.decode('0401'), data: hex.decode('ff09000301020300') };

    expect(decodeReadReply(reply, [ITEMS[0]])).toEqual([{ returnCode: 0xff, offset: 4 }]);
});

test('a reply with more items than were asked is refused', () => {
    expect(() => decodeReadReply(replyOf(READ_REPLY), ITEMS.slice(0, 2))).toThrow(BAD_REPLY);
});

test('the reply to a write is not taken for the reply to a read', () => {
    expect(() => decodeReadReply(replyOf(WRITE_REPLY), ITEMS)).toThrow(BAD_REPLY);
});

test('a refusal of the whole job gives its error code', () => {
    expect(replyOf(PUT_GET_REFUSAL)).toMatchObject({ reference: 2, errorCode: 0x8104 });
});

test.each([
    ['set-up', SET_UP_REPLY, decodeSetUpReply],
    ['write', WRITE_REPLY, decodeWriteReply],
])('a damaged %s reply is read or refused', (_name, text, decode) => {
    expectReadOrRefused(hex.decode(text), (bytes) => {
        const reply = decodeReply(bytes);
        return reply && decode(reply);
    });
});

test('damaged items are refused, or lie whole inside the reply', () => {
    const reply = replyOf(READ_REPLY);

    expectReadOrRefused(reply.data, (data) => {
        decodeReadReply({ ...reply, data }, ITEMS).forEach(({ returnCode, offset }, index) => {
            const byteCount = returnCode === ITEM_OK ? ITEMS[index].byteCount : 0;
            expect(offset + byteCount).toBeLessThanOrEqual(data.length);
        });
    });
});
