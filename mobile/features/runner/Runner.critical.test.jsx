import { tap } from '@lineside/test/support/app/gestures.js';
import {
    fingerOnKnob,
    openRunner,
    slideKnob,
    spokenValueOf,
    typeNumber,
} from '@lineside/test/support/app/openRunner.js';
import { eventually } from '@lineside/test/support/eventually.js';
import { fireEventAsync, screen } from '@testing-library/react-native';

const SKID = {
    memory: { '00001': false, '00002': false, 40001: 600 },
    settings: { pollMs: 10000 },
    tags: [
        { name: 'Valve', address: '00001', writable: true },
        { name: 'Purge', address: '00002', writable: true },
        { name: 'Speed', address: '40001', writable: true, scale: 0.1, unit: '%' },
    ],
    elements: [
        { kind: 'switch', label: 'Valve', tagId: 'Valve', critical: true },
        { kind: 'pushButton', label: 'Purge', tagId: 'Purge', action: 'set', critical: true },
        { kind: 'numericInput', label: 'Speed', tagId: 'Speed', format: '0', critical: true },
    ],
};

async function askToOpenValve() {
    const runner = await openRunner(SKID);
    await tap('Valve', 'switch');
    return runner;
}

test('a critical switch asks first, naming the machine and old → new', async () => {
    await askToOpenValve();

    expect(screen.getByText('Skid · PLC')).toBeOnTheScreen();
    expect(screen.getByLabelText('From Off to On')).toBeOnTheScreen();
    expect(spokenValueOf('Valve')).toBe('Off, Asks for confirmation');
});

test('a slide past three quarters sends the command', async () => {
    const { device } = await askToOpenValve();

    await slideKnob(0.8);

    await eventually(() => expect(device.get('00001')).toBe(true));
});

test('a second finger that lifts at the far end is no slide', async () => {
    await askToOpenValve();
    await fingerOnKnob();

    const otherFinger = { nativeEvent: { identifier: 1, pageX: 400 } };
    await fireEventAsync(screen.getByTestId('slide-knob'), 'responderRelease', otherFinger);

    expect(screen.getByText('Slide to confirm')).toBeOnTheScreen();
});

test('a slide that stops short sends nothing, and the question stays', async () => {
    await askToOpenValve();

    await slideKnob(0.7);

    expect(screen.getByText('Slide to confirm')).toBeOnTheScreen();
    expect(spokenValueOf('Valve')).toBe('Off, Asks for confirmation');
});

test.each(['accessibilityAction', 'accessibilityTap'])('a screen reader confirms by its %s', async (eventName) => {
    const { device } = await askToOpenValve();

    await fireEventAsync(screen.getByLabelText('Slide to confirm'), eventName);

    await eventually(() => expect(device.get('00001')).toBe(true));
});

test('the question withdraws itself after ten seconds', async () => {
    const { pass } = await askToOpenValve();
    await pass(9999);
    expect(screen.getByText('Cancels itself in 1 s')).toBeOnTheScreen();

    await pass(1);

    expect(screen.queryByText('Slide to confirm')).toBeNull();
    expect(screen.getByText('Nothing was written')).toBeOnTheScreen();
});

test('the question withdraws itself when the value goes stale', async () => {
    const { device } = await askToOpenValve();

    await device.stop();

    expect(await screen.findByText('Nothing was written')).toBeOnTheScreen();
    expect(screen.queryByText('Slide to confirm')).toBeNull();
});

test('the question is gone after a visit to the background', async () => {
    const { phone } = await askToOpenValve();

    await phone.goToBackground();
    await phone.resume();

    expect(screen.queryByText('Slide to confirm')).toBeNull();
});

test('a critical input asks with the exact new number, whatever its format', async () => {
    await openRunner(SKID);

    await tap('Speed');
    await typeNumber('72.4');
    await tap('Continue');

    expect(screen.getByLabelText('From 60 % to 72.4 %')).toBeOnTheScreen();
});

test('a critical button is pressed by the slide', async () => {
    const { device } = await openRunner(SKID);
    await tap('Purge');

    await slideKnob(1);

    await eventually(() => expect(device.get('00002')).toBe(true));
});
