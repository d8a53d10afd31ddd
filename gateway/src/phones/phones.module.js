import { Module } from '@nestjs/common';
import { AlarmsModule } from '../alarms/alarms.module.js';
import { AuditModule } from '../audit/audit.module.js';
import { EnrolmentModule } from '../enrolment/enrolment.module.js';
import { PlantModule } from '../plant/plant.module.js';
import { CommandsService } from './commands.service.js';
import { PhoneListenerService } from './phone-listener.service.js';
import { PhonesService } from './phones.service.js';

@Module({
    imports: [PlantModule, AlarmsModule, AuditModule, EnrolmentModule],
    providers: [CommandsService, PhonesService, PhoneListenerService],
    exports: [PhonesService, PhoneListenerService],
})
export class PhonesModule {}
