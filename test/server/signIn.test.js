import { meReplySchema, sessionReplySchema } from '@lineside/core/remote/server/phoneApi.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@lineside/server/src/common/time.js';
import { Browser } from '../support/server/Browser.js';
import { callApi } from '../support/server/httpFetch.js';
import { beginSignIn, Phone } from '../support/server/Phone.js';
import { refusal, shareServer } from './world.js';

const PREVIEW_LINK = 'http://localhost:8081/signed-in';
const world = shareServer({ settings: { RETURN_LINKS: PREVIEW_LINK } });

async function getCode() {
    const { path, codeVerifier } = beginSignIn();
    return { code: new URL(await world.owner.completeSignIn(path)).searchParams.get('code'), codeVerifier };
}

function trade(body) {
    return callApi(`${world.server.url}/auth/session`, { method: 'POST', body });
}

test('the browser returns to the app with a code and the same state', async () => {
    const link = await world.owner.completeSignIn(beginSignIn({ state: 'a&b=c' }).path);

    expect(link).toMatch(/^lineside:\/\/signed-in\?code=[\w-]{43}&state=a%26b%3Dc$/);
});

test('a code and its verifier give a token that knows its person', async () => {
    const { token, person } = sessionReplySchema.parse((await trade(await getCode())).body);

    const { body } = await new Phone(world.server.url, token).call('GET', '/me');

    expect(person.email).toBe(world.owner.email);
    expect(body.person).toEqual(person);
});

test('a phone is told its gateways and its role on each', async () => {
    const { gateway, phone } = await world.openPlant('Boiler house');

    const { gateways } = meReplySchema.parse((await phone.call('GET', '/me')).body);

    const { fingerprint, relayId } = gateway;
    expect(gateways).toEqual([{ name: 'Boiler house', fingerprint, relayId, role: 'operator', isPro: false }]);
});

test('a sign-in code used twice is refused', async () => {
    const code = await getCode();
    await trade(code);

    expect(await trade(code)).toEqual(refusal(400, 'signInCodeRefused'));
});

test('of many uses of one code at once, one succeeds', async () => {
    const code = await getCode();

    const answers = await Promise.all(Array.from({ length: 10 }, () => trade(code)));

    expect(answers.filter(({ status }) => status === 200)).toHaveLength(1);
});

test('a code with another verifier is refused', async () => {
    const { code } = await getCode();

    expect(await trade({ code, codeVerifier: beginSignIn().codeVerifier })).toEqual(refusal(400, 'signInCodeRefused'));
});

test('a code is refused after two minutes', async () => {
    const code = await getCode();
    await world.skipDate(2 * MINUTE_MS);

    expect(await trade(code)).toEqual(refusal(400, 'signInCodeRefused'));
});

test('a return link from the settings is followed', async () => {
    const link = await world.owner.completeSignIn(beginSignIn({ redirect_uri: PREVIEW_LINK }).path);

    expect(link).toContain(`${PREVIEW_LINK}?code=`);
});

test.each([
    { redirect_uri: 'https://elsewhere.test/signed-in' },
    { redirect_uri: 'lineside://signed-in.elsewhere.test' },
    { redirect_uri: `${PREVIEW_LINK}/../other` },
    { code_challenge_method: 'plain' },
    { code_challenge: '' },
    { state: '' },
])('a sign-in with %j goes nowhere', async (changes) => {
    const page = await world.owner.browser.post(beginSignIn(changes).path, world.owner.account);

    expect(page).toMatchObject({ status: 400, location: null });
});

test('signing in to the app leaves the browser signed out', async () => {
    const person = world.server.person(world.owner.account);
    await person.signInPhone();

    expect((await person.browser.open('/')).path).toBe('/sign-in');
});

test('the e-mail address may have capitals and spaces around it', async () => {
    const person = world.server.person({ ...world.owner.account, email: ` ${world.owner.email.toUpperCase()} ` });

    expect((await person.signIn()).path).toBe('/');
});

test('a password works however the keyboard composes its umlauts', async () => {
    const password = 'schöne Grüße';
    const viewer = await world.owner.addMember(await world.owner.addGateway('Bottling'), 'viewer', { password });
    viewer.password = password.normalize('NFD');

    expect((await viewer.signIn()).path).toBe('/');
});

test('a wrong password and an unknown address get the same answer', async () => {
    const browser = new Browser(world.server.url);

    const known = await browser.post('/sign-in', { email: world.owner.email, password: 'wrong' });
    const unknown = await browser.post('/sign-in', { email: 'nobody@lineside.test', password: 'wrong' });

    expect(known.textOf('.field-error')).toBe('The e-mail address or the password is wrong.');
    expect(unknown).toMatchObject({ status: known.status, text: known.text });
});

test('signing out ends that phone and no other', async () => {
    const phone = await world.owner.signInPhone();
    const tablet = await world.owner.signInPhone();

    await phone.signOut();

    expect(await phone.call('GET', '/me')).toEqual(refusal(401, 'signedOut'));
    expect((await tablet.call('GET', '/me')).status).toBe(200);
});

test('the cookie of a browser that signed out opens nothing', async () => {
    const { browser } = await world.owner.addMember(await world.owner.addGateway('Bottling'), 'viewer');
    const cookies = new Map(browser.cookies);

    await browser.submit('/account', { action: '/sign-out' });
    browser.cookies = cookies;

    expect((await browser.open('/account')).path).toBe('/sign-in');
});

test('the cookie of a browser is no token for a phone', async () => {
    const phone = new Phone(world.server.url, world.owner.browser.cookies.get('lineside-server-session'));

    expect(await phone.call('GET', '/me')).toEqual(refusal(401, 'signedOut'));
});

test('a browser is signed out after twelve hours', async () => {
    const { operator } = await world.openPlant();
    await world.skipDate(12 * HOUR_MS);

    expect((await operator.browser.open('/')).path).toBe('/sign-in');
});

test('a phone stays signed in through a quiet year', async () => {
    const phone = await world.owner.signInPhone();
    await world.skipDate(365 * DAY_MS);

    expect((await phone.call('GET', '/me')).status).toBe(200);
});
