import { LinesideError } from '@lineside/core/errors.js';
import { eventually } from '../support/eventually.js';
import { SAMPLE_VALUES } from './sampleValues.js';

async function readRaws(adapter, tags) {
    const results = await adapter.read(tags);
    return results.map(({ raw, error }) => error ?? raw);
}

/** The contract of core/protocols/createAdapter.js. */
export function testAdapterContract(subject) {
    test.each(SAMPLE_VALUES)('reads $dataType', async ({ dataType, first, second }) => {
        const { rig, addTag } = subject;
        const tags = [addTag(first, dataType), addTag(second, dataType)];
        const adapter = await rig.connectAdapter();

        expect(await readRaws(adapter, tags)).toEqual([first, second]);
    });

    test.each(SAMPLE_VALUES)('writes $dataType, once for each call', async ({ dataType, first, second }) => {
        const { fake, rig, addTag } = subject;
        const tags = [addTag(first, dataType), addTag(second, dataType)];
        const adapter = await rig.connectAdapter();

        await adapter.write(tags[0], second, rig.inTime());
        await adapter.write(tags[1], first, rig.inTime());

        expect(tags.map((tag) => fake.rawOf(tag))).toEqual([second, first]);
        expect(fake.writes).toHaveLength(2);
    });

    test('gives the results in the order of the tags', async () => {
        const { rig, addTag } = subject;
        const tags = SAMPLE_VALUES.map(({ dataType, first }) => addTag(first, dataType)).reverse();
        const adapter = await rig.connectAdapter();

        expect(await readRaws(adapter, tags)).toEqual(SAMPLE_VALUES.map(({ first }) => first).reverse());
    });

    test('two tags at one address both get its value', async () => {
        const { rig, addTag } = subject;
        const tag = addTag(111);
        const adapter = await rig.connectAdapter();

        expect(await readRaws(adapter, [tag, { ...tag, id: 'Twin' }])).toEqual([111, 111]);
    });

    test('a second read of the same tags asks the device again', async () => {
        const { fake, rig, addTag } = subject;
        const tags = [addTag(111)];
        const adapter = await rig.connectAdapter();
        await adapter.read(tags);

        fake.setRaw(tags[0], 222);

        expect(await readRaws(adapter, tags)).toEqual([222]);
    });

    test('a missing tag gets an error, and its neighbours their values', async () => {
        const { fake, rig, addTag } = subject;
        const tags = [addTag(1), addTag(2), addTag(3)];
        fake.remove(tags[1]);
        const adapter = await rig.connectAdapter();

        expect(await readRaws(adapter, tags)).toEqual([1, expect.any(LinesideError), 3]);
    });

    test('a write to a missing tag is refused, with no doubt about its effect', async () => {
        const { fake, rig, addTag } = subject;
        const tag = addTag(1);
        fake.remove(tag);
        const adapter = await rig.connectAdapter();

        const error = await adapter.write(tag, 5, rig.inTime()).catch((reason) => reason);

        expect(error).toBeInstanceOf(LinesideError);
        expect(['timeout', 'connectionLost', 'badReply', 'writeUncertain']).not.toContain(error.code);
    });

    test.each([1, 3, 7])('replies that come in pieces of %i bytes give the same values', async (pieceBytes) => {
        const { fake, rig, addTag } = subject;
        const tags = SAMPLE_VALUES.map(({ dataType, first }) => addTag(first, dataType));
        const adapter = await rig.connectAdapter();

        fake.splitReplies(pieceBytes);

        expect(await readRaws(adapter, tags)).toEqual(SAMPLE_VALUES.map(({ first }) => first));
    });

    test('a reply that arrives late, together with the next, is not taken for the next', async () => {
        const { fake, rig, addTag } = subject;
        const [tagsA, tagsB] = [[addTag(111)], [addTag(222)]];
        const adapter = await rig.connectAdapter();
        await adapter.read(tagsA);
        await adapter.read(tagsB);
        fake.holdNextReplyUntilNextRequest();
        await expect(rig.hurry(adapter.read(tagsA))).rejects.toMatchObject({ code: 'timeout' });

        expect(await readRaws(adapter, tagsB)).toEqual([222]);
    });

    test.each(['shorter', 'longer', 'absurdLength'])('a damaged reply (%s) gives an error', async (damage) => {
        const { fake, rig, addTag, alterReply } = subject;
        const tags = [addTag(111)];
        const adapter = await rig.connectAdapter();
        await adapter.read(tags);

        fake.alterNextReply(alterReply[damage]);
        const [outcome] = await readRaws(adapter, tags).catch((error) => [error]);

        expect(outcome).toBeInstanceOf(LinesideError);
    });

    test('a read of a silent device times out', async () => {
        const { fake, rig, addTag } = subject;
        const tags = [addTag(111)];
        const adapter = await rig.connectAdapter();

        fake.setSilent(true);

        await expect(rig.hurry(adapter.read(tags))).rejects.toMatchObject({ code: 'timeout' });
    });

    test('a write that is sent and not answered times out', async () => {
        const { fake, rig, addTag } = subject;
        const tag = addTag(111);
        const adapter = await rig.connectAdapter();
        await adapter.write(tag, 222, rig.inTime());

        fake.setSilent(true);

        await expect(rig.hurry(adapter.write(tag, 333, rig.inTime()))).rejects.toMatchObject({ code: 'timeout' });
    });

    test('a write whose deadline has passed is not sent', async () => {
        const { fake, rig, addTag } = subject;
        const tag = addTag(111);
        const adapter = await rig.connectAdapter();

        const late = adapter.write(tag, 222, { deadline: rig.clock.now() });

        await expect(late).rejects.toMatchObject({ code: 'writeNotSent' });
        expect(await readRaws(adapter, [tag])).toEqual([111]);
        expect(fake.writes).toEqual([]);
    });

    test('a write before the session is open is not sent, then or later', async () => {
        const { fake, rig, addTag } = subject;
        const tag = addTag(111);
        const adapter = rig.newAdapter();

        const connecting = adapter.connect();
        await expect(adapter.write(tag, 222, rig.inTime())).rejects.toMatchObject({ code: 'writeNotSent' });
        await connecting;

        expect(await readRaws(adapter, [tag])).toEqual([111]);
        expect(fake.writes).toEqual([]);
    });

    test('check passes on a device that holds no tags', async () => {
        const adapter = await subject.rig.connectAdapter();

        await expect(adapter.check()).resolves.toBeUndefined();
    });

    test('check fails on a silent device', async () => {
        const { fake, rig } = subject;
        const adapter = await rig.connectAdapter();

        fake.setSilent(true);

        await expect(rig.hurry(adapter.check())).rejects.toBeInstanceOf(LinesideError);
    });

    test('a device that is off refuses the connection', async () => {
        const { fake, rig } = subject;
        await fake.stop();

        await expect(rig.newAdapter().connect()).rejects.toMatchObject({ code: 'connectFailed' });
    });

    test('a session that the device ends is reported once', async () => {
        const { fake, rig } = subject;
        const adapter = await rig.connectAdapter();
        await adapter.check();

        await fake.stop();

        await eventually(() => expect(rig.breaks.map(({ code }) => code)).toEqual(['connectionLost']));
    });

    test('connects again after the device restarts', async () => {
        const { fake, rig, addTag } = subject;
        const tags = [addTag(111)];
        const adapter = await rig.connectAdapter();
        await adapter.read(tags);
        await fake.stop();
        await eventually(() => expect(rig.breaks).toHaveLength(1));
        await fake.start();
        fake.setRaw(tags[0], 222);

        await adapter.connect();

        expect(await readRaws(adapter, tags)).toEqual([222]);
    });

    test('close leaves no socket or session, and is not reported as a break', async () => {
        const { fake, rig, addTag } = subject;
        const tags = [addTag(111)];
        const adapter = await rig.connectAdapter();
        await adapter.read(tags);

        await adapter.close();

        await eventually(() => expect([fake.openSockets(), fake.openSessions()]).toEqual([0, 0]));
        expect(rig.breaks).toEqual([]);
    });

    test('reset fails a pending read and leaves no socket', async () => {
        const { fake, rig, addTag } = subject;
        const tags = [addTag(111)];
        const adapter = await rig.connectAdapter();
        const reading = adapter.read(tags);

        adapter.reset();

        await expect(reading).rejects.toMatchObject({ code: 'connectionLost' });
        await eventually(() => expect([rig.ownSockets(), fake.openSockets()]).toEqual([0, 0]));
    });

    test('reset fails a pending connect and leaves no socket', async () => {
        const { rig } = subject;
        const adapter = rig.newAdapter();
        const connecting = adapter.connect();

        adapter.reset();

        await expect(connecting).rejects.toBeInstanceOf(LinesideError);
        expect(rig.ownSockets()).toBe(0);
    });
}
