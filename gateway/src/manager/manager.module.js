import { Module } from '@nestjs/common';
import { APP_FILTER, APP_GUARD } from '@nestjs/core';
import { AlarmsModule } from '../alarms/alarms.module.js';
import { AuditModule } from '../audit/audit.module.js';
import { EnrolmentModule } from '../enrolment/enrolment.module.js';
import { PhonesModule } from '../phones/phones.module.js';
import { PlantModule } from '../plant/plant.module.js';
import { UplinkModule } from '../uplink/uplink.module.js';
import { AuditController } from './audit.controller.js';
import { ConnectionCodeService } from './connection-code.service.js';
import { DeviceController } from './device.controller.js';
import { ManagerAccessService } from './manager-access.service.js';
import { ManagerGuard } from './manager.guard.js';
import { OverviewController } from './overview.controller.js';
import { ProblemPageFilter } from './problem-page.filter.js';
import { ProjectController } from './project.controller.js';
import { ServerController } from './server.controller.js';

@Module({
    imports: [PlantModule, PhonesModule, EnrolmentModule, UplinkModule, AlarmsModule, AuditModule],
    controllers: [OverviewController, ProjectController, DeviceController, ServerController, AuditController],
    providers: [
        ManagerAccessService,
        ConnectionCodeService,
        { provide: APP_GUARD, useClass: ManagerGuard },
        { provide: APP_FILTER, useClass: ProblemPageFilter },
    ],
})
export class ManagerModule {}
