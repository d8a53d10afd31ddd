import { EventEmitter } from 'node:events';

const events = new EventEmitter().setMaxListeners(0);

/** The phone's operating system, as the mocked native modules report it. */
export const system = {
    appState: 'active',
    launchUrl: null,
    locale: 'en-US',
    isKeptAwake: false,
    speaker: { isOn: false, plays: 0 },

    subscribe(name, listener) {
        events.on(name, listener);
        return { remove: () => events.off(name, listener) };
    },
    emit: (name, event) => events.emit(name, event),
    /** Android's back button asks the newest listener first. It closes the app unless one of them answers true. */
    pressBack: () =>
        events
            .listeners('hardwareBackPress')
            .reverse()
            .some((listener) => listener()),
    setAppState(appState) {
        system.appState = appState;
        system.emit('appState.change', appState);
    },
};
