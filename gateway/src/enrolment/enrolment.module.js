import { Module } from '@nestjs/common';
import { EnrolmentService } from './enrolment.service.js';
import { TicketsService } from './tickets.service.js';

@Module({ providers: [EnrolmentService, TicketsService], exports: [EnrolmentService, TicketsService] })
export class EnrolmentModule {}
