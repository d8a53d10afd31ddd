import { createPublicKey } from 'node:crypto';
import { isRevoked, ticketClaimsSchema } from '@lineside/core/remote/server/tickets.js';
import { HOUR_MS } from '@lineside/server/src/common/time.js';
import { jwtVerify } from 'jose';
import { StandInGateway } from '../support/server/StandInGateway.js';
import { shareServer } from './world.js';

const world = shareServer();

async function verify(ticket, { state, fingerprint }) {
    const key = createPublicKey({ key: state.ticketKey, format: 'jwk' });
    const { payload } = await jwtVerify(ticket, key, { algorithms: ['EdDSA'], audience: fingerprint });
    return ticketClaimsSchema.parse(payload);
}

async function claimsOf(phone, gateway) {
    return verify(await phone.ticket(gateway.fingerprint), gateway);
}

function toHearOfRevocation(gateway, claims) {
    return world.server.eventually(() => expect(isRevoked(claims, gateway.state.revocations)).toBe(true));
}

test('a ticket names the person, the role and the one gateway', async () => {
    const { gateway, operator, phone } = await world.openPlant();

    const claims = await claimsOf(phone, gateway);

    expect(claims).toMatchObject({
        name: 'Operator',
        email: operator.email,
        role: 'operator',
        aud: gateway.fingerprint,
    });
});

test('a ticket lasts twelve hours, which the phone is told as a duration', async () => {
    const { gateway, phone } = await world.openPlant();

    const { body } = await phone.call('POST', '/tickets', { fingerprint: gateway.fingerprint });

    const { iat, exp } = await verify(body.ticket, gateway);
    expect([body.expiresInMs, (exp - iat) * 1000]).toEqual([12 * HOUR_MS, 12 * HOUR_MS]);
});

test.each([
    ['signing out', ({ phone }) => phone.signOut()],
    ['a role change', ({ plant, operator }) => world.owner.changeRole(plant, operator, 'viewer')],
    ['removal', ({ plant, operator }) => world.owner.removeMember(plant, operator)],
    ['a password reset', async ({ operator }) => operator.follow(await world.owner.makeResetLink(operator))],
    ['deleting the account', ({ operator }) => operator.follow('/account/delete')],
])('%s revokes that ticket at the gateway, and no other', async (_cause, revoke) => {
    const opened = await world.openPlant();
    const claims = await claimsOf(opened.phone, opened.gateway);
    const bystander = await claimsOf(await world.owner.signInPhone(), opened.gateway);

    await revoke(opened);

    await toHearOfRevocation(opened.gateway, claims);
    expect(isRevoked(bystander, opened.gateway.state.revocations)).toBe(false);
});

test('the ticket that follows a role change at once has the new role and holds', async () => {
    const { plant, gateway, operator, phone } = await world.openPlant();
    const old = await claimsOf(phone, gateway);

    await world.owner.changeRole(plant, operator, 'viewer');
    const renewed = await claimsOf(phone, gateway);

    await toHearOfRevocation(gateway, old);
    expect([renewed.role, isRevoked(renewed, gateway.state.revocations)]).toEqual(['viewer', false]);
});

test('a gateway that was offline hears of a removal in its first message', async () => {
    const { plant, gateway, operator, phone } = await world.openPlant();
    const claims = await claimsOf(phone, gateway);
    await gateway.disconnect();
    await world.owner.removeMember(plant, operator);

    await gateway.connect();

    expect(isRevoked(claims, gateway.received[0].revocations)).toBe(true);
});

test.each([
    ['deleted', ({ path }) => world.owner.browser.submit(path, { action: `${path}/delete` })],
    ['replaced', async (plant) => StandInGateway.enrol(world.server.url, await world.owner.makeEnrolmentCode(plant))],
])('a gateway that was %s and enrols under another name honours no earlier ticket', async (_how, dismiss) => {
    const { plant, gateway, phone } = await world.openPlant();
    const claims = await claimsOf(phone, gateway);
    await dismiss(plant);
    const { code } = await world.owner.addGateway('Other hands');

    const enrolledAgain = await StandInGateway.enrol(world.server.url, code, gateway.key);
    await enrolledAgain.connect();

    expect(isRevoked(claims, enrolledAgain.state.revocations)).toBe(true);
});

test('a ticket still holds after the server restarts', async () => {
    const { gateway, phone } = await world.openPlant();
    const ticket = await phone.ticket(gateway.fingerprint);

    await world.server.kill();
    await world.server.start();
    await gateway.connect();

    expect(isRevoked(await verify(ticket, gateway), gateway.state.revocations)).toBe(false);
});

test('a ticket that has dropped off the list stays revoked, whatever the date at the gateway', async () => {
    const { gateway, phone } = await world.openPlant();
    const claims = await claimsOf(phone, gateway);
    await phone.signOut();
    await gateway.disconnect();

    await world.server.skip(14 * HOUR_MS);
    await world.owner.signIn();
    await gateway.connect();

    await world.server.eventually(() => expect(gateway.state.revocations.ids).toEqual([]));
    expect(isRevoked(claims, gateway.state.revocations)).toBe(true);
});
