import { pushDataSchema } from '@lineside/core/remote/server/phoneApi.js';
import { getLocales } from 'expo-localization';
import { localeFor } from './i18n';

/**
 * The release PushService: the server stores the registrations and delivers the pushes.
 *
 * - `register(connectionId, deviceToken)`, `unregister(connectionId)` and `sendTest(connectionId)` reject if they fail.
 * - `onNotification(listener)` calls `listener(alarmId, connectionId)` for a tapped push, also the one that started the
 *   app, and returns the function that unsubscribes. A push about no single alarm has a null `alarmId`.
 */
export function createServerPushService({ services, api, account, connections, settings }) {
    return {
        register(connectionId, deviceToken) {
            const fingerprint = connections.get(connectionId).certFingerprint;
            const [language] = localeFor(settings.store.getState().language, getLocales()).split('-');
            const registration = { ...deviceToken, fingerprint, language };
            return account.withSession((session) => api.registerPush(session, connectionId, registration));
        },
        unregister: (connectionId) => account.withSession((session) => api.unregisterPush(session, connectionId)),
        sendTest: (connectionId) => account.withSession((session) => api.testPush(session, connectionId)),
        onNotification(listener) {
            return services.notifications.onTap((data) => {
                const push = pushDataSchema.safeParse(data).data;
                if (push) {
                    listener(push.alarmId ?? null, push.connectionId);
                }
            });
        },
    };
}
