import { TUNNEL_PATH } from '@lineside/core/remote/server/uplink.js';
import { Dependencies, Injectable } from '@nestjs/common';
import { Any, EntityManager } from 'typeorm';
import { Session } from '../accounts/accounts.entities.js';
import { CLOCK, SETTINGS } from '../common/providers.js';
import { QUICK_ROUND_MS, RoundsService } from '../common/rounds.service.js';
import { Membership } from '../gateways/gateways.entities.js';
import { LicencesService } from '../gateways/licences.service.js';
import { Refusal } from '../http/refusal.js';
import { UplinksService } from '../uplink/uplinks.service.js';
import { WebSocketsService } from '../uplink/web-sockets.service.js';
import { RelayPortsService } from './relay-ports.service.js';
import { Tunnel } from './tunnel.js';

const WAIT_FOR_PORT_MS = 10000;
const WAIT_FOR_GATEWAY_MS = 5000;
const WAIT_FOR_PHONE_MS = 10000;

@Injectable()
@Dependencies(
    EntityManager,
    CLOCK,
    SETTINGS,
    RoundsService,
    WebSocketsService,
    UplinksService,
    LicencesService,
    RelayPortsService,
)
export class RelayService {
    #tunnelsByToken = new Map();

    constructor(db, clock, settings, rounds, webSockets, uplinks, licences, ports) {
        this.db = db;
        this.clock = clock;
        this.settings = settings.relay;
        this.rounds = rounds;
        this.webSockets = webSockets;
        this.uplinks = uplinks;
        this.licences = licences;
        this.ports = ports;
    }

    onModuleInit() {
        this.webSockets.route(TUNNEL_PATH, (socket, token) => this.#joinGateway(socket, token));
        this.rounds.repeat('Closing revoked tunnels', QUICK_ROUND_MS, () => this.#closeRevoked());
    }

    onModuleDestroy() {
        this.#tunnelsByToken.forEach((tunnel) => tunnel.close('serverUnavailable'));
    }

    /** Answers once a port is listening and the gateway has dialled. `isAbandoned()` says that the phone hung up. */
    async open({ session, membership, isAbandoned }) {
        this.#checkAllowed(membership);
        const tunnel = new Tunnel({ clock: this.clock, session, membership });
        this.#tunnelsByToken.set(tunnel.token, tunnel);
        tunnel.once('close', () => this.#tunnelsByToken.delete(tunnel.token));

        tunnel.closeAfter(WAIT_FOR_PORT_MS, 'relayBusy');
        const port = await this.ports.lendTo(tunnel);

        tunnel.closeAfter(WAIT_FOR_GATEWAY_MS, 'relayGatewayOffline');
        this.uplinks.send(membership.gatewayId, { type: 'tunnel', token: tunnel.token });
        await tunnel.waitFor('gateway');

        tunnel.closeAfter(isAbandoned() ? 0 : WAIT_FOR_PHONE_MS);
        return { host: this.settings.host, port, expiresInMs: WAIT_FOR_PHONE_MS };
    }

    #checkAllowed({ gateway, personId }) {
        if (!this.licences.of(gateway).isPro) {
            throw new Refusal('relayNeedsPro');
        }
        if (!this.uplinks.isOnline(gateway.id)) {
            throw new Refusal('relayGatewayOffline');
        }
        const held = [...this.#tunnelsByToken.values()].filter((tunnel) => tunnel.personId === personId);
        if (held.length >= this.settings.tunnelsPerPerson) {
            throw new Refusal('relayLimitReached');
        }
    }

    #joinGateway(socket, token) {
        const tunnel = this.#tunnelsByToken.get(token);
        if (tunnel && !tunnel.hasGateway) {
            tunnel.joinGateway(socket);
        } else {
            socket.terminate();
        }
    }

    async #closeRevoked() {
        const tunnels = [...this.#tunnelsByToken.values()];
        if (tunnels.length === 0) {
            return;
        }
        const sessions = await this.db.find(Session, {
            select: { id: true },
            where: { id: Any(tunnels.map((tunnel) => tunnel.sessionId)) },
        });
        const memberships = await this.db.find(Membership, {
            where: { grantId: Any(tunnels.map((tunnel) => tunnel.grantId)) },
            relations: { gateway: true },
        });
        const sessionIds = new Set(sessions.map(({ id }) => id));
        const gatewaysByGrant = new Map(memberships.map(({ grantId, gateway }) => [grantId, gateway]));
        for (const tunnel of tunnels) {
            const gateway = gatewaysByGrant.get(tunnel.grantId);
            if (!sessionIds.has(tunnel.sessionId)) {
                tunnel.close('signedOut');
            } else if (gateway?.fingerprint !== tunnel.fingerprint) {
                // The role may only have changed, so a waiting phone is told to ask again.
                tunnel.close('relayBusy');
            } else if (!this.licences.of(gateway).isPro) {
                tunnel.close('relayNeedsPro');
            }
        }
    }
}
