import { CLOSE_CODES } from '@lineside/core/remote/messages.js';
import { CLOSE_NOT_ENROLLED } from '@lineside/core/remote/server/uplink.js';
import { startGatewayServerFake } from '../fakes/gatewayServerFake.js';
import { RawPhone } from '../support/gateway/RawPhone.js';
import { useSharedSite } from './useSite.js';

const REFUSED = '401';
const site = useSharedSite();
const inSeconds = (seconds) => Math.floor(site.server.now() / 1000) + seconds;

describe('at a running gateway', () => {
    const ticketWith = (changes) => site.server.session('operator').ticket(site.gateway.fingerprint, changes);
    const openWith = (ticket) => RawPhone.open({ port: site.gateway.port, ticket });

    test.each([
        ['no ticket', () => null],
        ['text that is no ticket', () => 'let.me.in'],
        ['an expired ticket', () => ticketWith({ exp: inSeconds(-5) })],
        ['a ticket that never expires', () => ticketWith({ exp: undefined })],
        ['a ticket for another gateway', () => ticketWith({ aud: 'ab'.repeat(32) })],
        ['a ticket without its signature', () => ticketWith({}).replace(/[^.]+$/, '')],
    ])('%s is refused', async (_name, makeTicket) => {
        await expect(openWith(makeTicket())).rejects.toThrow(REFUSED);
    });

    test('a ticket of another server is refused', async () => {
        const other = await startGatewayServerFake();
        await other.stop();

        await expect(site.rawPhone({ session: other.session('admin') })).rejects.toThrow(REFUSED);
    });

    test('a good ticket gets a hello with its role', async () => {
        const { hello } = await site.rawPhone({ role: 'viewer' });

        expect(hello).toMatchObject({ role: 'viewer', pollMs: 300, isPro: false, project: { version: '1.0' } });
    });

    test('expiry closes a socket, unless it was handed a renewed ticket', async () => {
        const person = site.server.session('operator');
        const exp = inSeconds(600);
        const session = { ticket: (fingerprint) => person.ticket(fingerprint, { exp }) };
        const renewed = await site.rawPhone({ session });
        const expiring = await site.rawPhone({ session });

        renewed.send({ type: 'hello', ticket: person.ticket(site.gateway.fingerprint) });
        await renewed.subscribe(['Temperature']);
        site.server.moveClock(600 * 1000);

        expect(await expiring.closeCode).toBe(CLOSE_CODES.ticketExpired);
        expect(await renewed.subscribe(['Speed'])).toMatchObject({ values: [['Speed', 40]] });
    });

    test('a socket cannot take on another role by renewal', async () => {
        const person = site.server.session('viewer');
        const phone = await site.rawPhone({ session: person });

        phone.send({ type: 'hello', ticket: person.ticket(site.gateway.fingerprint, { role: 'admin' }) });

        expect(await phone.closeCode).toBe(CLOSE_CODES.accessChanged);
    });

    test('a revocation closes that person’s socket alone', async () => {
        const session = site.server.session('operator');
        const [revoked, other] = [await site.rawPhone({ session }), await site.rawPhone()];

        site.server.revoke(session.claims.sid);

        expect(await revoked.closeCode).toBe(CLOSE_CODES.accessChanged);
        expect(await other.subscribe(['Speed'])).toMatchObject({ type: 'value' });
    });
});

describe('when things change around the gateway', () => {
    let internet;

    beforeEach(async () => {
        internet = await site.proxy(Number(new URL(site.server.url).port));
        await site.gateway.manager.enrol({ serverUrl: `http://127.0.0.1:${internet.port}`, code: site.server.code });
    });

    test('after a restart with the server down, a good ticket works and a revoked one does not', async () => {
        const session = site.server.session('operator');
        const phone = await site.rawPhone({ session });
        site.server.revoke(session.claims.grant);
        await phone.closeCode;

        internet.cut();
        await site.gateway.kill();
        await site.gateway.start();

        await expect(site.rawPhone({ session })).rejects.toThrow(REFUSED);
        expect((await site.rawPhone()).hello.role).toBe('operator');
    });

    test('tickets go by the server’s date, however wrong the gateway’s is', async () => {
        const watcher = await site.rawPhone();
        site.server.moveClock(-365 * 24 * 60 * 60 * 1000);
        site.server.changeState({ isPro: true });
        await watcher.next((message) => message.isPro);

        expect((await site.rawPhone()).hello.role).toBe('operator');
    });

    test('a gateway that was deleted on the server lets nobody stay or come in, and says why', async () => {
        const phone = await site.rawPhone();

        site.server.closeUplinks(CLOSE_NOT_ENROLLED);

        expect(await phone.closeCode).toBe(CLOSE_CODES.accessChanged);
        await expect(site.rawPhone()).rejects.toThrow(REFUSED);
        expect(await site.gateway.manager.textOf('/server')).toContain('deleted or replaced');
    });
});
