import { ALARM_CHANNEL_ID } from '@lineside/core/remote/server/phoneApi.js';
import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';

const SHOW_IN_FOREGROUND = {
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
};

function deviceTokenOf({ type, data }) {
    return { platform: type, token: data };
}

/** From Android 13 the status is 'denied' before anybody was asked. Asking makes the channel, which tells them apart. */
async function readPermission() {
    const { status, canAskAgain } = await Notifications.getPermissionsAsync();
    if (status === 'denied' && canAskAgain && !(await Notifications.getNotificationChannelAsync(ALARM_CHANNEL_ID))) {
        return 'undetermined';
    }
    return status;
}

export function createPhoneNotifications() {
    const handledTaps = new Set();
    Notifications.setNotificationHandler({ handleNotification: async () => SHOW_IN_FOREGROUND });

    return {
        permission: readPermission,

        /** Android shows its prompt only once a channel exists. */
        async requestPermission({ channelName }) {
            await Notifications.setNotificationChannelAsync(ALARM_CHANNEL_ID, {
                name: channelName,
                importance: Notifications.AndroidImportance.HIGH,
            });
            return (await Notifications.requestPermissionsAsync()).status;
        },

        openSystemSettings: () => Linking.openSettings(),

        /** Rejects in a build without the publisher's push credentials. */
        deviceToken: async () => deviceTokenOf(await Notifications.getDevicePushTokenAsync()),

        onTokenChange(listener) {
            const subscription = Notifications.addPushTokenListener((token) => listener(deviceTokenOf(token)));
            return () => subscription.remove();
        },

        /** Gives the tap that started the app too. That one may also come as an event, so repeats are dropped. */
        onTap(listener) {
            function handleResponse({ notification: { request } }) {
                Notifications.clearLastNotificationResponse();
                if (!handledTaps.has(request.identifier)) {
                    handledTaps.add(request.identifier);
                    listener(request.content.data);
                }
            }

            const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
            const launchResponse = Notifications.getLastNotificationResponse();
            if (launchResponse) {
                handleResponse(launchResponse);
            }
            return () => subscription.remove();
        },
    };
}
