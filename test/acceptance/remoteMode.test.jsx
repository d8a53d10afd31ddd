import { createPhoneNotifications } from '@lineside/mobile/services/phone/phoneNotifications';
import { screen } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { useRealServer as withRealServer } from '../gateway/useRealServer.js';
import { longPress, tap } from '../support/app/gestures.js';
import { launchApp } from '../support/app/launchApp.jsx';
import { findHeading, signOut } from '../support/app/remoteSite.js';
import { eventually } from '../support/eventually.js';
import { ADDRESSES } from '../support/gateway/skid.js';
import { queryDatabase } from '../support/server/database.js';
import { httpFetch } from '../support/server/httpFetch.js';

// The whole chain: a PLC fake, the real gateway, the real server on PostgreSQL, a fake forwarder, and the app with its
// release PushService. Only the system's side of expo-notifications is mocked.
jest.mock('expo-notifications', () => {
    const subscribe = () => ({ remove: jest.fn() });
    const granted = async () => ({ status: 'granted' });
    return {
        AndroidImportance: {},
        setNotificationHandler: jest.fn(),
        setNotificationChannelAsync: jest.fn(),
        getPermissionsAsync: granted,
        requestPermissionsAsync: granted,
        getDevicePushTokenAsync: async () => ({ type: 'ios', data: 'test-device' }),
        addPushTokenListener: subscribe,
        addNotificationResponseReceivedListener: subscribe,
        getLastNotificationResponse: jest.fn(),
        clearLastNotificationResponse: jest.fn(),
    };
});

const world = withRealServer();

afterEach(async () => {
    world.site.plc.set(ADDRESSES.Temperature, 250);
    const { link, store } = await world.site.phone({ session: await world.owner.signInPhone() });
    await link.acknowledge([...store.events.keys()]);
    await eventually(async () => expect(await store.loadOpenAlarms()).toEqual([]));
});

/** A new operator scans the gateway's QR code on a fresh install, and goes on to the Runner. */
async function setUpPhone() {
    const operator = await world.owner.addMember(world.plant, 'operator');
    const phone = await launchApp({
        path: (await world.site.gateway.manager.appLink()).replace('lineside:/', ''),
        // So that values stay fresh on a busy machine.
        settings: { pollMs: 5000 },
        services: {
            http: httpFetch,
            browser: { returnUrl: 'lineside://signed-in', openSignIn: (url) => operator.completeSignIn(url) },
            notifications: createPhoneNotifications(),
            config: { serverUrl: world.server.url, appVersion: '1.0.0' },
        },
    });
    for (const button of ['Sign in with Lineside', 'Save', 'It matches', 'Install']) {
        await tap(button);
    }
    await screen.findByText('40');
    return phone;
}

async function turnPushOn(phone) {
    await phone.openLink('/settings');
    await tap(/Notifications for/, 'switch');
    await screen.findByText('Warnings and critical alarms');
    const [{ id }] = phone.sqlite.rows('SELECT id FROM connections');
    const all = () => queryDatabase(world.server.databaseUrl, 'SELECT * FROM push_registrations');
    return { registrations: async () => (await all()).filter(({ connectionId }) => connectionId === id) };
}

test('an operator signs in, imports, writes and acknowledges, and a second phone sees both', async () => {
    const second = await world.site.phone(await world.signIn('viewer'));
    await setUpPhone();

    await tap('Pump switch', 'switch');
    await screen.findByRole('switch', { name: 'Pump switch', checked: true });
    world.site.plc.set(ADDRESSES.Temperature, 850);
    await tap(/1 unacknowledged/);
    await tap(/Active, unacknowledged/);
    await tap('Acknowledge');

    expect(await screen.findByText('Active, acknowledged')).toBeOnTheScreen();
    await eventually(() => {
        expect(second.link.tagValueOf('Pump').value).toBe(true);
        expect([...second.store.events.values()].at(-1)).toMatchObject({ state: 'activeAcked', ackedBy: 'Operator' });
    });
});

test('check 9: a critical alarm is pushed while the app is closed, and tapping the push opens Alarm Detail', async () => {
    const phone = await setUpPhone();
    await turnPushOn(phone);
    await phone.quit();

    world.site.plc.set(ADDRESSES.Temperature, 850);
    await eventually(
        () => expect(world.forwarder.pushes).toMatchObject([{ token: 'test-device', message: '1 critical alarm' }]),
        { timeoutMs: 30000 },
    );
    const request = { identifier: 'push', content: { data: world.forwarder.pushes[0].data } };
    Notifications.getLastNotificationResponse.mockReturnValueOnce({ notification: { request } });
    await phone.start();

    expect(await findHeading('Pump too hot')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Acknowledge' })).toBeEnabled();
});

test('check 12: a remote connection that is deleted loses its push subscription on the server', async () => {
    const { registrations } = await turnPushOn(await setUpPhone());
    expect(await registrations()).toHaveLength(1);

    await tap('Connections', 'tab');
    await longPress('Bottling');
    await tap('Delete connection');
    await tap('Delete');

    await eventually(async () => expect(await registrations()).toEqual([]));
});

test('signing out ends the push subscription on the server', async () => {
    const { registrations } = await turnPushOn(await setUpPhone());
    expect(await registrations()).toHaveLength(1);

    await signOut();

    await eventually(async () => expect(await registrations()).toEqual([]));
});
