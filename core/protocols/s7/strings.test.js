import { s7RigForEachTest } from '@lineside/test/fakes/s7Rig.js';

const { connect } = s7RigForEachTest();

const string = (length, address = 'DB1.DBB0') => ({ address, dataType: 'string', length });

/** A PLC whose DB1 is one STRING of this length. */
async function connectToString(declaredLength, text = '') {
    const rig = await connect();
    rig.plc.setRaw(string(declaredLength), text);
    return rig;
}

describe('reading', () => {
    test('a STRING that is larger than the PDU is read whole', async () => {
        const text = 'ab'.repeat(126).concat('yz');
        const { adapter } = await connectToString(254, text);

        expect(await adapter.read([string(254)])).toEqual([{ raw: text }]);
    });

    test('short text in a STRING that is larger than the PDU takes one request', async () => {
        const { adapter, plc } = await connectToString(254, 'Pumping');

        expect(await adapter.read([string(254)])).toEqual([{ raw: 'Pumping' }]);
        expect(plc.reads).toHaveLength(1);
    });

    test('text that is longer than the tag says is not cut', async () => {
        const { adapter } = await connectToString(20, 'Safe to open: no');

        expect(await adapter.read([string(12)])).toEqual([{ raw: 'Safe to open: no' }]);
    });

    test('a STRING that is shorter than the tag says is read at the end of its block', async () => {
        const { adapter } = await connectToString(10, 'AB');

        expect(await adapter.read([string(undefined)])).toEqual([{ raw: 'AB' }]);
    });

    test('the declared length is remembered for the next read', async () => {
        const { adapter, plc } = await connectToString(10, 'AB');
        const tags = [string(undefined)];
        await adapter.read(tags);
        plc.reads.length = 0;

        await adapter.read(tags);

        expect(plc.reads).toMatchObject([[{ start: 0, size: 12 }]]);
    });

    test('bytes that are no STRING are bad, not text', async () => {
        const { adapter, plc } = await connectToString(10);
        plc.memory.view('DB1', 0, 2).set([3, 9]);

        expect(await adapter.read([string(10)])).toMatchObject([{ error: { code: 's7NotAString' } }]);
    });
});

describe('writing', () => {
    test('"AB" in a STRING[10] begins 0A 02 41 42', async () => {
        const { write, plc } = await connectToString(10);

        await write(string(10), 'AB');

        expect([...plc.memory.view('DB1', 0, 4)]).toEqual([0x0a, 0x02, 0x41, 0x42]);
    });

    test('the declared length is left alone, whatever the tag says', async () => {
        const { write, plc } = await connectToString(10);

        await write(string(20), 'Öl');

        expect(plc.writes).toMatchObject([{ start: 1, bytes: [2, 0xd6, 0x6c] }]);
    });

    test('memory that declares no length is given the length of the tag', async () => {
        const { write, plc } = await connect();

        await write(string(10, 'MB20'), 'AB');

        expect([...plc.memory.view('M', 20, 4)]).toEqual([0x0a, 0x02, 0x41, 0x42]);
    });

    test('text is refused where neither the PLC nor the tag gives a length', async () => {
        const { write } = await connect();

        await expect(write(string(undefined, 'MB20'), 'AB')).rejects.toMatchObject({ code: 's7NotAString' });
    });

    test.each([
        ['11 characters for a STRING[10]', 10, 'ABCDEFGHIJK', { code: 's7TextTooLong', details: { limit: 10 } }],
        ['a character that a STRING cannot hold', 10, 'OK 👍', { details: { character: '👍' } }],
        [
            'more than one request holds',
            254,
            'A'.repeat(212),
            { code: 's7TextExceedsRequest', details: { limit: 211 } },
        ],
    ])('text with %s is refused, and nothing is written', async (_what, declaredLength, text, error) => {
        const { write, plc } = await connectToString(declaredLength);

        await expect(write(string(254), text)).rejects.toMatchObject(error);
        expect(plc.writes).toEqual([]);
    });

    test('the longest text that one request holds is written', async () => {
        const { write, plc } = await connectToString(254);

        await write(string(254), 'A'.repeat(211));

        expect(plc.rawOf(string(254))).toBe('A'.repeat(211));
    });

    test('text is not written over bytes that are no STRING', async () => {
        const { write, plc } = await connectToString(10);
        plc.memory.view('DB1', 0, 2).set([3, 9]);

        await expect(write(string(10), 'AB')).rejects.toMatchObject({ code: 's7NotAString' });
    });

    test('silence before the text has left is reported as nothing written', async () => {
        const { write, plc, clock } = await connectToString(10);
        plc.setSilent(true);
        const failure = write(string(10), 'AB').catch((error) => error.code);

        await clock.advance(2000);

        expect(await failure).toBe('writeNotSent');
    });
});
