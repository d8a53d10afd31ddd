import { eventually } from '../support/eventually.js';
import { untilFresh, untilOnline } from '../support/gateway/headlessPhone.js';
import { POLL_MS, usePhones } from './phoneOnManualClock.js';

const phones = usePhones();
const refusedWith = (code) => ({ outcome: 'refused', error: { code } });
const heldInLastPing = (fake) => fake.messagesOf('ping').at(-1).holding;

test('a write resolves as confirmed with the new value already shown', async () => {
    const { link } = await phones.start();

    const result = await link.write('Speed', 55);

    expect([result.outcome, link.tagValueOf('Speed').value]).toEqual(['confirmed', 55]);
});

test('a write’s deadline is the newest frame’s time, the time since it arrived, and 2 s', async () => {
    const { link, fake, clock } = await phones.start();
    const frameTime = fake.now() - 30;
    fake.sendToAll({ type: 'value', now: frameTime, ts: fake.now(), values: [['Speed', 41]] });
    await eventually(() => expect(link.tagValueOf('Speed').value).toBe(41));
    await clock.advance(70);

    await link.write('Speed', 55);

    expect(fake.messagesOf('write')[0].deadline).toBe(frameTime + 70 + 2000);
});

test('a write that is unanswered after 2 s is not confirmed, and resets its socket', async () => {
    const { link, fake, pass, endings } = await phones.start();
    fake.ignoredTypes = ['write'];

    const result = link.write('Speed', 55);
    await pass(2000);

    expect(await result).toMatchObject({ outcome: 'notConfirmed', error: { code: 'gatewayWriteUnanswered' } });
    expect(endings).toEqual(['reset']);
});

test('an unanswered write is not sent again on the next socket', async () => {
    const { link, fake, pass } = await phones.start();
    fake.ignoredTypes = ['write'];
    link.write('Speed', 55);
    await eventually(() => expect(fake.messagesOf('write')).toHaveLength(1));

    await pass(2000);
    await untilOnline(link);

    expect(fake.messagesOf('write')).toHaveLength(1);
});

test('stopping with a write under way resets the socket, and otherwise closes it', async () => {
    const { link, endings } = await phones.start();
    await link.stop();
    await link.start();
    await untilFresh(link, ['Speed']);

    link.write('Speed', 55);
    await link.stop();

    expect(endings).toEqual(['close', 'reset']);
});

test('a tap while the link is down writes nothing when it returns', async () => {
    const { link, fake } = await phones.start();
    fake.closeSockets(1001);
    await eventually(() => expect(link.status.error.code).toBe('gatewayStopped'));

    const result = await link.write('Speed', 55);
    await untilOnline(link);

    expect(result).toMatchObject(refusedWith('offline'));
    expect(fake.messagesOf('write')).toEqual([]);
});

test('a stale value refuses a write', async () => {
    const { link, fake, pass } = await phones.start();
    fake.isPolling = false;
    await pass(3 * POLL_MS);

    expect(await link.write('Speed', 55)).toMatchObject(refusedWith('valueNotFresh'));
});

test('a value that does not fit its tag is refused on the phone', async () => {
    const { link } = await phones.start();

    expect(await link.write('Speed', 40000)).toMatchObject(refusedWith('doesNotFit'));
});

test.each([
    [{ role: 'viewer' }, 'viewerRole'],
    [{ isRemoteControlOn: false }, 'remoteControlOff'],
])('after a hello with %j the link is read-only', async (hello, code) => {
    const { link } = await phones.start({ hello });

    expect(link.status.readOnlyReason.code).toBe(code);
    expect(await link.write('Speed', 55)).toMatchObject(refusedWith(code));
});

test('a held button is named in a ping every 150 ms', async () => {
    const { link, fake, pass } = await phones.start();
    await link.press('Jog button');

    await pass(450);

    const keepAlives = () => fake.messagesOf('ping').filter(({ holding }) => holding.includes('Jog button'));
    await eventually(() => expect(keepAlives().map(({ sentAt }) => sentAt)).toEqual([0, 150, 300, 450]));
});

test('a release goes out at once, even when values are stale and the link is read-only', async () => {
    const { link, fake, pass } = await phones.start();
    await link.press('Jog button');
    fake.isPolling = false;
    fake.changeHello({ isRemoteControlOn: false });
    await pass(3 * POLL_MS);

    link.release('Jog button');

    await eventually(() => expect(heldInLastPing(fake)).toEqual([]));
});

test('releasing all lets go of a held button', async () => {
    const { link, fake } = await phones.start();
    await link.press('Jog button');

    await link.releaseAll();

    await eventually(() => expect(heldInLastPing(fake)).toEqual([]));
});

test('a pulse is one message, as the gateway times it', async () => {
    const { link, fake, pass } = await phones.start();

    await link.press('Reset button');
    await pass(1000);

    expect(fake.messagesOf('write')).toMatchObject([{ tagId: 'Reset', raw: true, buttonId: 'Reset button' }]);
    expect(heldInLastPing(fake)).toEqual([]);
});

test('a release that the gateway owes stays in the status when the link drops', async () => {
    const owedReleases = [{ tagId: 'Jog', label: 'Jog button' }];
    const { link, fake } = await phones.start({ hello: { owedReleases } });

    await fake.stop();

    await eventually(() => expect(link.status).toMatchObject({ state: 'connecting', owedReleases }));
});
