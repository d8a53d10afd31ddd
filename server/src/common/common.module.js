import { Global, Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { dataSourceOptions } from '../database/options.js';
import { CLOCK, SETTINGS } from './providers.js';
import { RoundsService } from './rounds.service.js';

// After a reboot PostgreSQL may not be listening yet, or still be starting up (57P03). Nest then tries for 30 s.
function isNotUpYet({ code }) {
    return code === 'ECONNREFUSED' || code === '57P03';
}

@Global()
@Module({})
export class CommonModule {
    static register({ settings, clock }) {
        return {
            module: CommonModule,
            imports: [
                TypeOrmModule.forRoot({
                    ...dataSourceOptions(settings.databaseUrl),
                    migrationsRun: true,
                    toRetry: isNotUpYet,
                }),
            ],
            providers: [{ provide: SETTINGS, useValue: settings }, { provide: CLOCK, useValue: clock }, RoundsService],
            exports: [SETTINGS, CLOCK, RoundsService],
        };
    }
}
