import { createServerPushService } from '@lineside/mobile/services/serverPushService';
import { createFakePushService } from '../push/fakePushService.js';

/**
 * The preview's PushService is the fake, and a tap on a `PushBanner` is emitted through it. With a server, the
 * registrations go there instead, so that its pushes come back by way of the fake forwarder and the bridge.
 */
export function createPreviewPush({ bridge, serverUrl }) {
    const fake = createFakePushService();
    return {
        streamUrl: serverUrl && `http://${bridge}/pushes`,
        tap: ({ alarmId = null, connectionId }) => fake.emit(alarmId, connectionId),
        createPushService: (parts) =>
            serverUrl ? { ...createServerPushService(parts), onNotification: fake.onNotification } : fake,
    };
}
