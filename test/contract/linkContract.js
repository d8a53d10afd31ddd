import { LinesideError } from '@lineside/core/errors.js';
import { DEFAULT_POLL_MS, retryDelayMs, staleAfterMs } from '@lineside/core/link/timing.js';
import { eventually } from '../support/eventually.js';

const ROUNDS = 100;
const ROUNDS_TIMEOUT_MS = 120000;

function untilShown(link, tag, tagValue) {
    return eventually(() => expect(link.tagValueOf(tag.id)).toMatchObject(tagValue));
}

function untilStatus(link, isReached) {
    return new Promise((resolve) => {
        link.on('status', function check(status) {
            if (isReached(status)) {
                link.off('status', check);
                resolve();
            }
        });
    });
}

const isOnline = ({ state }) => state === 'online';
const isBackingOff = ({ retryAt }) => retryAt !== null;

function recordValues(link) {
    const shown = [];
    link.on('values', (changed) => shown.push(...changed));
    return shown;
}

/** What any device may do in the field, as a screen sees it through the link. */
export function testLinkContract(subject) {
    test('a write is confirmed once the device holds it', async () => {
        const { fake, rig, addTag } = subject;
        const tag = addTag(20, 'float32');
        const link = await rig.connectLink({ tags: [tag] });

        expect(await link.write(tag.id, 21.3)).toEqual({ outcome: 'confirmed', error: null });
        expect(fake.rawOf(tag)).toBe(Math.fround(21.3));
    });

    test('replies cut at every byte keep the values live', async () => {
        const { fake, rig, addTag } = subject;
        const tag = addTag(111);
        const link = await rig.connectLink({ tags: [tag] });

        fake.splitReplies(1);
        fake.setRaw(tag, 222);
        await rig.clock.advance(DEFAULT_POLL_MS);

        await untilShown(link, tag, { value: 222, quality: 'good' });
    });

    test('the late reply to one tag never shows as the value of another', async () => {
        const { fake, rig, addTag } = subject;
        const [a, b] = [addTag(111), addTag(222)];
        const link = await rig.connectLink({ tags: [a, b] });
        const shown = recordValues(link);

        fake.holdNextReplyUntilNextRequest();
        await rig.hurry(untilStatus(link, isBackingOff));
        link.retryNow();

        await untilShown(link, b, { value: 222, quality: 'good' });
        expect(shown).not.toContainEqual(expect.objectContaining({ tagId: b.id, value: 111 }));
    });

    test.each(['shorter', 'longer', 'absurdLength'])('a damaged reply (%s) never shows as good', async (damage) => {
        const { fake, rig, addTag, alterReply } = subject;
        const tag = addTag(111);
        const link = await rig.connectLink({ tags: [tag] });

        fake.alterNextReply(alterReply[damage]);
        await rig.clock.advance(DEFAULT_POLL_MS);

        await eventually(() => expect(link.tagValueOf(tag.id).quality).not.toBe('good'));
        expect((link.tagValueOf(tag.id).error ?? link.status.error).code).not.toBe('unexpected');
    });

    test('one missing tag of eleven goes bad alone, with its reason', async () => {
        const { fake, rig, addTag } = subject;
        const tags = Array.from({ length: 11 }, (_tag, index) => addTag(index));
        fake.remove(tags[5]);

        const link = await rig.connectLink({ tags });

        expect(tags.map(({ id }) => link.tagValueOf(id).value)).toEqual([0, 1, 2, 3, 4, null, 6, 7, 8, 9, 10]);
        expect(link.tagValueOf(tags[5].id)).toMatchObject({ quality: 'bad', error: expect.any(LinesideError) });
    });

    test('a missing tag recovers when it appears', async () => {
        const { fake, rig, addTag } = subject;
        const tags = [addTag(1), addTag(2)];
        fake.remove(tags[1]);
        const link = await rig.connectLink({ tags });

        fake.setRaw(tags[1], 222);
        await rig.pass(10000);

        await untilShown(link, tags[1], { value: 222, quality: 'good' });
    });

    test('a silent socket greys the values within three polling intervals', async () => {
        const { fake, rig, addTag } = subject;
        const tag = addTag(111);
        const link = await rig.connectLink({ tags: [tag] });

        fake.setSilent(true);
        await rig.clock.advance(staleAfterMs(DEFAULT_POLL_MS));

        expect(link.tagValueOf(tag.id)).toMatchObject({ value: 111, quality: 'stale' });
    });

    test('a socket that dies silently is replaced', async () => {
        const { fake, rig, addTag } = subject;
        const tag = addTag(111);
        const link = await rig.connectLink({ tags: [tag] });

        fake.killSocketsSilently();
        fake.setRaw(tag, 222);
        await rig.hurry(untilStatus(link, isBackingOff));
        await rig.pass(retryDelayMs(0));

        await untilShown(link, tag, { value: 222, quality: 'good' });
    });

    test('a device that accepts the socket and never answers is tried at growing intervals', async () => {
        const { fake, rig, addTag } = subject;
        const delaysMs = [];
        fake.setSilent(true);

        const link = await rig.startLink({ tags: [addTag(111)] });
        link.on('status', (status) => isBackingOff(status) && delaysMs.push(status.retryAt - rig.clock.now()));

        await rig.hurryUntil(() => expect(delaysMs).toEqual([1000, 2000, 4000]));
        expect(link.status).toMatchObject({ state: 'error', error: expect.any(LinesideError) });
    });

    test('a connect that is never answered is given up, and tried again', async () => {
        const { rig, addTag } = subject;
        const tag = addTag(111);
        rig.setReachable(false);
        const link = await rig.startLink({ tags: [tag] });
        await rig.hurry(untilStatus(link, isBackingOff));
        expect(link.status).toMatchObject({ state: 'error', error: { code: 'connectTimeout' } });

        rig.setReachable(true);
        await rig.pass(retryDelayMs(0));

        await untilShown(link, tag, { value: 111, quality: 'good' });
    });

    test('values return by themselves after the device restarts', async () => {
        const { fake, rig, addTag } = subject;
        const tag = addTag(111);
        const link = await rig.connectLink({ tags: [tag] });
        await Promise.all([untilStatus(link, isBackingOff), fake.stop()]);

        await fake.start();
        fake.setRaw(tag, 222);
        await rig.pass(retryDelayMs(0));

        await untilShown(link, tag, { value: 222, quality: 'good' });
    });

    test(
        'a hundred rounds of wake, failed handshake and reconnect never leave a second socket or session',
        async () => {
            const { fake, rig, addTag, alterReply } = subject;
            const link = await rig.connectLink({ tags: [addTag(111)] });

            for (let round = 0; round < ROUNDS; round++) {
                await Promise.all([untilStatus(link, isOnline), link.start()]);
                fake.alterNextReply(alterReply.absurdLength);
                await Promise.all([untilStatus(link, isBackingOff), link.start()]);
                expect(rig.ownSockets()).toBe(0);
                await Promise.all([untilStatus(link, isOnline), link.retryNow()]);

                expect(rig.ownSockets()).toBe(1);
                await eventually(() => expect([fake.openSockets(), fake.openSessions()]).toEqual([1, 1]));
            }
        },
        ROUNDS_TIMEOUT_MS,
    );

    test('a tap while the link is down is not written when the link returns', async () => {
        const { fake, rig, addTag } = subject;
        const tag = addTag(false, 'bool');
        const link = await rig.connectLink({ tags: [tag] });
        await Promise.all([untilStatus(link, isBackingOff), fake.stop()]);

        const { outcome } = await link.write(tag.id, true);
        await fake.start();
        await rig.pass(5000);

        await untilShown(link, tag, { value: false, quality: 'good' });
        expect(outcome).toBe('refused');
        expect(fake.writes).toEqual([]);
    });

    test('a tag that is bad for a minute leaves a gap in its trend', async () => {
        const { fake, rig, addTag } = subject;
        const tags = [addTag(111), addTag(1)];
        const [tag] = tags;
        const link = await rig.connectLink({ tags, elements: [{ kind: 'trend', tagId: tag.id }] });

        fake.remove(tag);
        await rig.pass(60000);
        fake.setRaw(tag, 222);
        await rig.pass(10000);

        const samples = link.trendOf(tag.id);
        const lastBefore = samples.findLast(({ value }) => value === 111);
        const firstAfter = samples.find(({ value }) => value === 222);
        expect([...new Set(samples.map(({ value }) => value))]).toEqual([111, null, 222]);
        expect(firstAfter.t - lastBefore.t).toBeGreaterThanOrEqual(60000);
    });
}
