import { createManualClock } from '@lineside/test/support/manualClock.js';
import { createStore } from 'zustand';
import { Annunciator } from './Annunciator';

const TOO_HOT = { connectionId: 'skid', id: 'hot', severity: 'critical', state: 'activeUnacked', count: 1 };

function startWith(event) {
    const clock = createManualClock();
    const store = createStore(() => ({ skid: [event] }));
    const annunciator = new Annunciator({ alarms: { store }, horn: { start: jest.fn(), stop: jest.fn() }, clock });
    annunciator.start();
    return {
        clock,
        silence: () => annunciator.dismiss([event]),
        change: (fields) => store.setState({ skid: [{ ...event, ...fields }] }),
        news: () => annunciator.store.getState().news,
    };
}

test('a warning from an earlier run is not news', () => {
    expect(startWith({ ...TOO_HOT, severity: 'warning' }).news()).toEqual([]);
});

test('a critical that clears unseen is still news', () => {
    const { change, news } = startWith(TOO_HOT);

    change({ state: 'clearedUnacked' });

    expect(news()).toHaveLength(1);
});

test('a silenced alarm that returns within a minute stays silent', async () => {
    const { clock, silence, change, news } = startWith(TOO_HOT);
    silence();
    await clock.advance(59000);

    change({ count: 2 });

    expect(news()).toEqual([]);
});

test('a silenced alarm that returns after a minute is news again', async () => {
    const { clock, silence, change, news } = startWith(TOO_HOT);
    silence();
    await clock.advance(60000);

    change({ count: 2 });

    expect(news()).toHaveLength(1);
});

test('a silenced alarm does not sound when it clears', async () => {
    const { clock, silence, change, news } = startWith(TOO_HOT);
    silence();
    change({ count: 2 });
    await clock.advance(60000);

    change({ count: 2, state: 'clearedUnacked' });

    expect(news()).toEqual([]);
});
