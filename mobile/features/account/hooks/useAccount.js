import { useStore } from 'zustand';
import useRuntime from '../../../hooks/useRuntime';

/** `{ serverUrl, session, profile, wasEndedByServer }`: see `Account`. */
export default function useAccount() {
    return useStore(useRuntime().account.store);
}
