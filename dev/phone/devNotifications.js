import { ALARM_CHANNEL_ID } from '@lineside/core/remote/server/phoneApi.js';
import { scheduleNotificationAsync } from 'expo-notifications';
import { Platform } from 'react-native';

const RECONNECT_MS = 3000;

function show({ title, message, data }) {
    return scheduleNotificationAsync({
        content: { title, body: message, data },
        trigger: { channelId: ALARM_CHANNEL_ID },
    });
}

function listen(feedUrl, clock) {
    const feed = new WebSocket(feedUrl);
    feed.onmessage = (event) => show(JSON.parse(event.data));
    feed.onclose = () => clock.setTimeout(() => listen(feedUrl, clock), RECONNECT_MS);
}

/**
 * A real device token needs the publisher's push credentials. So `token` stands in, and what the fake forwarder gets
 * for it is shown as a local notification while the app runs. Permission and taps stay the phone's own.
 */
export function createDevNotifications(notifications, { token, feedUrl, clock }) {
    listen(feedUrl, clock);
    return {
        ...notifications,
        deviceToken: async () => ({ platform: Platform.OS, token }),
        onTokenChange: () => () => null,
    };
}
