import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { alarmSkid, LEVEL, openAlarmSkid, storedAlarm, TEMPERATURE } from '../support/app/alarmSkid.js';
import { tap } from '../support/app/gestures.js';
import {
    choosePin,
    enterDigits,
    enterWrongPin,
    PIN,
    storedPin,
    typeDigits,
    WRONG_PIN,
} from '../support/app/lockedPanel.js';
import { system } from '../support/app/system.js';

const WAYS_OUT = [
    '/connections',
    '/alarms',
    '/panel-settings',
    '/connection-editor?connectionId=skid',
    '/project-import?connectionId=skid',
    '/sign-in',
    '/runner/press',
    '/alarm-list/press',
    '/alarm/press/old',
    '/nowhere',
];

/** Skid shows 25 °C, and the other machine, Press, 61 °C. */
async function openWithPin(options) {
    const { secrets, recoveryCode } = await storedPin();
    const press = await alarmSkid({ id: 'press', name: 'Press', alarmEvents: [storedAlarm('old')] });
    press.device.set(TEMPERATURE, 61);
    return { ...(await openAlarmSkid({ secrets, others: [press], ...options })), press, recoveryCode };
}

async function expectLockedOnSkid() {
    expect(await screen.findByText('25')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Unlock the panel' })).toBeOnTheScreen();
}

async function unlock(pin = PIN) {
    await tap('Unlock the panel');
    await enterDigits(pin);
    return screen.findByRole('heading', { name: 'Connections' });
}

test('without a PIN, a link leaves the Runner', async () => {
    const { phone } = await openAlarmSkid();

    await phone.openLink('/connections');

    expect(await screen.findByRole('heading', { name: 'Connections' })).toBeOnTheScreen();
});

describe('a locked Runner', () => {
    test.each(WAYS_OUT)('is not left by the link %s', async (path) => {
        const { phone, setValues } = await openWithPin();

        await phone.openLink(path);
        await setValues({});

        await expectLockedOnSkid();
    });

    test.each(WAYS_OUT)('is what opens when the link %s starts the app', async (path) => {
        await openWithPin({ path });

        await expectLockedOnSkid();
    });

    test('is not left by a restart', async () => {
        const { phone, setValues } = await openWithPin();

        await phone.restart();
        await setValues({});

        await expectLockedOnSkid();
    });

    test('is not left by the banner of another machine’s alarm', async () => {
        const { press, setValues } = await openWithPin();
        await setValues({ [TEMPERATURE]: 85 }, press.device);
        await setValues({});

        await tap('Critical alarm. Too hot. Press');

        expect(screen.getByText('Unlock the panel to open this alarm')).toBeOnTheScreen();
        await expectLockedOnSkid();
    });

    test('is where Back leads from an alarm that started the app', async () => {
        const { setValues } = await openWithPin({ alarmEvents: [storedAlarm('old')], path: '/alarm/skid/old' });

        await tap('Back');
        await setValues({});

        await expectLockedOnSkid();
    });

    test('is not left with a wrong PIN', async () => {
        await openWithPin();
        await tap('Unlock the panel');

        await enterWrongPin(1);

        expect(screen.getByText('Wrong PIN. 4 tries left.')).toBeOnTheScreen();
    });

    test('is left with the PIN', async () => {
        await openWithPin();

        expect(await unlock()).toBeOnTheScreen();
    });

    test('lets an alarm be acknowledged without the PIN', async () => {
        const { setValues } = await openWithPin();
        await setValues({ [LEVEL]: 10 });

        await tap('Alarms, 1 unacknowledged');
        await tap(/Level low. Active/);
        await tap('Acknowledge');

        expect(await screen.findByText('Active, acknowledged')).toBeOnTheScreen();
    });

    test('has no share sheet on its Alarm List', async () => {
        await openWithPin({ alarmEvents: [storedAlarm('old')], path: '/alarm-list/skid' });

        expect(screen.getByRole('tab', { name: 'History' })).toBeOnTheScreen();
        expect(screen.queryByRole('button', { name: /Share/ })).not.toBeOnTheScreen();
    });
});

describe('Android’s back button', () => {
    beforeEach(() => jest.replaceProperty(Platform, 'OS', 'android'));
    afterEach(() => jest.replaceProperty(Platform, 'OS', 'ios'));

    test('asks for the PIN on a locked Runner, and does not close the app', async () => {
        await openWithPin();
        await expectLockedOnSkid();

        const isHandled = await act(async () => system.pressBack());

        expect(isHandled).toBe(true);
        expect(screen.getByText('Enter the PIN')).toBeOnTheScreen();
    });

    test('leads from the Alarm List to the locked Runner', async () => {
        await openWithPin();
        await tap('Alarms');
        await screen.findByRole('tab', { name: 'History' });

        await act(async () => system.pressBack());

        await expectLockedOnSkid();
    });
});

test('the next Runner that is opened locks again', async () => {
    const { phone } = await openWithPin();
    await unlock();

    await tap('Press');
    await screen.findByText('61');
    await phone.openLink('/runner/skid');

    expect(await screen.findByText('61')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Unlock the panel' })).toBeOnTheScreen();
});

test('a restart does not end the 60 s lock', async () => {
    const { phone } = await openWithPin();
    await tap('Unlock the panel');
    await enterWrongPin(5);

    await phone.restart();
    await tap('Unlock the panel');

    expect(screen.getByText('Too many wrong tries. Try again in 60 s.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: '2' })).toBeDisabled();
});

test('the recovery code turns the lock off', async () => {
    const { recoveryCode } = await openWithPin();
    await tap('Unlock the panel');
    await tap('Forgot the PIN?');

    await enterDigits(recoveryCode);
    await tap('Skid');

    expect(await screen.findByRole('button', { name: 'Back' })).toBeOnTheScreen();
});

describe('in Panel Settings', () => {
    const PANEL_SETTINGS = { path: '/panel-settings', settings: { lastConnectionId: null } };

    test('a PIN needs four digits', async () => {
        await openAlarmSkid(PANEL_SETTINGS);
        await tap('Kiosk lock', 'switch');

        await typeDigits('123');

        expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
    });

    test('a PIN takes no ninth digit', async () => {
        await openAlarmSkid(PANEL_SETTINGS);
        await tap('Kiosk lock', 'switch');

        await typeDigits('123456789');

        expect(screen.getByLabelText('8 digits typed')).toBeOnTheScreen();
    });

    test('a PIN that is not typed the same twice is not set', async () => {
        const { phone } = await openAlarmSkid(PANEL_SETTINGS);
        await tap('Kiosk lock', 'switch');

        await enterDigits(PIN, 'Continue');
        await enterDigits(WRONG_PIN, 'Save PIN');

        expect(screen.getByText(/did not match/)).toBeOnTheScreen();
        expect(phone.services.secureStore.entries.has('kiosk')).toBe(false);
    });

    test.each([
        { task: 'changing the PIN', control: ['Change PIN'], button: 'Continue' },
        { task: 'turning the lock off', control: ['Kiosk lock', 'switch'], button: 'Turn off' },
    ])('$task is refused without the PIN', async ({ control, button }) => {
        await openWithPin(PANEL_SETTINGS);
        await tap(...control);

        await enterDigits(WRONG_PIN, button);

        expect(screen.getByText('Wrong PIN. 4 tries left.')).toBeOnTheScreen();
    });

    test('the PIN turns the lock off', async () => {
        await openWithPin(PANEL_SETTINGS);
        await tap('Kiosk lock', 'switch');

        await enterDigits(PIN, 'Turn off');

        expect(screen.getByRole('switch', { name: 'Kiosk lock' })).not.toBeChecked();
    });

    test('a changed PIN opens the lock', async () => {
        const { phone } = await openWithPin(PANEL_SETTINGS);
        await tap('Change PIN');
        await enterDigits(PIN, 'Continue');

        await choosePin('13579');

        await phone.openLink('/runner/skid');
        expect(await unlock('13579')).toBeOnTheScreen();
    });
});
