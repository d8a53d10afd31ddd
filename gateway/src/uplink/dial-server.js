import { MAX_UPLINK_MESSAGE_BYTES } from '@lineside/core/remote/server/uplink.js';
import { WebSocket } from 'ws';

const HANDSHAKE_TIMEOUT_MS = 10000;

export function dialServer({ serverUrl, path, token }) {
    return new WebSocket(new URL(path, serverUrl), {
        headers: { Authorization: `Bearer ${token}` },
        handshakeTimeout: HANDSHAKE_TIMEOUT_MS,
        maxPayload: MAX_UPLINK_MESSAGE_BYTES,
        perMessageDeflate: false,
    });
}
