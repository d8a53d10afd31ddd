import { fromByteArray, toByteArray } from 'react-native-quick-base64';
import TcpSocket from 'react-native-tcp-socket';

// Android ignores a destroy that comes before its connect thread has started, and the library takes no second one.
const CONNECT_THREAD_STARTED_MS = 1000;

/**
 * One socket of react-native-tcp-socket, behind the contract of the `network` service. Native errors are not passed
 * on: they have no code, and their text can hold the host.
 */
export function openNativeSocket({ isTls, ...options }, { onOpen, onData, onClose }) {
    // Given a `ca`, iOS accepts any certificate. So neither platform judges it, and the caller compares the key.
    const socket = isTls
        ? TcpSocket.connectTLS({ ...options, rejectUnauthorized: false })
        : TcpSocket.createConnection(options);
    let isConnected = false;
    let state = 'opening';
    let lastWrite = Promise.resolve();

    // Our patch makes `destroy` a TCP reset.
    function reset() {
        state = 'ended';
        if (isConnected) {
            socket.destroy();
        } else {
            setTimeout(() => socket.destroy(), CONNECT_THREAD_STARTED_MS);
        }
    }

    function handleEnd() {
        const wasEnded = state === 'ended';
        state = 'ended';
        socket.destroy();
        if (!wasEnded) {
            onClose();
        }
    }

    // Android rejects a key that is not RSA. That is no gateway's key, and having none matches no fingerprint.
    async function readPeerKey() {
        const certificate = await socket.getPeerCertificate().catch(() => null);
        return { modulus: certificate?.modulus, exponent: certificate?.exponent };
    }

    async function handleConnect() {
        isConnected = true;
        if (state === 'ended') {
            socket.destroy();
            return;
        }
        socket.setNoDelay(true);
        const peerKey = isTls ? await readPeerKey() : undefined;
        if (state === 'opening') {
            state = 'open';
            onOpen(peerKey);
        }
    }

    function handleData(base64) {
        if (state === 'open') {
            onData(toByteArray(base64));
        }
    }

    socket.on(isTls ? 'secureConnect' : 'connect', handleConnect);
    // Bytes cross to the system as base64. Left to the library, that is done in JavaScript and takes milliseconds a poll.
    socket.setEncoding('base64').on('data', handleData);
    // Any one of these may come without the others.
    socket.on('error', handleEnd).on('end', handleEnd).on('close', handleEnd);

    return {
        write(bytes) {
            if (state === 'open') {
                lastWrite = new Promise((resolve) => socket.write(fromByteArray(bytes), 'base64', resolve));
            }
        },
        close() {
            if (state === 'opening') {
                reset();
            } else if (state === 'open') {
                state = 'ended';
                // Android writes and closes on different threads.
                lastWrite.then(() => socket.end());
            }
        },
        reset,
    };
}
