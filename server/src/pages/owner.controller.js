import { Bind, Controller, Dependencies, Get, Post } from '@nestjs/common';
import * as z from 'zod';
import { AccountLinksService } from '../accounts/account-links.service.js';
import { AccountsService } from '../accounts/accounts.service.js';
import { GatewaysService } from '../gateways/gateways.service.js';
import { LicencesService } from '../gateways/licences.service.js';
import { pageNotFound } from '../http/problems.js';
import { UplinksService } from '../uplink/uplinks.service.js';
import { CurrentVisit, Id, Pages } from './page.guard.js';

const grantForm = z.object({
    lastDay: z.preprocess((text) => text || null, z.iso.date('Enter a date, or leave it empty.').nullable()),
});

function orNotFound(row) {
    if (!row) {
        throw pageNotFound();
    }
    return row;
}

@Controller()
@Pages('owner')
@Dependencies(AccountsService, AccountLinksService, GatewaysService, LicencesService, UplinksService)
export class OwnerController {
    constructor(accounts, links, gateways, licences, uplinks) {
        this.accounts = accounts;
        this.links = links;
        this.gateways = gateways;
        this.licences = licences;
        this.uplinks = uplinks;
    }

    @Get('licences')
    @Bind(CurrentVisit())
    async listLicences(visit) {
        const gateways = await this.gateways.list();
        return visit.render('licences', { gateways: gateways.map((gateway) => this.uplinks.withStatus(gateway)) });
    }

    @Get('licences/:gatewayId')
    @Bind(CurrentVisit(), Id('gatewayId'))
    async showLicence(visit, gatewayId) {
        const gateway = orNotFound(await this.gateways.find(gatewayId));
        return visit.render('licence', { gateway: this.uplinks.withStatus(gateway) });
    }

    @Post('licences/:gatewayId')
    @Bind(CurrentVisit(), Id('gatewayId'))
    grantPro(visit, gatewayId) {
        return visit.submit(grantForm, {
            act: async ({ lastDay }) => {
                await this.licences.grantPro(gatewayId, lastDay && new Date(`${lastDay}T23:59:59.999Z`));
                return visit.redirect('/licences', { notice: 'Pro is granted.' });
            },
            showAgain: () => this.showLicence(visit, gatewayId),
        });
    }

    @Post('licences/:gatewayId/end')
    @Bind(CurrentVisit(), Id('gatewayId'))
    async endPro(visit, gatewayId) {
        await this.licences.endPro(gatewayId);
        return visit.redirect('/licences', { notice: 'The grant of Pro has ended.' });
    }

    @Get('people')
    @Bind(CurrentVisit())
    async listPeople(visit) {
        return visit.render('people', { people: await this.accounts.list() });
    }

    @Post('people/:personId/reset-link')
    @Bind(CurrentVisit(), Id('personId'))
    async makeResetLink(visit, id) {
        const person = orNotFound(await this.accounts.findBy({ id }));
        return visit.redirect('/people', { link: await this.links.makeResetLink(person), email: person.email });
    }

    @Post('people/:personId/hand-over')
    @Bind(CurrentVisit(), Id('personId'))
    async handOver(visit, personId) {
        await this.accounts.handOverOwnership(visit.person, personId);
        return visit.redirect('/', { notice: 'The server has its new owner.' });
    }
}
