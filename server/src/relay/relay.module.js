import { Module } from '@nestjs/common';
import { AccountsModule } from '../accounts/accounts.module.js';
import { GatewaysModule } from '../gateways/gateways.module.js';
import { UplinkModule } from '../uplink/uplink.module.js';
import { RelayPortsService } from './relay-ports.service.js';
import { RelayController } from './relay.controller.js';
import { RelayService } from './relay.service.js';

@Module({
    imports: [AccountsModule, GatewaysModule, UplinkModule],
    controllers: [RelayController],
    providers: [RelayService, RelayPortsService],
})
export class RelayModule {}
