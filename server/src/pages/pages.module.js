import { Module } from '@nestjs/common';
import { AccountsModule } from '../accounts/accounts.module.js';
import { GatewaysModule } from '../gateways/gateways.module.js';
import { UplinkModule } from '../uplink/uplink.module.js';
import { AccountController } from './account.controller.js';
import { GatewayController } from './gateway.controller.js';
import { GatewaysController } from './gateways.controller.js';
import { LinksController } from './links.controller.js';
import { MembersController } from './members.controller.js';
import { OwnerController } from './owner.controller.js';
import { SignInController } from './sign-in.controller.js';
import { VisitorsService } from './visitors.service.js';

@Module({
    imports: [AccountsModule, GatewaysModule, UplinkModule],
    controllers: [
        SignInController,
        LinksController,
        GatewaysController,
        GatewayController,
        MembersController,
        OwnerController,
        AccountController,
    ],
    providers: [VisitorsService],
})
export class PagesModule {}
