import { DEFAULT_POLL_MS, MAX_POLL_MS, MIN_POLL_MS } from '@lineside/core/link/timing.js';
import AsyncStorage from '@react-native-async-storage/async-storage';
import * as z from 'zod';
import { createStore } from 'zustand';
import { createQueue } from '../utils/createQueue';
import { LANGUAGES } from './i18n';

const STORAGE_KEY = 'settings';

export const pollMsSchema = z.int().min(MIN_POLL_MS).max(MAX_POLL_MS);

const settingsSchema = z.object({
    pollMs: pollMsSchema.default(DEFAULT_POLL_MS),
    autoReconnect: z.boolean().default(true),
    keepAwake: z.boolean().default(false),
    // Null follows the phone.
    language: z.enum(LANGUAGES).nullable().default(null),
    // Null is the server that the app was built for.
    serverUrl: z.string().nullable().default(null),
    lastConnectionId: z.string().nullable().default(null),
});

export async function loadSettings() {
    const stored = JSON.parse((await AsyncStorage.getItem(STORAGE_KEY)) ?? '{}');
    const store = createStore(() => settingsSchema.parse(stored));
    const enqueue = createQueue();

    return {
        store,
        /** A change takes effect once it is stored. If it rejects, nothing has changed. */
        change(changes) {
            return enqueue(async () => {
                const settings = settingsSchema.parse({ ...store.getState(), ...changes });
                await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(settings));
                store.setState(settings);
            });
        },
    };
}
