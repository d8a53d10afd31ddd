import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import useAction from '../../../hooks/useAction';
import useRuntime from '../../../hooks/useRuntime';

/** Acknowledges exactly these events, each through its own link, as `{ run, isBusy, error }`. */
export default function useAcknowledge(events, onDone) {
    const { links } = useRuntime();

    function acknowledgeOn(connectionId) {
        const ids = events.filter((event) => event.connectionId === connectionId).map(({ id }) => id);
        return links.store.getState()[connectionId].link.acknowledge(ids);
    }

    return useAction(async () => {
        const connectionIds = new Set(events.map(({ connectionId }) => connectionId));
        try {
            await Promise.all([...connectionIds].map(acknowledgeOn));
        } catch (error) {
            notificationAsync(NotificationFeedbackType.Error);
            throw error;
        }
        notificationAsync(NotificationFeedbackType.Success);
        onDone?.();
    });
}
