import { Controller, Dependencies, Get } from '@nestjs/common';
import { EntityManager } from 'typeorm';

@Controller('health')
@Dependencies(EntityManager)
export class HealthController {
    constructor(db) {
        this.db = db;
    }

    @Get()
    async check() {
        await this.db.query('SELECT 1');
        return { status: 'ok' };
    }
}
