import { eventually } from '../support/eventually.js';
import { untilOnline } from '../support/gateway/headlessPhone.js';
import { ADDRESSES } from '../support/gateway/skid.js';
import { useSharedSite } from './useSite.js';

describe('during an alarm burst', () => {
    const coils = Array.from({ length: 400 }, (_, index) => `${100 + index}`);
    const site = useSharedSite({
        settings: { POLL_MS: 100 },
        parts: {
            tags: coils.map((address) => ({ name: address, address })),
            elements: [],
            alarms: coils.map((tagId, index) => ({
                text: `Fault ${tagId}`,
                tagId,
                condition: 'true',
                delayMs: 4 * index,
            })),
        },
    });

    test('a killed gateway loses and doubles no event that it had announced', async () => {
        const { link, store } = await site.phone({ watch: [] });
        coils.forEach((address) => site.plc.set(address, true));
        await eventually(() => expect(store.events.size).toBeGreaterThan(100));

        await site.gateway.kill();
        await eventually(() => expect(link.status.state).toBe('connecting'));
        const announced = [...store.events.values()];
        await site.gateway.start();
        await untilOnline(link);

        const { store: journal } = await site.phone({ watch: [] });
        const alarmsIn = ({ events }) => [...events.values()].map((event) => event.tagId).sort();
        await eventually(() => expect([alarmsIn(journal), alarmsIn(store)]).toEqual([coils, coils]));
        expect(announced.map(({ id }) => journal.events.get(id))).toEqual(announced);
        await eventually(() =>
            expect(new Set(site.server.notices.map(({ alarmId }) => alarmId)).size).toBe(coils.length),
        );
    });
});

describe('while a phone operates', () => {
    const site = useSharedSite();

    test('a write that reached the PLC is in the audit log of a gateway killed before its outcome', async () => {
        const { link } = await site.phone();
        site.plc.faults.ignoresFunction6 = true;
        link.write('Speed', 55);
        await eventually(() => expect(site.plc.requests.some(({ functionCode }) => functionCode === 6)).toBe(true));

        await site.gateway.kill();
        await site.gateway.start();

        expect((await site.gateway.manager.auditLog())[0]).toMatchObject({ 'New value': '55', Outcome: 'Unknown' });
    });

    test('a button that was held when the gateway was killed is released after the restart', async () => {
        await (await site.phone()).link.press('Jog button');
        await site.gateway.kill();
        expect(site.plc.get(ADDRESSES.Jog)).toBe(true);

        await site.gateway.start();

        await eventually(() => expect(site.plc.get(ADDRESSES.Jog)).toBe(false));
    });

    // It leaves the gateway stopped, and so comes last.
    test('a clean shutdown releases a held button first, and tells the phone', async () => {
        const { link } = await site.phone();
        await link.press('Jog button');
        const errorCodes = [];
        link.on('status', ({ error }) => errorCodes.push(error?.code));

        await site.gateway.halt();

        expect(site.plc.get(ADDRESSES.Jog)).toBe(false);
        await eventually(() => expect(errorCodes).toContain('gatewayStopped'));
    });
});
