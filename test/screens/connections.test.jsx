import { newEvent } from '@lineside/core/alarms/alarmEvents.js';
import { screen } from '@testing-library/react-native';
import { startModbusFake } from '../fakes/modbusFake.js';
import { forThisTest } from '../support/app/devices.js';
import { fillIn, longPress, tap } from '../support/app/gestures.js';
import { launchOnPumpSkid } from '../support/app/pumpSkid.js';

const OLD_ALARM = newEvent({ id: 'old', state: 'closed', severity: 'warning', raisedAt: 1 });

async function openConnections(options) {
    const skid = await launchOnPumpSkid({ connection: { alarmEvents: [OLD_ALARM] }, ...options });
    await tap('Back');
    await screen.findByText('1 of 1 online');
    return skid;
}

async function chooseAction(action) {
    await longPress('Skid');
    await tap(action);
}

describe('the list', () => {
    test('shows a connection’s mode, address, project and status', async () => {
        const { device } = await openConnections();

        expect(screen.getByRole('button', { name: 'Skid' })).toHaveTextContent(
            ['Skid', 'Direct · Modbus TCP', 'Pump skid · 1.0', `127.0.0.1:${device.port}`, 'Online'].join(''),
        );
    });

    test('follows a link that drops, with its cause', async () => {
        const { device } = await openConnections();

        await device.stop();

        await screen.findByText('0 of 1 online');
        expect(screen.getByRole('button', { name: 'Skid' })).toHaveTextContent(
            /Connecting(The connection was lost|Could not connect)/,
        );
    });

    test('adds a connection by way of the two modes', async () => {
        await openConnections();

        await tap('Add a connection');
        await tap('Direct panel');

        expect(await screen.findByRole('heading', { name: 'New connection' })).toBeOnTheScreen();
    });
});

describe('editing', () => {
    async function moveToOtherDevice() {
        const other = await forThisTest(startModbusFake({ 40001: 610 }));
        await chooseAction('Edit connection');
        await fillIn({ Port: other.port });
        await tap('Save');
        await tap('Open project');
        await screen.findByText('61.0');
    }

    test('closes the old socket before it opens the new one', async () => {
        const { network } = await openConnections();

        await moveToOtherDevice();

        expect(network).toMatchObject({ open: 1, mostOpen: 1 });
    });

    test('outlives a restart, with the project and the alarm history', async () => {
        const { phone } = await openConnections();
        await moveToOtherDevice();

        await phone.restart();

        expect(await screen.findByText('61.0')).toBeOnTheScreen();
        expect(phone.sqlite.rows('SELECT id FROM alarmEvents')).toEqual([{ id: 'old' }]);
    });

    test('offers no protocol that the installed project cannot run on', async () => {
        await openConnections();

        await chooseAction('Edit connection');

        expect(await screen.findByRole('radio')).toHaveAccessibleName('Modbus TCP');
    });

    test('tests without a second socket at the device, and links again afterwards', async () => {
        const { network } = await openConnections();
        await chooseAction('Edit connection');

        await tap('Test');

        await screen.findByText('The device answered');
        expect(network).toMatchObject({ open: 1, mostOpen: 1 });
    });
});

describe('deleting', () => {
    async function deleteSkid() {
        await chooseAction('Delete connection');
        await tap('Delete');
    }

    test('asks first, and Cancel keeps the connection', async () => {
        const { phone } = await openConnections();
        await chooseAction('Delete connection');
        await screen.findByText('Delete “Skid”?');

        await tap('Cancel');

        expect(phone.sqlite.rows('SELECT name FROM connections')).toEqual([{ name: 'Skid' }]);
    });

    test('leaves no row, login or socket behind', async () => {
        const { phone, network } = await openConnections({ secrets: { 'deviceLogin.skid': '{"user":"operator"}' } });

        await deleteSkid();

        await screen.findByText('No connections');
        const rows = ['connections', 'projects', 'alarmEvents'].flatMap((table) =>
            phone.sqlite.rows(`SELECT * FROM ${table}`),
        );
        expect(rows).toEqual([]);
        expect(phone.services.secureStore.entries.size).toBe(0);
        expect(network.open).toBe(0);
    });

    test('that fails says so, and the connection runs on', async () => {
        const { phone } = await openConnections();
        phone.sqlite.isFull = true;

        await deleteSkid();

        await screen.findByText('Not deleted');
        await tap('Cancel');
        expect(await screen.findByText('1 of 1 online')).toBeOnTheScreen();
    });
});
