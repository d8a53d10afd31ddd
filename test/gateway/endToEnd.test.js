import { CLOSE_CODES } from '@lineside/core/remote/messages.js';
import { eventually } from '../support/eventually.js';
import { retryUntil, untilFresh, untilOnline } from '../support/gateway/headlessPhone.js';
import { ADDRESSES } from '../support/gateway/skid.js';
import { overheat, useRealServer } from './useRealServer.js';

const world = useRealServer();

test('a phone signs in, imports, writes and acknowledges, and a second phone sees both', async () => {
    const { site } = world;
    const first = await site.phone(await world.signIn('operator'));
    const second = await site.phone(await world.signIn('viewer'));

    const result = await first.link.write('Speed', 55);
    const event = await overheat(site, first);
    await first.link.acknowledge([event.id]);

    expect([first.link.project.name, result.outcome, site.plc.get(ADDRESSES.Speed)]).toEqual([
        'Pump skid',
        'confirmed',
        55,
    ]);
    await eventually(() => {
        expect(second.link.tagValueOf('Speed')).toMatchObject({ value: 55, quality: 'good' });
        expect(second.store.events.get(event.id)).toMatchObject({ state: 'activeAcked', ackedBy: 'Operator' });
    });
});

test.each([
    ['is removed', ({ member }) => world.owner.removeMember(world.plant, member), 'notAMember'],
    ['signs out', ({ session }) => session.signOut(), 'signedOut'],
])('a member who %s is cut off within 5 s, and stays out', async (_name, end, code) => {
    const signedIn = await world.signIn('operator');
    const { link } = await world.site.phone(signedIn);

    await end(signedIn);

    await eventually(() => expect(link.status.state).not.toBe('online'), { timeoutMs: 5000 });
    await retryUntil(link, () => expect(link.status).toMatchObject({ state: 'error', error: { code }, retryAt: null }));
});

test('an operator who is made a viewer comes back read-only', async () => {
    const signedIn = await world.signIn('operator');
    const { link } = await world.site.phone(signedIn);

    await world.owner.changeRole(world.plant, signedIn.member, 'viewer');

    await eventually(() =>
        expect(link.status).toMatchObject({ state: 'online', readOnlyReason: { code: 'viewerRole' } }),
    );
});

test('a gateway that was offline during a removal catches up when it is back', async () => {
    const { member, session } = await world.signIn('operator');
    const phone = await world.site.rawPhone({ session });
    world.internet.cut();
    await world.owner.removeMember(world.plant, member);

    world.internet.mend();
    await world.site.gateway.manager.reconnectToServer();

    expect(await phone.closeCode).toBe(CLOSE_CODES.accessChanged);
});

test('a used enrolment code is refused beside its field, and the enrolment stays', async () => {
    const page = await world.site.gateway.manager.browser.post('/server', {
        serverUrl: world.server.url,
        code: world.plant.code,
    });

    expect(page.textOf('#code-note')).toContain('already used');
    expect(page.text).toContain('Server connected');
});

test('with the server down, a phone with a ticket works on the LAN', async () => {
    const { link } = await world.site.phone(await world.signIn('operator'));
    await link.stop();
    await world.server.halt();

    await link.start();
    await untilOnline(link);
    await untilFresh(link, ['Pump']);

    expect((await link.write('Pump', true)).outcome).toBe('confirmed');
});
