import { pushRegistrationSchema } from '@lineside/core/remote/server/phoneApi.js';
import {
    Bind,
    Body,
    Controller,
    Delete,
    Dependencies,
    HttpCode,
    Param,
    Post,
    Put,
    Session,
    UseGuards,
} from '@nestjs/common';
import * as z from 'zod';
import { PhoneGuard } from '../accounts/phone.guard.js';
import { parsedBy } from '../http/requests.js';
import { RegistrationsService } from './registrations.service.js';

const ConnectionId = () => Param('connectionId', parsedBy(z.string().regex(/^[\w-]{1,64}$/)));

@Controller('push/registrations/:connectionId')
@UseGuards(PhoneGuard)
@Dependencies(RegistrationsService)
export class RegistrationsController {
    constructor(registrations) {
        this.registrations = registrations;
    }

    @Put()
    @HttpCode(204)
    @Bind(Session(), ConnectionId(), Body(parsedBy(pushRegistrationSchema)))
    register(session, connectionId, registration) {
        return this.registrations.register(session, connectionId, registration);
    }

    @Delete()
    @HttpCode(204)
    @Bind(Session(), ConnectionId())
    unregister(session, connectionId) {
        return this.registrations.unregister(session, connectionId);
    }

    @Post('test')
    @HttpCode(204)
    @Bind(Session(), ConnectionId())
    sendTest(session, connectionId) {
        return this.registrations.sendTest(session, connectionId);
    }
}
