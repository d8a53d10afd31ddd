import { eventually } from '../support/eventually.js';
import { ADDRESSES } from '../support/gateway/skid.js';
import { useSharedSite } from './useSite.js';

const site = useSharedSite();
const PRESS_JOG = { tagId: 'Jog', raw: true, buttonId: 'Jog button' };

function untilPressedOnceAndReleased(address) {
    return eventually(() => expect([site.plc.writes.length, site.plc.get(address)]).toEqual([2, false]));
}

async function holdJog(options) {
    const phone = await site.phone(options);
    expect((await phone.link.press('Jog button')).outcome).toBe('confirmed');
    return phone;
}

test('the gateway times a pulse, so it ends though the link stalls', async () => {
    const proxy = await site.proxy();
    const { link } = await site.phone({ via: { port: proxy.port } });

    await link.press('Reset button');
    proxy.stall();

    await untilPressedOnceAndReleased(ADDRESSES.Reset);
});

test('a held button stays on past 600 ms, until it is let go', async () => {
    const watcher = await site.rawPhone();
    const { link } = await holdJog();
    const { ts: heldAt } = await watcher.subscribe(['Jog']);
    await watcher.next((frame) => frame.ts > heldAt + 800);
    expect(site.plc.get(ADDRESSES.Jog)).toBe(true);

    link.release('Jog button');

    await untilPressedOnceAndReleased(ADDRESSES.Jog);
});

test('a held button is released when its phone vanishes', async () => {
    const proxy = await site.proxy();
    await holdJog({ via: { port: proxy.port } });

    proxy.stall();

    await untilPressedOnceAndReleased(ADDRESSES.Jog);
    expect((await site.gateway.manager.auditLog())[0]).toMatchObject({
        Action: 'Release',
        Reason: 'The phone went silent.',
    });
});

test('a held button is released when its holder is removed', async () => {
    const session = site.server.session('operator');
    await holdJog({ session });

    site.server.revoke(session.claims.grant);

    await untilPressedOnceAndReleased(ADDRESSES.Jog);
});

test('a held button is released when Remote control is switched off', async () => {
    await holdJog();

    await site.gateway.manager.setRemoteControl(false);
    await site.gateway.manager.setRemoteControl(true);

    await untilPressedOnceAndReleased(ADDRESSES.Jog);
});

test('the press of a hold that was 600 ms on its way is refused, though its deadline has not passed', async () => {
    const phone = await site.rawPhone();
    await phone.subscribe(['Jog']);

    const result = await phone.write({ ...PRESS_JOG, deadline: phone.gatewayNow + 2000 - 600 });

    expect([result.error.code, site.plc.writes]).toEqual(['commandTooLate', []]);
});

test('a second phone can neither press nor release a held button', async () => {
    const other = await site.rawPhone();
    const { link } = await holdJog();

    const result = await other.write(PRESS_JOG);
    other.ping({ holding: [] });
    const frame = await other.subscribe(['Jog']);
    link.release('Jog button');

    expect([result.error.code, frame.values]).toEqual(['buttonBusy', [['Jog', true]]]);
    await untilPressedOnceAndReleased(ADDRESSES.Jog);
});

test('a button that is let go in the instant of its press ends up off', async () => {
    const { link } = await site.phone();

    const pressed = link.press('Jog button');
    link.release('Jog button');

    const expectedWrites = (await pressed).outcome === 'refused' ? 0 : 2;
    await eventually(() =>
        expect([site.plc.writes.length, site.plc.get(ADDRESSES.Jog)]).toEqual([expectedWrites, false]),
    );
});

test('a release that cannot reach the PLC is shown to phones until it lands', async () => {
    const { link } = await holdJog();

    await site.plc.stop();
    await eventually(() => expect(link.status.owedReleases).toEqual([{ tagId: 'Jog', label: 'Jog button' }]));
    await site.plc.start();

    await eventually(() => expect(link.status.owedReleases).toEqual([]));
    expect(site.plc.get(ADDRESSES.Jog)).toBe(false);
});
