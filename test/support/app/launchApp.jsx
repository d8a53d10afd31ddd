import App from '@lineside/mobile/App';
import { seedApp } from '@lineside/preview/seedApp';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, renderAsync } from '@testing-library/react-native';
import { Dimensions, View } from 'react-native';
import { projectFileText } from '../buildProject.js';
import { eventually } from '../eventually.js';
import { system } from './system.js';
import { createTestServices } from './testServices.js';
import { createTestSqlite } from './testSqlite.js';

let currentPhone = null;

afterEach(async () => {
    await currentPhone?.quit();
    currentPhone = null;
});

function linkTo(path) {
    return `lineside:/${path}`;
}

function emit(name, event) {
    return act(async () => system.emit(name, event));
}

function setAppState(appState) {
    return act(async () => system.setAppState(appState));
}

function rotate() {
    const { width, height, ...scales } = Dimensions.get('window');
    const turned = { ...scales, width: height, height: width };
    return act(async () => Dimensions.set({ window: turned, screen: turned }));
}

async function seedOf({ device, project, protocol = 'modbus', ...fields }) {
    return {
        id: 'skid',
        name: 'Skid',
        protocol,
        host: device?.host,
        port: device?.port,
        options: device?.deviceOptions ?? {},
        fileText: project && (await projectFileText({ device: { protocol }, ...project })),
        ...fields,
    };
}

/**
 * Installs the real app on a phone of its own and starts it. It quits when the test ends.
 *
 * - `connections`: what is saved already. Each has a fake `device`, and may have a `project` (the parts that
 *   `buildProject` takes), `alarmEvents` and any field of a connection. The first counts as the last used.
 * - `settings`, `secrets`: what else is stored already.
 * - `path`: the deep link that starts the app. `locale`: the phone's.
 * - `platform`, `services`: what to use in place of the usual ones.
 */
export async function launchApp({
    connections = [],
    settings,
    secrets,
    path,
    locale = 'en-US',
    platform,
    services: overrides,
} = {}) {
    const sqlite = createTestSqlite();
    const services = createTestServices({ sqlite, platform, overrides });
    let rendering = null;

    const phone = {
        services,
        sqlite,

        async start(startPath) {
            system.appState = 'active';
            system.launchUrl = startPath ? linkTo(startPath) : null;
            rendering = renderAsync(<App services={services} />, { wrapper: View });
            await rendering;
        },
        async quit() {
            // A test that timed out may still be starting the app, whose sockets would then keep Jest from ending.
            await (await rendering)?.unmountAsync();
            rendering = null;
            await eventually(async () => {
                // Stopping can wait on a deadline, which a manual clock would never reach.
                await services.platform.clock.advance?.(sqlite.isOpen ? 100 : 0);
                expect(sqlite.isOpen).toBe(false);
            });
        },
        async restart(startPath) {
            await phone.quit();
            await phone.start(startPath);
        },

        /** As when Android rebuilds its activity: the app is mounted afresh, with no pause after the unmount. */
        remount: async () => (await rendering).rerenderAsync(<App key="remounted" services={services} />),

        rotate,
        goInactive: () => setAppState('inactive'),
        goToBackground: () => setAppState('background'),
        resume: () => setAppState('active'),
        changeNetwork: () => emit('network', { type: 'WIFI', isConnected: true, isInternetReachable: false }),
        openLink: (linkPath) => emit('linking.url', { url: linkTo(linkPath) }),

        /** The file that the person will choose when the picker next opens. */
        willPick(text, { name = 'skid.lineside.json', sizeBytes = Buffer.byteLength(text) } = {}) {
            services.files.pick.mockResolvedValueOnce({ name, sizeBytes, text: async () => text });
        },
    };

    await currentPhone?.quit();
    currentPhone = phone;
    // Values arrive from real sockets at any moment, so React must not expect each update inside `act`.
    globalThis.IS_REACT_ACT_ENVIRONMENT = false;
    system.locale = locale;
    await AsyncStorage.clear();
    const seeds = await Promise.all(connections.map(seedOf));
    await seedApp(services, { connections: seeds, secrets, settings: { lastConnectionId: seeds[0]?.id, ...settings } });
    await phone.start(path);
    return phone;
}
