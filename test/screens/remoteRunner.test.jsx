import { wireError } from '@lineside/core/protocols/shared/errors.js';
import { screen } from '@testing-library/react-native';
import { tap } from '../support/app/gestures.js';
import { spokenValueOf, touch } from '../support/app/openRunner.js';
import {
    BY_RELAY_ALONE,
    BOTTLING,
    RELAY_ID,
    startBottlingGateway,
    startRemoteSite,
    TOO_WARM,
} from '../support/app/remoteSite.js';
import { projectFileText } from '../support/buildProject.js';
import { eventually } from '../support/eventually.js';

test('a viewer sees the values, and the controls as read-only', async () => {
    const site = await startRemoteSite({ role: 'viewer' });
    await site.launch();
    await screen.findByText('25.0');

    await touch('Pump');

    expect(screen.getByText(/^Pump: As a viewer/)).toBeOnTheScreen();
    expect(spokenValueOf('Pump')).toBe('Off, Read-only');
    expect(site.gateway.messagesOf('write')).toEqual([]);
});

test.each([
    ['Plant network', {}],
    ['Relay', BY_RELAY_ALONE],
])('the card shows that the way is: %s', async (way, fields) => {
    const site = await startRemoteSite();

    await site.launch({ connections: [site.saved(fields)], path: '/connections' });

    expect(await screen.findByText(`Remote · ${way}`)).toBeOnTheScreen();
});

test('a device that the gateway has lost is named, and the status sheet says why', async () => {
    const error = wireError('connectionLost').toJSON();
    const site = await startRemoteSite({
        devices: [{ id: 'plc', name: 'Filler', state: 'connecting', error, slowCycleMs: null }],
    });
    await site.launch();

    expect(await screen.findByText('The gateway has no connection to Filler.')).toBeOnTheScreen();
    await tap('Connection status: Online');
    expect(await screen.findByText(error.message)).toBeOnTheScreen();
});

test('without the licence, the Runner says that the relay needs it', async () => {
    const site = await startRemoteSite();
    site.server.refusals['POST /relay'] = 'relayNeedsPro';

    await site.launch({ connections: [site.saved(BY_RELAY_ALONE)] });

    expect(await screen.findByText('Relay needs Pro licence')).toBeOnTheScreen();
});

test('a wrong key at the host is still shown while the relay works', async () => {
    const site = await startRemoteSite();
    const stranger = await startBottlingGateway();

    await site.launch({ connections: [site.saved({ port: stranger.connection.port, relayId: RELAY_ID })] });

    expect(await screen.findByText('25.0')).toBeOnTheScreen();
    expect(screen.getByText('Wrong fingerprint')).toBeOnTheScreen();
    expect(stranger.applicationBytes).toBe(0);
});

test('when the gateway’s project has changed, the import is offered again', async () => {
    const site = await startRemoteSite();
    const fileText = await projectFileText({ ...BOTTLING, version: '0.9' });
    await site.launch({ connections: [site.saved({ fileText })] });

    await tap('Import project');
    await tap('Install');

    expect(await screen.findByText('25.0')).toBeOnTheScreen();
});

test('an import that fails says why, and can be tried again', async () => {
    const site = await startRemoteSite();
    site.server.refusals['POST /tickets'] = 'notAMember';
    await site.launch({ connections: [site.saved({ fileText: null })], path: '/project-import?connectionId=bottling' });
    await screen.findByText(/Your account has no access to this gateway/);

    site.server.refusals = {};
    await tap('Fetch project');

    expect(await screen.findByText('Ready to install')).toBeOnTheScreen();
});

test('after a restart the phone has its copy of the alarms, and asks only for what came since', async () => {
    const { gateway, launch } = await startRemoteSite();
    gateway.raiseAlarm(TOO_WARM);
    const phone = await launch();
    await eventually(() => expect(phone.sqlite.rows('SELECT id FROM alarmEvents')).toHaveLength(1));
    await phone.quit();
    await eventually(() => expect(gateway.openSockets()).toBe(0));
    Object.assign(gateway, { received: [], ignoredTypes: ['alarm'] });

    await phone.start('/alarm-list/bottling');

    expect(await screen.findAllByText(TOO_WARM.text)).not.toEqual([]);
    await eventually(() => expect(gateway.messagesOf('alarm')).toMatchObject([{ cursor: { change: 1 } }]));
});

test('the Alarm List of a gateway that runs no project says that nothing is watched', async () => {
    const site = await startRemoteSite({ project: null, devices: [] });

    await site.launch({ path: '/alarm-list/bottling' });

    expect(await screen.findByText(/the gateway runs no project/)).toBeOnTheScreen();
    expect(screen.getByText('Alarm state unknown')).toBeOnTheScreen();
});
