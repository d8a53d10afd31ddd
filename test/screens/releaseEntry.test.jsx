import '../fakes/nativeSocketsFake.js';
import { renderAsync, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';
import { startModbusFake } from '../fakes/modbusFake.js';
import { forThisTest } from '../support/app/devices.js';
import { fillIn, tap } from '../support/app/gestures.js';
import { createTestSqlite } from '../support/app/testSqlite.js';
import { projectFileText } from '../support/buildProject.js';
import { eventually } from '../support/eventually.js';

const mockSqlite = createTestSqlite();
const mockPickedText = projectFileText({
    tags: [{ name: 'Temperature', address: '40001', scale: 0.1 }],
    elements: [{ kind: 'numericDisplay', label: 'Temperature', tagId: 'Temperature', format: '0.0' }],
});

jest.mock('react-native-quick-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-secure-store', () => jest.requireActual('../fakes/keychainFake.js'));
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: () => mockSqlite.open() }));
jest.mock('expo-crypto', () => {
    const { getRandomValues, randomUUID, subtle } = jest.requireActual('node:crypto');
    return { getRandomValues, randomUUID, digest: (algorithm, bytes) => subtle.digest(algorithm, bytes) };
});
jest.mock('expo-document-picker', () => ({
    getDocumentAsync: async () => ({ canceled: false, assets: [{ name: 'skid.lineside.json', uri: 'file:///skid' }] }),
}));
jest.mock('expo-file-system', () => ({
    File: class {
        size = 1000;
        text = () => mockPickedText;
    },
}));
jest.mock('expo-notifications', () => ({
    setNotificationHandler: () => null,
    getPermissionsAsync: async () => ({ status: 'undetermined' }),
    getLastNotificationResponse: () => null,
    addNotificationResponseReceivedListener: () => ({ remove: () => null }),
    addPushTokenListener: () => ({ remove: () => null }),
}));

async function bootReleaseEntry() {
    const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
    await import('@lineside/mobile/index');
    const [, provideRoot] = registerComponent.mock.calls.findLast(([name]) => name === 'main');
    const Root = provideRoot();
    globalThis.IS_REACT_ACT_ENVIRONMENT = false;
    await renderAsync(<Root />);
}

// The app has stopped once it closes its database.
afterAll(() => eventually(() => expect(mockSqlite.isOpen).toBe(false)));

test('the release entry, with only native modules mocked, goes from a fresh install to a live value', async () => {
    const device = await forThisTest(startModbusFake({ 40001: 250 }));
    await bootReleaseEntry();

    await tap('Direct panel');
    await fillIn({ Name: 'Skid', Host: device.host, Port: device.port });
    await tap('Save');
    await tap('Choose a file');
    await tap('Install');

    expect(await screen.findByText('25.0')).toBeOnTheScreen();
});
