import { Module } from '@nestjs/common';
import { AlarmsModule } from '../alarms/alarms.module.js';
import { EnrolmentModule } from '../enrolment/enrolment.module.js';
import { PhonesModule } from '../phones/phones.module.js';
import { PlantModule } from '../plant/plant.module.js';
import { UplinkService } from './uplink.service.js';

@Module({
    imports: [EnrolmentModule, PlantModule, AlarmsModule, PhonesModule],
    providers: [UplinkService],
    exports: [UplinkService],
})
export class UplinkModule {}
