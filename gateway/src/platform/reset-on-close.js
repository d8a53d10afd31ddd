import koffi from 'koffi';

// SOL_SOCKET and SO_LINGER, from each system's <sys/socket.h>.
const LINGER_OPTION = { linux: [1, 13], darwin: [0xffff, 0x80] }[process.platform];

const setsockopt =
    LINGER_OPTION && koffi.load(null).func('int setsockopt(int fd, int level, int name, void *value, uint32_t bytes)');

/**
 * Chooses whether the system resets a connected socket when it is closed, as it is when this process dies. Node has no
 * call for this, and on Windows it gives no descriptor to make one with.
 */
export function setResetOnClose(socket, isOn) {
    if (LINGER_OPTION && socket.readyState === 'open') {
        const linger = Int32Array.of(Number(isOn), 0);
        // It fails for a socket that is dead already.
        if (setsockopt(socket._handle.fd, ...LINGER_OPTION, linger, linger.byteLength) !== 0) {
            socket.destroy();
        }
    }
}
