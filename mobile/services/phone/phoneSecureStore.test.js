import AsyncStorage from '@react-native-async-storage/async-storage';
import { createPhoneSecureStore } from './phoneSecureStore';

jest.mock('expo-secure-store', () => jest.requireActual('@lineside/test/fakes/keychainFake.js'));

beforeEach(() => AsyncStorage.clear());

test('a secret outlives a restart', async () => {
    await createPhoneSecureStore().set('pin', 'hash');

    expect(await createPhoneSecureStore().get('pin')).toBe('hash');
});

test('a secret that the keychain kept through an uninstall is cleared at the first launch', async () => {
    await createPhoneSecureStore().set('pin', 'hash');

    await AsyncStorage.clear();

    expect(await createPhoneSecureStore().get('pin')).toBeNull();
});

test('a secret that was stored at the second try outlives a restart', async () => {
    const secureStore = createPhoneSecureStore();
    AsyncStorage.setItem.mockRejectedValueOnce(new Error('disk full'));
    await expect(secureStore.set('pin', 'hash')).rejects.toThrow('disk full');

    await secureStore.set('pin', 'hash');

    expect(await createPhoneSecureStore().get('pin')).toBe('hash');
});

test('a store that failed to open is opened by the next call', async () => {
    await createPhoneSecureStore().set('pin', 'hash');
    AsyncStorage.getItem.mockRejectedValueOnce(new Error('disk I/O error'));
    const secureStore = createPhoneSecureStore();
    await expect(secureStore.get('pin')).rejects.toThrow('disk I/O error');

    expect(await secureStore.get('pin')).toBe('hash');
});
