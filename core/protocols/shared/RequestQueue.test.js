import { createManualClock } from '@lineside/test/support/manualClock.js';
import { wireError } from './errors.js';
import { RequestQueue } from './RequestQueue.js';

function createQueue() {
    const clock = createManualClock();
    const queue = new RequestQueue(clock);
    const sent = [];

    /** Resolves with the reply, or with the error's code. */
    function ask(id, options) {
        const send = () => {
            sent.push(id);
            return id;
        };
        return queue.request(send, options).catch((error) => error.code);
    }

    return { clock, queue, sent, ask };
}

test('no more requests are in flight than the device takes', () => {
    const { queue, sent, ask } = createQueue();
    queue.maxInFlight = 2;

    ['a', 'b', 'c'].forEach((id) => ask(id));

    expect(sent).toEqual(['a', 'b']);
});

test('replies in reverse order reach their own requests', async () => {
    const { queue, ask } = createQueue();
    queue.maxInFlight = 2;
    const replies = Promise.all([ask('a'), ask('b')]);

    queue.answer('b', 222);
    queue.answer('a', 111);

    expect(await replies).toEqual([111, 222]);
});

test('a write and then its confirming read go ahead of waiting reads', async () => {
    const { queue, sent, ask } = createQueue();
    ask('read 1');
    ask('read 2');
    const written = ask('write', { deadline: 2000 });

    queue.answer('read 1');
    queue.answer('write');
    await written;
    ask('read back', { urgent: true });

    expect(sent).toEqual(['read 1', 'write', 'read back']);
});

test('a write’s place is kept for its confirming read when other replies arrive with its own', async () => {
    const { queue, sent, ask } = createQueue();
    queue.maxInFlight = 2;
    const written = ask('write', { deadline: 2000 });
    ['read 1', 'read 2', 'read 3'].forEach((id) => ask(id));

    queue.answer('write');
    queue.answer('read 1');
    await written;
    ask('read back', { urgent: true });

    expect(sent).toEqual(['write', 'read 1', 'read 2', 'read back']);
});

test('a write’s place goes back to the poll if no read confirms it', async () => {
    const { clock, queue, sent, ask } = createQueue();
    ask('write', { deadline: 2000 });
    ask('read');

    queue.answer('write');
    await clock.advance(1);

    expect(sent).toEqual(['write', 'read']);
});

test('a write that has not left by its deadline is dropped', async () => {
    const { clock, sent, ask } = createQueue();
    ask('read');
    const written = ask('write', { deadline: 500 });

    await clock.advance(5000);

    expect(await written).toBe('writeNotSent');
    expect(sent).toEqual(['read']);
});

test('a write whose deadline has already passed is not sent on an idle wire', async () => {
    const { sent, ask } = createQueue();

    expect(await ask('write', { deadline: -1 })).toBe('writeNotSent');
    expect(sent).toEqual([]);
});

test('a failure tells a write that had left from one that had not', async () => {
    const { queue, ask } = createQueue();
    const outcomes = Promise.all([ask('first', { deadline: 2000 }), ask('second', { deadline: 2000 })]);

    queue.fail(wireError('connectionLost'));

    expect(await outcomes).toEqual(['connectionLost', 'writeNotSent']);
});
