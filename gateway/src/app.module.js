import { Module } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { DatabaseService } from './database/database.service.js';
import { ManagerModule } from './manager/manager.module.js';
import { IDENTITY, PLATFORM, SETTINGS } from './tokens.js';

@Module({ imports: [ManagerModule] })
export class AppModule {
    static register({ settings, platform, dataSource, identity }) {
        return {
            module: AppModule,
            global: true,
            providers: [
                { provide: SETTINGS, useValue: settings },
                { provide: PLATFORM, useValue: platform },
                { provide: IDENTITY, useValue: identity },
                { provide: DataSource, useValue: dataSource },
                DatabaseService,
            ],
            exports: [SETTINGS, PLATFORM, IDENTITY, DatabaseService],
        };
    }
}
