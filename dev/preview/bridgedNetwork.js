import { POLITE_CLOSE } from '../bridge/constants.js';

function openSocket(url, { onOpen, onData, onClose }) {
    const webSocket = new WebSocket(url);
    webSocket.binaryType = 'arraybuffer';
    // The one text message says that the far socket is open, and gives its TLS key. All else is its bytes.
    webSocket.onmessage = ({ data }) =>
        typeof data === 'string' ? onOpen(JSON.parse(data)) : onData(new Uint8Array(data));
    webSocket.onclose = () => onClose();

    function end(code) {
        webSocket.onmessage = null;
        webSocket.onclose = null;
        webSocket.close(code);
    }

    return { write: (bytes) => webSocket.send(bytes), close: () => end(POLITE_CLOSE), reset: () => end() };
}

/** The `network` service for a browser, which has no TCP: each socket is a WebSocket to the bridge. */
export function createBridgedNetwork(bridgeUrl) {
    const through =
        (path) =>
        ({ host, port }, handlers) =>
            openSocket(`${bridgeUrl}${path}?${new URLSearchParams({ host, port })}`, handlers);
    return { connect: through('/tcp'), connectTls: through('/tls') };
}
