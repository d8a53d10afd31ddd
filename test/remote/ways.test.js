import { serverError } from '@lineside/core/remote/server/errors.js';
import { eventually } from '../support/eventually.js';
import { startProxy } from '../support/gateway/startProxy.js';
import { OTHER_FINGERPRINT, usePhones } from './phoneOnManualClock.js';

const phones = usePhones();
const relayId = '7KQ2-9XMD';
const needsPro = () => Promise.reject(serverError('relayNeedsPro'));

async function failedStatusOf({ link }) {
    await link.start();
    await eventually(() => expect(link.status.state).toBe('error'));
    return link.status;
}

async function closedPort() {
    const gone = await phones.startFake();
    await gone.stop();
    return gone.connection.port;
}

test('a gateway with another key is refused with a warning, and the link waits for a person', async () => {
    const phone = await phones.create({ connection: { certFingerprint: OTHER_FINGERPRINT } });

    const status = await failedStatusOf(phone);

    const mismatch = { code: 'fingerprintMismatch', details: { presented: phone.fake.connection.certFingerprint } };
    expect(status).toMatchObject({ error: mismatch, warning: mismatch, retryAt: null });
});

test('a gateway with another key gets not one byte', async () => {
    const phone = await phones.create({ connection: { certFingerprint: OTHER_FINGERPRINT } });

    await failedStatusOf(phone);
    await phone.pass(0);

    expect(phone.fake.applicationBytes).toBe(0);
    expect(phone.endings).toEqual(['reset']);
});

test('a connection without a fingerprint matches no gateway', async () => {
    const status = await failedStatusOf(await phones.create({ connection: { certFingerprint: null } }));

    expect(status.error.code).toBe('fingerprintMismatch');
});

test('the host is tried before the relay', async () => {
    const { link } = await phones.start({ connection: { relayId }, hello: { isPro: true } });

    expect(link.status).toMatchObject({ way: 'host', warning: null });
});

test('a host that refuses goes on to the relay', async () => {
    const { link } = await phones.start({ connection: { relayId, port: await closedPort() }, hello: { isPro: true } });

    expect(link.status).toMatchObject({ way: 'relay', warning: null });
});

test('a host that stays silent for 3 s goes on to the relay', async () => {
    const fake = await phones.startFake({ isPro: true });
    const silent = await startProxy(fake.connection.port);
    silent.stall();
    const { link, pass } = await phones.create({ fake, connection: { relayId, port: silent.port } });
    await link.start();

    await pass(3000);

    await eventually(() => expect(link.status.way).toBe('relay')).finally(silent.stop);
});

test('a mismatch at the host goes on to the relay, and its warning stays', async () => {
    const impostor = await phones.startFake();

    const { link } = await phones.start({
        connection: { relayId, port: impostor.connection.port },
        hello: { isPro: true },
    });

    expect(link.status).toMatchObject({ state: 'online', way: 'relay', warning: { code: 'fingerprintMismatch' } });
    expect(impostor.applicationBytes).toBe(0);
});

test('the relay is left if the gateway’s hello has no Pro flag', async () => {
    const status = await failedStatusOf(await phones.create({ connection: { host: '', relayId } }));

    expect(status).toMatchObject({ error: { message: 'Relay needs Pro licence' }, retryAt: null });
});

test('without a licence, a connection that has a host goes on trying it', async () => {
    const phone = await phones.create({ connection: { relayId, port: await closedPort() }, getRelayWay: needsPro });

    expect(await failedStatusOf(phone)).toMatchObject({ error: { code: 'relayNeedsPro' }, retryAt: 1000 });
});

test('a dropped socket is tried again after 1, 2, 4, 8, then 30 s', async () => {
    const { link, fake, clock } = await phones.start();
    await fake.stop();
    const delays = [];

    while (delays.length < 6) {
        await eventually(() => expect(link.status).toMatchObject({ state: 'connecting', retryAt: expect.any(Number) }));
        delays.push(link.status.retryAt - clock.now());
        await clock.advance(delays.at(-1));
    }

    expect(delays).toEqual([1000, 2000, 4000, 8000, 30000, 30000]);
});

test('a link that is stopped while it waits for the relay opens no socket', async () => {
    const fake = await phones.startFake({ isPro: true });
    let answer;
    const getRelayWay = () => new Promise((resolve) => (answer = resolve));
    const { link, pass } = await phones.create({ fake, connection: { host: '', relayId }, getRelayWay });
    await link.start();

    await link.stop();
    answer(fake.connection);
    await pass(1000);

    expect(fake.openSockets()).toBe(0);
    expect(link.status.state).toBe('offline');
});

test('30 wakes in a row leave one socket', async () => {
    const { link, fake, pass } = await phones.start();

    for (let wake = 0; wake < 30; wake++) {
        await link.start();
        await pass(0);
    }

    await eventually(() => expect([link.status.state, fake.openSockets()]).toEqual(['online', 1]));
});
