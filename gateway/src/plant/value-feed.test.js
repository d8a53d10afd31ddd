import { Plant } from '@lineside/core/link/Plant.js';
import { projectError } from '@lineside/core/project/errors.js';
import { createAdapterFake } from '@lineside/test/fakes/adapterFake.js';
import { buildProject } from '@lineside/test/support/buildProject.js';
import { createManualClock } from '@lineside/test/support/manualClock.js';
import { createMemoryStore } from '@lineside/test/support/memoryStore.js';
import { ValueFeed } from './value-feed.js';

const POLL_MS = 500;

/** A feed whose first poll, of Level alone, is under way. */
async function startFeed() {
    const clock = createManualClock();
    const plc = createAdapterFake(clock, { Level: 1, Flow: 2 });
    const project = buildProject({
        tags: ['Level', 'Flow'].map((name, index) => ({ name, address: `4000${index + 1}` })),
    });
    const plant = new Plant({
        project,
        platform: { clock },
        store: createMemoryStore(),
        createAdapter: plc.createAdapter,
    });
    const feed = new ValueFeed(plant, clock);
    function subscribe(tagIds) {
        const frames = [];
        const end = feed.subscribe(tagIds, (text) => frames.push(JSON.parse(text).values.flat()));
        return { frames, end };
    }
    await plant.start();
    await clock.advance(1);
    return { feed, plc, clock, subscribe };
}

test('each poll sends what changed, and an empty frame when nothing did', async () => {
    const { plc, clock, subscribe } = await startFeed();
    await clock.advance(100);
    const { frames } = subscribe(['Level', 'Flow']);
    await clock.advance(POLL_MS + 100);

    plc.memory.Flow = 3;
    await clock.advance(POLL_MS);

    expect(frames).toEqual([['Level', 1, 'Flow', 2], [], ['Flow', 3]]);
});

test('a poll that was under way does not speak for a tag that it did not read', async () => {
    const { clock, subscribe } = await startFeed();

    const { frames } = subscribe(['Level', 'Flow']);
    await clock.advance(100);

    expect(frames).toEqual([
        ['Level', 1],
        ['Flow', 2],
    ]);
});

test('a tag that goes bad is sent with its reason', async () => {
    const { plc, clock, subscribe } = await startFeed();
    const { frames } = subscribe(['Level']);
    await clock.advance(100);

    plc.memory.Level = projectError('valueNotFinite');
    await clock.advance(POLL_MS);

    expect(frames.at(-1)).toMatchObject(['Level', null, { code: 'valueNotFinite' }]);
});

test('a device is polled once, however many phones watch', async () => {
    const { plc, clock, subscribe } = await startFeed();
    Array.from({ length: 50 }, () => subscribe(['Flow']));
    await clock.advance(100);
    plc.reads.length = 0;

    await clock.advance(2 * POLL_MS);

    expect(plc.reads).toEqual([['Flow'], ['Flow']]);
});

test('a tag leaves the poll with the last phone that watched it', async () => {
    const { plc, clock, subscribe } = await startFeed();

    subscribe(['Flow']).end();
    await clock.advance(2 * POLL_MS);

    expect(plc.reads.flat()).not.toContain('Flow');
});

test('the last reading of a lost device is marked stale, and keeps its time', async () => {
    const { feed, plc, clock } = await startFeed();
    await clock.advance(100);

    plc.dropConnection();

    expect(feed.readingsOf(['Level', 'Flow'])).toEqual([
        { type: 'value', ts: 0, isStale: true, values: [['Level', 1]] },
    ]);
});
