import net from 'node:net';
import tls from 'node:tls';
import { setResetOnClose } from './reset-on-close.js';

function attach(stream, tcpSocket, { onData, onClose }) {
    stream.on('data', onData);
    stream.on('close', onClose);
    // 'close' follows every error, and is the one signal that callers act on.
    stream.on('error', () => stream.destroy());

    const detach = () => stream.off('data', onData).off('close', onClose);
    return {
        write: (bytes) => stream.write(bytes),
        close() {
            detach();
            if (tcpSocket.connecting || stream.secureConnecting) {
                stream.destroy();
            } else {
                setResetOnClose(tcpSocket, false);
                stream.destroySoon();
            }
        },
        reset() {
            detach();
            if (tcpSocket.readyState === 'open') {
                tcpSocket.resetAndDestroy();
            }
            stream.destroy();
        },
    };
}

/** The `network` service on Node's sockets. */
export const nodeNetwork = {
    connect({ host, port }, handlers) {
        const socket = net.connect({ host, port, noDelay: true }, () => {
            // Otherwise the system goes on sending a dead process's write, and delivers it when the network returns.
            setResetOnClose(socket, true);
            handlers.onOpen();
        });
        return attach(socket, socket, handlers);
    },

    /** Accepts any certificate, and hands its RSA key to the caller to compare before it writes. */
    connectTls({ host, port }, handlers) {
        const socket = net.connect({ host, port, noDelay: true });
        const stream = tls.connect({ socket, rejectUnauthorized: false }, () => {
            const { modulus, exponent } = stream.getPeerCertificate();
            handlers.onOpen({ modulus, exponent });
        });
        return attach(stream, socket, handlers);
    },
};
