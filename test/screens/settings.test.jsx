import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { openAlarmSkid, storedAlarm } from '../support/app/alarmSkid.js';
import { fillIn, tap } from '../support/app/gestures.js';
import { launchApp } from '../support/app/launchApp.jsx';
import { system } from '../support/app/system.js';

describe('Settings', () => {
    async function openWithNotificationsDenied() {
        const phone = await launchApp({ path: '/settings' });
        phone.services.notifications.requestPermission.mockResolvedValue('denied');
        await tap(/Not asked yet/);
        await screen.findByText('Notifications are off');
        return phone;
    }

    test('a chosen language changes words, numbers and dates at once', async () => {
        const alarmEvents = [storedAlarm('old', { valueAtTrigger: 19.5 })];
        const { phone } = await openAlarmSkid({ alarmEvents, path: '/settings' });

        await tap('Deutsch', 'radio');
        await phone.openLink('/alarm/skid/old');

        expect(await screen.findByLabelText('Wert beim Auslösen: 19,5')).toBeOnTheScreen();
        expect(screen.getByLabelText(/^Gekommen: 3[01]\. Dez\. 2026/)).toBeOnTheScreen();
    });

    test('denied notifications bring a banner that leads to the system’s settings', async () => {
        const phone = await openWithNotificationsDenied();

        await tap('Open system settings');

        expect(phone.services.notifications.openSystemSettings).toHaveBeenCalled();
    });

    test('the banner goes once notifications are allowed there', async () => {
        const phone = await openWithNotificationsDenied();
        await phone.goToBackground();

        phone.services.notifications.permission.mockResolvedValue('granted');
        await phone.resume();

        expect(await screen.findByText('Allowed')).toBeOnTheScreen();
        expect(screen.queryByText('Notifications are off')).not.toBeOnTheScreen();
    });

    test('it gives the app’s version', async () => {
        await launchApp({ path: '/settings', services: { config: { serverUrl: null, appVersion: '2.3.4' } } });

        expect(await screen.findByText('2.3.4')).toBeOnTheScreen();
    });

    test('it opens the privacy statement', async () => {
        await launchApp({ path: '/settings' });

        await tap(/Privacy statement/);

        expect(screen.getByText('Lineside collects nothing')).toBeOnTheScreen();
    });
});

describe('Panel Settings', () => {
    const path = '/panel-settings';

    test('Keep screen awake takes effect at once, both ways', async () => {
        await launchApp({ path });

        await tap('Keep screen awake', 'switch');
        await waitFor(() => expect(system.isKeptAwake).toBe(true));

        await tap('Keep screen awake', 'switch');
        await waitFor(() => expect(system.isKeptAwake).toBe(false));
    });

    test('a new polling interval reaches a link that is running', async () => {
        const { clock, setValues } = await openAlarmSkid({ path });
        await tap(/Polling interval/);

        await fillIn({ 'Interval in milliseconds': 3000 });
        await tap('Save');
        await screen.findByText('3000 ms');

        const beforeTwoPolls = clock.now();
        await setValues({});
        expect(clock.now() - beforeTwoPolls).toBeGreaterThanOrEqual(3000);
    });

    test.each(['99', '10001', '1.5', ''])('a polling interval of "%s" is refused with the range', async (text) => {
        await launchApp({ path });
        await tap(/Polling interval/);

        await fillIn({ 'Interval in milliseconds': text });
        await tap('Save');

        expect(await screen.findByText('Enter a whole number from 100 to 10000.')).toBeOnTheScreen();
    });

    test('with auto-reconnect off, the next wake leaves the link offline', async () => {
        const { phone } = await openAlarmSkid({ path });
        await tap('Auto-reconnect after wake', 'switch');
        await screen.findByRole('switch', { name: 'Auto-reconnect after wake', checked: false });
        await phone.openLink('/runner/skid');

        await phone.goToBackground();
        await phone.resume();

        expect(await screen.findByRole('button', { name: 'Reconnect' })).toBeOnTheScreen();
    });

    test('a setting that cannot be stored says so, and stays as it was', async () => {
        await launchApp({ path });
        await screen.findByText('Keep screen awake');
        AsyncStorage.setItem.mockRejectedValueOnce(new Error('The disk is full.'));

        await tap('Keep screen awake', 'switch');

        expect(await screen.findByText('The setting was not changed')).toBeOnTheScreen();
        expect(screen.getByRole('switch', { name: 'Keep screen awake' })).not.toBeChecked();
    });
});
