import { WRITE_DEADLINE_MS } from '@lineside/core/link/timing.js';
import { startModbusFake } from '@lineside/test/fakes/modbusFake.js';
import { createCountingNetwork } from '@lineside/test/support/app/countingNetwork.js';
import { system } from '@lineside/test/support/app/system.js';
import { createTestServices } from '@lineside/test/support/app/testServices.js';
import { createTestSqlite } from '@lineside/test/support/app/testSqlite.js';
import { buildProject } from '@lineside/test/support/buildProject.js';
import { eventually } from '@lineside/test/support/eventually.js';
import { createManualClock } from '@lineside/test/support/manualClock.js';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, renderAsync } from '@testing-library/react-native';
import { Profiler } from 'react';
import { Text } from 'react-native';
import { RuntimeContext } from '../../../hooks/useRuntime';
import { startRuntime } from '../../../services/startRuntime';
import useTagValue from '../hooks/useTagValue';

const PROJECT = buildProject({
    tags: [
        { name: 'Temperature', address: '40001' },
        { name: 'Jog', address: '00001', writable: true },
    ],
    elements: [{ kind: 'pushButton', action: 'hold', tagId: 'Jog', label: 'Jog' }],
    alarms: [{ tagId: 'Temperature', condition: 'gt', threshold: 80, text: 'Too hot' }],
});

let clock;
let device;
let network;
let sqlite;
let runtime;

const skid = () => runtime.links.store.getState().skid;
const valueOf = (tagId) => skid().values.getState().get(tagId);

/** Waits for the real socket, while the app's time stands still. */
function until(check) {
    return eventually(async () => {
        await clock.advance(0);
        check();
    });
}

const untilState = (state) => until(() => expect(skid().status.state).toBe(state));

async function holdJog() {
    skid().link.watch(['Jog']);
    await until(() => expect(valueOf('Jog').quality).toBe('good'));
    await skid().link.press('Jog');
    expect(device.get('00001')).toBe(true);
}

async function sleepAndWake() {
    system.setAppState('background');
    await untilState('offline');
    device.set(40001, 30);
    system.setAppState('active');
}

beforeEach(async () => {
    await AsyncStorage.clear();
    system.setAppState('active');
    clock = createManualClock();
    network = createCountingNetwork();
    sqlite = createTestSqlite();
    device = await startModbusFake({ 40001: 25, '00001': false }, { hasEveryAddress: true });
    runtime = await startRuntime(createTestServices({ sqlite, platform: { clock, network } }));
    await runtime.connections.add({
        id: 'skid',
        name: 'Skid',
        protocol: 'modbus',
        host: device.host,
        port: device.port,
    });
    await runtime.connections.installProject('skid', PROJECT);
    await untilState('online');
});

afterEach(async () => {
    await runtime.stop();
    await device.stop();
});

describe('leaving the foreground', () => {
    test('for a moment releases a held button, and keeps the socket', async () => {
        await holdJog();

        system.setAppState('inactive');
        system.setAppState('active');

        await until(() => expect(device.get('00001')).toBe(false));
        expect(network).toMatchObject({ opened: 1, open: 1 });
    });

    test('for the background releases a held button, then closes the socket', async () => {
        await holdJog();

        system.setAppState('background');

        await until(() => expect(network.open).toBe(0));
        expect(device.get('00001')).toBe(false);
    });
});

describe('coming back', () => {
    test('opens a new socket, and values are stale until it has read them', async () => {
        await sleepAndWake();

        expect(valueOf('Temperature')).toMatchObject({ value: 25, quality: 'stale' });
        await until(() => expect(valueOf('Temperature')).toMatchObject({ value: 30, quality: 'good' }));
        expect(network.opened).toBe(2);
    });

    test('a hundred times in a row never holds two sockets', async () => {
        for (let round = 0; round < 100; round++) {
            system.setAppState('background');
            system.setAppState('active');
            await clock.advance(0);
        }

        await untilState('online');
        expect(network.mostOpen).toBe(1);
    });

    describe('with auto-reconnect off', () => {
        beforeEach(() => runtime.settings.change({ autoReconnect: false }));

        test('stays offline, whatever the network does', async () => {
            await sleepAndWake();

            system.emit('network');
            await clock.advance(60000);

            expect([skid().status.state, network.opened]).toEqual(['offline', 1]);
        });

        test('links again when the person asks', async () => {
            await sleepAndWake();

            runtime.links.reconnect('skid');

            await until(() => expect(valueOf('Temperature').value).toBe(30));
        });

        test('still starts a link that was made in the background', async () => {
            system.setAppState('background');
            await runtime.connections.installProject('skid', PROJECT);
            expect(network.open).toBe(0);

            system.setAppState('active');

            await untilState('online');
        });
    });
});

describe('a network change', () => {
    test('cuts a backoff short', async () => {
        await device.stop();
        await untilState('connecting');
        await device.start();

        system.emit('network');

        await until(() => expect(skid().status.state).toBe('online'));
    });

    test('leaves an online link alone', async () => {
        system.emit('network');
        await clock.advance(0);

        expect(network.opened).toBe(1);
    });
});

test('a new polling interval applies at once, on the same socket', async () => {
    await runtime.settings.change({ pollMs: 100 });

    expect([skid().status.pollMs, network.opened]).toEqual([100, 1]);
});

test('an edit releases a held button at the old device', async () => {
    await holdJog();

    await runtime.connections.edit('skid', { options: { unitId: 2 } });

    expect(device.writes.at(-1)).toMatchObject({ unitId: 1 });
    expect(device.get('00001')).toBe(false);
});

test('a release that could not be sent is sent by the next run of the app', async () => {
    await holdJog();
    await device.stop();
    await untilState('connecting');
    await Promise.all([runtime.stop(), clock.advance(2 * WRITE_DEADLINE_MS)]);
    await device.start();
    expect(device.get('00001')).toBe(true);

    runtime = await startRuntime(runtime.services);

    await until(() => expect(device.get('00001')).toBe(false));
});

test('a listener hears the alarms of a link that was opened after it', async () => {
    const listener = jest.fn();
    runtime.links.on('alarms', listener);
    device.set(40001, 85);

    await runtime.connections.installProject('skid', PROJECT);

    await until(() => expect(listener).toHaveBeenCalledWith([expect.objectContaining({ text: 'Too hot' })], 'skid'));
});

test('a connection keeps its last state and error', async () => {
    await device.stop();

    await until(() =>
        expect(sqlite.rows('SELECT status, lastError FROM connections')).toEqual([
            { status: 'connecting', lastError: 'connectionLost' },
        ]),
    );
});

test('when one of 200 tags changes, one element renders', async () => {
    const tags = Array.from({ length: 200 }, (_tag, index) => ({ name: `T${index}`, address: `${40001 + index}` }));
    await runtime.connections.installProject('skid', buildProject({ tags }));
    skid().link.watch(tags.map(({ name }) => name));
    await until(() => expect(valueOf('T199').quality).toBe('good'));
    const onRender = jest.fn();
    const Value = ({ tagId }) => <Text>{useTagValue('skid', tagId).value}</Text>;
    const view = await renderAsync(
        <RuntimeContext value={runtime}>
            {tags.map(({ name }) => (
                <Profiler key={name} id={name} onRender={onRender}>
                    <Value tagId={name} />
                </Profiler>
            ))}
        </RuntimeContext>,
    );
    onRender.mockClear();

    device.set(40008, 99);
    await act(async () => {
        await clock.advance(skid().status.pollMs);
        await until(() => expect(valueOf('T7').value).toBe(99));
    });

    expect(onRender.mock.calls.map(([id]) => id)).toEqual(['T7']);
    await view.unmountAsync();
});
