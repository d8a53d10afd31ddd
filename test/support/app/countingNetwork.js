import { nodeNetwork } from '@lineside/gateway/src/platform/node-network.js';

/** Node's network, counting the sockets that were `opened`, that are `open`, and the `mostOpen` at one time. */
export function createCountingNetwork() {
    const network = { ...nodeNetwork, connect, opened: 0, open: 0, mostOpen: 0 };

    function connect(target, handlers) {
        let isOpen = true;
        const ending = (end) => () => {
            network.open -= Number(isOpen);
            isOpen = false;
            end();
        };
        network.opened += 1;
        network.open += 1;
        network.mostOpen = Math.max(network.mostOpen, network.open);
        const socket = nodeNetwork.connect(target, { ...handlers, onClose: ending(handlers.onClose) });
        return { write: socket.write, close: ending(socket.close), reset: ending(socket.reset) };
    }

    return network;
}
