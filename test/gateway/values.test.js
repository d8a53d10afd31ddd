import { eventually } from '../support/eventually.js';
import { untilFresh } from '../support/gateway/headlessPhone.js';
import { ADDRESSES } from '../support/gateway/skid.js';
import { useSharedSite } from './useSite.js';

const site = useSharedSite();

function untilStale(link) {
    return eventually(() => expect(link.tagValueOf('Temperature').quality).toBe('stale'));
}

test('a change at the PLC reaches a phone', async () => {
    const { link } = await site.phone();

    site.plc.set(ADDRESSES.Spare, 12);

    await eventually(() => expect(link.tagValueOf('Spare')).toMatchObject({ value: 12, quality: 'good' }));
});

test('a phone that comes later gets the trend from before it connected', async () => {
    const early = await site.phone();
    for (const raw of [300, 250]) {
        site.plc.set(ADDRESSES.Temperature, raw);
        await eventually(() => expect(early.link.tagValueOf('Temperature').raw).toBe(raw));
    }

    const { link } = await site.phone();

    expect(link.trendOf('Temperature').map(({ value }) => value)).toContain(30);
});

test('on a link that lags, values keep coming and stay grey', async () => {
    const proxy = await site.proxy();
    const { link } = await site.phone({ via: { port: proxy.port }, pollMs: 100 });

    proxy.delay(1000, ['down']);
    await untilStale(link);
    site.plc.set(ADDRESSES.Spare, 34);

    await eventually(() => expect(link.tagValueOf('Spare').value).toBe(34));
    expect([link.tagValueOf('Spare').quality, link.status.state]).toEqual(['stale', 'online']);
});

test('with the PLC silent behind a live gateway, values grey and then return by themselves', async () => {
    const { link } = await site.phone({ pollMs: 100 });

    site.plc.killSocketsSilently();
    await untilStale(link);

    expect(link.status.state).toBe('online');
    await untilFresh(link, ['Temperature']);
});

test('a phone that connects while the PLC is down gets the cause and the last value, grey', async () => {
    const early = await site.phone();
    await site.plc.stop();
    await untilStale(early.link);

    const { link } = await site.phone({ watch: [] });
    link.watch(['Temperature']);

    await eventually(() => expect(link.tagValueOf('Temperature')).toMatchObject({ value: 25, quality: 'stale' }));
    expect(link.status.devices).toMatchObject([{ name: 'PLC', state: 'connecting', error: expect.any(Error) }]);
});
