import { tap } from '@lineside/test/support/app/gestures.js';
import { launchApp } from '@lineside/test/support/app/launchApp.jsx';
import { openRunner } from '@lineside/test/support/app/openRunner.js';
import { fireEvent, screen } from '@testing-library/react-native';

const PHONE = { width: 390, height: 660 };
const TABLET = { width: 1180, height: 740 };

const PUMP = { kind: 'switch', label: 'Pump', tagId: 'Pump', w: 240, h: 80 };

const PLANT = {
    memory: { '00001': false, 40100: 42 },
    tags: [
        { name: 'Pump', address: '00001', writable: true },
        { name: 'Flow', address: '40100' },
    ],
    screens: [
        { name: 'Main', ...TABLET, elements: [PUMP, { kind: 'navigationButton', targetScreenId: 'Meters' }] },
        { name: 'Meters', elements: [{ kind: 'numericDisplay', label: 'Flow', tagId: 'Flow' }] },
        { name: 'Spare' },
        { name: 'Service' },
    ],
};

async function openOn(layout) {
    const runner = await openRunner(PLANT);
    fireEvent(screen.getByTestId('runner-space'), 'layout', { nativeEvent: { layout } });
    return runner;
}

test('the top bar names the machine, since two can share a project, and the start screen', async () => {
    await openRunner({ ...PLANT, startScreenId: 'Meters' });

    expect(screen.getByText('Skid')).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Meters' })).toBeOnTheScreen();
});

test.each(['link', 'tab'])('a %s opens its screen with live values', async (role) => {
    const { passUntil } = await openRunner(PLANT);

    await tap('Meters', role);

    expect(await passUntil(() => screen.getByText('42'), 0)).toBeOnTheScreen();
});

test('the tags of a screen that is not open are not polled', async () => {
    const { device, passUntil } = await openRunner(PLANT);

    await passUntil(() => expect(device.requests.length).toBeGreaterThan(2));

    expect(device.requests.filter(({ start }) => start === 99)).toEqual([]);
});

test('a project with many screens lists them all', async () => {
    await openRunner(PLANT);

    await tap('All screens');
    await tap('Service');

    expect(screen.getByRole('heading', { name: 'Service' })).toBeOnTheScreen();
});

test('a screen without elements says so', async () => {
    await openRunner({ ...PLANT, startScreenId: 'Spare' });

    expect(screen.getByText('This screen is empty')).toBeOnTheScreen();
});

test('a tablet screen opens fitted on a tablet', async () => {
    await openOn(TABLET);

    expect(screen.getByTestId('fitted-screen')).toBeOnTheScreen();
});

test('a tablet screen opens as a list on a phone', async () => {
    await openOn(PHONE);

    expect(screen.getByTestId('list-screen')).toBeOnTheScreen();
});

test('a screen that opened as a list can be shown as designed', async () => {
    await openOn(PHONE);

    await tap('Show as designed');

    expect(screen.getByTestId('fitted-screen')).toBeOnTheScreen();
});

test('choosing the list holds for the next screen', async () => {
    await openOn(TABLET);
    await tap('Show as a list');

    await tap('Meters', 'tab');

    expect(screen.getByTestId('list-screen')).toBeOnTheScreen();
});

test('a control works in the list', async () => {
    const { device } = await openOn(PHONE);

    await tap('Pump', 'switch');

    await screen.findByRole('switch', { checked: true });
    expect(device.get('00001')).toBe(true);
});

test('a connection without a project offers to install one', async () => {
    await launchApp({ connections: [{ host: 'plc.test', port: 502 }], path: '/runner/skid' });

    expect(await screen.findByRole('button', { name: 'Install a project' })).toBeOnTheScreen();
});

test('a link to a connection that is gone says so', async () => {
    await launchApp({ path: '/runner/deleted' });

    expect(await screen.findByText('This connection is gone')).toBeOnTheScreen();
});
