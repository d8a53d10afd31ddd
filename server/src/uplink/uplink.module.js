import { Module } from '@nestjs/common';
import { GatewaysModule } from '../gateways/gateways.module.js';
import { PushModule } from '../push/push.module.js';
import { TicketsModule } from '../tickets/tickets.module.js';
import { SilenceService } from './silence.service.js';
import { UplinksService } from './uplinks.service.js';
import { WebSocketsService } from './web-sockets.service.js';

@Module({
    imports: [GatewaysModule, TicketsModule, PushModule],
    providers: [WebSocketsService, UplinksService, SilenceService],
    exports: [WebSocketsService, UplinksService],
})
export class UplinkModule {}
