import { createTestServices } from '@lineside/test/support/app/testServices.js';
import { createManualClock } from '@lineside/test/support/manualClock.js';
import { Kiosk } from './Kiosk';

const PIN = '24681357';
const HOUR_MS = 3600000;

let services;
let clock;
let kiosk;
let recoveryCode;

async function restart() {
    await kiosk?.stop();
    kiosk = new Kiosk(services);
    await kiosk.load();
    kiosk.lockTo('skid');
}

function guess(times) {
    return Promise.all(Array.from({ length: times }, () => kiosk.unlock('1111')));
}

beforeEach(async () => {
    clock = createManualClock();
    services = createTestServices({ platform: { clock } });
    recoveryCode = await new Kiosk(services).setPin(PIN);
    await restart();
});

test('neither the PIN nor the recovery code is stored', async () => {
    expect(await services.secureStore.get('kiosk')).not.toMatch(new RegExp(`${PIN}|${recoveryCode}`));
});

test('the same PIN has another hash each time it is set', async () => {
    const storedHash = async () => JSON.parse(await services.secureStore.get('kiosk')).pin.hash;
    const first = await storedHash();

    await kiosk.setPin(PIN);

    expect(await storedHash()).not.toBe(first);
});

test('after five wrong tries even the right PIN is refused', async () => {
    await guess(5);

    expect(await kiosk.unlock(PIN)).toBe(false);
});

test('the right PIN at the fifth try opens the lock, and gives all tries back', async () => {
    await guess(4);

    await kiosk.unlock(PIN);

    expect(kiosk.store.getState()).toMatchObject({ lockedTo: null, triesLeft: 5, blockedUntil: null });
});

test('a restart gives no try back', async () => {
    await guess(3);

    await restart();

    expect(kiosk.store.getState().triesLeft).toBe(2);
});

test('setting the date ahead and restarting does not shorten the minute', async () => {
    await guess(5);

    clock.wallNow = () => Date.now() + 24 * HOUR_MS;
    await restart();
    await clock.advance(59999);

    expect(await kiosk.unlock(PIN)).toBe(false);
});

test('a minute that was waited out does not come back at a restart', async () => {
    await guess(5);
    await clock.advance(60000);

    await restart();

    expect(await kiosk.unlock(PIN)).toBe(true);
});

test('a try that cannot be counted is not checked', async () => {
    jest.spyOn(services.secureStore, 'set').mockRejectedValueOnce(new Error('The keychain is full.'));

    await expect(kiosk.unlock(PIN)).rejects.toMatchObject({ code: 'storageFailed' });

    expect(kiosk.store.getState().lockedTo).toBe('skid');
});

test('a try whose check never ends is counted', async () => {
    jest.spyOn(services.platform.crypto, 'stretch').mockRejectedValueOnce(new Error('The app was ended.'));
    await expect(kiosk.unlock('1111')).rejects.toThrow('ended');

    await restart();

    expect(kiosk.store.getState().triesLeft).toBe(4);
});

test('a wrong recovery code uses up a try', async () => {
    await kiosk.recover('0'.repeat(12));

    expect(kiosk.store.getState().triesLeft).toBe(4);
});

test('a new PIN ends the old recovery code', async () => {
    await kiosk.setPin('9999');

    expect(await kiosk.recover(recoveryCode)).toBe(false);
});

test('opening another Runner does not move the lock', () => {
    kiosk.lockTo('press');

    expect(kiosk.store.getState().lockedTo).toBe('skid');
});

test.each([
    ['/runner/skid', true],
    ['/alarm-list/skid', true],
    ['/alarm/skid/7', true],
    ['/alarm/press/7', false],
    ['/runner/skid2', false],
    ['/sign-in', false],
    ['/project-import?connectionId=skid', false],
])('while locked, whether %s is allowed is %s', (path, isAllowed) => {
    expect(kiosk.allows(path)).toBe(isAllowed);
});
