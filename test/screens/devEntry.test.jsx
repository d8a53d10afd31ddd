import { preparePhone } from '@lineside/dev-phone/preparePhone';
import { startPlant } from '@lineside/dev/plant/startPlant.js';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { renderAsync, screen } from '@testing-library/react-native';
import { scheduleNotificationAsync } from 'expo-notifications';
import { AppRegistry } from 'react-native';
import { forThisTest } from '../support/app/devices.js';
import { createTestServices } from '../support/app/testServices.js';
import { createTestSqlite } from '../support/app/testSqlite.js';
import { eventually } from '../support/eventually.js';

const COMPUTER = 'computer.test';
const SERVER_URL = 'http://127.0.0.1:8085';
const DEMO_PLC = { host: '127.0.0.1', port: 5020, options: { unitId: 1 } };

let sqlite, feeds, mockServices, mockManifest;

jest.mock('expo-notifications', () => ({ scheduleNotificationAsync: jest.fn() }));
jest.mock('@lineside/mobile/services/phone/phoneServices', () => ({ createPhoneServices: () => mockServices }));
jest.mock('expo-constants', () => ({
    __esModule: true,
    default: {
        get expoConfig() {
            return mockManifest;
        },
    },
}));

function manifestOf({ computer = COMPUTER, demoPlc }) {
    return { hostUri: `${computer}:8081`, extra: { setup: { serverUrl: SERVER_URL, demoPlc } } };
}

function prepare(setup = {}) {
    return preparePhone(mockServices, manifestOf(setup));
}

beforeEach(async () => {
    await AsyncStorage.clear();
    sqlite = createTestSqlite();
    mockServices = createTestServices({ sqlite, overrides: { http: jest.fn() } });
    feeds = [];
    globalThis.WebSocket = class {
        constructor(url) {
            feeds.push(Object.assign(this, { url }));
        }
    };
});

test('the dev entry opens on the demo, online', async () => {
    const plant = await forThisTest(startPlant({ ports: { modbus: 0 } }));
    mockManifest = manifestOf({ computer: '127.0.0.1', demoPlc: plant.wayIn('modbus') });
    const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
    await import('@lineside/dev-phone/index');
    const Root = registerComponent.mock.lastCall[1]();
    globalThis.IS_REACT_ACT_ENVIRONMENT = false;

    await renderAsync(<Root />);

    expect(await screen.findByRole('button', { name: 'Connection status: Online' })).toBeOnTheScreen();
    await screen.unmountAsync();
    await eventually(() => expect(sqlite.isOpen).toBe(false));
});

test('a fresh install gets no demo at a later launch either', async () => {
    const openDatabase = jest.spyOn(mockServices, 'openDatabase');
    await prepare();

    await prepare({ demoPlc: DEMO_PLC });

    expect(openDatabase).not.toHaveBeenCalled();
});

test.each([
    ['connect', '127.0.0.1', COMPUTER],
    ['connectTls', '127.0.0.1', COMPUTER],
    ['connect', 'plc.test', 'plc.test'],
])('%s to %s dials %s', async (method, host, dialled) => {
    mockServices.platform.network = { [method]: jest.fn() };

    (await prepare()).platform.network[method]({ host, port: 502 }, {});

    expect(mockServices.platform.network[method]).toHaveBeenCalledWith({ host: dialled, port: 502 }, {});
});

test('the server and its sign-in page are looked for on the computer', async () => {
    const { http, browser, config } = await prepare();

    await http(`${config.serverUrl}/me`, {});
    await browser.openSignIn(`${config.serverUrl}/auth/sign-in`);

    expect(mockServices.http).toHaveBeenCalledWith(`http://${COMPUTER}:8085/me`, {});
    expect(mockServices.browser.openSignIn).toHaveBeenCalledWith(`http://${COMPUTER}:8085/auth/sign-in`);
});

test('a push for its device token becomes a local notification', async () => {
    const { token } = await (await prepare()).notifications.deviceToken();
    const feed = feeds.find(({ url }) => url === `ws://${COMPUTER}:8085/pushes/${token}`);
    const data = { connectionId: 'demo', alarmId: 'a1' };

    feed.onmessage({ data: JSON.stringify({ title: 'Pump station', message: '1 critical alarm', data }) });

    expect(scheduleNotificationAsync.mock.lastCall).toMatchObject([
        { content: { title: 'Pump station', body: '1 critical alarm', data } },
    ]);
});
