import { EventEmitter } from 'node:events';

const events = new EventEmitter().setMaxListeners(0);

/** The phone's operating system, as the mocked native modules report it. */
export const system = {
    appState: 'active',
    launchUrl: null,
    locale: 'en-US',

    subscribe(name, listener) {
        events.on(name, listener);
        return { remove: () => events.off(name, listener) };
    },
    emit: (name, event) => events.emit(name, event),
    setAppState(appState) {
        system.appState = appState;
        system.emit('appState.change', appState);
    },
};
