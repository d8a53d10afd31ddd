import { blindSpotOf } from './blindSpotOf';

const ONLINE = { state: 'online', storageError: null };

test('an online link with readable tags misses nothing', () => {
    expect(blindSpotOf(ONLINE, '')).toBeNull();
});

test('a live gateway does not hide a dead device behind it', () => {
    const devices = [
        { name: 'Mixer', state: 'online' },
        { name: 'Filler', state: 'connecting' },
    ];

    expect(blindSpotOf({ ...ONLINE, hasCaughtUp: true, devices }, '')).toEqual({
        reason: 'devicesDown',
        names: 'Filler',
    });
});

test('a link that has not caught up with its gateway may be missing alarms', () => {
    expect(blindSpotOf({ ...ONLINE, hasCaughtUp: false }, '')).toEqual({ reason: 'catchingUp' });
});

test('a link that cannot store alarms cannot show them', () => {
    expect(blindSpotOf({ ...ONLINE, storageError: { code: 'storageFailed' } }, '')).toEqual({ reason: 'notSaving' });
});
