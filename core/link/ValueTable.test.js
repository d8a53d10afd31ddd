import { createManualClock } from '@lineside/test/support/manualClock.js';
import { stampOf, ValueTable } from './ValueTable.js';

const TAGS = [{ id: 'speed', dataType: 'int16', scale: 1, offset: 0 }];

function createTable(clock) {
    return new ValueTable({ clock, staleAfterMs: 1500, onChange: () => null });
}

test('a poll that began before a confirming read cannot put the old value back', async () => {
    const clock = createManualClock();
    const table = createTable(clock);
    const pollStamp = stampOf(clock);
    await clock.advance(50);
    table.apply(TAGS, [{ raw: 20 }], stampOf(clock));

    table.apply(TAGS, [{ raw: 10 }], pollStamp);

    expect(table.get('speed').value).toBe(20);
});

test('an old value is not fresh even though no timer has run', () => {
    const clock = { ...createManualClock(), now: () => 0 };
    const table = createTable(clock);
    table.apply(TAGS, [{ raw: 10 }], stampOf(clock));

    clock.now = () => 1500;

    expect(table.isFresh('speed')).toBe(false);
});

test('setting the wall clock back keeps no value fresh', async () => {
    const clock = createManualClock();
    const table = createTable(clock);
    table.apply(TAGS, [{ raw: 10 }], stampOf(clock));

    clock.wallNow = () => 0;
    await clock.advance(1500);

    expect(table.get('speed').quality).toBe('stale');
});

test('a number that scaling makes too large is bad', () => {
    const clock = createManualClock();
    const table = createTable(clock);

    table.apply([{ ...TAGS[0], dataType: 'float64', scale: 10 }], [{ raw: 1e308 }], stampOf(clock));

    expect(table.get('speed')).toMatchObject({ value: null, quality: 'bad', error: { code: 'valueNotFinite' } });
});
