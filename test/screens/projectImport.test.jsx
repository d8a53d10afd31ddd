import { screen } from '@testing-library/react-native';
import { tap } from '../support/app/gestures.js';
import { launchOnPumpSkid, PUMP_SKID } from '../support/app/pumpSkid.js';
import { projectFileText } from '../support/buildProject.js';

const UPDATE = {
    ...PUMP_SKID,
    version: '2.0',
    tags: [
        { name: 'Temperature', address: '40002', scale: 0.1 },
        { name: 'Spare', address: '40001' },
    ],
};
const WITH_LOST_TAG = { elements: [{ kind: 'lamp', tagId: 'gone', label: 'Pump 1' }] };

async function openImport(options) {
    const skid = await launchOnPumpSkid(options);
    await skid.phone.openLink('/project-import?connectionId=skid');
    return skid;
}

async function choose(phone, text, button = 'Choose a file') {
    phone.willPick(text);
    await tap(button);
}

function storedVersion(phone) {
    return JSON.parse(phone.sqlite.rows('SELECT content FROM projects')[0].content).version;
}

describe('a good file', () => {
    test('is summed up, and not installed until the person says so', async () => {
        const { phone } = await openImport();

        await choose(phone, await projectFileText({ ...UPDATE, name: 'Pump skid B' }));

        expect(await screen.findByText('Pump skid B')).toBeOnTheScreen();
        expect(screen.getByText('Version 2.0')).toBeOnTheScreen();
        expect(screen.getByLabelText('2 tags')).toBeOnTheScreen();
        expect(storedVersion(phone)).toBe('1.0');
    });

    test('replaces the running project, with never a second socket', async () => {
        const { phone, network } = await openImport();
        await choose(phone, await projectFileText(UPDATE));

        await tap('Install');

        expect(await screen.findByText('77.7')).toBeOnTheScreen();
        expect(network.mostOpen).toBe(1);
    });

    test('is still good with a byte-order mark and Windows line ends', async () => {
        const { phone } = await openImport();

        await choose(phone, `\uFEFF${(await projectFileText(UPDATE)).replaceAll('\n', '\r\n')}`);

        expect(await screen.findByText('Ready to install')).toBeOnTheScreen();
    });

    test('of another project comes with a warning', async () => {
        const { phone } = await openImport();

        await choose(phone, await projectFileText({ id: 'press' }));

        expect(await screen.findByText(/^This is a different project/)).toBeOnTheScreen();
    });

    test('made for another host says which machine it will run', async () => {
        const { phone } = await openImport();

        await choose(phone, await projectFileText({ device: { host: 'press.invalid' } }));

        expect(
            await screen.findByText(/at press\.invalid\. Here it will run the one at 127\.0\.0\.1/),
        ).toBeOnTheScreen();
    });

    test('stays on offer when the picker is opened again and cancelled', async () => {
        const { phone } = await openImport();
        await choose(phone, await projectFileText(UPDATE));
        await screen.findByText('Version 2.0');

        await tap('Choose a file');

        expect(await screen.findByRole('button', { name: 'Install', disabled: false })).toBeOnTheScreen();
    });

    test('that cannot be stored leaves the old project running', async () => {
        const { phone } = await openImport();
        await choose(phone, await projectFileText(UPDATE));
        phone.sqlite.isFull = true;

        await tap('Install');

        await screen.findByText('Not installed');
        await tap('Back');
        expect(await screen.findByText('25.0')).toBeOnTheScreen();
    });
});

describe('a bad file', () => {
    const edited = (edit) => async () => edit(await projectFileText(UPDATE));
    const forS7 = { device: { protocol: 's7' }, tags: [{ name: 'Level', address: 'DB1.DBW0' }] };

    test.each([
        ['changed after saving', edited((text) => text.replace('40002', '40003')), /^The checksum does not match/],
        ['cut short', edited((text) => text.slice(0, 200)), /^The file is incomplete/],
        ['empty', () => '', /^This is not a Lineside project/],
        ['for another protocol', () => projectFileText(forS7), /is for Siemens S7, but the connection uses Modbus TCP/],
        ['for two devices', () => projectFileText({ devices: [{}, { id: 'other' }] }), /has 2 devices/],
    ])('that is %s is refused with that cause, and the old project is kept', async (_fault, makeText, cause) => {
        const { phone } = await openImport();

        await choose(phone, await makeText());

        expect(await screen.findByText(cause)).toBeOnTheScreen();
        expect(screen.queryByRole('button', { name: 'Install' })).toBeNull();
        expect(storedVersion(phone)).toBe('1.0');
    });

    test('gets each problem named with its place and its cause', async () => {
        const { phone } = await openImport();

        await choose(phone, await projectFileText(WITH_LOST_TAG));

        expect(await screen.findByText('Screen “Overview” › Element “Pump 1”')).toBeOnTheScreen();
        expect(screen.getByText('Choose one of the project’s tags.')).toBeOnTheScreen();
        expect(screen.getByText('screens[0].elements[0].tagId')).toBeOnTheScreen();
    });

    test('gets the same in German', async () => {
        const { phone } = await openImport({ locale: 'de-DE' });

        await choose(phone, await projectFileText(WITH_LOST_TAG), 'Datei wählen');

        expect(await screen.findByText('Bild „Overview“ › Element „Pump 1“')).toBeOnTheScreen();
        expect(screen.getByText(/^Wählen Sie .*Variable/)).toBeOnTheScreen();
    });

    test('with a great many problems shows the first twenty, and counts them all', async () => {
        const { phone } = await openImport();
        const tags = Array.from({ length: 500 }, (_tag, index) => ({ name: `T${index}`, address: '40001', scale: 0 }));

        await choose(phone, await projectFileText({ tags }));

        expect(await screen.findByText('500 problems')).toBeOnTheScreen();
        expect(screen.getAllByText('The scale cannot be 0.')).toHaveLength(20);
    });

    test('over the size limit is refused unread', async () => {
        const { phone } = await openImport();
        const text = jest.fn();
        phone.services.files.pick.mockResolvedValueOnce({ name: 'video.mp4', sizeBytes: 2 ** 30, text });

        await tap('Choose a file');

        expect(await screen.findByText(/larger than 10 MB/)).toBeOnTheScreen();
        expect(text).not.toHaveBeenCalled();
    });

    test('that cannot be read withdraws the file before it', async () => {
        const { phone } = await openImport();
        await choose(phone, await projectFileText(UPDATE));
        await screen.findByText('Version 2.0');
        const text = () => Promise.reject(new Error('The file does not exist.'));
        phone.services.files.pick.mockResolvedValueOnce({ name: 'gone.json', sizeBytes: 10, text });

        await tap('Choose a file');

        expect(await screen.findByText('The file could not be read')).toBeOnTheScreen();
        expect(screen.queryByRole('button', { name: 'Install' })).toBeNull();
    });
});
