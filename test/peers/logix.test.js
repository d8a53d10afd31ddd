import { jest } from '@jest/globals';
import ethernetIp from 'st-ethernet-ip';
import { startLogixFake } from '../fakes/logixFake.js';
import { tag, tagsAt } from '../fakes/logixRig.js';
import { connectStClient } from './logixClient.js';

const { Tag, TagGroup } = ethernetIp;
const BOOL_ARRAY = 0xd3;
const STRUCTURE = 0x02a0;

// The client never clears its 10 s time-outs, which would keep the test run from ending.
jest.useFakeTimers({ doNotFake: ['nextTick'] });

describe('the st-ethernet-ip client, against our fake controller,', () => {
    let fake;
    let client;

    beforeEach(async () => {
        fake = await startLogixFake();
        client = await connectStClient(fake);
    });

    afterEach(() => {
        client.destroy();
        return fake.stop();
    });

    async function read(...tagArguments) {
        const theirTag = new Tag(...tagArguments);
        await client.readTag(theirTag);
        return theirTag;
    }

    const VALUES = [
        ['Running', 'bool', true, false],
        ['Step', 'int8', -5, 100],
        ['Motor.Speed', 'int16', -1450, 1200],
        ['Counts[300]', 'int32', -70000, 80000],
        ['Grid[1,2]', 'float32', 21.5, -0.25],
        ['Buttons[2].31', 'bool', true, false],
    ];

    test.each(VALUES)('reads %s', async (address, dataType, raw) => {
        fake.setRaw(tag(address, dataType), raw);

        expect((await read(address)).value).toBe(raw);
    });

    test.each(VALUES)('writes %s', async (address, dataType, raw, newRaw) => {
        fake.setRaw(tag(address, dataType), raw);

        await client.writeTag(await read(address), newRaw);

        expect(fake.rawOf(tag(address, dataType))).toBe(newRaw);
    });

    test('reads a program’s tag', async () => {
        fake.setRaw(tag('Program:Main.Count'), 7);

        expect((await read('Count', 'Main')).value).toBe(7);
    });

    test('finds an element of a BOOL array in its word', async () => {
        fake.setRaw(tag('Flags[75]', 'bool'), true);

        const flags = [await read('Flags[74]', null, BOOL_ARRAY), await read('Flags[75]', null, BOOL_ARRAY)];

        expect(flags.map(({ value }) => value)).toEqual([false, true]);
    });

    test('reads a structure in fragments', async () => {
        const text = '0123456789'.repeat(100);
        fake.setRaw(tag('Recipe', 'string', { length: 1000 }), text);

        const { value } = await read('Recipe', null, STRUCTURE);

        expect([value.readInt32LE(0), value.toString('latin1', 4)]).toEqual([1000, text]);
    });

    test('reads a group in Multiple Service Packets', async () => {
        const tags = tagsAt(100, (at) => `Value${at}`);
        tags.forEach((each, at) => fake.setRaw(each, at));
        const theirTags = tags.map(({ address }) => new Tag(address));
        const group = new TagGroup();
        theirTags.forEach((each) => group.add(each));

        await client.readTagGroup(group);

        expect(theirTags.map(({ value }) => value)).toEqual([...tags.keys()]);
    });

    test('is refused a tag that does not exist', async () => {
        await expect(read('Missing')).rejects.toMatchObject({ generalStatusCode: 0x04 });
    });

    test('reads the identity', async () => {
        await client.readControllerProps();

        expect(client.properties.name).toBe('1756-L83E/B');
    });

    test('closes its connection', async () => {
        await client.disconnect();

        expect(fake.connectionCounts.closedPolitely).toBe(1);
    });
});
