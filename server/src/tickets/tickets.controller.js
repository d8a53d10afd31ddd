import { ticketRequestSchema } from '@lineside/core/remote/server/phoneApi.js';
import { Bind, Body, Controller, Dependencies, HttpCode, Post, Session, UseGuards } from '@nestjs/common';
import { PhoneGuard } from '../accounts/phone.guard.js';
import { MembersService } from '../gateways/members.service.js';
import { parsedBy } from '../http/requests.js';
import { TicketsService } from './tickets.service.js';

@Controller('tickets')
@UseGuards(PhoneGuard)
@Dependencies(MembersService, TicketsService)
export class TicketsController {
    constructor(members, tickets) {
        this.members = members;
        this.tickets = tickets;
    }

    @Post()
    @HttpCode(200)
    @Bind(Session(), Body(parsedBy(ticketRequestSchema)))
    async issue(session, { fingerprint }) {
        return this.tickets.issue(session, await this.members.findOrRefuse(session.personId, { fingerprint }));
    }
}
