import { eventually } from '../support/eventually.js';
import { queryDatabase } from '../support/server/database.js';
import { refusal, shareServer } from './world.js';

// No test here moves the date by more than seconds, so they can wait for their pushes side by side.
const world = shareServer();

test.concurrent.each(['ios', 'android'])('an alarm reaches %s with the ids that open it', async (platform) => {
    const { gateway, inbox } = await world.openWatchedPlant({ platform });

    const [{ alarmId }] = await gateway.report({});

    await inbox.toHold('1 critical alarm');
    const data = { connectionId: inbox.connectionId, alarmId };
    expect(inbox.pushes()).toMatchObject([{ platform, title: 'Bottling', data }]);
});

test.concurrent('a push to Android is urgent and names the alarm channel', async () => {
    const { phone, inbox } = await world.openWatchedPlant();

    await phone.call('POST', `${inbox.path}/test`);

    await eventually(() => {
        const posted = world.forwarder.received.find(({ tokens }) => tokens[0] === inbox.token);
        expect(posted).toMatchObject({
            platform: 2,
            android: { priority: 'high', notification: { channel_id: 'alarms' } },
        });
    });
});

test.concurrent('the alarm text is neither pushed nor stored unless an admin allows it', async () => {
    const { gateway, inbox } = await world.openWatchedPlant();

    await gateway.report({ text: 'Recipe 7 overdosed' });

    await inbox.toHold('1 critical alarm');
    const stored = await queryDatabase(world.server.databaseUrl, 'SELECT * FROM alarm_notices');
    expect(JSON.stringify([stored, world.forwarder.received])).not.toContain('Recipe 7');
});

test.concurrent.each([
    ['Tank "3" <leer> & kalt', 'Tank "3" <leer> & kalt'],
    ['NUL\u0000 and half an emoji \ud83d', 'NUL and half an emoji \ufffd'],
])('the allowed alarm text %j is pushed', async (text, pushed) => {
    const { plant, gateway, inbox } = await world.openWatchedPlant();
    await world.owner.allowAlarmTexts(plant);

    await gateway.report({ text });

    await inbox.toHold(`1 critical alarm: ${pushed}`);
});

test.concurrent('each phone is told in its own language', async () => {
    const { gateway, inbox } = await world.openWatchedPlant({ language: 'de' });

    await gateway.report({ severity: 'warning' });

    await inbox.toHold('1 Warnung');
});

test.concurrent('info is not pushed', async () => {
    const { gateway, inbox } = await world.openWatchedPlant();

    const [, warning] = await gateway.report({ severity: 'info' }, { severity: 'warning' });

    await inbox.toHold('1 warning');
    expect(inbox.pushes()[0].data.alarmId).toBe(warning.alarmId);
});

test.concurrent('an alarm that chatters is one push', async () => {
    const { gateway, inbox } = await world.openWatchedPlant();
    const chatter = Array(60).fill({ alarmId: 'chattering' });
    await gateway.report(...chatter);
    await inbox.toHold('1 critical alarm');

    await gateway.report(...chatter, { severity: 'warning' });

    await inbox.toHold('1 critical alarm', '1 warning');
});

test.concurrent('a flood is one push, which opens its first critical', async () => {
    const { gateway, inbox } = await world.openWatchedPlant();

    await gateway.report(...Array(198).fill({ severity: 'warning' }), { alarmId: 'first' }, { alarmId: 'second' });

    await inbox.toHold('2 critical alarms, 198 warnings');
    expect(inbox.pushes()[0].data.alarmId).toBe('first');
});

test.concurrent('more phones than the forwarder takes in one request are all reached', async () => {
    const { gateway, phone } = await world.openPlant();
    const inboxes = await Promise.all(Array.from({ length: 120 }, () => world.register(phone, gateway)));

    await gateway.report({});

    await world.afterGathering(() =>
        expect(inboxes.map((inbox) => inbox.messages())).toEqual(Array(120).fill(['1 critical alarm'])),
    );
});

test.concurrent.each([
    ['signing out', ({ phone }) => phone.signOut()],
    ['removal', ({ plant, operator }) => world.owner.removeMember(plant, operator)],
    ['unregistering', ({ phone, inbox }) => phone.call('DELETE', inbox.path)],
    [
        'unregistering after a new sign-in',
        async ({ operator, inbox }) => (await operator.signInPhone()).call('DELETE', inbox.path),
    ],
    [
        'a new device token',
        ({ phone, gateway, inbox }) => world.register(phone, gateway, { connectionId: inbox.connectionId }),
    ],
])('%s ends the pushes to that token, and to no other', async (_cause, end) => {
    const opened = await world.openWatchedPlant();
    const bystander = await world.register(await world.owner.signInPhone(), opened.gateway);

    await end(opened);
    await opened.gateway.report({});

    await bystander.toHold('1 critical alarm');
    expect(opened.inbox.wasTried()).toBe(false);
});

test.concurrent('a role change keeps the pushes', async () => {
    const { plant, gateway, operator, inbox } = await world.openWatchedPlant();

    await world.owner.changeRole(plant, operator, 'viewer');
    await gateway.report({});

    await inbox.toHold('1 critical alarm');
});

test.concurrent('a phone that registers again in a new session gets each push once', async () => {
    const { gateway, operator, inbox } = await world.openWatchedPlant();
    const { connectionId, token } = inbox;

    await world.register(await operator.signInPhone(), gateway, { connectionId, token });
    await gateway.report({});

    await inbox.toHold('1 critical alarm');
});

test.concurrent('a test notification goes to the phone that asked, and opens no alarm', async () => {
    const { gateway, operator, phone, inbox } = await world.openWatchedPlant();
    const tablet = await world.register(await operator.signInPhone(), gateway);

    await phone.call('POST', `${inbox.path}/test`);

    await inbox.toHold(expect.stringContaining('Test notification'));
    expect(inbox.pushes()[0].data).toEqual({ connectionId: inbox.connectionId });
    expect(tablet.wasTried()).toBe(false);
});

test.concurrent('a token that Apple calls unregistered is dropped', async () => {
    const { gateway, phone, inbox } = await world.openWatchedPlant({ platform: 'ios' });
    world.forwarder.refuse(inbox.token, 'Unregistered');

    await gateway.report({});

    const registered = () => queryDatabase(world.server.databaseUrl, 'SELECT token FROM push_registrations');
    await eventually(() => expect(inbox.wasTried()).toBe(true));
    await eventually(async () => expect(await registered()).not.toContainEqual({ token: inbox.token }));
    expect(await phone.call('POST', `${inbox.path}/test`)).toEqual(refusal(404, 'pushNotRegistered'));
});

test.concurrent('a push refused for another reason is tried again, for that phone alone', async () => {
    const { gateway, phone, inbox } = await world.openWatchedPlant();
    const bystander = await world.register(phone, gateway);
    world.forwarder.refuse(inbox.token, 'ServiceUnavailable');
    await gateway.report({});
    await eventually(() => expect(inbox.wasTried()).toBe(true));

    world.forwarder.refuse(inbox.token, undefined);

    await inbox.toHold('1 critical alarm');
    await bystander.toHold('1 critical alarm');
});
