import { execFileSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { decodeJwt } from 'jose';
import { Browser } from '../support/server/Browser.js';
import { queryDatabase } from '../support/server/database.js';
import { Phone } from '../support/server/Phone.js';
import { refusal, shareServer } from './world.js';

const PRINT_ROUTES = fileURLToPath(new URL('printRoutes.js', import.meta.url));
const ROUTES = execFileSync(process.execPath, [PRINT_ROUTES], { encoding: 'utf8' }).trim().split('\n');
const routesUnder = (pattern) => ROUTES.filter((route) => new RegExp(` /(${pattern})(/|$)`).test(route));

const PLANT_PAGES = routesUnder('gateways');
const OWNER_PAGES = routesUnder('licences|people');
const OWN_PAGES = ['GET /', ...routesUnder('account|new-gateway|sign-out')];
const PHONE_ROUTES = routesUnder('me|tickets|relay|push|auth/signout');
const PUBLIC_ROUTES = routesUnder('health|sign-in|auth/sign-in|auth/session|setup|reset|invitations|uplink/enrol');
const MEMBER_PAGES = ['GET /gateways/:gatewayId', 'POST /gateways/:gatewayId/leave'];

const ANY_FORM = { name: 'Changed', email: 'guest@lineside.test', role: 'admin', isAllowed: true, lastDay: '' };

const world = shareServer();
let theirs;
let theirIds;
let ours;

beforeAll(async () => {
    theirs = await world.openProPlant();
    await world.owner.invite(theirs.plant, { email: 'invited@lineside.test', role: 'viewer' });
    const [invitation] = await queryDatabase(world.server.databaseUrl, 'SELECT id FROM invitations');
    const { sub, sid } = decodeJwt(await theirs.phone.ticket(theirs.gateway.fingerprint));
    theirIds = { gatewayId: theirs.plant.id, personId: sub, sessionId: sid, invitationId: invitation.id };

    const { plant, gateway } = await world.openPlant('Boiler house');
    const admin = await world.owner.addMember(plant, 'admin');
    ours = { plant, gateway, browser: admin.browser, phone: await admin.signInPhone() };
});

function visit(browser, route, ids = theirIds) {
    const [method, path] = route.replace(/:(\w+)/g, (_blank, name) => ids[name]).split(' ');
    expect(path).not.toContain('undefined');
    return method === 'GET' ? browser.open(path) : browser.post(path, ANY_FORM);
}

test('every route belongs to one of the groups that this file knows', () => {
    const known = [...PLANT_PAGES, ...OWNER_PAGES, ...OWN_PAGES, ...PHONE_ROUTES, ...PUBLIC_ROUTES];

    expect(known.sort()).toEqual(ROUTES.toSorted());
});

test.each([...PLANT_PAGES, ...OWNER_PAGES, ...OWN_PAGES])('%s sends a stranger to sign in', async (route) => {
    expect((await visit(new Browser(world.server.url), route)).path).toBe('/sign-in');
});

test.each(PHONE_ROUTES)('%s refuses a phone with no token', async (route) => {
    expect(await new Phone(world.server.url).call(...route.split(' '))).toEqual(refusal(401, 'signedOut'));
});

test.each([...PLANT_PAGES, ...OWNER_PAGES])('%s does not exist for the admin of another plant', async (route) => {
    expect((await visit(ours.browser, route)).status).toBe(404);
});

test.each(PLANT_PAGES.filter((route) => !MEMBER_PAGES.includes(route)))(
    '%s is closed to an operator',
    async (route) => {
        expect((await visit(theirs.operator.browser, route)).status).toBe(404);
    },
);

test.each(PLANT_PAGES.filter((route) => /:(personId|invitationId)/.test(route)))(
    '%s under our own gateway leaves the people of another plant alone',
    async (route) => {
        const theirMembers = async () => (await world.owner.browser.open(`${theirs.plant.path}/members`)).text;
        const before = await theirMembers();

        const page = await visit(ours.browser, route, { ...theirIds, gatewayId: ours.plant.id });

        expect(page.status).toBeGreaterThanOrEqual(400);
        expect(await theirMembers()).toBe(before);
    },
);

test.each(
    [...PLANT_PAGES, ...OWNER_PAGES, ...OWN_PAGES, 'POST /sign-in', 'POST /auth/sign-in'].filter((route) =>
        route.startsWith('POST'),
    ),
)('%s refuses a form from another site', async (route) => {
    const forger = new Browser(world.server.url, { Origin: 'https://elsewhere.test' });
    forger.cookies = new Map(world.owner.browser.cookies);

    expect((await visit(forger, route)).status).toBe(403);
});

test('the phone of somebody else cannot be signed out', async () => {
    await visit(ours.browser, 'POST /account/phones/:sessionId/sign-out');

    expect((await theirs.phone.call('GET', '/me')).status).toBe(200);
});

test('lists name only our own plant', async () => {
    const { body } = await ours.phone.call('GET', '/me');
    const { document } = await ours.browser.open('/');

    expect(body.gateways.map(({ name }) => name)).toEqual(['Boiler house']);
    expect(document.querySelectorAll('.tiles h2').map(({ text }) => text)).toEqual(['Boiler house']);
});

test.each([
    ['POST', '/tickets'],
    ['POST', '/relay'],
    ['PUT', '/push/registrations/ours'],
])('%s %s refuses the gateway of another plant', async (method, path) => {
    const { fingerprint, relayId } = theirs.gateway;

    const answer = await ours.phone.call(method, path, { fingerprint, relayId, platform: 'ios', token: 'ours' });

    expect(answer).toEqual(refusal(403, 'notAMember'));
});

test('the push registration of somebody else can be neither tested nor ended', async () => {
    const { path } = await world.register(theirs.phone, theirs.gateway);

    expect(await ours.phone.call('POST', `${path}/test`)).toEqual(refusal(404, 'pushNotRegistered'));
    await ours.phone.call('DELETE', path);

    expect((await theirs.phone.call('POST', `${path}/test`)).status).toBe(204);
});

test('the alarms of each plant reach only its own phones, even under the same id', async () => {
    const theirInbox = await world.register(theirs.phone, theirs.gateway);
    const ourInbox = await world.register(ours.phone, ours.gateway);

    await theirs.gateway.report({ alarmId: 'same', severity: 'critical' });
    await ours.gateway.report({ alarmId: 'same', severity: 'warning' });

    await ourInbox.toHold('1 warning');
    await theirInbox.toHold('1 critical alarm');
});

test('the owner of the server gets no ticket for a plant of which they are no member', async () => {
    const { plant, gateway } = await world.openPlant();
    const admin = await world.owner.addMember(plant, 'admin');
    await admin.removeMember(plant, world.owner);

    await expect((await world.owner.signInPhone()).ticket(gateway.fingerprint)).rejects.toMatchObject({
        code: 'notAMember',
    });
});
