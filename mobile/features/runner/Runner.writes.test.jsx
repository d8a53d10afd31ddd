import { inOpenSheet, tap } from '@lineside/test/support/app/gestures.js';
import { storedPin } from '@lineside/test/support/app/lockedPanel.js';
import { expectStatus, openRunner, spokenValueOf, touch, typeNumber } from '@lineside/test/support/app/openRunner.js';
import { act, fireEvent, fireEventAsync, screen } from '@testing-library/react-native';
import { impactAsync, notificationAsync } from 'expo-haptics';

jest.mock('expo-haptics', () => ({
    ...jest.requireActual('expo-haptics'),
    impactAsync: jest.fn(),
    notificationAsync: jest.fn(),
}));

const SKID = {
    memory: { '00001': false, 40001: 600, 40002: 7 },
    tags: [
        { name: 'Pump', address: '00001', writable: true },
        { name: 'Speed', address: '40001', writable: true, scale: 0.1, unit: '%' },
        { name: 'Mode', address: '40002', writable: true },
    ],
    elements: [
        { kind: 'switch', label: 'Pump', tagId: 'Pump' },
        { kind: 'numericInput', label: 'Speed', tagId: 'Speed', format: '0.0' },
        { kind: 'switch', label: 'Mode', tagId: 'Mode', onValue: 2, offValue: 1 },
    ],
};

const findPump = (state) => screen.findByRole('switch', { name: 'Pump', busy: false, ...state });
const touchAt = (pageX, pageY) => ({ nativeEvent: { pageX, pageY } });

/** A touch passes every view above its target first. */
function landOn(target, x, y) {
    for (let view = target; view; view = view.parent) {
        if (typeof view.type === 'string') {
            view.props.onStartShouldSetResponderCapture?.(touchAt(x, y));
        }
    }
}

/** Taps the switch of a device that has stopped answering. */
async function switchUnanswered(options) {
    const runner = await openRunner({ ...SKID, ...options });
    runner.device.setSilent(true);
    await tap('Pump', 'switch');
    return runner;
}

async function enterSpeed(text) {
    await tap('Speed');
    await typeNumber(text);
    await tap('Set value');
}

beforeEach(() => {
    impactAsync.mockClear();
    notificationAsync.mockClear();
});

describe('a switch', () => {
    test('shows pending, not success, until the device has answered', async () => {
        const { device } = await openRunner(SKID);
        device.setSilent(true);

        await tap('Pump', 'switch');

        expect(screen.getByRole('switch', { name: 'Pump', busy: true, checked: false })).toBeOnTheScreen();
        expect(screen.getByText('Sending…')).toBeOnTheScreen();
    });

    test('says that an unanswered write may have been applied', async () => {
        const { device, pass } = await openRunner(SKID);
        device.setSilent(true);

        await tap('Pump', 'switch');
        await pass(2000);

        expect(screen.getByText('Write not confirmed')).toBeOnTheScreen();
        expect(screen.getByText(/^Pump: .*may have been applied/)).toBeOnTheScreen();
    });

    test('writes once for a double tap, even when the first tap is confirmed before the second', async () => {
        const { device, pass } = await openRunner(SKID);
        await tap('Pump', 'switch');
        await findPump({ checked: true });
        await pass(200);

        await tap('Pump', 'switch');

        await findPump({ checked: true });
        expect(device.writes).toHaveLength(1);
    });

    test('switches back on a later tap', async () => {
        const { device, pass } = await openRunner(SKID);
        await tap('Pump', 'switch');
        await findPump({ checked: true });
        await pass(500);

        await tap('Pump', 'switch');

        await findPump({ checked: false });
        expect(device.get('00001')).toBe(false);
    });

    test('ignores the second half of a double tap that opened the Runner', async () => {
        await openRunner(SKID);
        await tap('Back');
        landOn(await screen.findByText('Skid'), 100, 100);
        await tap('Skid');

        landOn(await findPump(), 104, 98);
        await tap('Pump', 'switch');

        expect(spokenValueOf('Pump')).toBe('Off');
    });

    test.each([
        ['ignores a tap that lands just as a banner moves it', 200, 0],
        ['takes a tap that lands well after a banner moved it', 500, 1],
    ])('%s', async (_name, afterMs, commands) => {
        const { pass } = await openRunner(SKID);
        await fireEventAsync(screen.getByTestId('link-banners'), 'layout', { nativeEvent: { layout: { height: 52 } } });
        await pass(afterMs);

        landOn(await findPump(), 100, 100);
        await tap('Pump', 'switch');

        expect(impactAsync).toHaveBeenCalledTimes(commands);
    });

    test('ignores the lift of something that had been resting on it', async () => {
        await openRunner(SKID);
        const pump = await findPump();
        const touchAfter = (timestamp) => ({ nativeEvent: { pageX: 100, pageY: 100, timestamp } });

        await fireEventAsync(pump, 'pressIn', touchAfter(0));
        await fireEventAsync.press(pump, touchAfter(20000));

        expect(impactAsync).not.toHaveBeenCalled();
    });

    test('ignores a swipe across it', async () => {
        await openRunner(SKID);

        await act(async () => {
            fireEvent(screen.getByLabelText('Pump'), 'pressIn', touchAt(100, 150));
            fireEvent.press(screen.getByLabelText('Pump'), touchAt(100, 90));
        });

        expect(spokenValueOf('Pump')).toBe('Off');
    });

    test('writes nothing for a tap while the link is down, then or after it returns', async () => {
        const { device, passUntil } = await openRunner(SKID);
        await device.stop();
        await screen.findByText('Connection lost');

        await touch('Pump');
        expect(screen.getByText('Pump: Offline')).toBeOnTheScreen();
        await device.start();
        await passUntil(() => expectStatus('Online'));

        expect(device.writes).toEqual([]);
    });

    test('does not take the second half of a double tap as the answer to its question', async () => {
        await openRunner(SKID);
        landOn(screen.getByLabelText('Mode'), 100, 600);
        await touch('Mode');

        landOn(screen.getByText('Switch on'), 100, 600);
        await tap('Switch on');

        expect(impactAsync).not.toHaveBeenCalled();
    });

    test('asks which way to go when it is neither on nor off', async () => {
        const { device } = await openRunner(SKID);

        await tap('Mode', 'switch');
        await tap('Switch off');

        await screen.findByRole('switch', { name: 'Mode', busy: false });
        expect(device.writes.map(({ values }) => values)).toEqual([[1]]);
    });
});

describe('a numeric input', () => {
    test('writes the scaled value', async () => {
        const { device } = await openRunner(SKID);

        await enterSpeed('72.5');

        expect(await screen.findByText('72.5')).toBeOnTheScreen();
        expect(device.get(40001)).toBe(725);
    });

    test('takes a negative number', async () => {
        await openRunner(SKID);

        await enterSpeed('-4');

        expect(await screen.findByText('-4.0')).toBeOnTheScreen();
    });

    test('says beforehand how a number will be rounded', async () => {
        await openRunner(SKID);

        await tap('Speed');
        await typeNumber('21.37');

        expect(screen.getByText('Will be written as 21.4 %')).toBeOnTheScreen();
    });

    test('refuses a number that does not fit the tag once scaled', async () => {
        await openRunner(SKID);

        await enterSpeed('4000');

        expect(screen.getByText(/^4000 does not fit this tag/)).toBeOnTheScreen();
    });

    test('keeps what was typed, and cannot send it, while the link is down', async () => {
        const { device } = await openRunner(SKID);
        await tap('Speed');
        await typeNumber('72');

        await device.stop();

        expect(await screen.findByRole('button', { name: 'Set value', disabled: true })).toBeOnTheScreen();
        expect(spokenValueOf('New value')).toBe('72');
    });

    test('says what the device holds when it ignores the write, and shows that value', async () => {
        const { passUntil } = await openRunner({ ...SKID, faults: { ignoresFunction6: true } });

        await enterSpeed('80');

        await passUntil(() => screen.getByText('Write not confirmed'));
        expect(screen.getByText('Speed: The device holds 60.')).toBeOnTheScreen();
        expect(spokenValueOf('Speed')).toBe('60.0 %');
    });
});

test('a failure closes the sheet of the next command', async () => {
    const { pass } = await switchUnanswered();
    await tap('Speed');

    await pass(2000);

    expect(screen.queryByText('Set value')).toBeNull();
});

test('a failure shows above a sheet that stays open', async () => {
    const { pass } = await switchUnanswered({ secrets: (await storedPin()).secrets });
    await tap('Unlock the panel');

    await pass(2000);

    expect(inOpenSheet().getByText('Write not confirmed')).toBeOnTheScreen();
});

test('a failure that came while the app was away is still shown on return', async () => {
    const { phone, pass, passUntil } = await switchUnanswered();
    await phone.goToBackground();
    await passUntil(() => screen.getByText('Write not confirmed'));

    await pass(60000);
    await phone.resume();

    expect(screen.getByText('Write not confirmed')).toBeOnTheScreen();
});

test('a failure’s toast fades before it uncovers the controls', async () => {
    const { pass } = await switchUnanswered();
    await pass(2000);

    await pass(6000);
    expect(screen.getByText('Write not confirmed')).not.toBeVisible();

    await pass(500);
    expect(screen.queryByText('Write not confirmed')).not.toBeOnTheScreen();
});

test('a command is felt when it leaves, and again when it is confirmed', async () => {
    await openRunner(SKID);

    await tap('Pump', 'switch');
    await findPump({ checked: true });

    expect([impactAsync.mock.calls, notificationAsync.mock.calls]).toEqual([[['medium']], [['success']]]);
});

test('a command that fails is felt as an error', async () => {
    const { device, pass } = await openRunner(SKID);
    device.setSilent(true);

    await tap('Pump', 'switch');
    await pass(2000);

    expect(notificationAsync.mock.calls).toEqual([['error']]);
});
