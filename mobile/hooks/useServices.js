import useRuntime from './useRuntime';

/** What the entry point handed to `App`. */
export default function useServices() {
    return useRuntime().services;
}
