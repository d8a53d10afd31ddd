import { act, screen } from '@testing-library/react-native';
import { fillIn, tap } from '../support/app/gestures.js';
import { findHeading, startRemoteSite } from '../support/app/remoteSite.js';
import { eventually } from '../support/eventually.js';
import { createManualClock } from '../support/manualClock.js';

let site;

beforeEach(async () => {
    site = await startRemoteSite();
});

function openSignIn(options) {
    return site.launch({ isSignedIn: false, connections: [], path: '/sign-in', ...options });
}

/** Signs in with a browser that says nothing of the result. Gives the return link's path, for the router. */
async function signInUnreported(phone) {
    const { openSignIn: browser } = phone.services.browser;
    browser.mockResolvedValue(null);
    await tap('Sign in with Lineside');
    await eventually(() => expect(browser).toHaveBeenCalled());
    return site.server.completeSignIn(browser.mock.lastCall[0]).replace('lineside:/', '');
}

test('Remote leads to Sign-in, and a sign-in leads to Connections', async () => {
    const phone = await openSignIn({ path: undefined });

    await tap('Remote via gateway');
    await tap('Sign in with Lineside');

    expect(await findHeading('Connections')).toBeOnTheScreen();
    expect(phone.services.secureStore.entries.get('session')).toContain([...site.server.tokens][0]);
});

test('the deep link alone finishes a sign-in that the browser reports as dismissed', async () => {
    const phone = await openSignIn();

    await phone.openLink(await signInUnreported(phone));

    expect(await findHeading('Connections')).toBeOnTheScreen();
});

test('a sign-in finishes although the app was ended while the browser was open', async () => {
    const phone = await openSignIn({ path: '/sign-in?next=/settings' });

    await phone.restart(await signInUnreported(phone));

    expect(await screen.findByText('operator@lineside.test')).toBeOnTheScreen();
});

test('a link that both the router and the browser bring is traded once', async () => {
    const phone = await openSignIn();
    const { openSignIn: browser } = phone.services.browser;
    let closeBrowser;
    browser.mockReturnValue(new Promise((resolve) => (closeBrowser = resolve)));
    await tap('Sign in with Lineside');
    const link = await eventually(() => site.server.completeSignIn(browser.mock.lastCall[0]));

    closeBrowser(link);
    await phone.openLink(link.replace('lineside:/', ''));

    expect(await findHeading('Connections')).toBeOnTheScreen();
    expect(site.server.requestsTo('POST /auth/session')).toHaveLength(1);
});

test('a return link that comes after the sign-in has finished changes nothing', async () => {
    const phone = await openSignIn({ path: '/sign-in?next=/settings' });
    await tap('Sign in with Lineside');
    await findHeading('Settings');

    await phone.openLink((await phone.services.browser.openSignIn.mock.results[0].value).replace('lineside:/', ''));

    expect(await screen.findByText('operator@lineside.test')).toBeOnTheScreen();
});

test('a link with another state is refused, and the real one still works', async () => {
    const phone = await openSignIn();
    const link = await signInUnreported(phone);

    await phone.openLink(link.replace(/state=.*/, 'state=other'));

    expect(await screen.findByText(/This sign-in has expired/)).toBeOnTheScreen();
    expect(site.server.requestsTo('POST /auth/session')).toEqual([]);
    await phone.openLink(link);
    expect(await findHeading('Connections')).toBeOnTheScreen();
});

test('with the server unreachable, Sign-in says so, stays, and opens no browser', async () => {
    site.server.isDown = true;
    const phone = await openSignIn();

    await tap('Sign in with Lineside');

    expect(await screen.findByText(/The server cannot be reached/)).toBeOnTheScreen();
    expect(phone.services.browser.openSignIn).not.toHaveBeenCalled();
});

test('a server that never answers does not leave the button busy', async () => {
    const clock = createManualClock();
    await openSignIn({ platform: { clock }, services: { http: () => new Promise(() => null) } });
    await tap('Sign in with Lineside');

    await act(() => clock.advance(8000));

    expect(await screen.findByText(/The server cannot be reached/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Sign in with Lineside' })).toBeEnabled();
});

test('a build without a server asks for its address, and keeps it', async () => {
    const phone = await openSignIn({ services: { config: { serverUrl: null } } });

    await fillIn({ 'Server address': 'plant.lineside.test' });
    await tap('Use this server');
    await screen.findByText('plant.lineside.test');
    await phone.restart('/sign-in');

    expect(await screen.findByText('plant.lineside.test')).toBeOnTheScreen();
});

test('an address without encryption is refused beside its field', async () => {
    await openSignIn();

    await tap(/Change server/);
    await fillIn({ 'Server address': 'http://plant.lineside.test' });
    await tap('Use this server');

    expect(await screen.findByRole('alert')).toHaveTextContent(/must start with https/);
});

test('changing the server signs out, and the new one never sees the old token', async () => {
    await openSignIn({ isSignedIn: true });
    const [oldToken] = site.server.tokens;

    await tap(/Change server/);
    await fillIn({ 'Server address': 'other.lineside.test' });
    await tap('Use this server');
    await tap('Sign in with Lineside');
    await findHeading('Connections');

    const sentWithOldToken = site.server.requests.filter(({ token }) => token === oldToken).map(({ url }) => url);
    expect(sentWithOldToken).toEqual([`${site.server.url}/me`, `${site.server.url}/auth/signout`]);
});
