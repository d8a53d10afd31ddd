import { screen } from '@testing-library/react-native';
import { startModbusFake } from '../fakes/modbusFake.js';
import { forThisTest } from '../support/app/devices.js';
import { tap } from '../support/app/gestures.js';
import { launchApp } from '../support/app/launchApp.jsx';
import { launchOnPumpSkid, PUMP_SKID } from '../support/app/pumpSkid.js';

test('a launch opens the project that was used last', async () => {
    const skid = { device: await forThisTest(startModbusFake({ 40001: 250 })), project: PUMP_SKID };
    const press = {
        id: 'press',
        name: 'Press',
        device: await forThisTest(startModbusFake({ 40001: 610 })),
        project: PUMP_SKID,
    };
    const phone = await launchApp({ connections: [skid, press], path: '/connections' });
    await tap('Press');
    await screen.findByText('61.0');

    await phone.restart();

    expect(await screen.findByText('61.0')).toBeOnTheScreen();
});

test('a launch opens Connections while no project is installed', async () => {
    await launchApp({ connections: [{ host: '127.0.0.1', port: 502 }] });

    expect(await screen.findByText('Install a project')).toBeOnTheScreen();
});

test('a link to nowhere opens the app as usual', async () => {
    await launchOnPumpSkid({ path: '/no/such/screen' });

    expect(screen.getByText('25.0')).toBeOnTheScreen();
});

test.each(['/connection-editor?connectionId=gone', '/connection-editor?mode=odd', '/project-import?connectionId=gone'])(
    'the link %s ends on Connections',
    async (path) => {
        await launchApp({ path });

        expect(await screen.findByText('No connections')).toBeOnTheScreen();
    },
);

test('the app speaks the phone’s language', async () => {
    await launchApp({ locale: 'de-AT' });

    expect(await screen.findByText('Verbindung hinzufügen')).toBeOnTheScreen();
});

test('the language setting wins over the phone’s', async () => {
    await launchApp({ locale: 'de-AT', settings: { language: 'en' } });

    expect(await screen.findByText('Add a connection')).toBeOnTheScreen();
});

test('storage that cannot be opened is said so, and a second try loses nothing', async () => {
    const { phone } = await launchOnPumpSkid();
    jest.spyOn(phone.services, 'openDatabase').mockRejectedValueOnce(new Error('disk I/O error'));
    await phone.restart();
    await screen.findByText('Lineside could not start');

    await tap('Try again');

    expect(await screen.findByText('25.0')).toBeOnTheScreen();
});

test('an app that Android mounts afresh starts only once its last run has stopped', async () => {
    const { phone } = await launchOnPumpSkid();
    const wasOpenAlready = [];
    jest.spyOn(phone.services, 'openDatabase').mockImplementation(() => {
        wasOpenAlready.push(phone.sqlite.isOpen);
        return phone.sqlite.open();
    });

    await phone.remount();

    await screen.findByText('25.0');
    expect(wasOpenAlready).toEqual([false]);
});
