import { Module } from '@nestjs/common';
import { AccountsModule } from '../accounts/accounts.module.js';
import { GatewaysModule } from '../gateways/gateways.module.js';
import { DeliveryService } from './delivery.service.js';
import { NoticesService } from './notices.service.js';
import { PushQueueService } from './push-queue.service.js';
import { RegistrationsController } from './registrations.controller.js';
import { RegistrationsService } from './registrations.service.js';

@Module({
    imports: [AccountsModule, GatewaysModule],
    controllers: [RegistrationsController],
    providers: [RegistrationsService, NoticesService, PushQueueService, DeliveryService],
    exports: [NoticesService, PushQueueService],
})
export class PushModule {}
