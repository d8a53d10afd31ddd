import { screen } from '@testing-library/react-native';
import { openAlarmSkid, storedAlarm, TEMPERATURE } from '../support/app/alarmSkid.js';
import { tap } from '../support/app/gestures.js';

async function openTooHot() {
    const skid = await openAlarmSkid({ path: '/alarm-list/skid' });
    await skid.setValues({ [TEMPERATURE]: 85 });
    await tap(/Too hot. Active/);
    return skid;
}

test('it shows the tag, its limit, the value at the trigger and the advice', async () => {
    await openTooHot();

    expect(await screen.findByLabelText('Tag: Temperature')).toBeOnTheScreen();
    expect(screen.getByLabelText('Condition: Above 80 °C')).toBeOnTheScreen();
    expect(screen.getByLabelText('Value at trigger: 85 °C')).toBeOnTheScreen();
    expect(screen.getByText('Slow the pump.')).toBeOnTheScreen();
});

test('it draws the minute before the alarm', async () => {
    await openTooHot();

    expect(await screen.findByLabelText('Temperature in the minute before the alarm')).toBeOnTheScreen();
});

test('it follows the tag’s live value', async () => {
    const { setValues } = await openTooHot();

    await setValues({ [TEMPERATURE]: 91 });

    expect(screen.getByLabelText('Value now: 91 °C')).toBeOnTheScreen();
});

test('it gives no old value as the live one', async () => {
    const { device } = await openTooHot();

    await device.stop();

    expect(await screen.findByLabelText('Value now: No live value')).toBeOnTheScreen();
});

test('acknowledging an alarm that has cleared closes it, in the name of the panel', async () => {
    const { setValues } = await openTooHot();
    await setValues({ [TEMPERATURE]: 25 });

    await tap('Acknowledge');

    expect(await screen.findByText('Closed')).toBeOnTheScreen();
    expect(screen.getByLabelText('Acknowledged by: Panel')).toBeOnTheScreen();
});

test('Acknowledge is disabled with "Offline" while the link is down', async () => {
    const { device } = await openTooHot();

    await device.stop();

    expect(await screen.findByText('Offline')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Acknowledge' })).toBeDisabled();
});

test('an acknowledgement that cannot be stored is not shown as done', async () => {
    const { phone } = await openTooHot();
    phone.sqlite.isFull = true;

    await tap('Acknowledge');

    expect(await screen.findByText('Acknowledgement not confirmed')).toBeOnTheScreen();
    expect(screen.getByText('Active, unacknowledged')).toBeOnTheScreen();
});

test('an alarm whose tag has left the project still opens', async () => {
    const alarmEvents = [storedAlarm('old', { tagId: 'gone', tagName: 'Old level' })];

    await openAlarmSkid({ alarmEvents, path: '/alarm/skid/old' });

    expect(screen.getByLabelText('Tag: Old level')).toBeOnTheScreen();
});

test('a link to an alarm that is not stored says so', async () => {
    await openAlarmSkid({ path: '/alarm/skid/unknown' });

    expect(screen.getByText('This alarm is not in the history')).toBeOnTheScreen();
});
