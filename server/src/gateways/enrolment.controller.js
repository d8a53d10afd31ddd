import { ENROL_PATH, enrolmentRequestSchema } from '@lineside/core/remote/server/enrolment.js';
import { Bind, Body, Controller, Dependencies, HttpCode, Ip, Post } from '@nestjs/common';
import { parsedBy } from '../http/requests.js';
import { EnrolmentService } from './enrolment.service.js';

@Controller(ENROL_PATH)
@Dependencies(EnrolmentService)
export class EnrolmentController {
    constructor(enrolment) {
        this.enrolment = enrolment;
    }

    @Post()
    @HttpCode(200)
    @Bind(Body(parsedBy(enrolmentRequestSchema)), Ip())
    enrol(request, address) {
        return this.enrolment.enrol(request, address);
    }
}
