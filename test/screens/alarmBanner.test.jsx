import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { setAudioModeAsync } from 'expo-audio';
import { Vibration } from 'react-native';
import { LEVEL, openAlarmSkid, PRESSURE, TEMPERATURE } from '../support/app/alarmSkid.js';
import { fillIn, inOpenSheet, tap } from '../support/app/gestures.js';
import { system } from '../support/app/system.js';

function banner() {
    return screen.queryByRole('button', { name: /^(Critical alarm|New warning)\./ });
}

function touchScreen(eventName, pageY) {
    return fireEventAsync(screen.getByTestId('screens'), eventName, { nativeEvent: { pageY } });
}

async function soundTooHot(options) {
    const skid = await openAlarmSkid(options);
    await skid.setValues({ [TEMPERATURE]: 85 });
    // By the next poll the banner takes taps.
    await skid.setValues({});
    return skid;
}

describe('the banner', () => {
    test.each(['/runner/skid', '/settings', '/connection-editor?connectionId=skid'])(
        'shows a new alarm on %s',
        async (path) => {
            const { setValues } = await openAlarmSkid({ path });

            await setValues({ [LEVEL]: 10 });

            expect(banner()).toHaveAccessibleName('New warning. Level low. Skid');
        },
    );

    test('opens its alarm', async () => {
        await soundTooHot();

        await tap(/^Critical alarm/);

        expect(await screen.findByText('Slow the pump.')).toBeOnTheScreen();
    });

    test('can be silenced above an open sheet, which stays open', async () => {
        const { pass } = await soundTooHot({ path: '/connections' });
        await tap('Add a connection');
        await pass(500);

        await fireEventAsync.press(inOpenSheet().getByText('Silence'));

        expect(system.speaker.isOn).toBe(false);
        expect(screen.getByText('Direct panel')).toBeOnTheScreen();
    });

    test('opens its alarm with no sheet left on top', async () => {
        const { pass } = await soundTooHot({ path: '/connections' });
        await tap('Add a connection');
        await pass(500);

        await fireEventAsync.press(inOpenSheet().getByText('Too hot'));

        await screen.findByText('Slow the pump.');
        expect(screen.queryByText('Direct panel', { includeHiddenElements: true })).toBeNull();
    });

    test('leads away from typed text only after the question about it', async () => {
        const { phone } = await soundTooHot();
        await phone.openLink('/connection-editor?connectionId=skid');
        await fillIn({ Name: 'Skid 2' });
        await tap(/^Critical alarm/);

        await tap('Open machine');
        await tap('Keep editing');

        expect(screen.getByLabelText('Name')).toHaveDisplayValue('Skid 2');
    });

    test('has the status that it covers shown in place of the view switch', async () => {
        await soundTooHot();

        expect(screen.getAllByLabelText('Connection status: Online', { includeHiddenElements: true })).toHaveLength(2);
    });

    test('waits for a finger that is where it would appear', async () => {
        const { setValues } = await openAlarmSkid();
        await touchScreen('touchStart', 30);

        await setValues({ [LEVEL]: 10 });
        expect(banner()).not.toBeOnTheScreen();

        await touchScreen('touchEnd', 30);
        expect(banner()).toBeOnTheScreen();
    });

    test('does not wait for a finger on the machine’s controls', async () => {
        const { setValues } = await openAlarmSkid();
        await touchScreen('touchStart', 400);

        await setValues({ [LEVEL]: 10 });

        expect(banner()).toBeOnTheScreen();
    });

    test('is not silenced by a tap that was already on its way', async () => {
        const { device, passUntil } = await openAlarmSkid();
        device.set(TEMPERATURE, 85);
        await passUntil(() => expect(banner()).toBeOnTheScreen());

        await tap('Silence');

        expect(system.speaker.isOn).toBe(true);
    });

    test('of a warning leaves by itself', async () => {
        const { setValues, passUntil } = await openAlarmSkid();
        await setValues({ [LEVEL]: 10 });

        await passUntil(() => expect(banner()).not.toBeOnTheScreen(), 250);

        expect(screen.getByRole('button', { name: 'Alarms, 1 unacknowledged' })).toBeOnTheScreen();
    });
});

describe('a critical alarm', () => {
    test('keeps its banner, sound and vibration up while nobody looks', async () => {
        const { pass } = await soundTooHot();
        const { plays } = system.speaker;
        Vibration.vibrate.mockClear();

        await pass(60000);

        expect(banner()).toHaveAccessibleName(/Too hot/);
        expect(system.speaker.plays - plays).toBe(30);
        expect(Vibration.vibrate).toHaveBeenCalledTimes(30);
    });

    test('asks to be heard through the silent switch', async () => {
        await soundTooHot();

        expect(setAudioModeAsync).toHaveBeenLastCalledWith(expect.objectContaining({ playsInSilentMode: true }));
    });

    test('falls silent at Silence, and stays unacknowledged', async () => {
        const { pass } = await soundTooHot();

        await tap('Silence');
        await pass(4000);

        expect(system.speaker.isOn).toBe(false);
        expect(screen.getByRole('button', { name: 'Alarms, 1 unacknowledged' })).toBeOnTheScreen();
    });

    test('falls silent when it is acknowledged', async () => {
        await soundTooHot({ path: '/alarm-list/skid' });

        await tap('Acknowledge all');
        await tap('Acknowledge');

        await waitFor(() => expect(system.speaker.isOn).toBe(false));
    });

    test('falls silent when it is opened', async () => {
        await soundTooHot({ path: '/alarm-list/skid' });

        await tap(/Too hot. Active/);

        await waitFor(() => expect(system.speaker.isOn).toBe(false));
    });

    test('sounds when it returns later, although its page was left open', async () => {
        const { clock, passUntil, setValues } = await soundTooHot();
        await tap(/^Critical alarm/);
        await setValues({ [TEMPERATURE]: 25 });
        const aMinuteLater = clock.now() + 60000;
        await passUntil(() => expect(clock.now()).toBeGreaterThan(aMinuteLater), 500);

        await setValues({ [TEMPERATURE]: 85 });

        expect(system.speaker.isOn).toBe(true);
    });

    test('sounds although another was silenced', async () => {
        const { setValues } = await soundTooHot();
        await tap('Silence');

        await setValues({ [PRESSURE]: 9 });

        expect(system.speaker.isOn).toBe(true);
        expect(banner()).toHaveAccessibleName('Critical alarm. Overpressure. Skid');
    });

    test('sounds again after a restart', async () => {
        const { phone } = await soundTooHot();
        await tap('Silence');

        await phone.restart();

        await screen.findByRole('button', { name: 'Silence' });
        expect(system.speaker.isOn).toBe(true);
    });
});

test('a warning makes no sound', async () => {
    const { setValues } = await openAlarmSkid();

    await setValues({ [LEVEL]: 10 });

    expect(system.speaker.isOn).toBe(false);
});
