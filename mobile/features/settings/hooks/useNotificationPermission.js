import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { useStore } from 'zustand';
import useRuntime from '../../../hooks/useRuntime';

/** `permission` is 'granted', 'denied' or 'undetermined', and null until it is read. `request()` asks for it. */
export default function useNotificationPermission() {
    const { t } = useTranslation();
    const { services, notificationPermission: store } = useRuntime();
    const { notifications } = services;

    useEffect(() => {
        const read = async () => store.setState(await notifications.permission());
        read();
        // It can be changed in the system's settings, which take the app out of the foreground.
        const subscription = AppState.addEventListener('change', read);
        return () => subscription.remove();
    }, [notifications, store]);

    async function request() {
        store.setState(await notifications.requestPermission({ channelName: t('tabs.alarms') }));
        return store.getState();
    }

    return { permission: useStore(store), request };
}
