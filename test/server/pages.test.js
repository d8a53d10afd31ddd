import { httpFetch } from '../support/server/httpFetch.js';
import { shareServer } from './world.js';

const PREVIEW = 'http://localhost:8081';
const MARKUP = `"'></title><b onclick=x>&amp;`;
const world = shareServer({ settings: { BROWSER_ORIGINS: PREVIEW } });

test('names stay text on every page', async () => {
    const { plant } = await world.openPlant(MARKUP);
    await world.owner.addMember(plant, 'viewer', { name: MARKUP });
    await world.owner.grantPro(plant);
    await world.owner.browser.post('/account/name', { name: MARKUP });
    const invitation = await world.owner.invite(plant, { email: 'guest@lineside.test', role: 'viewer' });
    const { browser } = world.owner;

    const paths = [
        '/',
        plant.path,
        `${plant.path}/members`,
        '/licences',
        `/licences/${plant.id}`,
        '/people',
        '/account',
    ];
    const pages = await Promise.all([...paths, invitation].map((path) => browser.open(path)));
    pages.push(await browser.post('/sign-in', { email: MARKUP }), await browser.post(`${plant.path}/delete`));

    for (const { document, text } of pages) {
        const typed = document.querySelectorAll('input').map((input) => input.getAttribute('value'));
        expect(text + typed.join()).toContain(MARKUP);
        expect(document.toString()).not.toContain('<b ');
    }
});

test('a refused form keeps what was typed, with the error beside its field', async () => {
    const plant = await world.owner.addGateway('Bottling');

    const page = await world.owner.browser.post(`${plant.path}/invitations`, { email: 'no address', role: 'operator' });

    const form = page.document.querySelector('form[action$="/invitations"]');
    expect(form.querySelector('#email').attributes).toMatchObject({ value: 'no address', 'aria-invalid': 'true' });
    expect(form.querySelector('[checked]').getAttribute('value')).toBe('operator');
    expect(page.textOf('#email-note')).toBe('Enter an address such as name@example.com.');
});

test('a typed password is never sent back', async () => {
    const page = await world.owner.browser.post('/sign-in', { email: 'nobody@lineside.test', password: 'my-secret' });

    expect(page.status).toBe(422);
    expect(page.document.toString()).not.toContain('my-secret');
});

test.each([
    ['   ', 'Enter a name.'],
    ['x'.repeat(41), 'Use 40 characters or fewer.'],
    ['Line\u00001', 'Use one line of plain text.'],
])('the gateway name %j is refused with a reason', async (name, reason) => {
    expect((await world.owner.browser.post('/new-gateway', { name })).textOf('#name-note')).toBe(reason);
});

test('a short password is refused, and the link still works', async () => {
    const plant = await world.owner.addGateway('Bottling');
    const guest = world.server.person({ name: 'Guest', email: 'short@lineside.test', password: 'too short' });
    const link = await world.owner.invite(plant, { email: guest.email, role: 'viewer' });

    await expect(guest.follow(link)).rejects.toThrow('Use 10 characters or more.');

    expect((await guest.browser.open(link)).status).toBe(200);
});

test('an enrolment code is shown once', async () => {
    const plant = await world.owner.addGateway('Bottling');

    expect((await world.owner.browser.open(plant.path)).text).not.toContain(plant.code);
});

test('a page cannot be framed or cached, and its forms lead only here or to the app', async () => {
    const { headers } = await world.owner.browser.open('/');

    expect(headers.get('Cache-Control')).toBe('no-store');
    expect(headers.get('Content-Security-Policy').split(';')).toEqual(
        expect.arrayContaining(["default-src 'self'", "frame-ancestors 'none'", "form-action 'self' lineside:"]),
    );
});

test.each([
    [PREVIEW, PREVIEW],
    ['https://elsewhere.test', null],
])('a script at %s is allowed the origin %s', async (Origin, allowed) => {
    const headers = { Origin, 'Access-Control-Request-Method': 'POST' };

    const response = await httpFetch(`${world.server.url}/tickets`, { method: 'OPTIONS', headers });

    expect(response.headers.get('Access-Control-Allow-Origin')).toBe(allowed);
});

test.each([
    ['broken JSON', '{"code":', 400],
    ['the wrong shape', '{"code":{"a":1}}', 400],
    ['nothing', '', 400],
    ['too much', JSON.stringify({ code: 'x'.repeat(20000) }), 413],
])('a body that holds %s gets an error code', async (_what, body, status) => {
    const headers = { 'Content-Type': 'application/json' };

    const response = await httpFetch(`${world.server.url}/auth/session`, { method: 'POST', headers, body });

    expect([response.status, (await response.json()).error.code]).toEqual([status, 'requestNotUnderstood']);
});

test.each(['/nowhere', '/gateways/not-an-id', '/licences/not-an-id'])(
    '%s is a finished "not found" page',
    async (path) => {
        const page = await world.owner.browser.open(path);

        expect([page.status, page.textOf('h1')]).toEqual([404, 'Page not found']);
    },
);
