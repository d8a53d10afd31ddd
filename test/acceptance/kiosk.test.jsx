import { screen } from '@testing-library/react-native';
import { openAlarmSkid } from '../support/app/alarmSkid.js';
import { tap } from '../support/app/gestures.js';
import { choosePin, enterWrongPin, PIN } from '../support/app/lockedPanel.js';

test('check 11: with the kiosk lock on, five wrong PINs lock the input for 60 s', async () => {
    const { pass } = await openAlarmSkid({ path: '/panel-settings' });
    await tap('Kiosk lock', 'switch');
    await choosePin(PIN);
    await tap(/Lock now/);
    await tap('Unlock the panel');

    await enterWrongPin(5);

    expect(screen.getByText('Too many wrong tries. Try again in 60 s.')).toBeOnTheScreen();
    await pass(59999);
    expect(screen.getByRole('button', { name: '2' })).toBeDisabled();
    await pass(1);
    expect(screen.getByRole('button', { name: '2' })).toBeEnabled();
});
