import { Bind, Controller, Dependencies, Get, Post } from '@nestjs/common';
import * as z from 'zod';
import { EnrolmentService } from '../gateways/enrolment.service.js';
import { GatewaysService } from '../gateways/gateways.service.js';
import { MembersService } from '../gateways/members.service.js';
import { pageNotFound } from '../http/problems.js';
import { UplinksService } from '../uplink/uplinks.service.js';
import * as fields from './fields.js';
import { CurrentVisit, Pages } from './page.guard.js';

const gatewayForm = z.object({ name: fields.gatewayName });

@Controller()
@Pages('signedIn')
@Dependencies(GatewaysService, MembersService, EnrolmentService, UplinksService)
export class GatewaysController {
    constructor(gateways, members, enrolment, uplinks) {
        this.gateways = gateways;
        this.members = members;
        this.enrolment = enrolment;
        this.uplinks = uplinks;
    }

    @Get()
    @Bind(CurrentVisit())
    async list(visit) {
        const memberships = await this.members.listOfPerson(visit.person);
        return visit.render('gateways', {
            gateways: memberships.map(({ gateway, role }) => ({ ...this.uplinks.withStatus(gateway), role })),
            mayAdd: await this.gateways.mayBeAddedBy(visit.person),
        });
    }

    @Get('new-gateway')
    @Bind(CurrentVisit())
    async showNew(visit) {
        await this.#checkMayAdd(visit.person);
        return visit.render('new-gateway');
    }

    @Post('new-gateway')
    @Bind(CurrentVisit())
    async add(visit) {
        await this.#checkMayAdd(visit.person);
        return visit.submit(gatewayForm, {
            act: async ({ name }) => {
                const gateway = await this.gateways.add(visit.person, name);
                return visit.redirect(`/gateways/${gateway.id}`, { code: await this.enrolment.makeCode(gateway) });
            },
            showAgain: () => this.showNew(visit),
        });
    }

    async #checkMayAdd(person) {
        if (!(await this.gateways.mayBeAddedBy(person))) {
            throw pageNotFound();
        }
    }
}
