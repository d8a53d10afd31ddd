import { formatFingerprint } from '@lineside/core/remote/fingerprint.js';
import { screen } from '@testing-library/react-native';
import { fillIn, tap } from '../support/app/gestures.js';
import { RELAY_ID, startBottlingGateway, startRemoteSite } from '../support/app/remoteSite.js';
import { eventually } from '../support/eventually.js';

const NEW_REMOTE = '/connection-editor?mode=remote';
let site;
let fingerprint;

beforeEach(async () => {
    site = await startRemoteSite();
    fingerprint = site.gateway.connection.certFingerprint;
});

async function openEditor(fields = { 'Gateway host': '127.0.0.1', Port: site.gateway.connection.port }) {
    const phone = await site.launch({ connections: [], path: NEW_REMOTE });
    await fillIn({ Name: 'Bottling', ...fields });
    return phone;
}

function qrLink(fields) {
    const { host, port } = site.gateway.connection;
    return `${NEW_REMOTE}&${new URLSearchParams({ host, port, relayId: RELAY_ID, fingerprint, name: 'Abfüllung 2', ...fields })}`;
}

function savedConnections(phone) {
    return phone.sqlite.rows('SELECT mode, protocol, host, relayId, certFingerprint FROM connections');
}

test('Test shows the fingerprint, and the gateway is sent nothing until it is confirmed', async () => {
    await openEditor();

    await tap('Test');

    expect(await screen.findByText(formatFingerprint(fingerprint))).toBeOnTheScreen();
    expect(site.gateway.applicationBytes).toBe(0);
    await tap('It matches');
    expect(await screen.findByText(/Round trip: \d+ ms · Plant network · Operator/)).toBeOnTheScreen();
});

test('nothing is saved while the fingerprint is not confirmed', async () => {
    const phone = await openEditor();

    await tap('Save');
    await tap('Cancel');

    expect(await screen.findByText(/Not confirmed yet/)).toBeOnTheScreen();
    expect(savedConnections(phone)).toEqual([]);
});

test('by relay alone, the fingerprint is confirmed, the project imported and the Runner live', async () => {
    const phone = await openEditor({ 'Relay ID': '7kq2 9xmd' });

    await tap('Save');
    await tap('It matches');
    await tap('Install');

    expect(await screen.findByText('25.0')).toBeOnTheScreen();
    expect(savedConnections(phone)).toEqual([
        { mode: 'remote', protocol: 'gateway', host: '', relayId: RELAY_ID, certFingerprint: fingerprint },
    ]);
});

test('Test by relay says when the licence is missing', async () => {
    site.server.refusals['POST /relay'] = 'relayNeedsPro';
    await openEditor({ 'Relay ID': RELAY_ID });

    await tap('Test');

    expect(await screen.findByText('Relay needs Pro licence')).toBeOnTheScreen();
});

test.each([
    [{}, 'Enter a host, a relay ID or both.'],
    [{ 'Relay ID': '7KQ2' }, /Enter the eight characters/],
    [{ 'Gateway host': '127.0.0.1:7500' }, /The port has its own field/],
    [{ 'Gateway host': '127.0.0.1', Port: 70000 }, 'Enter a port from 1 to 65535.'],
])('Save refuses %j beside the field', async (fields, message) => {
    await openEditor(fields);

    await tap('Save');

    expect(await screen.findByRole('alert')).toHaveTextContent(message);
});

test('a QR link fills the editor in, and neither saves, trusts nor dials', async () => {
    const phone = await site.launch({ connections: [], path: qrLink() });

    expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Abfüllung 2');
    expect(screen.getByLabelText('Relay ID')).toHaveDisplayValue(RELAY_ID);
    expect(screen.getByText(/Not confirmed yet/)).toBeOnTheScreen();
    expect([savedConnections(phone), site.gateway.openSockets()]).toEqual([[], 0]);
});

test('a QR link on a signed-out phone goes by way of Sign-in, and loses nothing', async () => {
    await site.launch({ isSignedIn: false, connections: [], path: qrLink() });

    await tap('Sign in with Lineside');

    expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Abfüllung 2');
    await tap('Save');
    expect(await screen.findByText(formatFingerprint(fingerprint))).toBeOnTheScreen();
});

test('a gateway that does not have the QR code’s fingerprint fails the test', async () => {
    await site.launch({ connections: [], path: qrLink({ fingerprint: 'ab'.repeat(32) }) });

    await tap('Test');
    await tap('It matches');

    expect(await screen.findByText('Wrong fingerprint')).toBeOnTheScreen();
    expect(site.gateway.applicationBytes).toBe(0);
});

test('a link cannot change a saved connection', async () => {
    await site.launch({ path: `/connection-editor?connectionId=bottling&name=Other&fingerprint=${'ab'.repeat(32)}` });

    expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Bottling');
    expect(screen.getByText(formatFingerprint(fingerprint))).toBeOnTheScreen();
});

test('a gateway’s new fingerprint is taken once it is confirmed in the editor and saved', async () => {
    const replacement = await startBottlingGateway();
    await site.launch({ connections: [site.saved({ port: replacement.connection.port })] });

    await tap('Edit connection');
    await tap('Test');
    await tap('Show the new one');
    await screen.findByText('The fingerprint has changed');
    await tap('It matches');
    await screen.findByText('The gateway answered');
    await tap('Save');
    await tap('Open project');

    expect(await screen.findByText('25.0')).toBeOnTheScreen();
});

test('a session that ends during a test loses no typed text', async () => {
    await openEditor({ 'Relay ID': RELAY_ID });
    site.server.tokens.clear();

    await tap('Test');
    await tap('Sign in with Lineside');

    expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Bottling');
    expect(screen.queryByText('Discard your changes?')).not.toBeOnTheScreen();
});

test('Connections offers the account’s gateways that are not on this phone', async () => {
    site.server.gateways = [{ name: 'Bottling', fingerprint, relayId: RELAY_ID, role: 'operator', isPro: true }];
    await site.launch({ connections: [], path: '/connections' });

    await tap(/Bottling/);

    expect(await screen.findByLabelText('Relay ID')).toHaveDisplayValue(RELAY_ID);
});

test('Project Import shows its progress while the gateway sends the project', async () => {
    site.gateway.ignoredTypes.push('project');

    await site.launch({ path: '/project-import?connectionId=bottling' });

    await eventually(() => expect(site.gateway.messagesOf('project')).toHaveLength(1));
    expect(screen.getByRole('progressbar', { name: 'Fetching the project' })).toBeOnTheScreen();
});

test('leaving Project Import closes the socket of its download', async () => {
    site.gateway.ignoredTypes.push('project');
    // Without a project the connection has no socket of its own.
    await site.launch({ connections: [site.saved({ fileText: null })], path: '/project-import?connectionId=bottling' });
    await eventually(() => expect(site.gateway.messagesOf('project')).toHaveLength(1));

    await tap('Back');

    await eventually(() => expect(site.gateway.openSockets()).toBe(0));
});
