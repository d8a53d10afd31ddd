import { Platform } from 'react-native';
import { openNativeSocket } from './nativeSocket';

// Half of a caller's usual deadline, which leaves the second way its turn.
const FIRST_WAY_TIMEOUT_MS = 1500;

// RFC 1918 and link-local addresses, and names that only a local network resolves.
const PRIVATE_HOST = /^(10\.|192\.168\.|172\.(1[6-9]|2\d|3[01])\.|169\.254\.)|\.local$|^(?!localhost$)[^.:]+$/i;

/**
 * The `network` service. Android sends everything over mobile data while the plant's Wi-Fi has no internet, but a
 * socket bound to Wi-Fi misses a VPN or Ethernet. So a private address is tried both ways, the last good one first.
 */
export function createPhoneNetwork() {
    const needsWifi = new Map();

    function open(target, handlers) {
        if (Platform.OS !== 'android' || !PRIVATE_HOST.test(target.host)) {
            return openNativeSocket(target, handlers);
        }

        function tryWay(isBoundToWifi, limit, onFailure) {
            let hasOpened = false;
            return openNativeSocket(
                { ...target, ...limit, ...(isBoundToWifi && { interface: 'wifi' }) },
                {
                    onOpen(peerKey) {
                        hasOpened = true;
                        needsWifi.set(target.host, isBoundToWifi);
                        handlers.onOpen(peerKey);
                    },
                    onData: handlers.onData,
                    onClose: () => (hasOpened ? handlers.onClose() : onFailure()),
                },
            );
        }

        const isWifiFirst = needsWifi.get(target.host) ?? false;
        let socket = tryWay(isWifiFirst, { connectTimeout: FIRST_WAY_TIMEOUT_MS }, () => {
            socket = tryWay(!isWifiFirst, {}, handlers.onClose);
        });
        return { write: (bytes) => socket.write(bytes), close: () => socket.close(), reset: () => socket.reset() };
    }

    return {
        connect: ({ host, port }, handlers) => open({ host, port, isTls: false }, handlers),
        connectTls: ({ host, port }, handlers) => open({ host, port, isTls: true }, handlers),
    };
}
