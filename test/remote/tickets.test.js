import { CLOSE_CODES } from '@lineside/core/remote/messages.js';
import { serverError } from '@lineside/core/remote/server/errors.js';
import { eventually } from '../support/eventually.js';
import { untilOnline } from '../support/gateway/headlessPhone.js';
import { usePhones } from './phoneOnManualClock.js';

const phones = usePhones();
const ONE_MINUTE_MS = 60000;
const SLOW_POLLS = { pollMs: 10000 };
const storedOrNew = async ({ renew }) => (renew ? 'new' : 'stored');

test('a renewed ticket is handed to the open socket', async () => {
    const tickets = ['first', 'renewed'];
    const { fake, pass, endings } = await phones.start({ hello: SLOW_POLLS, getTicket: async () => tickets.shift() });

    await pass(ONE_MINUTE_MS);

    await eventually(() => expect(fake.tickets).toEqual(['first', 'renewed']));
    expect(endings).toEqual([]);
});

test('a renewal that fails leaves the socket open', async () => {
    const tickets = ['first'];
    const getTicket = async () => tickets.shift() ?? Promise.reject(serverError('serverUnavailable'));
    const { link, pass, endings } = await phones.start({ hello: SLOW_POLLS, getTicket });

    await pass(ONE_MINUTE_MS);

    expect([link.status.state, endings]).toEqual(['online', []]);
});

test('a refused ticket is renewed for the next attempt', async () => {
    const fake = await phones.startFake();
    fake.refusedTickets = ['stored'];

    await phones.start({ fake, getTicket: storedOrNew });

    expect(fake.tickets).toEqual(['stored', 'new']);
});

test.each(['ticketExpired', 'accessChanged'])(
    'after a close for %s the next attempt has a new ticket',
    async (code) => {
        const { link, fake } = await phones.start({ getTicket: storedOrNew });

        fake.closeSockets(CLOSE_CODES[code]);
        await eventually(() => expect(link.status.error.code).toBe(code));
        await untilOnline(link);

        expect(fake.tickets).toEqual(['stored', 'new']);
    },
);

test('a person who gets no ticket any more is told why, and the link waits', async () => {
    const { link } = await phones.create({ getTicket: () => Promise.reject(serverError('notAMember')) });

    await link.start();

    await eventually(() =>
        expect(link.status).toMatchObject({ state: 'error', error: { code: 'notAMember' }, retryAt: null }),
    );
});
