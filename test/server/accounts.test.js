import { DAY_MS } from '@lineside/server/src/common/time.js';
import { refusal, shareServer } from './world.js';

const world = shareServer();

test('a reset link replaces the password', async () => {
    const { operator } = await world.openPlant();
    const renewed = world.server.person({ ...operator.account, password: 'a brand new password' });

    await renewed.follow(await world.owner.makeResetLink(operator));

    expect((await renewed.signIn()).path).toBe('/');
    await expect(operator.signIn()).rejects.toThrow('is wrong');
});

test('a reset signs out every phone', async () => {
    const { operator, phone } = await world.openPlant();

    await operator.follow(await world.owner.makeResetLink(operator));

    expect(await phone.call('GET', '/me')).toEqual(refusal(401, 'signedOut'));
});

test.each([
    ['it was used', (operator, link) => operator.follow(link)],
    ['a newer one was made', (operator) => world.owner.makeResetLink(operator)],
    ['a day has passed', () => world.skipDate(DAY_MS)],
])('a reset link is refused once %s', async (_when, spoil) => {
    const { operator } = await world.openPlant();
    const link = await world.owner.makeResetLink(operator);

    await spoil(operator, link);

    expect((await operator.browser.post(link, operator.account)).status).toBe(410);
});

test('a person changes their own password, and stays signed in there', async () => {
    const { operator } = await world.openPlant();
    const values = { password: operator.password, newPassword: 'a brand new password' };

    const page = await operator.browser.submit('/account', { action: '/account/password', values });
    operator.password = values.newPassword;

    expect(page.path).toBe('/account');
    expect((await operator.signIn()).path).toBe('/');
});

test.each(['/account/password', '/account/delete'])('%s asks for the current password', async (path) => {
    const { operator } = await world.openPlant();

    const page = await operator.browser.post(path, { password: 'wrong', newPassword: 'a brand new password' });

    expect(page.textOf('#password-note')).toBe('That is not your password.');
    expect((await operator.signIn()).path).toBe('/');
});

test('a new name reaches the phone', async () => {
    const { operator, phone } = await world.openPlant();

    await operator.browser.submit('/account', { action: '/account/name', values: { name: 'Night shift' } });

    expect((await phone.call('GET', '/me')).body.person.name).toBe('Night shift');
});

test('a lost phone is signed out from the account page', async () => {
    const { operator, phone } = await world.openPlant();
    const { document } = await operator.browser.open('/account');

    await operator.browser.post(document.querySelector('li form').getAttribute('action'));

    expect(await phone.call('GET', '/me')).toEqual(refusal(401, 'signedOut'));
});

test('a deleted account is gone from its phone and from the list of people', async () => {
    const { operator, phone } = await world.openPlant();

    await operator.follow('/account/delete');

    expect(await phone.call('GET', '/me')).toEqual(refusal(401, 'signedOut'));
    expect((await world.owner.browser.open('/people')).text).not.toContain(operator.email);
});

test('the last admin of a gateway cannot delete their account, and keeps every membership', async () => {
    const admin = await world.owner.addMember(await world.owner.addGateway('Bottling'), 'admin');
    await admin.addGateway('Boiler house');

    await expect(admin.follow('/account/delete')).rejects.toThrow('Boiler house needs an admin');

    expect((await admin.browser.open('/')).text).toMatch(/Boiler house.*Bottling/);
});

describe('after a hand-over', () => {
    let heir;
    let oldResetLink;

    beforeAll(async () => {
        heir = (await world.openPlant()).operator;
        oldResetLink = await world.owner.makeResetLink(heir);
        await world.owner.handOverTo(heir);
    });
    afterAll(() => heir.handOverTo(world.owner));

    test('the new owner cannot delete their account', async () => {
        await expect(heir.follow('/account/delete')).rejects.toThrow('You own this server');
    });

    test('only the heir has the pages of the owner', async () => {
        expect((await heir.browser.open('/people')).status).toBe(200);
        expect((await world.owner.browser.open('/people')).status).toBe(404);
    });

    test('a reset link that the old owner kept is refused', async () => {
        expect((await world.owner.browser.open(oldResetLink)).status).toBe(410);
    });
});
