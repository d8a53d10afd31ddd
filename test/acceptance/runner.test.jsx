import { COLORS } from '@lineside/mobile/constants/colors';
import { screen } from '@testing-library/react-native';
import { tap } from '../support/app/gestures.js';
import { expectStatus, openRunner, spokenValueOf, typeNumber } from '../support/app/openRunner.js';

const POLL_MS = 500;

const THERMOMETER = {
    memory: { 40001: 250 },
    settings: { pollMs: POLL_MS },
    tags: [{ name: 'Temperature', address: '40001', scale: 0.1, unit: '°C' }],
    elements: [{ kind: 'numericDisplay', label: 'Temperature', tagId: 'Temperature', format: '0.0' }],
};

test('check 2: holding register 40001 = 250 at scale 0.1 shows as 25.0', async () => {
    await openRunner(THERMOMETER);

    expect(screen.getByText('25.0')).toHaveStyle({ color: COLORS.text });
});

test('check 4: a tap on a switch sets coil 1 within 2 s, and the switch shows on', async () => {
    const { device } = await openRunner({
        memory: { '00001': false },
        tags: [{ name: 'Pump', address: '1', writable: true }],
        elements: [{ kind: 'switch', label: 'Pump', tagId: 'Pump' }],
    });

    await tap('Pump', 'switch');

    // The clock stands still, so this waits for no poll and no deadline.
    expect(await screen.findByRole('switch', { name: 'Pump', checked: true, busy: false })).toBeOnTheScreen();
    expect(device.get('00001')).toBe(true);
});

test('check 5: 150 in an input with max 100 is rejected with a range message, and nothing is written', async () => {
    const { device, passUntil } = await openRunner({
        memory: { 40001: 60 },
        tags: [{ name: 'Speed', address: '40001', writable: true }],
        elements: [{ kind: 'numericInput', label: 'Speed', tagId: 'Speed', min: 0, max: 100 }],
    });
    const requestsBefore = device.requests.length;

    await tap('Speed');
    await typeNumber('150');
    await tap('Set value');

    expect(screen.getByText('Enter a value from 0 to 100.')).toBeOnTheScreen();
    await passUntil(() => expect(device.requests.length).toBeGreaterThan(requestsBefore));
    expect(device.writes).toEqual([]);
});

test('check 6: when the server stops, values grey within 3 × pollMs and the status is connecting, with backoff', async () => {
    const { device, pass } = await openRunner(THERMOMETER);

    await device.stop();

    expect(await screen.findByText('Next try in 1 s')).toBeOnTheScreen();
    expectStatus('Connecting');
    expect(screen.getByText('25.0')).not.toHaveStyle({ color: COLORS.text });
    expect(spokenValueOf('Temperature')).toMatch(/^25.0 °C, Out of date/);
    for (const [waited, next] of [
        [1, 2],
        [2, 4],
        [4, 8],
        [8, 30],
        [30, 30],
    ]) {
        await pass(waited * 1000);
        expect(await screen.findByText(`Next try in ${next} s`)).toBeOnTheScreen();
    }
});

test('check 7: after five minutes in the background, the app reconnects by itself and values refresh', async () => {
    const { phone, device, pass } = await openRunner(THERMOMETER);
    device.killSocketsSilently();
    await phone.goToBackground();
    device.set(40001, 317);
    await pass(5 * 60 * 1000);
    expect(spokenValueOf('Temperature')).toBe('25.0 °C, Out of date, last read 5 min ago');

    await phone.resume();

    expect(await screen.findByText('31.7')).toHaveStyle({ color: COLORS.text });
    expectStatus('Online');
});
