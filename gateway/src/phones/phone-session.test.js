import { EventEmitter } from 'node:events';
import { PassThrough } from 'node:stream';
import { createManualClock } from '@lineside/test/support/manualClock.js';
import { PhoneSession } from './phone-session.js';

const WRITE = { type: 'write', id: 1, checksum: '', deadline: 0, tagId: 'Speed', raw: 1 };
const ACK = { type: 'ack', id: 1, deadline: 0, alarmIds: [] };

/** How many of 100 commands get as far as the audit log, if each ends in `outcome`. */
async function takenOfHundred({ message = WRITE, outcome, everyMs }) {
    const clock = createManualClock();
    let taken = 0;
    async function take() {
        taken += 1;
        return { outcome };
    }
    const socket = Object.assign(new EventEmitter(), { send: () => null, close: () => null });
    const services = { commands: { write: take, acknowledge: take } };
    new PhoneSession({ socket, stream: new PassThrough(), clock, services, onEnd: () => null });

    for (let sent = 0; sent < 100; sent++) {
        socket.emit('message', JSON.stringify(message));
        await clock.advance(everyMs);
    }
    return taken;
}

test.each([WRITE, ACK])('no $type is taken after the 51st refusal in ten seconds', async (message) => {
    expect(await takenOfHundred({ message, outcome: 'refused', everyMs: 100 })).toBe(51);
});

test('a phone that is refused five times a second keeps its socket', async () => {
    expect(await takenOfHundred({ outcome: 'refused', everyMs: 200 })).toBe(100);
});

test.each(['confirmed', 'notConfirmed'])('commands that end as %s are not limited', async (outcome) => {
    expect(await takenOfHundred({ outcome, everyMs: 1 })).toBe(100);
});
