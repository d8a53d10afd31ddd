import { tap } from '@lineside/test/support/app/gestures.js';
import { fingerOn, openRunner, spokenValueOf } from '@lineside/test/support/app/openRunner.js';
import { eventually } from '@lineside/test/support/eventually.js';
import { screen } from '@testing-library/react-native';

const COIL = '00001';
const REST_MS = 400;

function openButton(action) {
    return openRunner({
        memory: { [COIL]: false },
        tags: [{ name: 'Jog', address: COIL, writable: true }],
        screens: [
            { name: 'Drive', elements: [{ kind: 'pushButton', label: 'Jog', tagId: 'Jog', action }] },
            { name: 'Other' },
        ],
    });
}

async function holdButton({ pass }) {
    const finger = await fingerOn(screen.getByLabelText('Jog'));
    await pass(REST_MS);
    await eventually(() => expect(spokenValueOf('Jog')).toBe('On'));
    return finger;
}

const statesWrittenTo = (device) => device.writes.map(({ values }) => Boolean(values[0]));
const expectOnThenOff = (device) => eventually(() => expect(statesWrittenTo(device)).toEqual([true, false]));

/** A write goes ahead of a poll, so two more polls show that none is on its way. */
async function expectNothingWritten({ device, passUntil }) {
    const requestsBefore = device.requests.length;
    await passUntil(() => expect(device.requests.length).toBeGreaterThan(requestsBefore + 1));
    expect(device.writes).toEqual([]);
}

test('a pulse is on for 300 ms', async () => {
    const { device, pass } = await openButton('pulse');
    await tap('Jog');
    await eventually(() => expect(spokenValueOf('Jog')).toBe('On'));

    await pass(300);

    await expectOnThenOff(device);
});

test('a pulse ends when the app is left, although Android stops every timer then', async () => {
    const { device, phone } = await openButton('pulse');
    await tap('Jog');
    await eventually(() => expect(spokenValueOf('Jog')).toBe('On'));

    await phone.goToBackground();

    await expectOnThenOff(device);
});

test('a set button stays lit until the PLC clears it', async () => {
    const { device, passUntil } = await openButton('set');
    await tap('Jog');
    await eventually(() => expect(spokenValueOf('Jog')).toBe('On'));

    device.set(COIL, false);
    await passUntil(() => expect(spokenValueOf('Jog')).toBe(''));

    expect(statesWrittenTo(device)).toEqual([true]);
});

test.each([
    ['the finger lifts', ({ finger }) => finger.lift()],
    ['the finger slides off', ({ finger }) => finger.moveBy(0, -30)],
    ['a scroll takes the touch', ({ finger }) => finger.loseToScroll()],
    ['another screen opens', () => tap('Other', 'tab')],
    ['the view is switched', () => tap('Show as a list')],
    ['the Runner is closed', () => tap('Back')],
    ['another page covers the Runner', ({ phone }) => phone.openLink('/connection-editor?mode=direct')],
    ['the app becomes inactive', ({ phone }) => phone.goInactive()],
    ['the app goes to the background', ({ phone }) => phone.goToBackground()],
])('a hold is released when %s', async (_event, happen) => {
    const runner = await openButton('hold');
    const finger = await holdButton(runner);

    await happen({ ...runner, finger });

    await expectOnThenOff(runner.device);
});

test('a hold lasts while the finger moves about on the button', async () => {
    const runner = await openButton('hold');
    const finger = await holdButton(runner);
    runner.device.writes.length = 0;

    await finger.moveBy(60, 15);

    await expectNothingWritten(runner);
});

test('a finger that slid off does not press again by coming back', async () => {
    const runner = await openButton('hold');
    const finger = await holdButton(runner);
    await finger.moveBy(0, -30);
    await expectOnThenOff(runner.device);
    runner.device.writes.length = 0;

    await finger.moveBy(0, 30);

    await expectNothingWritten(runner);
});

test.each([
    ['moves', (finger) => finger.moveBy(0, 12)],
    ['is taken by the list', (finger) => finger.loseToScroll()],
])('a finger that lands on a hold in the list and then %s writes nothing', async (_event, scroll) => {
    const runner = await openButton('hold');
    await tap('Show as a list');
    const finger = await fingerOn(screen.getByLabelText('Jog'));
    await runner.pass(REST_MS - 1);

    await scroll(finger);

    await expectNothingWritten(runner);
});

test('a mere tap on a hold says that it must be held', async () => {
    await openButton('hold');
    const finger = await fingerOn(screen.getByLabelText('Jog'));

    await finger.lift();

    expect(screen.getByText('This button works only while you hold it.')).toBeOnTheScreen();
});

test('a release that cannot be delivered shows a banner until it lands', async () => {
    const runner = await openButton('hold');
    await holdButton(runner);

    await runner.device.stop();
    expect(await screen.findByText('Not released yet: Jog')).toBeOnTheScreen();
    await runner.device.start();

    await runner.passUntil(() => expect(screen.queryByText('Not released yet: Jog')).not.toBeOnTheScreen());
    expect(runner.device.get(COIL)).toBe(false);
});
