import { createContext, useContext } from 'react';

export const RuntimeContext = createContext(null);

/** The running app's stores and services: see `services/startRuntime.js`. */
export default function useRuntime() {
    return useContext(RuntimeContext);
}
