import { LinesideError } from '@lineside/core/errors.js';
import { Bind, Body, Controller, Dependencies, Get, HttpStatus, Post, Redirect } from '@nestjs/common';
import { OutboxService } from '../alarms/outbox.service.js';
import { AuditService } from '../audit/audit.service.js';
import { EnrolmentService } from '../enrolment/enrolment.service.js';
import { UplinkService } from '../uplink/uplink.service.js';
import { errorsOfRefusal, readEnrolmentForm } from './enrolment-form.js';
import { FormRefusal, renderPage } from './render-page.js';

@Controller('server')
@Dependencies(EnrolmentService, UplinkService, OutboxService, AuditService)
export class ServerController {
    #enrolment;
    #uplink;
    #outbox;
    #audit;

    constructor(enrolment, uplink, outbox, audit) {
        this.#enrolment = enrolment;
        this.#uplink = uplink;
        this.#outbox = outbox;
        this.#audit = audit;
    }

    @Get()
    show() {
        return this.#page({ serverUrl: this.#enrolment.current?.serverUrl }, {});
    }

    @Post()
    @Redirect('/server', HttpStatus.SEE_OTHER)
    @Bind(Body())
    async enrol(body) {
        const { typed, errors, request } = readEnrolmentForm(body);
        if (!request) {
            throw new FormRefusal(await this.#page(typed, errors));
        }
        try {
            await this.#enrolment.enrol(request);
        } catch (error) {
            throw error instanceof LinesideError
                ? new FormRefusal(await this.#page(typed, errorsOfRefusal(error)))
                : error;
        }
        await this.#audit.noteFromManager({ action: 'enrol', subject: request.serverUrl });
    }

    @Post('retry')
    @Redirect('/server', HttpStatus.SEE_OTHER)
    retry() {
        this.#uplink.retryNow();
    }

    async #page(typed, errors) {
        const waitingNotices = await this.#outbox.count();
        const uplinkStatus = this.#uplink.status;
        return renderPage('server', { enrolment: this.#enrolment, uplinkStatus, waitingNotices, typed, errors });
    }
}
