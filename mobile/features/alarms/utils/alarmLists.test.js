import { HISTORY_LIMIT } from '@lineside/core/alarms/alarmEvents.js';
import { withChanges } from './alarmLists';

function eventAt(raisedAt, state = 'closed', id = `${raisedAt}`) {
    return { id, raisedAt, state };
}

test('past the limit the oldest closed event goes, and an older open one stays', () => {
    const closed = Array.from({ length: HISTORY_LIMIT }, (_, index) => eventAt(index + 1));

    const history = withChanges([eventAt(0, 'activeAcked')], closed);

    expect(history).toHaveLength(HISTORY_LIMIT);
    expect(history.slice(-2)).toEqual([eventAt(2), eventAt(0, 'activeAcked')]);
});

test('an event that changes keeps its place among those of the same poll', () => {
    const history = withChanges([], [eventAt(5, 'activeUnacked', 'a'), eventAt(5, 'activeUnacked', 'b')]);

    expect(withChanges(history, [eventAt(5, 'closed', 'b')])).toEqual([history[0], eventAt(5, 'closed', 'b')]);
});
