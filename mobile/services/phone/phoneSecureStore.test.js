import AsyncStorage from '@react-native-async-storage/async-storage';
import { createPhoneSecureStore } from './phoneSecureStore';

jest.mock('@react-native-async-storage/async-storage', () =>
    jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-secure-store', () => jest.requireActual('@lineside/test/fakes/keychainFake.js'));

test('a secret outlives a restart', async () => {
    await createPhoneSecureStore().set('pin', 'hash');

    expect(await createPhoneSecureStore().get('pin')).toBe('hash');
});

test('a secret that the keychain kept through an uninstall is cleared at the first launch', async () => {
    await createPhoneSecureStore().set('pin', 'hash');

    await AsyncStorage.clear();

    expect(await createPhoneSecureStore().get('pin')).toBeNull();
});
