import net from 'node:net';
import ethernetIp from 'st-ethernet-ip';

/** A connected st-ethernet-ip client. It has no setting for the port, so its socket is given ours as it connects. */
export async function connectStClient({ host, port }) {
    const client = new ethernetIp.Controller();
    const { connect } = net.Socket.prototype;
    net.Socket.prototype.connect = function connectToPort(options, ...rest) {
        return connect.call(this, this === client ? { host, port } : options, ...rest);
    };
    try {
        const [slot, listsTags] = [0, false];
        await client.connect(host, slot, listsTags);
    } finally {
        net.Socket.prototype.connect = connect;
    }
    return client;
}
