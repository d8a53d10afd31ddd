import { screen } from '@testing-library/react-native';
import { startOpcuaFake } from '../fakes/opcuaFake.js';
import { forThisTest } from '../support/app/devices.js';
import { fillIn, tap } from '../support/app/gestures.js';
import { launchApp } from '../support/app/launchApp.jsx';
import { projectFileText } from '../support/buildProject.js';

const NODE = 'ns=1;s=Temperature';
const PASSWORD = 'only-for-this-test';
const PROJECT = {
    device: { protocol: 'opcua' },
    tags: [{ name: 'Temperature', address: NODE, dataType: 'float64' }],
    elements: [{ kind: 'numericDisplay', tagId: 'Temperature', label: 'Temperature', format: '0.0' }],
};

let server;

beforeEach(async () => {
    server = await forThisTest(
        startOpcuaFake({ [NODE]: 21.5 }, { users: { operator: PASSWORD }, allowsGuests: false }),
    );
});

async function fillEditor(password = PASSWORD) {
    const phone = await launchApp();
    await tap('Direct panel');
    await tap('OPC UA', 'radio');
    await fillIn({ Name: 'Line', Host: server.host, Port: server.port, User: 'operator', Password: password });
    return phone;
}

async function saveAndTrust() {
    const phone = await fillEditor();
    await tap('Save');
    await tap('Trust');
    await screen.findByText('No project yet');
    return phone;
}

test('Test shows the server’s certificate before it logs in', async () => {
    await fillEditor();

    await tap('Test');

    const groups = server.deviceOptions.serverFingerprint.toUpperCase().match(/.{4}/g);
    expect(await screen.findByText(groups.join(' '))).toBeOnTheScreen();
    expect(server.openSessions()).toBe(0);
});

test('Test goes on once the certificate is trusted', async () => {
    await fillEditor();
    await tap('Test');

    await tap('Trust');

    expect(await screen.findByText('The device answered')).toBeOnTheScreen();
});

test('a wrong password is named as the cause', async () => {
    await fillEditor('wrong');
    await tap('Test');

    await tap('Trust');

    expect(await screen.findByRole('alert')).toHaveTextContent(/^Test failed.*password/);
});

test('Save stores nothing if the person does not trust the certificate', async () => {
    const phone = await fillEditor();
    await tap('Save');
    await screen.findByText('Trust this server?');

    await tap('Cancel');

    expect(phone.sqlite.rows('SELECT * FROM connections')).toEqual([]);
});

test('the password goes to the secure store, and not to the database', async () => {
    const phone = await saveAndTrust();

    expect([...phone.services.secureStore.entries.values()].join()).toContain(PASSWORD);
    expect(JSON.stringify(phone.sqlite.rows('SELECT * FROM connections'))).not.toContain(PASSWORD);
});

test('the pin and the login run a project after a restart', async () => {
    const phone = await saveAndTrust();
    phone.willPick(await projectFileText(PROJECT));
    await tap('Choose a file');
    await tap('Install');
    await screen.findByText('21.5');

    await phone.restart();

    expect(await screen.findByText('21.5')).toBeOnTheScreen();
});

test('a certificate that is not the pinned one comes with a warning', async () => {
    const options = { securityMode: 'signEncrypt', serverFingerprint: 'ab'.repeat(32) };
    await launchApp({
        connections: [{ device: server, protocol: 'opcua', options }],
        path: '/connection-editor?connectionId=skid',
    });
    await fillIn({ User: 'operator', Password: PASSWORD });

    await tap('Test');

    expect(await screen.findByText('The certificate has changed')).toBeOnTheScreen();
});

test('the app shares the same certificate of its own after a restart', async () => {
    const phone = await launchApp({ path: '/connection-editor' });
    async function shareCertificate() {
        await tap('OPC UA', 'radio');
        await tap('This device’s certificate');
        await screen.findByText('Thumbprint (SHA-1)');
        return phone.services.files.share.mock.lastCall[0].text;
    }
    const first = await shareCertificate();

    await phone.restart('/connection-editor');

    expect(first).toMatch(/^-----BEGIN CERTIFICATE-----/);
    expect(await shareCertificate()).toBe(first);
});
