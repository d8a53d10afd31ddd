import { EventEmitter } from 'node:events';
import { createManualClock } from '@lineside/test/support/manualClock.js';
import { PhonesService } from './phones.service.js';

/** How many hellos a phone gets in a second in which the plant emits `event` ten times. */
async function hellosForTen(event) {
    const clock = createManualClock();
    const plants = Object.assign(new EventEmitter(), { devices: [] });
    const phones = new PhonesService({ clock }, plants, new EventEmitter(), new EventEmitter(), { endOf: () => null });
    const sent = [];
    const socket = Object.assign(new EventEmitter(), { send: (text) => sent.push(text) });
    phones.onModuleInit();
    phones.admit({ socket, claims: { role: 'viewer' }, way: 'host' });
    sent.length = 0;

    for (let cycle = 0; cycle < 10; cycle++) {
        plants.emit(event);
        await clock.advance(101);
    }
    return sent.length;
}

test('a phone is told of each change of a device at once', async () => {
    expect(await hellosForTen('change')).toBe(10);
});

test('a phone is told of a wavering cycle time once a second', async () => {
    expect(await hellosForTen('pace')).toBe(1);
});
