import { DAY_MS } from '@lineside/server/src/common/time.js';
import { newAccount } from '../support/server/Person.js';
import { shareServer } from './world.js';

const world = shareServer();

async function rolesOf(phone) {
    const { gateways } = (await phone.call('GET', '/me')).body;
    return Object.fromEntries(gateways.map(({ name, role }) => [name, role]));
}

async function withdraw({ admin, plant }) {
    const { document } = await admin.browser.open(`${plant.path}/members`);
    await admin.browser.post(document.querySelector('form[action$="/withdraw"]').getAttribute('action'));
}

test('one account joins a second plant with its own password', async () => {
    const { operator, phone } = await world.openPlant('Bottling');
    const { plant } = await world.openPlant('Boiler house');

    await operator.follow(await world.owner.invite(plant, { email: operator.email, role: 'viewer' }));

    expect(await rolesOf(phone)).toEqual({ Bottling: 'operator', 'Boiler house': 'viewer' });
});

test('an invitation never sets the password of an account that exists', async () => {
    const admin = await world.owner.addMember(await world.owner.addGateway('Bottling'), 'admin');
    const link = await admin.invite(await admin.addGateway('Other'), { email: world.owner.email, role: 'viewer' });
    const pretender = world.server.person({ ...world.owner.account, password: 'chosen by the admin' });

    await expect(pretender.follow(link)).rejects.toThrow('That is not your password');

    await expect(pretender.signIn()).rejects.toThrow('is wrong');
    expect((await world.owner.signIn()).path).toBe('/');
});

test.each([
    ['it was used', ({ guest, link }) => guest.follow(link)],
    ['it was withdrawn', withdraw],
    ['a newer one was made', ({ admin, plant, guest }) => admin.invite(plant, { email: guest.email, role: 'viewer' })],
    ['its maker was removed', ({ admin, plant }) => world.owner.removeMember(plant, admin)],
    ['its maker is no admin any more', ({ admin, plant }) => world.owner.changeRole(plant, admin, 'operator')],
    ['seven days have passed', () => world.skipDate(7 * DAY_MS)],
])('an invitation is refused once %s', async (_when, spoil) => {
    const plant = await world.owner.addGateway('Bottling');
    const admin = await world.owner.addMember(plant, 'admin');
    const guest = world.server.person(newAccount('guest'));
    const link = await admin.invite(plant, { email: guest.email, role: 'admin' });

    await spoil({ plant, admin, guest, link });

    expect((await guest.browser.post(link, guest.account)).status).toBe(410);
});

test('a member is not invited again', async () => {
    const { plant, operator } = await world.openPlant();

    await expect(world.owner.invite(plant, { email: operator.email, role: 'admin' })).rejects.toThrow('member already');
});

test('a member can leave', async () => {
    const { plant, operator, phone } = await world.openPlant();

    await operator.browser.submit(plant.path, { action: `${plant.path}/leave` });

    expect(await rolesOf(phone)).toEqual({});
});

test('the last admin can neither be removed nor step down', async () => {
    const { plant } = await world.openPlant();

    await expect(world.owner.removeMember(plant, world.owner)).rejects.toThrow('needs an admin');
    await expect(world.owner.changeRole(plant, world.owner, 'viewer')).rejects.toThrow('needs an admin');
});

test('when all admins leave at the same moment, one stays', async () => {
    const plant = await world.owner.addGateway('Bottling');
    const admins = [world.owner];
    while (admins.length < 5) {
        admins.push(await world.owner.addMember(plant, 'admin'));
    }

    const pages = await Promise.all(admins.map(({ browser }) => browser.post(`${plant.path}/leave`)));

    expect(pages.map(({ status }) => status).sort()).toEqual([200, 200, 200, 200, 422]);
});

test('somebody who is admin nowhere cannot add a gateway', async () => {
    const { operator } = await world.openPlant();

    expect((await operator.browser.post('/new-gateway', { name: 'Mine' })).status).toBe(404);
});
