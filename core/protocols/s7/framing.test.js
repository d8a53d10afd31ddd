import { hex } from '@scure/base';
import { expectReadOrRefused } from '@lineside/test/contract/damagedBytes.js';
import { decodeFrame, encodeConnectionRequest, encodeMessage, FragmentBuffer, frameLength, TPDU } from './framing.js';

// Captured between the client and the server of Snap7, for rack 0 and slot 2.
const CONNECTION_REQUEST = '0300001611e00000000100c0010ac1020100c2020102';
const CONNECTION_CONFIRM = '0300001611d00001000100c0010ac1020100c2020102';
const SET_UP = '32010000000000080000f0000001000101e0';
const SET_UP_FRAME = `0300001902f080${SET_UP}`;

const BAD_REPLY = expect.objectContaining({ code: 'badReply' });

test('a connection request has the bytes that Snap7 sends', () => {
    expect(hex.encode(encodeConnectionRequest({ localTsap: 0x0100, remoteTsap: 0x0102 }))).toBe(CONNECTION_REQUEST);
});

test('a message is framed as Snap7 frames it', () => {
    expect(hex.encode(encodeMessage(hex.decode(SET_UP), 1024))).toBe(SET_UP_FRAME);
});

test('a connection confirm gives the TPDU size', () => {
    expect(decodeFrame(hex.decode(CONNECTION_CONFIRM))).toEqual({ type: TPDU.connectionConfirm, tpduBytes: 1024 });
});

test('the answer of a web server is refused at its first byte', () => {
    expect(() => frameLength(new TextEncoder().encode('H'))).toThrow(BAD_REPLY);
});

test('fragments without end are refused', () => {
    const fragments = new FragmentBuffer();
    const fragment = { payload: new Uint8Array(1000), isLast: false };
    fragments.push(fragment);

    expect(() => fragments.push(fragment)).toThrow(BAD_REPLY);
});

test.each([
    ['connection confirm', CONNECTION_CONFIRM],
    ['data frame', SET_UP_FRAME],
])('a damaged %s is read or refused', (_name, text) => {
    expectReadOrRefused(hex.decode(text), decodeFrame);
});
