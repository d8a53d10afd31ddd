import { Global, Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { dataSourceOptions } from '../database/options.js';
import { CLOCK, SETTINGS } from './providers.js';
import { RoundsService } from './rounds.service.js';

@Global()
@Module({})
export class CommonModule {
    static register({ settings, clock }) {
        return {
            module: CommonModule,
            imports: [TypeOrmModule.forRoot({ ...dataSourceOptions(settings.databaseUrl), migrationsRun: true })],
            providers: [{ provide: SETTINGS, useValue: settings }, { provide: CLOCK, useValue: clock }, RoundsService],
            exports: [SETTINGS, CLOCK, RoundsService],
        };
    }
}
