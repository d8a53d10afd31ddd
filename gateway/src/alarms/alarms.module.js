import { Module } from '@nestjs/common';
import { JournalService } from './journal.service.js';
import { OutboxService } from './outbox.service.js';

@Module({ providers: [JournalService, OutboxService], exports: [JournalService, OutboxService] })
export class AlarmsModule {}
