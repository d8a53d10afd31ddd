import { screen, waitFor } from '@testing-library/react-native';
import { modbusTag } from '../fakes/modbusFake.js';
import {
    alarmRows,
    alarmSkid,
    LEVEL,
    openAlarmSkid,
    PRESSURE,
    storedAlarm,
    TEMPERATURE,
} from '../support/app/alarmSkid.js';
import { tap } from '../support/app/gestures.js';

const LIST = '/alarm-list/skid';

function expectRows(...texts) {
    return waitFor(() => expect(alarmRows()).toEqual(texts.map((text) => expect.stringContaining(text))));
}

describe('the list', () => {
    const alarmEvents = [storedAlarm('Filter blocked')];

    test('holds the open alarms under Active, the most severe first', async () => {
        const { setValues } = await openAlarmSkid({ alarmEvents, path: LIST });

        await setValues({ [TEMPERATURE]: 85 });
        await setValues({ [LEVEL]: 10 });

        await expectRows('Too hot', 'Level low');
    });

    test('holds every alarm under History, the newest first', async () => {
        const { setValues } = await openAlarmSkid({ alarmEvents, path: LIST });
        await setValues({ [LEVEL]: 10 });

        await tap('History', 'tab');

        await expectRows('Level low', 'Filter blocked. Closed');
    });

    test('keeps an alarm that cleared before anybody acknowledged it', async () => {
        const { setValues } = await openAlarmSkid({ path: LIST });

        await setValues({ [LEVEL]: 10 });
        await setValues({ [LEVEL]: 50 });

        await expectRows('Level low. Cleared, unacknowledged');
    });

    test('shows a value that swings around its limit as one alarm with a count, above the older history', async () => {
        const { setValues } = await openAlarmSkid({ alarmEvents, path: LIST });
        await tap('History', 'tab');

        for (const value of [81, 79, 81, 79, 81]) {
            await setValues({ [TEMPERATURE]: value });
        }

        await expectRows('Too hot. Active, unacknowledged. 3 times', 'Filter blocked');
    });

    test('is the same after a restart', async () => {
        const { phone, setValues } = await openAlarmSkid({ path: LIST });
        await setValues({ [LEVEL]: 10 });
        const [row] = alarmRows();

        await phone.restart(LIST);
        await setValues({});

        await expectRows(row);
    });

    test('renders only the first rows of 1,000', async () => {
        const thousand = Array.from({ length: 1000 }, (_, index) => storedAlarm(`Alarm ${index}`));
        await openAlarmSkid({ alarmEvents: thousand, path: LIST });

        await tap('History', 'tab');

        expect(screen.getByText('1000 alarms')).toBeOnTheScreen();
        expect(alarmRows().length).toBeGreaterThan(0);
        expect(alarmRows().length).toBeLessThan(50);
    });

    test('names the connection of each alarm on the Alarms tab', async () => {
        const press = await alarmSkid({ id: 'press', name: 'Press' });
        const { setValues } = await openAlarmSkid({ others: [press], path: '/alarms' });

        await setValues({ [LEVEL]: 10 });
        await setValues({ [PRESSURE]: 9 }, press.device);

        await expectRows('Overpressure. Active, unacknowledged. Press', 'Level low. Active, unacknowledged. Skid');
    });

    test('words "No connection" in the app’s language', async () => {
        const { device, passUntil } = await openAlarmSkid({ path: LIST, locale: 'de-DE' });

        await device.stop();
        await passUntil(() => expect(alarmRows()).toHaveLength(1), 1000);

        await expectRows('Keine Verbindung zu ');
    });

    test('shares the whole history as CSV, whichever tab is open', async () => {
        const { phone } = await openAlarmSkid({ alarmEvents, path: LIST });

        await tap('Share the history as CSV');

        expect(phone.services.files.share).toHaveBeenCalledWith({
            name: expect.stringMatching(/^Alarms Skid \d{4}-\d\d-\d\d\.csv$/),
            mimeType: 'text/csv',
            text: expect.stringContaining(',Skid,Warning,Filter blocked,Closed,'),
        });
    });

    test('says so if the history could not be shared', async () => {
        const { phone } = await openAlarmSkid({ alarmEvents, path: LIST });
        phone.services.files.share.mockRejectedValue(new Error('The disk is full.'));

        await tap('Share the history as CSV');

        expect(await screen.findByText(/could not be shared/)).toBeOnTheScreen();
    });
});

describe('a filter', () => {
    test('by severity hides the others', async () => {
        const { setValues } = await openAlarmSkid({ path: LIST });
        await setValues({ [TEMPERATURE]: 85, [LEVEL]: 10 });

        await tap('Warning', 'checkbox');

        await expectRows('Level low');
    });

    test('for the unacknowledged hides the others', async () => {
        const alarmEvents = [storedAlarm('Filter blocked'), storedAlarm('Door open', { state: 'clearedUnacked' })];
        await openAlarmSkid({ alarmEvents, path: LIST });
        await tap('History', 'tab');

        await tap('Unacknowledged', 'checkbox');

        await expectRows('Door open');
    });
});

describe('an empty Active tab', () => {
    test('says that all is well while the link is online', async () => {
        await openAlarmSkid({ path: LIST });

        expect(screen.getByText('No active alarms')).toBeOnTheScreen();
    });

    test('says that the state is unknown while any link is down', async () => {
        const press = await alarmSkid({ id: 'press', name: 'Press' });
        await openAlarmSkid({ others: [press], path: '/alarms' });

        await press.device.stop();

        expect(await screen.findByText('Alarm state unknown')).toBeOnTheScreen();
        expect(screen.getByText('Press is not online.')).toBeOnTheScreen();
    });

    test('says that the state is unknown while an alarm’s tag cannot be read', async () => {
        const { device, passUntil } = await openAlarmSkid({ path: LIST });

        device.remove(modbusTag(LEVEL));
        await passUntil(() => screen.getByText('Skid: no value for Level.'));

        expect(screen.getByText('Alarm state unknown')).toBeOnTheScreen();
    });

    test('says so when only a filter has emptied it', async () => {
        const { setValues } = await openAlarmSkid({ path: LIST });
        await setValues({ [LEVEL]: 10 });

        await tap('Info', 'checkbox');

        expect(screen.getByText('The filters hide every alarm')).toBeOnTheScreen();
    });
});

describe('Acknowledge all', () => {
    test('acknowledges on every connection', async () => {
        const press = await alarmSkid({ id: 'press', name: 'Press' });
        const { setValues } = await openAlarmSkid({ others: [press], path: '/alarms' });
        await setValues({ [LEVEL]: 10 });
        await setValues({ [PRESSURE]: 9 }, press.device);

        await tap('Acknowledge all');
        await tap('Acknowledge');

        await expectRows('Overpressure. Active, acknowledged', 'Level low. Active, acknowledged');
    });

    test('leaves an alarm that comes while it asks', async () => {
        const { setValues } = await openAlarmSkid({ path: LIST });
        await setValues({ [LEVEL]: 10 });
        await tap('Acknowledge all');

        await setValues({ [TEMPERATURE]: 85 });
        await tap('Acknowledge');

        await expectRows('Too hot. Active, unacknowledged', 'Level low. Active, acknowledged');
    });

    test('leaves an alarm that a filter hides', async () => {
        const { setValues } = await openAlarmSkid({ path: LIST });
        await setValues({ [TEMPERATURE]: 85, [LEVEL]: 10 });
        await tap('Warning', 'checkbox');

        await tap('Acknowledge all');
        await tap('Acknowledge');

        await tap('Warning', 'checkbox');
        await expectRows('Too hot. Active, unacknowledged', 'Level low. Active, acknowledged');
    });

    test('is disabled with "Offline" while the link is down', async () => {
        const { device, setValues } = await openAlarmSkid({ path: LIST });
        await setValues({ [LEVEL]: 10 });

        await device.stop();

        expect(await screen.findByText('1 alarm · Offline')).toBeOnTheScreen();
        expect(screen.getByRole('button', { name: 'Acknowledge all' })).toBeDisabled();
    });
});

test.each([
    { place: 'the bell', path: '/runner/skid', role: 'button', name: 'Alarms, 2 unacknowledged' },
    { place: 'the tab', path: '/connections', role: 'tab', name: 'Alarms, 2 unacknowledged' },
    { place: 'the connection’s card', path: '/connections', role: 'button', name: /2 unacknowledged alarms/ },
])('$place counts the unacknowledged alarms', async ({ path, role, name }) => {
    const { setValues } = await openAlarmSkid({ alarmEvents: [storedAlarm('Filter blocked')], path });

    await setValues({ [TEMPERATURE]: 85, [LEVEL]: 10 });

    expect(screen.getByRole(role, { name })).toBeOnTheScreen();
});

test('time in the background shows as the last unwatched period', async () => {
    const { phone, pass, passUntil } = await openAlarmSkid({ path: LIST });
    await phone.goToBackground();
    await screen.findByText('Offline');

    await pass(5 * 60000);
    await phone.resume();
    await passUntil(() => screen.getByText('Online'));

    expect(screen.getByText('Last unwatched period')).toBeOnTheScreen();
});
