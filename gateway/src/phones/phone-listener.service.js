import { once } from 'node:events';
import { STATUS_CODES } from 'node:http';
import https from 'node:https';
import { MAX_PHONE_MESSAGE_BYTES, SOCKET_PATH } from '@lineside/core/remote/messages.js';
import { Dependencies, HttpStatus, Injectable, Logger } from '@nestjs/common';
import { WebSocketServer } from 'ws';
import { TicketsService } from '../enrolment/tickets.service.js';
import { listenError } from '../start-error.js';
import { IDENTITY, PLATFORM, SETTINGS } from '../tokens.js';
import { PhonesService } from './phones.service.js';

// iOS stops at TLS 1.2 on the socket that the app has. TLS 1.3 keeps Node's own suites.
const TLS_OPTIONS = { minVersion: 'TLSv1.2', ciphers: 'ECDHE+AESGCM:ECDHE+CHACHA20' };

// A tunnel is dialled before its phone connects, which may take 10 s.
const HANDSHAKE_TIMEOUT_MS = 20000;
const TICKET_TIMEOUT_MS = 15000;
const MAX_CONNECTIONS = 4000;

function refuse(socket, status) {
    socket.end(`HTTP/1.1 ${status} ${STATUS_CODES[status]}\r\nConnection: close\r\nContent-Length: 0\r\n\r\n`);
}

/** The TLS listener for phones, on the LAN and through tunnels alike. Only a good ticket gets a WebSocket. */
@Injectable()
@Dependencies(SETTINGS, PLATFORM, IDENTITY, TicketsService, PhonesService)
export class PhoneListenerService {
    #logger = new Logger('Phones');
    #settings;
    #clock;
    #tickets;
    #phones;
    #server;
    #webSockets = new WebSocketServer({ noServer: true, clientTracking: false, maxPayload: MAX_PHONE_MESSAGE_BYTES });
    #ticketTimers = new WeakMap();

    constructor(settings, platform, identity, tickets, phones) {
        this.#settings = settings;
        this.#clock = platform.clock;
        this.#tickets = tickets;
        this.#phones = phones;
        this.#server = https.createServer({
            ...TLS_OPTIONS,
            key: identity.privateKey,
            cert: identity.certificate,
            handshakeTimeout: HANDSHAKE_TIMEOUT_MS,
        });
        this.#server.maxConnections = MAX_CONNECTIONS;
        this.#server.on('secureConnection', (socket) => this.#awaitTicket(socket));
        this.#server.on('request', (_request, response) => response.writeHead(HttpStatus.NOT_FOUND).end());
        this.#server.on('upgrade', (request, socket, head) => this.#upgrade(request, socket, head));
    }

    /** Null if the gateway accepts no inbound connection. */
    get port() {
        return this.#server.address()?.port ?? null;
    }

    async onApplicationBootstrap() {
        const { phoneBind, phonePort } = this.#settings;
        if (phoneBind !== 'none') {
            const host = phoneBind === 'all' ? undefined : phoneBind;
            this.#server.listen({ host, port: phonePort, backlog: MAX_CONNECTIONS });
            await once(this.#server, 'listening').catch((error) => {
                throw listenError(error, 'PHONE_PORT or PHONE_BIND');
            });
        }
        this.#server.on('error', (error) => this.#logger.error(`A connection was not accepted: ${error.message}`));
    }

    onModuleDestroy() {
        this.#webSockets.close();
        this.#server.close();
    }

    /** Treats a tunnel's stream as a phone that has just connected. */
    acceptTunnel(stream) {
        this.#server.emit('connection', stream);
    }

    #awaitTicket(socket) {
        const timer = this.#clock.setTimeout(() => socket.destroy(), TICKET_TIMEOUT_MS);
        this.#ticketTimers.set(socket, timer);
        socket.on('error', () => socket.destroy());
        socket.on('close', () => this.#clock.clearTimeout(timer));
    }

    async #upgrade(request, socket, head) {
        if (request.url !== SOCKET_PATH) {
            refuse(socket, HttpStatus.NOT_FOUND);
            return;
        }
        const ticket = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
        const claims = ticket && (await this.#tickets.verify(ticket));
        if (!claims) {
            refuse(socket, HttpStatus.UNAUTHORIZED);
            return;
        }
        this.#webSockets.handleUpgrade(request, socket, head, (webSocket) => {
            this.#clock.clearTimeout(this.#ticketTimers.get(socket));
            // A tunnel's stream has no address.
            const way = socket.remoteAddress ? 'host' : 'relay';
            this.#phones.admit({ socket: webSocket, stream: socket, claims, way });
        });
    }
}
