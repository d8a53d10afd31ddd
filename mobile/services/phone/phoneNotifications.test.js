import * as Notifications from 'expo-notifications';
import { createPhoneNotifications } from './phoneNotifications';

jest.mock('expo-notifications', () => ({
    setNotificationHandler: jest.fn(),
    getPermissionsAsync: jest.fn(),
    getNotificationChannelAsync: jest.fn(),
}));

test.each([
    ['before the first prompt', { canAskAgain: true, channel: null }, 'undetermined'],
    ['after the prompt was refused', { canAskAgain: true, channel: { id: 'alarms' } }, 'denied'],
    ['with no prompt left', { canAskAgain: false, channel: null }, 'denied'],
])('Android’s "denied" %s is read rightly', async (_when, { canAskAgain, channel }, permission) => {
    Notifications.getPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain });
    Notifications.getNotificationChannelAsync.mockResolvedValue(channel);

    expect(await createPhoneNotifications().permission()).toBe(permission);
});
