import { eventually } from '../support/eventually.js';
import { untilFresh } from '../support/gateway/headlessPhone.js';
import { POLL_MS, usePhones } from './phoneOnManualClock.js';

const phones = usePhones();
const OTHER_PROJECT = { name: 'Pump skid', version: '2.0', checksum: 'f'.repeat(64) };
const LOST_PLC = { id: 'plc', name: 'PLC', state: 'connecting', error: null, slowCycleMs: null };

/** A phone whose gateway sends only the frames that the test gives it. */
async function startWithSilentPlc(options) {
    const phone = await phones.start(options);
    const { fake, pass } = phone;
    fake.isPolling = false;
    async function send(fields) {
        fake.sendToAll({ type: 'value', ts: fake.now(), values: [], ...fields });
        await pass(0);
    }
    return { ...phone, send, sendPoll: (fields) => send({ polledDeviceId: 'plc', ...fields }) };
}

test('a raw value is scaled on the phone', async () => {
    const { link } = await phones.start();

    expect(link.tagValueOf('Temperature')).toMatchObject({ raw: 250, value: 25, quality: 'good' });
});

test('an empty frame keeps values fresh, and announces no change', async () => {
    const { link, pass, sendPoll } = await startWithSilentPlc();
    const before = link.tagValueOf('Temperature');

    for (let poll = 0; poll < 10; poll++) {
        await pass(POLL_MS);
        await sendPoll();
    }

    expect(link.tagValueOf('Temperature')).toBe(before);
});

test('values grey 3 × pollMs after the last frame, though the gateway answers', async () => {
    const { link, pass } = await startWithSilentPlc();

    await pass(3 * POLL_MS);

    expect([link.tagValueOf('Temperature').quality, link.status.state]).toEqual(['stale', 'online']);
});

test.each([
    ['the gateway', { hello: { pollMs: 1000 } }],
    ['the phone', { pollMs: 1000 }],
])('a larger pollMs of %s is the one that counts', async (_whose, options) => {
    const { link, pass } = await startWithSilentPlc(options);

    await pass(2980);

    expect([link.tagValueOf('Temperature').quality, link.status.pollMs]).toEqual(['good', 1000]);
});

test('a frame that was long on its way brings a stale value, with its true age', async () => {
    const { link, fake, clock, pass, sendPoll } = await startWithSilentPlc();
    await pass(5000);

    await sendPoll({ now: fake.now() - 4000, ts: fake.now() - 4000, values: [['Temperature', 300]] });

    const expected = { value: 30, quality: 'stale', timestamp: clock.wallNow() - 4000 };
    await eventually(() => expect(link.tagValueOf('Temperature')).toMatchObject(expected));
});

test('a reading of one tag makes no other tag fresher', async () => {
    const { link, pass, send } = await startWithSilentPlc();
    await pass(2 * POLL_MS);

    await send({ values: [['Speed', 55]] });
    await eventually(() => expect(link.tagValueOf('Speed').value).toBe(55));
    await pass(POLL_MS);

    expect([link.tagValueOf('Speed').quality, link.tagValueOf('Temperature').quality]).toEqual(['good', 'stale']);
});

test('a last known value of a lost device is never shown as good', async () => {
    const { link, send } = await startWithSilentPlc({ watch: [] });
    const announced = [];
    link.on('values', (changed) => announced.push(...changed));

    await send({ isStale: true, values: [['Speed', 55]] });

    await eventually(() => expect(announced).toMatchObject([{ value: 55, quality: 'stale' }]));
});

test('one bad tag goes bad alone, with its reason', async () => {
    const { link, sendPoll } = await startWithSilentPlc();
    const error = { code: 'valueNotFinite', message: 'No valid number.', details: {} };

    await sendPoll({ values: [['Speed', null, error]] });

    await eventually(() => expect(link.tagValueOf('Speed')).toMatchObject({ quality: 'bad', value: null, error }));
    expect(link.tagValueOf('Temperature').quality).toBe('good');
});

test('a device that the gateway has lost greys at once', async () => {
    const { link, fake } = await startWithSilentPlc();

    fake.changeHello({ devices: [LOST_PLC] });

    await eventually(() => expect(link.status.devices).toEqual([LOST_PLC]));
    expect(link.tagValueOf('Temperature')).toMatchObject({ value: 25, quality: 'stale' });
});

test('a tag that is no longer watched goes stale, though its device’s frames go on', async () => {
    const { link, fake, pass } = await phones.start({ watch: ['Temperature'] });
    const unwatch = link.watch(['Speed']);
    await untilFresh(link, ['Speed']);

    unwatch();
    await eventually(() => expect(fake.messagesOf('subscribe').at(-1).tags).toEqual(['Temperature']));
    await pass(3 * POLL_MS);

    await untilFresh(link, ['Temperature']);
    expect(link.tagValueOf('Speed').quality).toBe('stale');
});

test('a change of screen makes one subscribe message', async () => {
    const { link, fake } = await phones.start({ watch: ['Temperature'] });

    link.watch(['Spare'])();
    link.watch(['Speed']);
    link.watch(['Pump', 'Temperature']);
    await untilFresh(link, ['Pump']);

    expect(fake.messagesOf('subscribe').map(({ tags }) => tags)).toEqual([
        ['Temperature'],
        ['Temperature', 'Speed', 'Pump'],
    ]);
});

test('after a wake, values are stale until they are read again', async () => {
    const { link } = await phones.start();

    await link.start();

    expect(link.tagValueOf('Temperature').quality).toBe('stale');
    await untilFresh(link, ['Temperature']);
});

test('under another project no value is taken', async () => {
    const { link, fake, pass } = await phones.start();

    fake.changeHello({ project: OTHER_PROJECT });
    fake.values.Temperature = 999;
    await pass(POLL_MS);

    await eventually(() =>
        expect(link.status).toMatchObject({
            gatewayProject: OTHER_PROJECT,
            readOnlyReason: { code: 'projectChanged' },
        }),
    );
    expect(link.tagValueOf('Temperature')).toMatchObject({ value: 25, quality: 'stale' });
});

test('a trend starts with the gateway’s history, placed on the phone’s own date', async () => {
    const { link, fake, clock, pass, sendPoll } = await startWithSilentPlc();
    const start = clock.wallNow();

    fake.sendToAll({
        type: 'trend',
        tagId: 'Temperature',
        samples: [
            [60000, 20],
            [30000, null],
            [0, 25],
        ],
    });
    await pass(POLL_MS);
    await sendPoll({ values: [['Temperature', 260]] });

    const samples = () => link.trendOf('Temperature').map(({ t, value }) => `${t - start} ${value}`);
    await eventually(() => expect(samples()).toEqual(['-60000 20', '-30000 null', '0 25', '100 26']));
});

test('a lost link leaves a gap in a trend', async () => {
    const { link, fake } = await phones.start();

    await fake.stop();

    await eventually(() => expect(link.trendOf('Temperature').map(({ value }) => value)).toEqual([25, null]));
});

test('a link that runs 10 s behind is reset', async () => {
    const { link, fake, pass, endings } = await startWithSilentPlc();
    fake.ignoredTypes = ['ping'];
    await pass(9000);
    expect(link.status.state).toBe('online');

    await pass(1000);

    expect(link.status).toMatchObject({ state: 'connecting', error: { code: 'linkLagging' } });
    expect(endings).toEqual(['reset']);
});

test('a message that cannot be read ends the socket', async () => {
    const { link, send } = await startWithSilentPlc();

    await send({ values: 'many' });

    await eventually(() =>
        expect(link.status).toMatchObject({ state: 'connecting', error: { code: 'gatewayBadMessage' } }),
    );
});
