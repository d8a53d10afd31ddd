import { Bind, Controller, Dependencies, Get, Session, UseGuards } from '@nestjs/common';
import { profileOf } from '../accounts/accounts.service.js';
import { PhoneGuard } from '../accounts/phone.guard.js';
import { SETTINGS } from '../common/providers.js';
import { LicencesService } from './licences.service.js';
import { MembersService } from './members.service.js';

@Controller('me')
@UseGuards(PhoneGuard)
@Dependencies(SETTINGS, MembersService, LicencesService)
export class MeController {
    constructor(settings, members, licences) {
        this.settings = settings;
        this.members = members;
        this.licences = licences;
    }

    @Get()
    @Bind(Session())
    async describe({ person }) {
        const memberships = await this.members.listOfPerson(person);
        return {
            person: profileOf(person),
            sendsPushes: this.settings.push !== null,
            gateways: memberships
                .filter(({ gateway }) => gateway.fingerprint !== null)
                .map(({ gateway, role }) => ({
                    name: gateway.name,
                    fingerprint: gateway.fingerprint,
                    relayId: gateway.relayId,
                    role,
                    isPro: this.licences.of(gateway).isPro,
                })),
        };
    }
}
