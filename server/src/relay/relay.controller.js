import { relayRequestSchema } from '@lineside/core/remote/server/phoneApi.js';
import { Bind, Body, Controller, Dependencies, HttpCode, Post, Res, Session, UseGuards } from '@nestjs/common';
import { PhoneGuard } from '../accounts/phone.guard.js';
import { MembersService } from '../gateways/members.service.js';
import { parsedBy } from '../http/requests.js';
import { RelayService } from './relay.service.js';

@Controller('relay')
@UseGuards(PhoneGuard)
@Dependencies(MembersService, RelayService)
export class RelayController {
    constructor(members, relay) {
        this.members = members;
        this.relay = relay;
    }

    @Post()
    @HttpCode(200)
    @Bind(Session(), Body(parsedBy(relayRequestSchema)), Res({ passthrough: true }))
    async open(session, { relayId }, response) {
        const membership = await this.members.findOrRefuse(session.personId, { relayId });
        return this.relay.open({ session, membership, isAbandoned: () => response.destroyed });
    }
}
