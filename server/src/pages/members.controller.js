import { Bind, Controller, Dependencies, Get, Post } from '@nestjs/common';
import * as z from 'zod';
import { InvitationsService } from '../gateways/invitations.service.js';
import { MembersService } from '../gateways/members.service.js';
import { UplinksService } from '../uplink/uplinks.service.js';
import * as fields from './fields.js';
import { CurrentVisit, Id, Pages } from './page.guard.js';

const roleForm = z.object({ role: fields.role });
const invitationForm = roleForm.extend({ email: fields.email });

function pathOf(gateway) {
    return `/gateways/${gateway.id}/members`;
}

// An admin who has stepped down can no longer open the members' page.
function pathAfterChangeTo(personId, { person, gateway }) {
    return personId === person.id ? '/' : pathOf(gateway);
}

@Controller('gateways/:gatewayId')
@Pages('admin')
@Dependencies(MembersService, InvitationsService, UplinksService)
export class MembersController {
    constructor(members, invitations, uplinks) {
        this.members = members;
        this.invitations = invitations;
        this.uplinks = uplinks;
    }

    @Get('members')
    @Bind(CurrentVisit())
    async show(visit) {
        return visit.render('members', {
            gateway: this.uplinks.withStatus(visit.gateway),
            memberships: await this.members.listOfGateway(visit.gateway),
            invitations: await this.invitations.listOpen(visit.gateway),
        });
    }

    @Post('invitations')
    @Bind(CurrentVisit())
    invite(visit) {
        return this.#submit(visit, invitationForm, async (invitation) => {
            const link = await this.invitations.invite(visit.membership, invitation);
            return visit.redirect(pathOf(visit.gateway), { link, email: invitation.email });
        });
    }

    @Post('invitations/:invitationId/withdraw')
    @Bind(CurrentVisit(), Id('invitationId'))
    withdraw(visit, invitationId) {
        return this.#submit(visit, fields.none, async () => {
            await this.invitations.withdraw(visit.gateway.id, invitationId);
            return visit.redirect(pathOf(visit.gateway), { notice: 'The invitation is withdrawn.' });
        });
    }

    @Post('members/:personId/role')
    @Bind(CurrentVisit(), Id('personId'))
    changeRole(visit, personId) {
        return this.#submit(visit, roleForm, async ({ role }) => {
            await this.members.changeRole(visit.gateway.id, personId, role);
            return visit.redirect(pathAfterChangeTo(personId, visit), { notice: 'The role is saved.' });
        });
    }

    @Post('members/:personId/remove')
    @Bind(CurrentVisit(), Id('personId'))
    remove(visit, personId) {
        return this.#submit(visit, fields.none, async () => {
            await this.members.remove(visit.gateway.id, personId);
            return visit.redirect(pathAfterChangeTo(personId, visit), { notice: 'The member is removed.' });
        });
    }

    #submit(visit, schema, act) {
        return visit.submit(schema, { act, showAgain: () => this.show(visit) });
    }
}
