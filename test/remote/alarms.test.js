import { once } from 'node:events';
import { eventually } from '../support/eventually.js';
import { untilOnline } from '../support/gateway/headlessPhone.js';
import { usePhones } from './phoneOnManualClock.js';

const phones = usePhones();

test('an alarm is stored, with its change number, before it is shown', async () => {
    const { link, fake, store } = await phones.start();
    const storedWhenShown = new Promise((resolve) =>
        link.once('alarms', () => resolve([[...store.events.values()], store.cursor.change])),
    );

    const event = fake.raiseAlarm({ text: 'Pump too hot' });

    expect(await storedWhenShown).toEqual([[event], 1]);
});

test('a phone that was away gets only what changed since its last number', async () => {
    const { link, fake } = await phones.start();
    fake.raiseAlarm({ text: 'Seen' });
    await once(link, 'alarms');
    await link.stop();
    const missed = fake.raiseAlarm({ text: 'Missed' });

    await link.start();

    expect(await once(link, 'alarms')).toEqual([[missed]]);
});

test('an alarm that cannot be stored is reported, and arrives once there is room', async () => {
    const { link, fake, store, pass } = await phones.start();
    store.isFull = true;
    const event = fake.raiseAlarm({ text: 'Pump too hot' });
    await eventually(() =>
        expect(link.status).toMatchObject({ storageError: { code: 'storageFailed' }, hasCaughtUp: false }),
    );

    store.isFull = false;
    await pass(1000);
    await untilOnline(link);

    expect([store.events.get(event.id), link.status.storageError]).toEqual([event, null]);
});

test('acknowledging needs an online connection', async () => {
    const { link } = await phones.create();

    await expect(link.acknowledge(['some-event'])).rejects.toMatchObject({ message: 'Offline' });
});

test('an acknowledgement that is unanswered after 2 s fails', async () => {
    const { link, fake, pass } = await phones.start();
    fake.ignoredTypes = ['ack'];

    const failure = link.acknowledge(['some-event']).catch((error) => error);
    await pass(2000);

    expect(await failure).toMatchObject({ code: 'gatewaySilent' });
});
