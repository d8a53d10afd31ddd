import { WRITE_DEADLINE_MS } from '@lineside/core/link/timing.js';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { createStore } from 'zustand';
import { describeCrash } from '../utils/describeCrash';

const STORAGE_KEY = 'crashReport';
const NO_REPORT = { report: null, isUnseen: false };

/**
 * Answers a crash: it releases every held button, and keeps a report of the last one on the device.
 *
 * `store` holds `{ report, isUnseen }`. A report is `{ at, text }`. It is unseen if it ended an earlier run.
 */
export class Crashes {
    store = createStore(() => NO_REPORT);
    #services;
    #links;
    #systemHandler = ErrorUtils.getGlobalHandler();

    constructor({ services, links }) {
        this.#services = services;
        this.#links = links;
        ErrorUtils.setGlobalHandler((error, isFatal) => this.#handleUncaught(error, isFatal));
    }

    async load() {
        this.store.setState(JSON.parse(await AsyncStorage.getItem(STORAGE_KEY)) ?? NO_REPORT);
    }

    /** For an error that the app outlives, and shows on the crash screen. */
    handleCaught(error) {
        this.#links.releaseAll();
        this.#keep(this.#reportOf(error));
    }

    markSeen() {
        this.#keep(this.store.getState().report);
    }

    deleteReport() {
        this.#keep(null);
    }

    share() {
        const { text } = this.store.getState().report;
        return this.#services.files.share({ name: 'lineside-crash-report.txt', mimeType: 'text/plain', text });
    }

    stop() {
        ErrorUtils.setGlobalHandler(this.#systemHandler);
    }

    /** The system's handler ends the app, so it waits for the releases and the report, though not for long. */
    async #handleUncaught(error, isFatal) {
        const { clock } = this.#services.platform;
        await new Promise((resolve) => {
            const timer = clock.setTimeout(resolve, WRITE_DEADLINE_MS);
            Promise.allSettled([this.#links.releaseAll(), this.#keepForNextLaunch(error)]).then(() => {
                clock.clearTimeout(timer);
                resolve();
            });
        });
        this.#systemHandler(error, isFatal);
    }

    async #keepForNextLaunch(error) {
        await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify({ report: this.#reportOf(error), isUnseen: true }));
    }

    #keep(report) {
        this.store.setState({ report, isUnseen: false });
        // A report that cannot be stored can still be shared in this run.
        Promise.allSettled([AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(this.store.getState()))]);
    }

    #reportOf(error) {
        const { config, platform } = this.#services;
        const at = platform.clock.wallNow();
        const app = `Lineside ${config.appVersion} on ${Platform.OS} ${Platform.Version}`;
        return { at, text: [app, new Date(at).toISOString(), '', describeCrash(error)].join('\n') };
    }
}
