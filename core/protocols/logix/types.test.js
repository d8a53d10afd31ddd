import { setUpLogix, tag } from '@lineside/test/fakes/logixRig.js';

const { connect } = setUpLogix();
const TIMER = { handle: 0x0f83, bytes: new Uint8Array(12) };

describe('types', () => {
    test.each([
        ['int32', 'REAL', 'Value', 1.5],
        ['float32', 'DINT', 'Value', 7],
        ['uint32', 'DINT', 'Value', -7],
        ['int16', 'DINT', 'Value', 7],
        ['bool', 'DINT', 'Value[40]', 1],
        ['uint32', 'BOOL[]', 'Value[0]', true],
        ['int32', 'STRING', 'Value', 'Text'],
        ['string', 'DINT', 'Value', 0],
    ])('a tag of %s is bad where the controller holds %s', async (dataType, deviceType, address, raw) => {
        const { adapter } = await connect({ [address]: raw });

        const [{ error }] = await adapter.read([tag(address, dataType)]);

        expect(error).toMatchObject({ code: 'typeMismatch', details: { deviceType, dataType } });
    });

    test('a REAL has no bits', async () => {
        const { read } = await connect({ Flow: 1.5 });

        expect(await read([tag('Flow.22', 'bool')])).toEqual(['typeMismatch']);
    });

    test('an element of the wrong type does not shift its neighbours', async () => {
        const { read } = await connect({ 'Counts[0]': 10, 'Counts[1]': 11, 'Counts[2]': 12 });

        const raws = await read([tag('Counts[0]', 'int16'), tag('Counts[1]'), tag('Counts[2]')]);

        expect(raws).toEqual(['typeMismatch', 11, 12]);
    });

    test('an idle TIMER is not taken for an empty string', async () => {
        const { fake, read } = await connect();
        fake.setStructure(tag('Delay'), TIMER);

        expect(await read([tag('Delay', 'string')])).toEqual(['typeMismatch']);
    });

    test('an array of a custom string type is read', async () => {
        const { fake, read } = await connect();
        const names = [0, 1, 2].map((at) => tag(`Names[${at}]`, 'string', { length: 10 }));
        fake.setRaw(names[2], 'Füller');

        expect(await read(names)).toEqual(['', '', 'Füller']);
    });

    test('a custom string is known by its text on a server that hides its members', async () => {
        const { fake, read } = await connect({}, { hidesStringMembers: true });
        const name = tag('Name', 'string', { length: 20 });
        fake.setRaw(name, 'Pump 1');

        expect(await read([name])).toEqual(['Pump 1']);
    });

    test('a string whose LEN is past its end is bad', async () => {
        const { fake, read } = await connect({ Name: 'Pump' });
        fake.bytesOf(tag('Name')).writeInt32LE(83);

        expect(await read([tag('Name', 'string')])).toEqual(['logixTextLengthInvalid']);
    });
});

describe('a download under a live session', () => {
    test('that turns a DINT into a REAL makes the tag bad', async () => {
        const { fake, read } = await connect({ Flow: 7 });
        const tags = [tag('Flow')];
        await read(tags);

        fake.setRaw(tag('Flow', 'float32'), 7);

        expect(await read(tags)).toEqual(['typeMismatch']);
    });

    test('that mends a type makes the tag good', async () => {
        const { fake, read } = await connect({ Flow: 1.5 });
        const tags = [tag('Flow')];
        await read(tags);

        fake.setRaw(tags[0], 7);

        expect(await read(tags)).toEqual([7]);
    });

    test('that narrows an array’s words still gives the right bits', async () => {
        const { fake, read } = await connect({ 'Words[1]': 0 });
        const tags = [tag('Words[0].1', 'bool'), tag('Words[1].1', 'bool')];
        await read(tags);

        fake.setRaw(tag('Words[1]', 'int16'), 2);

        expect(await read(tags)).toEqual([false, true]);
    });

    test('makes every tag bad while it lasts', async () => {
        const { read } = await connect({ A: 1, B: 2 }, { isDownloading: true });

        expect(await read([tag('A'), tag('B')])).toEqual(['logixBusy', 'logixBusy']);
    });
});
