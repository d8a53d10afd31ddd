import AsyncStorage from '@react-native-async-storage/async-storage';
import { loadSettings } from './settings';

beforeEach(() => AsyncStorage.clear());

test('a fresh install polls twice a second, reconnects by itself and follows the phone’s language', async () => {
    const { store } = await loadSettings();

    expect(store.getState()).toMatchObject({ pollMs: 500, autoReconnect: true, language: null });
});

test('two changes made at once both outlive a restart', async () => {
    const settings = await loadSettings();

    await Promise.all([settings.change({ pollMs: 250 }), settings.change({ language: 'de' })]);

    expect((await loadSettings()).store.getState()).toMatchObject({ pollMs: 250, language: 'de' });
});

test.each([99, 10001, 500.5])('a polling interval of %d is refused', async (pollMs) => {
    const settings = await loadSettings();

    await expect(settings.change({ pollMs })).rejects.toThrow();
});

test('a change that cannot be stored does not take effect', async () => {
    const settings = await loadSettings();
    AsyncStorage.setItem.mockRejectedValueOnce(new Error('The disk is full.'));

    await expect(settings.change({ keepAwake: true })).rejects.toThrow('full');

    expect(settings.store.getState().keepAwake).toBe(false);
});
