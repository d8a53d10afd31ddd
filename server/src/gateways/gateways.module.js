import { Module } from '@nestjs/common';
import { AccountsModule } from '../accounts/accounts.module.js';
import { EnrolmentController } from './enrolment.controller.js';
import { EnrolmentService } from './enrolment.service.js';
import { GatewaysService } from './gateways.service.js';
import { InvitationsService } from './invitations.service.js';
import { LicencesService } from './licences.service.js';
import { MeController } from './me.controller.js';
import { MembersService } from './members.service.js';

const SERVICES = [GatewaysService, EnrolmentService, MembersService, InvitationsService, LicencesService];

@Module({
    imports: [AccountsModule],
    controllers: [EnrolmentController, MeController],
    providers: SERVICES,
    exports: SERVICES,
})
export class GatewaysModule {}
