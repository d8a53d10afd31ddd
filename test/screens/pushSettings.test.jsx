import { createFakePushService } from '@lineside/dev/push/fakePushService.js';
import { screen } from '@testing-library/react-native';
import { longPress, tap } from '../support/app/gestures.js';
import { startRemoteSite, TOO_WARM } from '../support/app/remoteSite.js';
import { eventually } from '../support/eventually.js';

const SWITCH = ['Notifications for Bottling', 'switch'];
const ON = 'Warnings and critical alarms';
let site;
let push;

beforeEach(async () => {
    site = await startRemoteSite();
    push = createFakePushService();
});

function openSettings({ pushEnabled = false, ...options } = {}) {
    return site.launch({ connections: [site.saved({ pushEnabled })], path: '/settings', ...options });
}

async function openWithPushOn(options) {
    const phone = await openSettings(options);
    await tap(...SWITCH);
    await screen.findByText(ON);
    return phone;
}

describe('with the fake PushService', () => {
    const services = { createPushService: () => push };

    test('permission is asked for when push is first turned on, and not before', async () => {
        const { notifications } = (await openSettings({ services })).services;
        await screen.findByText('Not asked yet');
        expect(notifications.requestPermission).not.toHaveBeenCalled();

        await tap(...SWITCH);

        expect(await screen.findByText(ON)).toBeOnTheScreen();
        expect(notifications.requestPermission).toHaveBeenCalledTimes(1);
    });

    test('the switch registers and unregisters the connection', async () => {
        await openWithPushOn({ services });
        expect([...push.registrations]).toEqual([['bottling', { platform: 'ios', token: 'test-device' }]]);

        await tap(...SWITCH);

        await eventually(() => expect(push.registrations.size).toBe(0));
    });

    test('a registration that failed says so, and is retried at the next launch', async () => {
        push.isDown = true;
        const phone = await openSettings({ services });
        await tap(...SWITCH);
        await screen.findByText('Not confirmed by the server yet');

        push.isDown = false;
        await phone.restart();

        await eventually(() => expect(push.registrations.has('bottling')).toBe(true));
    });

    test('an unregistration that failed is retried at the next launch, though its connection is gone', async () => {
        const phone = await openWithPushOn({ services });
        push.isDown = true;
        await tap('Connections', 'tab');
        await longPress('Bottling');
        await tap('Delete connection');
        await tap('Delete');
        await screen.findByText('No connections');
        expect(push.registrations.size).toBe(1);

        push.isDown = false;
        await phone.restart();

        await eventually(() => expect(push.registrations.size).toBe(0));
    });

    test('a changed device token is registered again', async () => {
        const phone = await openWithPushOn({ services });
        const [reportToken] = phone.services.notifications.onTokenChange.mock.lastCall;

        reportToken({ platform: 'ios', token: 'renewed' });

        await eventually(() => expect(push.registrations.get('bottling').token).toBe('renewed'));
    });

    test('a build that gets no device token shows a failed registration', async () => {
        const phone = await openSettings({ services });
        phone.services.notifications.deviceToken.mockRejectedValue(new Error('No push credentials'));

        await tap(...SWITCH);

        expect(await screen.findByText(/This device got no address for notifications/)).toBeOnTheScreen();
    });

    test('a test notification is sent for each registered connection', async () => {
        await openWithPushOn({ services });

        await tap('Send a test notification');

        expect(await screen.findByText('Test sent')).toBeOnTheScreen();
        expect(push.testsSent).toEqual(['bottling']);
    });

    test('with permission denied, Settings shows the banner and the Alarm List works', async () => {
        const phone = await openSettings({ services });
        phone.services.notifications.requestPermission.mockResolvedValue('denied');

        await tap(...SWITCH);

        expect(await screen.findByText('Not allowed by this device')).toBeOnTheScreen();
        expect(screen.getByRole('button', { name: 'Open system settings' })).toBeOnTheScreen();
        site.gateway.raiseAlarm(TOO_WARM);
        await tap(/Alarms/, 'tab');
        expect(await screen.findByText(/Active, unacknowledged/)).toBeOnTheScreen();
    });
});

describe('with the release PushService', () => {
    test('the server is told the gateway, the device and the language', async () => {
        await openWithPushOn();

        const fingerprint = site.gateway.connection.certFingerprint;
        const device = { platform: 'ios', token: 'test-device' };
        expect(site.server.registrations.get('bottling')).toEqual({ fingerprint, ...device, language: 'en' });
    });

    test('a new language is registered', async () => {
        await openWithPushOn();

        await tap('Deutsch', 'radio');

        await eventually(() => expect(site.server.registrations.get('bottling').language).toBe('de'));
    });

    test('pushes that a sign-out paused start again with the next sign-in', async () => {
        await openSettings({ pushEnabled: true, isSignedIn: false });
        await screen.findByText('Paused until you sign in');

        await tap(/Sign in/);
        await tap('Sign in with Lineside');

        await eventually(() => expect(site.server.registrations.has('bottling')).toBe(true));
    });

    test('Settings says when the server sends no notifications', async () => {
        site.server.sendsPushes = false;

        await openSettings();

        expect(await screen.findByText(/This server sends no notifications/)).toBeOnTheScreen();
    });
});
