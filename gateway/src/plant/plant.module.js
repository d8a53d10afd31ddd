import { Module } from '@nestjs/common';
import { AlarmsModule } from '../alarms/alarms.module.js';
import { OpcuaAccessService } from './opcua-access.service.js';
import { PlantService } from './plant.service.js';

@Module({
    imports: [AlarmsModule],
    providers: [PlantService, OpcuaAccessService],
    exports: [PlantService, OpcuaAccessService],
})
export class PlantModule {}
