import { once } from 'node:events';
import http from 'node:http';
import { json as readJson } from 'node:stream/consumers';

const PUSH_PATH = '/api/push';
const PLATFORMS = { 1: 'ios', 2: 'android' };
const MAX_NOTIFICATIONS = 100;

/** Why Apple or Google would turn this notification down, if they would. */
function vendorRefusal({ platform, topic, data = {} }) {
    if (PLATFORMS[platform] === 'ios') {
        return topic ? undefined : 'MissingTopic';
    }
    const isFlat = Object.values(data).every((value) => typeof value === 'string');
    return isFlat && !topic ? undefined : 'Request contains an invalid argument.';
}

/**
 * Stands in for Gorush in sync mode. It records each push with the `data` that expo-notifications would hand to the
 * app, and calls `onPush` with it.
 */
export async function startFakeForwarder({ onPush, port = 0 } = {}) {
    const pushes = [];
    const refusals = new Map();
    let isDown = false;

    function deliver(notification, token) {
        const { notif_id, title, message, data } = notification;
        const platform = PLATFORMS[notification.platform];
        const error = refusals.get(token) ?? vendorRefusal(notification);
        if (error) {
            return [{ notif_id, type: 'failed-push', platform, token: '*'.repeat(token.length), message, error }];
        }
        const push = { platform, token, title, message, data: platform === 'ios' ? data?.body : data };
        pushes.push(push);
        onPush?.(push);
        return [];
    }

    async function answer(request) {
        if (request.method !== 'POST' || request.url !== PUSH_PATH) {
            return [404, { message: 'Not found' }];
        }
        const { notifications = [] } = await readJson(request);
        forwarder.received.push(...notifications);
        if (isDown) {
            return [502, { message: 'The forwarder is down' }];
        }
        if (notifications.length === 0 || notifications.length > MAX_NOTIFICATIONS) {
            return [400, { message: `Send 1 to ${MAX_NOTIFICATIONS} notifications` }];
        }
        const logs = notifications.flatMap((one) => one.tokens.flatMap((token) => deliver(one, token)));
        return [200, { success: 'ok', counts: notifications.flatMap(({ tokens }) => tokens).length, logs }];
    }

    const server = http.createServer(async (request, response) => {
        const [status, body] = await answer(request).catch(({ message }) => [400, { message }]);
        response.writeHead(status, { 'Content-Type': 'application/json' }).end(JSON.stringify(body));
    });
    await once(server.listen(port, '127.0.0.1'), 'listening');

    const forwarder = {
        url: `http://127.0.0.1:${server.address().port}${PUSH_PATH}`,
        pushes,
        /** Every notification as it was posted, delivered or not. */
        received: [],
        setDown(value) {
            isDown = value;
        },
        /** Refuses this device token with that reason. With none, it is accepted again. */
        refuse(token, reason) {
            refusals.set(token, reason);
        },
        async stop() {
            server.close().closeAllConnections();
            await once(server, 'close');
        },
    };
    return forwarder;
}
