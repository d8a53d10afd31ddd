import { Module } from '@nestjs/common';
import { CommonModule } from './common/common.module.js';
import { HealthController } from './http/health.controller.js';
import { PagesModule } from './pages/pages.module.js';
import { PushModule } from './push/push.module.js';
import { RelayModule } from './relay/relay.module.js';
import { TicketsModule } from './tickets/tickets.module.js';
import { UplinkModule } from './uplink/uplink.module.js';

@Module({
    imports: [PagesModule, TicketsModule, UplinkModule, RelayModule, PushModule],
    controllers: [HealthController],
})
export class AppModule {
    static register({ settings, clock }) {
        return { module: AppModule, imports: [CommonModule.register({ settings, clock })] };
    }
}
