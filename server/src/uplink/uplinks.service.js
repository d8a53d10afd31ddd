import { CLOSE_NOT_ENROLLED, UPLINK_PATH } from '@lineside/core/remote/server/uplink.js';
import { Dependencies, Injectable, Logger } from '@nestjs/common';
import { Any, EntityManager } from 'typeorm';
import { CLOCK } from '../common/providers.js';
import { QUICK_ROUND_MS, RoundsService } from '../common/rounds.service.js';
import { hashOf } from '../common/secrets.js';
import { Gateway } from '../gateways/gateways.entities.js';
import { LicencesService } from '../gateways/licences.service.js';
import { NoticesService } from '../push/notices.service.js';
import { TicketsService } from '../tickets/tickets.service.js';
import { SilenceService } from './silence.service.js';
import { Uplink } from './uplink.js';
import { WebSocketsService } from './web-sockets.service.js';

const CLOSE_TRY_AGAIN_LATER = 1013;

/** The gateways that are connected now. */
@Injectable()
@Dependencies(
    EntityManager,
    CLOCK,
    RoundsService,
    WebSocketsService,
    TicketsService,
    LicencesService,
    NoticesService,
    SilenceService,
)
export class UplinksService {
    #logger = new Logger('Uplinks');
    #byGatewayId = new Map();

    constructor(db, clock, rounds, webSockets, tickets, licences, notices, silence) {
        this.db = db;
        this.clock = clock;
        this.rounds = rounds;
        this.webSockets = webSockets;
        this.tickets = tickets;
        this.licences = licences;
        this.notices = notices;
        this.silence = silence;
    }

    onModuleInit() {
        this.webSockets.route(UPLINK_PATH, (socket, token) => this.#accept(socket, token));
        this.rounds.repeat('Telling gateways of changes', QUICK_ROUND_MS, () =>
            this.#tellStates(new Map(this.#byGatewayId)),
        );
    }

    isOnline(gatewayId) {
        return this.#byGatewayId.get(gatewayId)?.isOpen ?? false;
    }

    /** A gateway as the pages show it. */
    withStatus(gateway) {
        return {
            ...gateway,
            isOnline: this.isOnline(gateway.id),
            fault: this.silence.faultOf(gateway),
            licence: this.licences.of(gateway),
        };
    }

    send(gatewayId, message) {
        this.#byGatewayId.get(gatewayId)?.send(message);
    }

    async #accept(socket, token) {
        const uplink = new Uplink({ socket, clock: this.clock, tokenHash: hashOf(token) });
        try {
            const gateway = await this.db.findOneBy(Gateway, { tokenHash: uplink.tokenHash });
            if (gateway) {
                await this.#serve(gateway.id, uplink);
            } else {
                uplink.close(CLOSE_NOT_ENROLLED);
            }
        } catch (error) {
            this.#logger.warn(`Closed a gateway's socket: ${error.message}`);
            uplink.close(CLOSE_TRY_AGAIN_LATER);
        }
    }

    async #serve(gatewayId, uplink) {
        await this.#tellStates(new Map([[gatewayId, uplink]]));
        if (!uplink.isOpen) {
            return;
        }
        // A gateway that dials again has given up its earlier socket, even if this end has not noticed.
        this.#byGatewayId.get(gatewayId)?.drop();
        this.#byGatewayId.set(gatewayId, uplink);
        this.silence.noteHeard(gatewayId);
        try {
            for await (const message of uplink.messages()) {
                this.silence.noteHeard(gatewayId);
                uplink.send(await this.#answer(gatewayId, message));
            }
        } finally {
            if (this.#byGatewayId.get(gatewayId) === uplink) {
                this.#byGatewayId.delete(gatewayId);
            }
        }
    }

    async #answer(gatewayId, message) {
        if (message.type === 'heartbeat') {
            this.silence.noteHeartbeat(gatewayId, message);
            return { type: 'heartbeat', serverTime: this.clock.wallNow() };
        }
        await this.notices.store(gatewayId, message.notices);
        return { type: 'receipt', number: message.notices.at(-1).number };
    }

    async #tellStates(uplinks) {
        if (uplinks.size === 0) {
            return;
        }
        const ids = [...uplinks.keys()];
        const gateways = await this.db.findBy(Gateway, { id: Any(ids) });
        const revokedIds = await this.tickets.revokedIds(ids);
        const enrolled = new Map(gateways.map((gateway) => [gateway.tokenHash, gateway]));
        for (const uplink of uplinks.values()) {
            const gateway = enrolled.get(uplink.tokenHash);
            if (gateway) {
                uplink.tellState(this.#stateOf(gateway, revokedIds.get(gateway.id) ?? []));
            } else {
                uplink.close(CLOSE_NOT_ENROLLED);
            }
        }
    }

    #stateOf(gateway, revokedIds) {
        const { isPro, endsAt } = this.licences.of(gateway);
        return {
            name: gateway.name,
            relayId: gateway.relayId,
            ticketKey: this.tickets.publicKey,
            isPro,
            proUntil: endsAt?.getTime() ?? null,
            revokedIds,
            issuedBefore: this.tickets.oldestValidIssue(),
        };
    }
}
