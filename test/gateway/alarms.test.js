import { eventually } from '../support/eventually.js';
import { useSharedSite } from './useSite.js';

const NAMES = Array.from({ length: 10 }, (_, index) => `Fault ${index}`);
const site = useSharedSite({
    parts: {
        tags: NAMES.map((name, index) => ({ name, address: `${100 + index}` })),
        elements: [],
        alarms: NAMES.map((name) => ({ text: name, tagId: name, condition: 'true' })),
    },
});
const unused = [...NAMES];

/** Raises an alarm that no test has used. Gives a phone that has it, and that phone's copy of its event. */
async function raiseAlarm() {
    const text = unused.shift();
    site.plc.set(100 + NAMES.indexOf(text), true);
    const { link, store } = await site.phone({ watch: [] });
    const event = () => [...store.events.values()].find((each) => each.text === text);
    await eventually(() => expect(event().state).toBe('activeUnacked'));
    return { link, event };
}

const noticesOf = ({ id }) => site.server.notices.filter((notice) => notice.alarmId === id);

test('an alarm is raised and sent to the server with no phone connected', async () => {
    const text = unused.pop();

    site.plc.set(100 + NAMES.indexOf(text), true);

    await eventually(() => expect(site.server.notices).toContainEqual(expect.objectContaining({ text })));
});

test('the first acknowledgement wins, and both are audited', async () => {
    const { link, event } = await raiseAlarm();
    const second = await site.phone({ role: 'admin', watch: [] });

    await link.acknowledge([event().id]);
    await second.link.acknowledge([event().id]);

    await eventually(() => expect(event()).toMatchObject({ state: 'activeAcked', ackedBy: 'Operator' }));
    expect((await site.gateway.manager.auditLog()).slice(0, 2)).toMatchObject([
        { Person: 'Admin', Subject: event().text, Outcome: 'Refused', Reason: 'It was acknowledged already.' },
        { Person: 'Operator', 'Old value': 'Active', 'New value': 'Acknowledged', Outcome: 'Confirmed' },
    ]);
});

test('a viewer’s acknowledgement is refused and audited', async () => {
    const { event } = await raiseAlarm();
    const { link } = await site.phone({ role: 'viewer', watch: [] });

    await expect(link.acknowledge([event().id])).rejects.toMatchObject({ code: 'viewerRole' });

    expect((await site.gateway.manager.auditLog())[0]).toMatchObject({ Person: 'Viewer', Outcome: 'Refused' });
    expect(event().state).toBe('activeUnacked');
});

test('an acknowledgement past its deadline is refused', async () => {
    const { event } = await raiseAlarm();
    const phone = await site.rawPhone();

    const result = await phone.acknowledge([event().id], { deadline: phone.gatewayNow - 3000 });

    expect(result).toMatchObject({ outcome: 'refused', error: { code: 'commandTooLate' } });
});

test('alarms can be acknowledged while Remote control is off', async () => {
    const { link, event } = await raiseAlarm();
    await site.gateway.manager.setRemoteControl(false);

    await link.acknowledge([event().id]);

    await eventually(() => expect(event().state).toBe('activeAcked'));
});

test('a notice stays in the outbox until the server has stored it', async () => {
    await eventually(async () => expect(await site.gateway.manager.textOf('/server')).toMatch(/waiting ?None/));
    site.server.givesReceipts = false;
    const { event } = await raiseAlarm();
    await eventually(() => expect(noticesOf(event())).toHaveLength(1));

    site.server.givesReceipts = true;
    site.server.closeUplinks(1013);

    await eventually(async () => expect(await site.gateway.manager.textOf('/server')).toMatch(/waiting ?None/));
    expect(noticesOf(event())).toHaveLength(2);
});
