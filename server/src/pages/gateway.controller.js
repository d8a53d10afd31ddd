import { Bind, Body, Controller, Dependencies, Get, Post } from '@nestjs/common';
import * as z from 'zod';
import { SETTINGS } from '../common/providers.js';
import { EnrolmentService } from '../gateways/enrolment.service.js';
import { GatewaysService } from '../gateways/gateways.service.js';
import { LicencesService } from '../gateways/licences.service.js';
import { MembersService } from '../gateways/members.service.js';
import { UplinksService } from '../uplink/uplinks.service.js';
import * as fields from './fields.js';
import { CurrentVisit, OpenTo, Pages } from './page.guard.js';

const nameForm = z.object({ name: fields.gatewayName });

@Controller('gateways/:gatewayId')
@Pages('admin')
@Dependencies(SETTINGS, GatewaysService, EnrolmentService, LicencesService, MembersService, UplinksService)
export class GatewayController {
    constructor(settings, gateways, enrolment, licences, members, uplinks) {
        this.settings = settings;
        this.gateways = gateways;
        this.enrolment = enrolment;
        this.licences = licences;
        this.members = members;
        this.uplinks = uplinks;
    }

    @Get()
    @OpenTo('member')
    @Bind(CurrentVisit())
    show(visit) {
        return visit.render('gateway', {
            gateway: { ...this.uplinks.withStatus(visit.gateway), role: visit.membership.role },
            serverUrl: this.settings.publicUrl,
            sendsPushes: this.settings.push !== null,
        });
    }

    @Post('enrolment-code')
    @Bind(CurrentVisit())
    async makeEnrolmentCode(visit) {
        return this.#backToPage(visit, { code: await this.enrolment.makeCode(visit.gateway) });
    }

    @Post('name')
    @Bind(CurrentVisit())
    rename(visit) {
        return visit.submit(nameForm, {
            act: async ({ name }) => {
                await this.gateways.rename(visit.gateway, name);
                return this.#backToPage(visit, { notice: 'The name is saved.' });
            },
            showAgain: () => this.show(visit),
        });
    }

    @Post('trial')
    @Bind(CurrentVisit())
    startTrial(visit) {
        return visit.submit(fields.none, {
            act: async () => {
                await this.licences.startTrial(visit.gateway);
                return this.#backToPage(visit, {
                    notice: 'The trial has started. Phones can use the relay for 30 days.',
                });
            },
            showAgain: () => this.show(visit),
        });
    }

    @Post('alarm-texts')
    @Bind(CurrentVisit(), Body('isAllowed'))
    async allowAlarmTexts(visit, choice) {
        const isAllowed = choice === 'true';
        await this.gateways.setPushesAlarmTexts(visit.gateway, isAllowed);
        return this.#backToPage(visit, {
            notice: `Notifications now ${isAllowed ? 'include' : 'leave out'} alarm texts.`,
        });
    }

    @Post('leave')
    @OpenTo('member')
    @Bind(CurrentVisit())
    leave(visit) {
        return visit.submit(fields.none, {
            act: async () => {
                await this.members.remove(visit.gateway.id, visit.person.id);
                return visit.redirect('/', { notice: `You have left ${visit.gateway.name}.` });
            },
            showAgain: () => this.show(visit),
        });
    }

    @Post('delete')
    @Bind(CurrentVisit())
    async delete(visit) {
        await this.gateways.delete(visit.gateway);
        return visit.redirect('/', { notice: `${visit.gateway.name} is deleted.` });
    }

    #backToPage(visit, flash) {
        return visit.redirect(`/gateways/${visit.gateway.id}`, flash);
    }
}
