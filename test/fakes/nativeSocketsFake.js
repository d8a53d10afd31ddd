import net from 'node:net';
import tls from 'node:tls';
import { DeviceEventEmitter, NativeModules } from 'react-native';

// Stands in for the native halves of react-native-tcp-socket and react-native-quick-base64, under the libraries' own
// JavaScript. Import it before them. Whatever the host, it dials loopback.

const streams = new Map();
const tlsIds = new Set();

export const nativeSockets = {
    /** Every call that reached the native side, as `{ method, options }`. */
    calls: [],
    /** A plant's Wi-Fi without internet: only a socket bound to it reaches the plant. */
    needsWifiBinding: false,
};

function emit(event, id, fields) {
    DeviceEventEmitter.emit(event, { id, ...fields });
}

function connect(id, host, port, options) {
    nativeSockets.calls.push({ method: 'connect', options });
    // An error has no code, names the host, and is not followed by `close`.
    const emitError = () => emit('error', id, { error: `failed to connect to /${host} (port ${port})` });
    if (nativeSockets.needsWifiBinding && options.interface !== 'wifi') {
        setImmediate(emitError);
        return;
    }
    const dial = tlsIds.has(id) ? tls.connect : net.connect;
    const stream = dial({ host: '127.0.0.1', port, rejectUnauthorized: false, maxVersion: 'TLSv1.2' }, () =>
        emit('connect', id, { connection: {} }),
    );
    stream.on('data', (data) => emit('data', id, { data: data.toString('base64') }));
    stream.on('end', () => emit('end', id));
    stream.on('error', emitError);
    streams.set(id, stream);
}

NativeModules.TcpSockets = {
    connect,
    startTLS: (id) => tlsIds.add(id),
    setNoDelay: (id, noDelay) => streams.get(id).setNoDelay(noDelay),
    write: (id, base64, msgId) => streams.get(id).write(base64, 'base64', () => emit('written', id, { msgId })),
    // As on Android, `end` does not wait for what is still to be written.
    end(id) {
        nativeSockets.calls.push({ method: 'end' });
        streams.get(id).destroy();
    },
    destroy(id) {
        nativeSockets.calls.push({ method: 'destroy' });
        streams.get(id)?.destroy();
    },
    /** Only what iOS gives: no fingerprint and no raw certificate. */
    async getPeerCertificate(id) {
        const { modulus, exponent, bits, subject, issuer } = streams.get(id).getPeerCertificate();
        return { modulus, exponent, bits, subject, issuer };
    },
    addListener: () => null,
    removeListeners: () => null,
};

NativeModules.QuickBase64 = {
    base64FromArrayBuffer: (buffer) => Buffer.from(buffer).toString('base64'),
    base64ToArrayBuffer: (text) => Uint8Array.from(Buffer.from(text, 'base64')).buffer,
};
