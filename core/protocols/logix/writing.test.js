import { setUpLogix, tag, tagsAt } from '@lineside/test/fakes/logixRig.js';

const { connect } = setUpLogix();

describe('bits', () => {
    test('a bit that is set while the program sets another leaves both set', async () => {
        const { fake, write } = await connect({ 'Buttons[2]': 0 });
        fake.faults.beforeWrite = () => fake.setRaw(tag('Buttons[2].0', 'bool'), true);

        await write(tag('Buttons[2].31', 'bool'), true);

        expect(fake.writes).toMatchObject([{ service: 0x4e }]);
        expect(fake.rawOf(tag('Buttons[2]')) >>> 0).toBe(0x80000001);
    });

    test.each([
        ['int8', 6],
        ['int16', 14],
        ['int32', 30],
        ['int64', 40],
    ])('clearing a bit of an %s leaves the others set', async (dataType, bit) => {
        const { fake, write } = await connect();
        fake.setRaw(tag('Word', dataType), -1);

        await write(tag(`Word.${bit}`, 'bool'), false);

        expect(fake.rawOf(tag('Word'))).toBe(-1 - 2 ** bit);
    });

    test('an element of a BOOL array is masked into its 32-bit word', async () => {
        const { fake, write } = await connect({ 'Flags[511]': false });

        await write(tag('Flags[75]', 'bool'), true);

        const [{ service, path, data }] = fake.writes;
        expect([service, path, data.toString('hex')]).toEqual([0x4e, ['Flags', 2], '040000080000ffffffff']);
    });

    test('a device with no masked write does not get the word rewritten', async () => {
        const { fake, write } = await connect({ Word: 0 }, { refusesMaskedWrite: true });

        await expect(write(tag('Word.3', 'bool'), true)).rejects.toMatchObject({ code: 'logixNoMaskedWrite' });
        expect(fake.writes).toEqual([]);
    });

    test('an element of a BOOL array that is not packed is written by its own index', async () => {
        const { fake, write } = await connect({ 'Flags[99]': false }, { isMicro800: true });

        await write(tag('Flags[75]', 'bool'), true);

        expect(fake.writes).toMatchObject([{ service: 0x4d, path: ['Flags', 75] }]);
    });
});

describe('strings', () => {
    test.each([
        { type: 'a STRING', length: 82, options: {} },
        { type: 'a custom string type', length: 21, options: {} },
        { type: 'a Micro800’s STRING', length: 80, options: { isMicro800: true } },
    ])('"OK" over longer text in $type reads back "OK"', async ({ length, options }) => {
        const { fake, read, write } = await connect({}, options);
        fake.setRaw(tag('Status', 'string', { length }), 'Waiting for operator');
        const status = tag('Status', 'string');

        await write(status, 'OK');

        expect(await read([status])).toEqual(['OK']);
    });

    test('a STRING is written whole, with its handle', async () => {
        const { fake, write } = await connect({ Status: 'Waiting for operator' });

        await write(tag('Status', 'string'), 'OK');

        expect(fake.writes[0].data.toString('hex')).toBe(`a002ce0f0100020000004f4b${'00'.repeat(82)}`);
    });

    test.each([
        { cause: 'would run into its type’s padding', length: 10, text: '12345678901', code: 'textTooLong' },
        { cause: 'has a character of two bytes', length: 82, text: '5 €', code: 'characterUnsupported' },
        { cause: 'would take two requests', length: 600, text: 'OK', code: 'logixWriteTooLarge' },
    ])('text that $cause is refused', async ({ length, text, code }) => {
        const { fake, write } = await connect({}, { refusesLargeForwardOpen: true });
        fake.setRaw(tag('Status', 'string', { length }), '');

        await expect(write(tag('Status', 'string'), text)).rejects.toMatchObject({ code });
        expect(fake.writes).toEqual([]);
    });

    test('a structure that is no string is not overwritten with text', async () => {
        const { fake, write } = await connect();
        fake.setStructure(tag('Delay'), { handle: 0x0f83, bytes: new Uint8Array(12) });

        await expect(write(tag('Delay', 'string'), 'OK')).rejects.toMatchObject({ code: 'typeMismatch' });
        expect(fake.writes).toEqual([]);
    });
});

describe('the controller’s type', () => {
    test('is not asked for again when a poll has just seen it', async () => {
        const { fake, read, write } = await connect({ Speed: 1 });
        await read([tag('Speed')]);

        await write(tag('Speed'), 2);

        expect(fake.traffic.requests).toBe(2);
    });

    test('keeps a tag of another type from being sent at all', async () => {
        const { fake, read, write } = await connect({ Speed: 1.5 });
        await read([tag('Speed', 'float32')]);

        await expect(write(tag('Speed'), 2)).rejects.toMatchObject({ code: 'typeMismatch' });
        expect(fake.traffic.requests).toBe(1);
    });

    test('is read again when there has been time for a download', async () => {
        const { fake, rig, read, write } = await connect({ 'Flags[75]': false });
        await read([tag('Flags[75]', 'bool')]);
        await rig.clock.advance(5000);
        fake.setRaw(tag('Flags[75]'), 0);

        await expect(write(tag('Flags[75]', 'bool'), true)).rejects.toMatchObject({ code: 'typeMismatch' });
        expect(fake.writes).toEqual([]);
    });

    test('is named as the cause when it changes just before a write', async () => {
        const { fake, read, write } = await connect({ Speed: 1 });
        await read([tag('Speed')]);
        fake.setRaw(tag('Speed', 'float32'), 1);

        await expect(write(tag('Speed'), 2)).rejects.toMatchObject({ code: 'logixTypeChanged' });
    });
});

describe('a write that must read first', () => {
    test('says that nothing was written if the read is not answered', async () => {
        const { fake, rig, write } = await connect({ Speed: 1 });
        fake.setSilent(true);

        await expect(rig.hurry(write(tag('Speed'), 2))).rejects.toMatchObject({ code: 'writeNotSent' });
    });

    test('says that nothing was written if the link ends during the read', async () => {
        const { adapter, write } = await connect({ Speed: 1 });
        const writing = write(tag('Speed'), 2);

        adapter.reset();

        await expect(writing).rejects.toMatchObject({ code: 'writeNotSent' });
    });

    test('is not sent when the read is answered after the deadline', async () => {
        const { fake, rig, read, write } = await connect({ Speed: 1 });
        fake.holdNextReplyUntilNextRequest();
        await expect(rig.hurry(write(tag('Speed'), 2))).rejects.toMatchObject({ code: 'writeNotSent' });

        expect(await read([tag('Speed')])).toEqual([1]);
        expect(fake.writes).toEqual([]);
    });
});

test('a write to a read-only tag names External Access', async () => {
    const { fake, write } = await connect({ Speed: 1 });
    fake.setExternalAccess(tag('Speed'), 'readOnly');

    await expect(write(tag('Speed'), 2)).rejects.toThrow('External Access to Read/Write');
});

test('a write waits for one request of a long poll, not for the whole poll', async () => {
    const { fake, read, write } = await connect({}, { isMicro800: true });
    const tags = tagsAt(20, (at) => `Value${at}`);
    tags.forEach((each) => fake.setRaw(each, 0));
    await read(tags);
    let placeOfWrite;
    fake.faults.beforeWrite = () => {
        placeOfWrite = fake.traffic.requests - tags.length;
    };

    await Promise.all([read(tags), write(tags[0], 1)]);

    expect(placeOfWrite).toBe(2);
});
