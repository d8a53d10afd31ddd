import { DirectConnection } from '@lineside/core/link/DirectConnection.js';
import { linkError } from '@lineside/core/link/errors.js';
import { tap } from '@lineside/test/support/app/gestures.js';
import { expectStatus, openRunner, spokenValueOf, touch } from '@lineside/test/support/app/openRunner.js';
import { act, screen } from '@testing-library/react-native';

const SKID = {
    memory: { '00001': false },
    tags: [{ name: 'Pump', address: '00001', writable: true }],
    elements: [{ kind: 'switch', label: 'Pump', tagId: 'Pump' }],
};

const VIEWER = { code: 'fromTheGateway', message: 'You may only watch this plant.' };

/** Opens the Runner, and has its link announce a status that a healthy direct one never has. */
async function openWithStatus(changes) {
    const start = jest.spyOn(DirectConnection.prototype, 'start');
    await openRunner(SKID);
    const [link] = start.mock.contexts;
    start.mockRestore();
    link.status = { ...link.status, ...changes };
    await act(async () => link.emit('status', link.status));
}

async function openThenLose() {
    const runner = await openRunner(SKID);
    await runner.device.stop();
    await tap('Connection status: Connecting');
    return runner;
}

test('the status chip opens the cause of a lost connection', async () => {
    await openThenLose();

    expect(screen.getByText('The connection was lost.')).toBeOnTheScreen();
});

test('"Try now" cuts the backoff short', async () => {
    const { device } = await openThenLose();
    await device.start();

    await tap('Try now');

    expect(await screen.findByText('The connection is answering.')).toBeOnTheScreen();
});

test('a device that has never answered shows an error with its cause', async () => {
    const { phone, device } = await openRunner(SKID);
    await device.stop();

    await phone.restart();

    expect(await screen.findByText(/^Could not connect/)).toBeOnTheScreen();
    expectStatus('Error');
    expect(spokenValueOf('Pump')).toBe('Not read yet');
});

test('without auto-reconnect, the link waits behind a Reconnect button after a wake', async () => {
    const { phone } = await openRunner({ ...SKID, settings: { autoReconnect: false } });
    await phone.goToBackground();
    await phone.resume();
    expectStatus('Offline');

    await tap('Reconnect');

    expect(await screen.findByText('Online')).toBeOnTheScreen();
});

test('a slow cycle is explained with the settings that help', async () => {
    await openWithStatus({ slowCycleMs: 850 });

    await tap('Connection status: Online');

    expect(screen.getByRole('alert')).toHaveTextContent(/850 ms.*500 ms.*polling interval.*Requests at a time/);
});

test('alarms that cannot be stored show a banner', async () => {
    await openWithStatus({ storageError: linkError('storageFailed') });

    expect(screen.getByRole('alert')).toHaveTextContent(/Alarms are not being saved.*Free some space/);
});

test('a read-only link says why, and marks its controls', async () => {
    await openWithStatus({ readOnlyReason: VIEWER });

    expect(screen.getByRole('alert')).toHaveTextContent(VIEWER.message);
    expect(spokenValueOf('Pump')).toBe('Off, Read-only');
});

test('a read-only control answers a tap with the reason, and sends nothing', async () => {
    await openWithStatus({ readOnlyReason: VIEWER });

    await touch('Pump');

    expect(screen.getByText(`Pump: ${VIEWER.message}`)).toBeOnTheScreen();
    expect(screen.getByRole('switch', { busy: false, checked: false, disabled: true })).toBeOnTheScreen();
});
