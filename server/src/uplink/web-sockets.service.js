import { MAX_UPLINK_MESSAGE_BYTES } from '@lineside/core/remote/server/uplink.js';
import { Dependencies, Injectable, Logger } from '@nestjs/common';
import { HttpAdapterHost } from '@nestjs/core';
import { WebSocketServer } from 'ws';
import { bearerTokenOf } from '../http/requests.js';

/** Hands each WebSocket to the service that has its path. */
@Injectable()
@Dependencies(HttpAdapterHost)
export class WebSocketsService {
    #logger = new Logger('WebSockets');
    #handlers = new Map();
    #server = new WebSocketServer({
        noServer: true,
        maxPayload: MAX_UPLINK_MESSAGE_BYTES,
        verifyClient: ({ req }, answer) => answer(this.#handlers.has(req.url), 404),
    });

    constructor(adapterHost) {
        this.adapterHost = adapterHost;
    }

    /** `handler(socket, bearerToken)` must check the token. */
    route(path, handler) {
        this.#handlers.set(path, handler);
    }

    onModuleInit() {
        this.adapterHost.httpAdapter.getHttpServer().on('upgrade', (request, connection, head) => {
            this.#server.handleUpgrade(request, connection, head, (socket) => {
                // ws closes a socket that has failed.
                socket.on('error', (error) => this.#logger.debug(`${request.url}: ${error.message}`));
                this.#handlers.get(request.url)(socket, bearerTokenOf(request));
            });
        });
    }

    onModuleDestroy() {
        this.#server.close();
        this.#server.clients.forEach((socket) => socket.terminate());
    }
}
