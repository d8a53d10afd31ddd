/**
 * Stands in for the app's PushService, with no server behind it. An entry hands it in as
 * `createPushService: () => fake`.
 */
export function createFakePushService() {
    const listeners = new Set();
    const unheard = [];

    function refuseWhileDown() {
        if (fake.isDown) {
            throw new Error('The push service is down.');
        }
    }

    const fake = {
        /** The device token of each registered connection, by connection id. */
        registrations: new Map(),
        isDown: false,

        /** A push that is tapped. While the app is closed it waits for the next start, as on a phone. */
        emit(alarmId, connectionId) {
            if (listeners.size === 0) {
                unheard.push([alarmId, connectionId]);
            }
            listeners.forEach((listener) => listener(alarmId, connectionId));
        },

        async register(connectionId, deviceToken) {
            refuseWhileDown();
            fake.registrations.set(connectionId, deviceToken);
        },
        async unregister(connectionId) {
            refuseWhileDown();
            fake.registrations.delete(connectionId);
        },
        async sendTest(connectionId) {
            refuseWhileDown();
            fake.testsSent.push(connectionId);
        },
        testsSent: [],
        onNotification(listener) {
            listeners.add(listener);
            unheard.splice(0).forEach((tap) => listener(...tap));
            return () => listeners.delete(listener);
        },
    };
    return fake;
}
