// Runs before every test file of the app. It stands in for native code, and for what Metro would provide.
import { configure } from '@testing-library/react-native';
import { AppState, BackHandler } from 'react-native';
import 'react-native-gesture-handler/jestSetup';
import { system as mockSystem } from './system.js';

// Screens wait on real sockets, on machines that may be busy.
configure({ asyncUtilTimeout: 15000 });

AppState.addEventListener = (name, listener) => mockSystem.subscribe(`appState.${name}`, listener);
Object.defineProperty(AppState, 'currentState', { configurable: true, get: () => mockSystem.appState });
BackHandler.addEventListener = (name, listener) => mockSystem.subscribe(name, listener);

jest.mock('@lineside/mobile/routes', () => ({ ROUTES: require('./routeContext.js').routeContext() }));

// A key that no language has would otherwise show as itself, and pass unseen.
jest.mock('@lineside/mobile/services/i18n', () => {
    const actual = jest.requireActual('@lineside/mobile/services/i18n');
    function parseMissingKeyHandler(key) {
        throw new Error(`No wording has the key ${key}.`);
    }
    return { ...actual, createI18n: (locale) => actual.createI18n(locale).cloneInstance({ parseMissingKeyHandler }) };
});

jest.mock('@react-native-async-storage/async-storage', () =>
    require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('react-native-reanimated', () => require('react-native-reanimated/mock'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);

jest.mock('expo-audio', () => ({
    setAudioModeAsync: jest.fn(),
    createAudioPlayer: () => ({
        seekTo: jest.fn(),
        play: () => Object.assign(mockSystem.speaker, { isOn: true, plays: mockSystem.speaker.plays + 1 }),
        pause: () => Object.assign(mockSystem.speaker, { isOn: false }),
        release: jest.fn(),
    }),
}));

jest.mock('expo-keep-awake', () => {
    const { useEffect } = require('react');
    function useKeepAwake() {
        useEffect(() => {
            mockSystem.isKeptAwake = true;
            return () => {
                mockSystem.isKeptAwake = false;
            };
        }, []);
    }
    return { useKeepAwake };
});

jest.mock('expo-network', () => ({
    addNetworkStateListener: (listener) => mockSystem.subscribe('network', listener),
}));

jest.mock('expo-localization', () => {
    const getLocales = () => [{ languageTag: mockSystem.locale, languageCode: mockSystem.locale.split('-')[0] }];
    return { ...jest.requireActual('expo-localization'), getLocales, useLocales: getLocales };
});

jest.mock('expo-linking', () => ({
    ...jest.requireActual('expo-linking'),
    createURL: (path) => `lineside://${path}`,
    resolveScheme: () => 'lineside',
    getLinkingURL: () => mockSystem.launchUrl,
    addEventListener: (name, listener) => mockSystem.subscribe(`linking.${name}`, listener),
}));
