import { screen } from '@testing-library/react-native';
import { startLogixFake } from '../fakes/logixFake.js';
import { startModbusFake } from '../fakes/modbusFake.js';
import { startS7Fake } from '../fakes/s7Fake.js';
import { createCountingNetwork } from '../support/app/countingNetwork.js';
import { forThisTest } from '../support/app/devices.js';
import { fillIn, tap } from '../support/app/gestures.js';
import { launchApp } from '../support/app/launchApp.jsx';
import { eventually } from '../support/eventually.js';

const HOST_INVALID = /^Enter only an IP address/;

/** Opens the editor on a fresh install, with a name and a host filled in and the `choices` made. */
async function openEditor(choices = [], options) {
    const phone = await launchApp(options);
    await tap('Direct panel');
    await fillIn({ Name: 'Skid', Host: '127.0.0.1' });
    for (const choice of choices) {
        await tap(choice, 'radio');
    }
    return phone;
}

async function save(phone) {
    await tap('Save');
    await screen.findByText('No project yet');
    return phone.sqlite.rows('SELECT * FROM connections').map((row) => ({ ...row, options: JSON.parse(row.options) }));
}

describe('Save', () => {
    test.each([
        [[], 'modbus', 502, { unitId: 1 }],
        [['Siemens S7'], 's7', 102, { preset: 's71200', rack: 0, slot: 1 }],
        [['Siemens S7', 'LOGO!', 'S7-300/400'], 's7', 102, { preset: 's7300', rack: 0, slot: 2 }],
        [['Siemens S7', 'LOGO!'], 's7', 102, { preset: 'logo', localTsap: 0x0100, remoteTsap: 0x0200 }],
        [['EtherNet/IP Logix'], 'logix', 44818, { preset: 'controlLogix', path: '1,0' }],
        [['EtherNet/IP Logix', 'CompactLogix'], 'logix', 44818, { preset: 'compactLogix', path: '1,0' }],
        [['EtherNet/IP Logix', 'Micro800'], 'logix', 44818, { preset: 'micro800', path: '' }],
        [['OPC UA', 'None'], 'opcua', 4840, { endpointUrl: '', securityMode: 'none', serverFingerprint: '' }],
    ])(
        'after choosing %j stores that way in, and goes on to Project Import',
        async (choices, protocol, port, options) => {
            const [saved] = await save(await openEditor(choices));

            expect(saved).toEqual(expect.objectContaining({ name: 'Skid', mode: 'direct', protocol, port, options }));
        },
    );

    test.each(['plc-3.plant.example', 'SCADA_PC', 'fd00::12'])(
        'takes the host %s, without the spaces around it',
        async (host) => {
            const phone = await openEditor();
            await fillIn({ Host: ` ${host} ` });

            expect(await save(phone)).toMatchObject([{ host }]);
        },
    );

    test.each([
        ['Name', ' ', /^Enter a name/, []],
        ['Name', 'x'.repeat(41), /at most 40 characters/, []],
        ['Host', '', /^Enter the IP address/, []],
        ['Host', '192.0.2.300', HOST_INVALID, []],
        ['Host', '192.0.2.010', HOST_INVALID, []],
        ['Host', '192.0.2.10:502', HOST_INVALID, []],
        ['Port', '65536', /from 1 to 65535/, []],
        ['Port', '50.2', /whole number/, []],
        ['Unit ID', '', /whole number/, []],
        ['Unit ID', '248', /247/, []],
        ['Rack', '8', /at most 7/, ['Siemens S7']],
        ['Remote TSAP', '512', /four hex digits/, ['Siemens S7', 'LOGO!']],
        ['Slot path', '1', /1,0/, ['EtherNet/IP Logix']],
        ['Endpoint URL', 'http://plc', /opc\.tcp/, ['OPC UA']],
    ])('refuses the %s “%s”, with the cause at that field', async (label, text, cause, choices) => {
        const phone = await openEditor(choices);
        await fillIn({ [label]: text });

        await tap('Save');

        expect(await screen.findByRole('alert')).toHaveTextContent(cause);
        expect(screen.getByLabelText(label)).toHaveProp('accessibilityHint', expect.stringMatching(cause));
        expect(phone.sqlite.rows('SELECT * FROM connections')).toEqual([]);
    });

    test('that fails says so, keeps the form, and can be tried again', async () => {
        const phone = await openEditor();
        phone.sqlite.isFull = true;
        await tap('Save');
        await screen.findByText('Not saved');

        phone.sqlite.isFull = false;

        expect(await save(phone)).toMatchObject([{ name: 'Skid' }]);
    });
});

describe('the form', () => {
    test('keeps a typed port when the protocol changes', async () => {
        await openEditor();
        await fillIn({ Port: 1102 });

        await tap('Siemens S7', 'radio');

        expect(screen.getByLabelText('Port')).toHaveDisplayValue('1102');
    });

    test('keeps its text when the tablet is turned', async () => {
        const phone = await openEditor();

        await phone.rotate();

        expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Skid');
    });

    test('drops an error as soon as the field is right', async () => {
        await openEditor();
        await fillIn({ Port: 0 });
        await tap('Test');
        await screen.findByRole('alert');

        await fillIn({ Port: 502 });

        await eventually(() => expect(screen.queryByRole('alert')).not.toBeOnTheScreen());
    });

    test('shows saved TSAPs as LOGO! Soft Comfort does', async () => {
        const options = { preset: 'logo', localTsap: 0x0100, remoteTsap: 0x2a01 };
        const connections = [{ protocol: 's7', host: '127.0.0.1', port: 102, options }];

        await launchApp({ connections, path: '/connection-editor?connectionId=skid' });

        expect(await screen.findByLabelText('Remote TSAP')).toHaveDisplayValue('2A.01');
    });
});

describe('Test', () => {
    test.each([
        [['Modbus TCP'], () => startModbusFake({ 40001: 1 })],
        [['Siemens S7'], () => startS7Fake({ MB0: 1 })],
        [['Siemens S7', 'LOGO!'], () => startS7Fake({ MB0: 1 }, { tsaps: { localTsap: 0x0100, remoteTsap: 0x0200 } })],
        [['EtherNet/IP Logix'], () => startLogixFake()],
        [['EtherNet/IP Logix', 'Micro800'], () => startLogixFake({}, { isMicro800: true })],
    ])('of %j shows the round trip, and needs no name', async (choices, startFake) => {
        const device = await forThisTest(startFake());
        await openEditor(choices);
        await fillIn({ Name: '', Port: device.port });

        await tap('Test');

        expect(await screen.findByText(/^Round trip: \d+ ms$/)).toBeOnTheScreen();
    });

    test('says what to change on the device', async () => {
        const device = await forThisTest(startS7Fake({}, { isPutGetOff: true }));
        await openEditor(['Siemens S7']);
        await fillIn({ Port: device.port });

        await tap('Test');

        expect(await screen.findByRole('alert')).toHaveTextContent(/^Test failed.*PUT\/GET/);
    });

    test('withdraws its result once the way in changes', async () => {
        const device = await forThisTest(startModbusFake({ 40001: 1 }));
        await openEditor();
        await fillIn({ Port: device.port });
        await tap('Test');
        await screen.findByText('The device answered');

        await fillIn({ 'Unit ID': 2 });

        expect(screen.queryByText('The device answered')).toBeNull();
    });

    test('tries again once the local-network prompt of iOS is answered', async () => {
        const device = await forThisTest(startModbusFake({ 40001: 1 }));
        const network = createCountingNetwork();
        const connect = jest.spyOn(network, 'connect').mockReturnValueOnce({ close: jest.fn(), reset: jest.fn() });
        const phone = await openEditor([], { platform: { network } });
        await fillIn({ Port: device.port });
        await tap('Test');
        await eventually(() => expect(connect).toHaveBeenCalled());
        const [, blockedSocket] = connect.mock.lastCall;

        await phone.goInactive();
        blockedSocket.onClose();
        await phone.resume();

        expect(await screen.findByText('The device answered')).toBeOnTheScreen();
    });
});

describe('going back', () => {
    test('from an untouched form asks nothing', async () => {
        await launchApp();
        await tap('Direct panel');
        await screen.findByLabelText('Name');

        await tap('Back');

        expect(await screen.findByText('Remote via gateway')).toBeOnTheScreen();
    });

    test('asks before typed text is lost, and can keep it', async () => {
        await openEditor();

        await tap('Back');
        await tap('Keep editing');

        expect(screen.getByLabelText('Name')).toHaveDisplayValue('Skid');
    });

    test('leaves once the person agrees to discard', async () => {
        await openEditor();

        await tap('Back');
        await tap('Discard');

        expect(await screen.findByText('Remote via gateway')).toBeOnTheScreen();
    });
});
