import { openRunner, spokenValueOf, touch } from '@lineside/test/support/app/openRunner.js';
import { screen } from '@testing-library/react-native';
import { LineChart } from 'react-native-chart-kit/v2';

const LEVEL = { name: 'Level', address: '40001', scale: 0.1, unit: '%' };
const FLOW = { name: 'Flow', address: '40100' };
const shown = (kind, tagId, fields) => ({ kind, label: tagId, tagId, ...fields });

const TANK = {
    memory: { 40001: 625, 40100: 7 },
    tags: [LEVEL, FLOW],
    elements: [shown('numericDisplay', 'Level', { format: '0.0' }), shown('numericDisplay', 'Flow')],
};

test('a value follows the device', async () => {
    const { device, pass } = await openRunner(TANK);

    device.set(40001, 700);
    await pass(500);

    expect(await screen.findByText('70.0')).toBeOnTheScreen();
});

test('a socket that goes silent greys its values within 3 × pollMs', async () => {
    const { device, pass } = await openRunner({ ...TANK, settings: { pollMs: 200 } });
    device.setSilent(true);
    await pass(580);
    expect(spokenValueOf('Level')).toBe('62.5 %');

    await pass(20);

    expect(spokenValueOf('Level')).toMatch(/^62.5 %, Out of date/);
});

test('the age of a stale value counts up', async () => {
    const { device, pass } = await openRunner(TANK);
    await device.stop();
    await screen.findByText('Connection lost');

    await pass(11500);

    expect(screen.getAllByText('12 s ago')).toHaveLength(2);
});

test('a tag that the device lacks goes bad alone', async () => {
    await openRunner({ ...TANK, memory: { 40001: 625 } });

    expect([spokenValueOf('Level'), spokenValueOf('Flow')]).toEqual(['62.5 %', 'No value']);
});

test('a tap on a bad value gives its reason and its address', async () => {
    await openRunner({ ...TANK, memory: { 40001: 625 } });

    await touch('Flow');

    expect(screen.getByRole('alert')).toHaveTextContent(/No value.*address/i);
    expect(screen.getByText('40100')).toBeOnTheScreen();
});

test('a tap on a value shows the decimals that its format rounds away', async () => {
    await openRunner({ ...TANK, elements: [shown('numericDisplay', 'Level', { format: '0' })] });

    await touch('Level');

    expect(screen.getByText('62.5 %')).toBeOnTheScreen();
});

test('numbers are written as the language writes them', async () => {
    await openRunner({ ...TANK, locale: 'de-DE' });

    expect(screen.getByText('62,5')).toBeOnTheScreen();
});

test('a trend has a gap for the time that its tag was bad', async () => {
    const { device, passUntil } = await openRunner({ ...TANK, elements: [shown('trend', 'Level')] });
    const drawnValues = () => screen.UNSAFE_getByType(LineChart).props.data.map(({ value }) => value);

    device.faults.exception = 4;
    await passUntil(() => expect(spokenValueOf('Level')).toBe('No value'));
    device.faults.exception = null;
    device.set(40001, 700);
    await passUntil(() => expect(drawnValues()).toContain(70));

    const stretches = drawnValues().filter((value, index, values) => value !== values[index - 1]);
    expect(stretches).toEqual([null, 62.5, null, 70, null]);
});
