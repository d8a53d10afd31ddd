import { dateText } from '@lineside/mobile/utils/dateText';
import { screen } from '@testing-library/react-native';
import { alarmRows, openAlarmSkid, storedAlarm, TEMPERATURE } from '../support/app/alarmSkid.js';
import { longPress, tap } from '../support/app/gestures.js';

test('check 8: a tag at 85 raises "gt 80" as unacknowledged, and Acknowledge shows it acknowledged, with the time', async () => {
    const { clock, setValues } = await openAlarmSkid();
    await tap('Alarms');

    await setValues({ [TEMPERATURE]: 85 });
    expect(alarmRows()).toEqual([expect.stringContaining('Too hot. Active, unacknowledged')]);

    await tap(/Too hot. Active/);
    await tap('Acknowledge');

    const now = dateText(clock.wallNow(), 'dateTime', 'en-US');
    expect(await screen.findByText('Active, acknowledged')).toBeOnTheScreen();
    expect(screen.getByLabelText(`Acknowledged: ${now}`)).toBeOnTheScreen();
});

test('check 12: a connection that is deleted disappears, and its alarms are gone', async () => {
    const alarmEvents = [storedAlarm('Filter blocked'), storedAlarm('Door open', { state: 'clearedUnacked' })];
    const { phone } = await openAlarmSkid({ alarmEvents, path: '/alarms' });
    await tap('History', 'tab');
    expect(alarmRows()).toHaveLength(2);

    await tap('Connections', 'tab');
    await longPress('Skid');
    await tap('Delete connection');
    await tap('Delete');

    expect(await screen.findByText('No connections')).toBeOnTheScreen();
    await tap('Alarms', 'tab');
    expect(await screen.findByText('Nothing is being watched')).toBeOnTheScreen();
    expect(phone.sqlite.rows('SELECT * FROM alarmEvents')).toEqual([]);
});
