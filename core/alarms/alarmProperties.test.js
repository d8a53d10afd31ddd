import { startPanel } from '@lineside/test/support/panelOnManualClock.js';
import fc from 'fast-check';
import { wireError } from '../protocols/shared/errors.js';

const RUNS = { seed: 20270107, numRuns: 60 };
const LIMIT = 80;
const PROJECT = {
    tags: [{ name: 'Temperature', address: '40001', dataType: 'float32' }],
    alarms: [{ tagId: 'Temperature', condition: 'gt', threshold: LIMIT, text: 'Too hot' }],
};
const UNREADABLE = wireError('typeMismatch', { deviceType: 'INT', dataType: 'float32' });

const histories = fc.array(
    fc.oneof(fc.integer({ min: 77, max: 84 }), fc.constantFrom('bad', 'nan', 'stale', 'ack', 'ack', 'crash')),
    { maxLength: 30, size: 'max' },
);

/** Plays the steps, and counts by itself how often a good value crossed the limit. */
async function play(steps) {
    const memory = { Temperature: 0 };
    let panel = await startPanel({ ...PROJECT, memory });
    const { store } = panel;
    const ackedIds = new Set();
    let crossings = 0;
    let isAbove = false;

    for (const step of steps) {
        if (step === 'crash') {
            panel = await startPanel({ ...PROJECT, memory, store });
        } else if (step === 'ack') {
            store.events.forEach((event) => ackedIds.add(event.id));
            await panel.connection.acknowledge([...ackedIds]);
        } else if (step === 'stale') {
            panel.plc.dropConnection();
            await panel.clock.advance(1100);
        } else {
            memory.Temperature = { bad: UNREADABLE, nan: NaN }[step] ?? step;
            await panel.clock.advance(500);
        }
        if (typeof step === 'number') {
            crossings += step > LIMIT && !isAbove ? 1 : 0;
            isAbove = step > LIMIT;
        }
    }
    return { events: [...store.events.values()], ackedIds, crossings, isAbove };
}

function forAnyHistory(check) {
    return fc.assert(
        fc.asyncProperty(histories, async (steps) => check(await play(steps))),
        RUNS,
    );
}

test('every crossing of the limit is recorded exactly once', () =>
    forAnyHistory(({ events, crossings }) => {
        expect(events.reduce((sum, event) => sum + event.count, 0)).toBe(crossings);
    }));

test('one event is active while the last good value is above the limit, and otherwise none', () =>
    forAnyHistory(({ events, isAbove }) => {
        expect(events.filter((event) => event.state.startsWith('active'))).toHaveLength(isAbove ? 1 : 0);
    }));

test('no event closes without an acknowledgement', () =>
    forAnyHistory(({ events, ackedIds }) => {
        expect(events.filter((event) => event.state === 'closed' && !ackedIds.has(event.id))).toEqual([]);
    }));
