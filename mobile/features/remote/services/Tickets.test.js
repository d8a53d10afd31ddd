import { createPhoneServerFake } from '@lineside/test/fakes/phoneServerFake.js';
import { createTestServices } from '@lineside/test/support/app/testServices.js';
import { createTestSqlite } from '@lineside/test/support/app/testSqlite.js';
import { createManualClock } from '@lineside/test/support/manualClock.js';
import { startRuntime } from '../../../services/startRuntime';

const HOUR_MS = 60 * 60 * 1000;
const FINGERPRINT = 'ab'.repeat(32);
const KEY = `ticket.${FINGERPRINT}`;
const CONNECTION = { id: 'bottling', name: 'Bottling', mode: 'remote', protocol: 'gateway', host: '', port: 7500 };

let clock;
let server;
let secrets;
let runtime;

const getTicket = ({ renew = false } = {}) => runtime.tickets.get(FINGERPRINT, { renew });

beforeEach(async () => {
    clock = createManualClock();
    server = createPhoneServerFake();
    const overrides = { http: server.http };
    const services = createTestServices({ sqlite: createTestSqlite(), platform: { clock }, overrides });
    secrets = services.secureStore.entries.set('session', server.signedInSecrets().session);
    runtime = await startRuntime(services);
    await runtime.connections.add({ ...CONNECTION, certFingerprint: FINGERPRINT });
    await getTicket();
});

afterEach(() => runtime.stop());

test('a ticket is kept for an hour, and then renewed unasked', async () => {
    await clock.advance(HOUR_MS - 1);
    expect(await getTicket()).toBe('ticket-1');

    await clock.advance(1);

    expect(secrets.get(KEY)).toContain('ticket-2');
});

test('while the server is down, the old ticket serves and nobody is signed out', async () => {
    server.isDown = true;

    await clock.advance(11 * HOUR_MS);

    expect(await getTicket()).toBe('ticket-1');
    expect(runtime.account.session).not.toBeNull();
});

test('a ticket that the gateway has refused is replaced', async () => {
    expect(await getTicket({ renew: true })).toBe('ticket-2');
});

describe('once the phone’s date says that the ticket has expired', () => {
    beforeEach(() => {
        server.isDown = true;
        return clock.advance(12 * HOUR_MS);
    });

    test('a new one is fetched first', async () => {
        server.isDown = false;

        expect(await getTicket()).toBe('ticket-2');
    });

    test('without the server, the gateway is still shown the old one', async () => {
        expect(await getTicket()).toBe('ticket-1');
    });

    test('after the gateway has refused it too, the error says that it has run out', async () => {
        await expect(getTicket({ renew: true })).rejects.toMatchObject({ code: 'ticketExpired' });
        await expect(getTicket()).rejects.toMatchObject({ code: 'ticketExpired' });
    });
});

test('a ticket that an earlier session left behind is not used', async () => {
    await runtime.stop();
    secrets.set('session', server.signedInSecrets().session);
    server.isDown = true;

    runtime = await startRuntime(runtime.services);

    await expect(getTicket()).rejects.toMatchObject({ code: 'serverUnavailable' });
});

test('a member who was removed loses the ticket', async () => {
    server.refusals['POST /tickets'] = 'notAMember';

    await clock.advance(HOUR_MS);

    expect(secrets.has(KEY)).toBe(false);
});

test('a ticket goes with the last connection to its gateway', async () => {
    await runtime.connections.delete('bottling');

    expect(secrets.has(KEY)).toBe(false);
});
