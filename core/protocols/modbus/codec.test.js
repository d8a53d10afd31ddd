import { damaged, expectReadOrRefused, SEEDED } from '@lineside/test/contract/damagedBytes.js';
import { modbusTag } from '@lineside/test/fakes/modbusFake.js';
import { hex } from '@scure/base';
import fc from 'fast-check';
import { FrameBuffer } from '../shared/FrameBuffer.js';
import * as codec from './codec.js';
import { decodeFrame, encodeFrame, frameLength } from './framing.js';
import { blockOf, spansByUnit } from './readPlan.js';

const bytes = (text) => hex.decode(text.replaceAll(' ', ''));

function blockFor(tags) {
    return blockOf(spansByUnit(tags, { unitId: 1, wordOrder: 'ABCD' })[0].spans);
}

function rawsOf(block, pdu) {
    const view = codec.exceptionOf(block.request, pdu) === null ? codec.dataOfRead(block, pdu) : null;
    return view && block.spans.map(({ fields, offset }) => fields[0].decode(view, offset - block.offset));
}

describe('the examples of the Modbus Application Protocol 1.1b3', () => {
    test.each([
        ['01 0013 0013', codec.encodeRead({ area: 'coil', offset: 19, count: 19 })],
        ['02 00c4 0016', codec.encodeRead({ area: 'discreteInput', offset: 196, count: 22 })],
        ['03 006b 0003', codec.encodeRead({ area: 'holdingRegister', offset: 107, count: 3 })],
        ['04 0008 0001', codec.encodeRead({ area: 'inputRegister', offset: 8, count: 1 })],
        ['05 00ac ff00', codec.encodeWriteCoil(172, true)],
        ['06 0001 0003', codec.encodeWriteRegister(1, bytes('0003'))],
        ['10 0001 0002 04 000a 0102', codec.encodeWriteRegisters(1, bytes('000a 0102'))],
    ])('request %s', (expected, request) => {
        expect(request).toEqual(bytes(expected));
    });

    test('coils are packed from the least significant bit', () => {
        const block = blockFor([20, 21, 22, 27, 28, 30, 37, 38].map((coil) => modbusTag(coil)));

        expect(rawsOf(block, bytes('01 03 cd 6b 05')).map(Number)).toEqual([1, 0, 1, 1, 1, 0, 0, 1]);
    });

    test('registers come high byte first', () => {
        const block = blockFor([40108, 40109, 40110].map((register) => modbusTag(register)));

        expect(rawsOf(block, bytes('03 06 022b 0000 0064'))).toEqual([555, 0, 100]);
    });
});

test('a masked write keeps every bit outside its mask', () => {
    expect(codec.encodeMaskWrite(4, { mask: 0x0008, bits: 0xffff })).toEqual(bytes('16 0004 fff7 0008'));
});

test('the header counts the unit and the message', () => {
    const frame = encodeFrame({ transactionId: 0x1501, unitId: 255, pdu: bytes('03 0004 0001') });

    expect(frame).toEqual(bytes('1501 0000 0006 ff 03 0004 0001'));
});

describe('damaged bytes', () => {
    const block = blockFor([
        modbusTag('40001.3'),
        modbusTag(40002, { dataType: 'float32', wordOrder: 'CDAB' }),
        modbusTag(40004, { dataType: 'int64' }),
        modbusTag(40008, { dataType: 'string', length: 3 }),
    ]);
    const reply = bytes('0001 0000 0015 01 03 12 0008 077a 429b 0000 0000 0000 002a 4f4b 0000');

    test('a damaged reply to a read is read or refused', () => {
        expectReadOrRefused(reply, (stream) => {
            new FrameBuffer(frameLength).push(stream).forEach((frame) => rawsOf(block, decodeFrame(frame).pdu));
        });
    });

    test('a reply of another size gives no data', () => {
        const { pdu } = decodeFrame(reply);
        const resized = damaged(pdu).filter((copy) => copy.length !== pdu.length);

        fc.assert(
            fc.property(resized, (copy) => expect(codec.dataOfRead(block, copy)).toBeNull()),
            SEEDED,
        );
    });

    test('any change to an acknowledgement is refused', () => {
        const request = codec.encodeWriteCoil(172, true);
        const changed = damaged(request).filter((copy) => hex.encode(copy) !== hex.encode(request));

        fc.assert(
            fc.property(changed, (copy) => expect(() => codec.checkEcho(request, copy)).toThrow('cannot be read')),
            SEEDED,
        );
    });
});
