import { once } from 'node:events';
import net from 'node:net';
import { Dependencies, Injectable, Logger } from '@nestjs/common';
import { CLOCK, SETTINGS } from '../common/providers.js';

const PORTS_PER_PERSON = 4;
const BROKEN_PORT_REST_MS = 5000;
const PHONE_SOCKET = { noDelay: true, keepAlive: true, keepAliveInitialDelay: 30000 };

/** The range of ports, each lent to one tunnel until it has accepted one connection. */
@Injectable()
@Dependencies(SETTINGS, CLOCK)
export class RelayPortsService {
    #logger = new Logger('Relay');
    // The port that has been free longest goes first, so that a late phone seldom meets another's tunnel.
    #free;
    #waiting = new Set();
    #holders = new Set();

    constructor({ relay: { firstPort, lastPort, bindAddress } }, clock) {
        this.#free = Array.from({ length: lastPort - firstPort + 1 }, (_, index) => firstPort + index);
        this.bindAddress = bindAddress;
        this.clock = clock;
    }

    /** Gives a listening port when it is the tunnel's turn. */
    lendTo(tunnel) {
        this.#waiting.add(tunnel);
        tunnel.once('close', () => this.#waiting.delete(tunnel));
        this.#serveQueue();
        return tunnel.waitFor('port');
    }

    #serveQueue() {
        for (const tunnel of this.#waiting) {
            if (this.#free.length === 0) {
                return;
            }
            const held = [...this.#holders].filter(({ personId }) => personId === tunnel.personId);
            if (!this.#holders.has(tunnel) && held.length < PORTS_PER_PERSON) {
                this.#holders.add(tunnel);
                this.#listen(this.#free.shift(), tunnel);
            }
        }
    }

    async #listen(port, tunnel) {
        const listener = net.createServer(PHONE_SOCKET);
        listener.on('error', (error) => this.#logger.warn(`Port ${port} of RELAY_PORTS failed: ${error.code}`));
        try {
            await once(listener.listen(port, this.bindAddress), 'listening');
        } catch {
            // The tunnel keeps its place in the queue, for the next port.
            this.clock.setTimeout(() => this.#giveBack(port), BROKEN_PORT_REST_MS);
            this.#holders.delete(tunnel);
            this.#serveQueue();
            return;
        }
        this.#waiting.delete(tunnel);

        const release = () => {
            tunnel.off('close', release);
            listener.close();
            this.#holders.delete(tunnel);
            this.#giveBack(port);
        };
        if (tunnel.isClosed) {
            release();
            return;
        }
        tunnel.once('close', release);
        listener.on('connection', (socket) => {
            // The phone learns the port only after the gateway has joined, so anybody earlier is a stranger.
            if (tunnel.hasGateway) {
                release();
                tunnel.joinPhone(socket);
            } else {
                socket.destroy();
            }
        });
        tunnel.emit('port', port);
    }

    #giveBack(port) {
        this.#free.push(port);
        this.#serveQueue();
    }
}
