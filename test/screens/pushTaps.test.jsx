import { createFakePushService } from '@lineside/dev/push/fakePushService.js';
import { screen } from '@testing-library/react-native';
import { tap } from '../support/app/gestures.js';
import { storedPin } from '../support/app/lockedPanel.js';
import { BY_RELAY_ALONE, findHeading, startRemoteSite, TOO_WARM } from '../support/app/remoteSite.js';

let site;
let push;
let alarm;

beforeEach(async () => {
    site = await startRemoteSite();
    push = createFakePushService();
    alarm = site.gateway.raiseAlarm(TOO_WARM);
});

function launch(options) {
    return site.launch({ services: { createPushService: () => push }, ...options });
}

test('a tap while the app is open shows Alarm Detail', async () => {
    await launch();
    await screen.findByText('25.0');

    push.emit(alarm.id, 'bottling');

    expect(await findHeading(TOO_WARM.text)).toBeOnTheScreen();
});

test('a tap that starts the app fetches an event that the phone has not seen, by relay too', async () => {
    push.emit(alarm.id, 'bottling');

    await launch({ connections: [site.saved(BY_RELAY_ALONE)] });

    expect(await findHeading(TOO_WARM.text)).toBeOnTheScreen();
});

test('a tap on a signed-out phone gets there by way of Sign-in', async () => {
    push.emit(alarm.id, 'bottling');
    await launch({ isSignedIn: false });

    await tap('Sign in with Lineside');

    expect(await findHeading(TOO_WARM.text)).toBeOnTheScreen();
});

test('a tap whose launch meets a 401 gets there by way of Sign-in', async () => {
    const secrets = site.server.signedInSecrets();
    site.server.tokens.clear();
    push.emit(alarm.id, 'bottling');
    await launch({ secrets });

    await tap('Sign in with Lineside');

    expect(await findHeading(TOO_WARM.text)).toBeOnTheScreen();
    await tap('Back');
    expect(await findHeading('Overview')).toBeOnTheScreen();
});

test('a push about no single alarm opens the Alarm List', async () => {
    push.emit(null, 'bottling');

    await launch();

    expect(await screen.findByRole('tab', { name: /History/ })).toBeOnTheScreen();
});

test('a tap for another connection does not leave a locked Runner', async () => {
    push.emit(alarm.id, 'other');

    await launch({ connections: [site.saved(), site.saved({ id: 'other' })], secrets: (await storedPin()).secrets });

    expect(await screen.findByText('Unlock the panel to open this alarm')).toBeOnTheScreen();
    expect(await findHeading('Overview')).toBeOnTheScreen();
});

test('a tap for a connection that has been deleted says so', async () => {
    push.emit(alarm.id, 'deleted');

    await launch({ connections: [] });

    expect(await screen.findByText('That connection is no longer on this device')).toBeOnTheScreen();
});
