import { act, screen, waitFor } from '@testing-library/react-native';
import { startModbusFake } from '../fakes/modbusFake.js';
import { forThisTest } from '../support/app/devices.js';
import { tap } from '../support/app/gestures.js';
import { launchApp } from '../support/app/launchApp.jsx';
import { storedPin } from '../support/app/lockedPanel.js';
import { fingerOn } from '../support/app/openRunner.js';

// The fault: at this value the Runner fails to render, with a message that names the value and the host.
const FATAL_VALUE = 31337;

jest.mock('@lineside/core/project/formatting.js', () => {
    const actual = jest.requireActual('@lineside/core/project/formatting.js');
    function formatNumber(value, ...rest) {
        if (value === 31337) {
            throw new TypeError(`Cannot show ${value} from 127.0.0.1`);
        }
        return actual.formatNumber(value, ...rest);
    }
    return { formatNumber };
});

const JOG_COIL = '00001';
const PROJECT = {
    tags: [
        { name: 'Speed', address: '40001' },
        { name: 'Jog', address: JOG_COIL, writable: true },
    ],
    elements: [
        { kind: 'numericDisplay', tagId: 'Speed', label: 'Speed', format: '0' },
        { kind: 'pushButton', tagId: 'Jog', label: 'Jog', action: 'hold' },
    ],
};

const systemHandler = jest.fn();

beforeEach(() => {
    // React logs each error that a boundary catches.
    jest.spyOn(console, 'error').mockReturnValue();
    ErrorUtils.setGlobalHandler(systemHandler.mockReset());
});

async function openRunner(options) {
    const device = await forThisTest(startModbusFake({ 40001: 1450, [JOG_COIL]: false }));
    const phone = await launchApp({ connections: [{ device, project: PROJECT }], ...options });
    await screen.findByText('1450');
    return { phone, device };
}

async function holdJog(device) {
    await fingerOn(screen.getByLabelText('Jog'));
    await waitFor(() => expect(device.get(JOG_COIL)).toBe(true));
}

async function failToRender(device) {
    device.set(40001, FATAL_VALUE);
    await screen.findByText('This screen has stopped');
}

async function throwUncaught() {
    await act(() => ErrorUtils.getGlobalHandler()(new RangeError('1450 from 127.0.0.1'), true));
}

describe('a screen that fails to render', () => {
    test('leaves a report with frames, and with no host or tag value', async () => {
        const { phone, device } = await openRunner();
        await failToRender(device);

        await tap(/Crash report/);
        await tap('Share');

        const [{ text }] = phone.services.files.share.mock.lastCall;
        expect(text).toMatch(/TypeError\n +at formatNumber \(crash\.test\.jsx:\d+:\d+\)/);
        expect(text).not.toMatch(new RegExp(`${device.host}|${FATAL_VALUE}|Skid|Speed`));
    });

    test('releases a held button', async () => {
        const { device } = await openRunner();
        await holdJog(device);

        await failToRender(device);

        await waitFor(() => expect(device.get(JOG_COIL)).toBe(false));
    });

    test('names a held button whose release did not land', async () => {
        const { device } = await openRunner();
        await holdJog(device);
        const stopOnCrash = () => device.setSilent(true);
        jest.spyOn(console, 'error').mockImplementation(stopOnCrash);

        await failToRender(device);

        expect(await screen.findByText(/may still see this as pressed: Jog/)).toBeOnTheScreen();
    });

    test('can be reopened once the cause is gone', async () => {
        const { device } = await openRunner();
        await failToRender(device);
        device.set(40001, 900);
        const requestsBefore = device.requests.length;
        await waitFor(() => expect(device.requests.length).toBeGreaterThan(requestsBefore + 1));

        await tap('Reopen Lineside');

        expect(await screen.findByText('900')).toBeOnTheScreen();
    });

    test('has a way to Connections while the cause lasts', async () => {
        const { device } = await openRunner({ path: '/runner/skid' });
        await failToRender(device);

        await tap('Show connections');

        expect(await screen.findByRole('heading', { name: 'Connections' })).toBeOnTheScreen();
    });

    test('opens no way out of a locked panel', async () => {
        const { secrets } = await storedPin();
        const { device } = await openRunner({ secrets });

        await failToRender(device);

        const offered = screen.getAllByRole('button').map((button) => button.props.accessibilityLabel);
        expect(offered).toEqual(['Reopen Lineside', 'Unlock the panel']);
    });
});

describe('an uncaught error', () => {
    test('releases a held button before the system ends the app', async () => {
        const { device } = await openRunner();
        await holdJog(device);
        systemHandler.mockImplementation(() => ({ isHeld: device.get(JOG_COIL) }));

        await throwUncaught();

        expect(systemHandler).toHaveReturnedWith({ isHeld: false });
    });

    test('is offered as a report at the next launch, and is not sent by itself', async () => {
        const { phone } = await openRunner();
        await throwUncaught();

        await phone.restart();

        expect(await screen.findByText('Lineside crashed last time')).toBeOnTheScreen();
        expect(screen.getByText(/RangeError/)).toBeOnTheScreen();
        expect(phone.services.http).not.toHaveBeenCalled();
    });

    test('is offered once, and then waits in Settings', async () => {
        const { phone } = await openRunner();
        await throwUncaught();
        await phone.restart();
        await tap('Close');

        await phone.restart('/settings');

        expect(await screen.findByRole('button', { name: /Crash report/ })).toBeOnTheScreen();
        expect(screen.queryByText('Lineside crashed last time')).not.toBeOnTheScreen();
    });

    test('is not offered on a locked panel', async () => {
        const { secrets } = await storedPin();
        const { phone } = await openRunner({ secrets });
        await throwUncaught();

        await phone.restart();

        await screen.findByText('1450');
        expect(screen.queryByText('Lineside crashed last time')).not.toBeOnTheScreen();
    });
});
