import { Bind, Body, Controller, Dependencies, Get, HttpStatus, Post, Query, Redirect, Req, Res } from '@nestjs/common';
import { AuditService } from '../audit/audit.service.js';
import { EnrolmentService } from '../enrolment/enrolment.service.js';
import { PhonesService } from '../phones/phones.service.js';
import { PlantService } from '../plant/plant.service.js';
import { UplinkService } from '../uplink/uplink.service.js';
import { ConnectionCodeService } from './connection-code.service.js';
import { ManagerAccessService, OPEN_PATH } from './manager-access.service.js';
import { renderPage } from './render-page.js';

@Controller()
@Dependencies(
    ManagerAccessService,
    PlantService,
    PhonesService,
    EnrolmentService,
    UplinkService,
    ConnectionCodeService,
    AuditService,
)
export class OverviewController {
    #access;
    #plants;
    #phones;
    #enrolment;
    #uplink;
    #connectionCode;
    #audit;

    constructor(access, plants, phones, enrolment, uplink, connectionCode, audit) {
        this.#access = access;
        this.#plants = plants;
        this.#phones = phones;
        this.#enrolment = enrolment;
        this.#uplink = uplink;
        this.#connectionCode = connectionCode;
        this.#audit = audit;
    }

    @Get(OPEN_PATH)
    @Redirect('/', HttpStatus.SEE_OTHER)
    @Bind(Req(), Res({ passthrough: true }))
    open(request, response) {
        this.#access.remember(request, response);
    }

    @Get()
    @Bind(Query('host'))
    async show(host) {
        return renderPage('overview', {
            plants: this.#plants,
            phones: [...this.#phones.sessions],
            enrolment: this.#enrolment,
            uplinkStatus: this.#uplink.status,
            code: await this.#connectionCode.describe(host),
        });
    }

    @Post('remote-control')
    @Redirect('/', HttpStatus.SEE_OTHER)
    @Bind(Body('isOn'))
    async setRemoteControl(isOn) {
        const [oldValue, newValue] = [this.#plants.isRemoteControlOn, isOn === 'true'];
        await this.#plants.setRemoteControl(newValue);
        await this.#audit.noteFromManager({ action: 'setting', subject: 'Remote control', oldValue, newValue });
    }

    @Post('retry')
    @Redirect('/', HttpStatus.SEE_OTHER)
    retryDevices() {
        this.#plants.running?.plant.retryNow();
    }
}
