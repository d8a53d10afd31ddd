import { screen } from '@testing-library/react-native';
import { startModbusFake } from '../fakes/modbusFake.js';
import { forThisTest } from '../support/app/devices.js';
import { tap } from '../support/app/gestures.js';
import { storedPin } from '../support/app/lockedPanel.js';
import { BOTTLING, findHeading, signOut, startRemoteSite } from '../support/app/remoteSite.js';
import { eventually } from '../support/eventually.js';

let site;

beforeEach(async () => {
    site = await startRemoteSite();
});

async function launchOnline(options) {
    const phone = await site.launch(options);
    await screen.findByText('25.0');
    return phone;
}

async function endSessionOnServer(phone) {
    site.server.tokens.clear();
    await phone.changeNetwork();
    await eventually(() => expect(phone.services.secureStore.entries.has('session')).toBe(false));
}

async function launchAtDirectPanel() {
    const device = await forThisTest(startModbusFake({ 40001: 250, '00001': 0 }));
    const phone = await launchOnline({ connections: [{ device, project: BOTTLING }, site.saved()] });
    return { phone, device };
}

test('signing out ends the session on the server, closes the gateway’s socket and leaves no secret', async () => {
    const phone = await launchOnline();
    await phone.openLink('/settings');

    await signOut();

    await eventually(() => {
        expect(site.server.tokens.size).toBe(0);
        expect(site.gateway.openSockets()).toBe(0);
        expect([...phone.services.secureStore.entries.keys()]).toEqual([]);
    });
});

test('signing out works offline, and the server is told at the next launch', async () => {
    site.server.isDown = true;
    const phone = await site.launch({ path: '/settings' });
    await signOut();
    await screen.findByText('For gateways and alarm notifications');

    site.server.isDown = false;
    await phone.restart();

    await eventually(() => expect(site.server.tokens.size).toBe(0));
});

test('a signed-out Runner offers Sign-in, and comes back with live values', async () => {
    await site.launch({ isSignedIn: false });

    await tap('Sign in');
    await tap('Sign in with Lineside');

    expect(await screen.findByText('25.0')).toBeOnTheScreen();
});

test('a 401 clears the token and returns to Sign-in', async () => {
    const phone = await launchOnline();

    await endSessionOnServer(phone);

    expect(await screen.findByText(/The server has signed you out/)).toBeOnTheScreen();
});

test('a 401 at launch returns to Sign-in, which can be left', async () => {
    site.server.refusals['GET /me'] = 'signedOut';
    await site.launch();
    await findHeading('Sign in');

    await tap('Back');
    await findHeading('Overview');
    await tap('Back');

    expect(await findHeading('Connections')).toBeOnTheScreen();
});

test('a 401 leaves a direct connection’s Runner open and working', async () => {
    const { phone, device } = await launchAtDirectPanel();

    await endSessionOnServer(phone);
    await tap('Pump', 'switch');

    expect(await screen.findByRole('switch', { name: 'Pump', checked: true })).toBeOnTheScreen();
    expect(Number(device.get('00001'))).toBe(1);
});

test('after a 401, Sign-in shows once the direct Runner has been left', async () => {
    const { phone } = await launchAtDirectPanel();
    await endSessionOnServer(phone);

    await tap('Back');

    expect(await findHeading('Sign in')).toBeOnTheScreen();
});

test('a 401 does not leave a locked Runner, which says why it is offline', async () => {
    const phone = await launchOnline({ secrets: (await storedPin()).secrets });

    await endSessionOnServer(phone);

    expect(await screen.findByText(/You are signed out/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Unlock the panel' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Sign in/ })).toBeNull();
});

test('with the server down, the stored ticket opens the gateway after a restart', async () => {
    const phone = await launchOnline();
    site.server.isDown = true;

    await phone.restart();

    expect(await screen.findByText('25.0')).toBeOnTheScreen();
});

test('the gateway is shown a ticket, never the session’s token', async () => {
    await launchOnline();

    expect(site.gateway.tickets).toEqual([expect.stringMatching(/^ticket-/)]);
});

test('a phone that has not signed in sends nothing to the server', async () => {
    const phone = await site.launch({ isSignedIn: false });

    await phone.changeNetwork();

    await screen.findByText(/You are signed out/);
    expect(site.server.requests).toEqual([]);
});
