import { asksToConfirmServer } from '@lineside/core/protocols/opcua/errors.js';
import { derOfPem } from '@lineside/core/protocols/opcua/identity.js';
import { formatFingerprint } from '@lineside/core/remote/fingerprint.js';
import {
    BadRequestException,
    Bind,
    Body,
    Controller,
    Dependencies,
    Get,
    HttpStatus,
    NotFoundException,
    Post,
    Query,
    Redirect,
    StreamableFile,
} from '@nestjs/common';
import * as z from 'zod';
import { AuditService } from '../audit/audit.service.js';
import { OpcuaAccessService } from '../plant/opcua-access.service.js';
import { PlantService } from '../plant/plant.service.js';
import { FormRefusal, renderPage } from './render-page.js';

const loginSchema = z.object({ user: z.string().trim(), password: z.string() });

function presentedCertificateOf({ status }) {
    return asksToConfirmServer(status?.error) ? status.error.details : null;
}

function backTo(device) {
    return { url: `/device?id=${encodeURIComponent(device.id)}`, statusCode: HttpStatus.SEE_OTHER };
}

/** The login and the certificates of an OPC UA device. */
@Controller('device')
@Dependencies(PlantService, OpcuaAccessService, AuditService)
export class DeviceController {
    #plants;
    #opcua;
    #audit;

    constructor(plants, opcua, audit) {
        this.#plants = plants;
        this.#opcua = opcua;
        this.#audit = audit;
    }

    @Get()
    @Bind(Query('id'))
    show(id) {
        return this.#page(this.#find(id));
    }

    @Post('login')
    @Redirect()
    @Bind(Query('id'), Body())
    async saveLogin(id, body) {
        const device = this.#find(id);
        const { data: login } = loginSchema.safeParse(body);
        if (!login) {
            throw new BadRequestException();
        }
        const before = await this.#opcua.load(device);
        // The page never shows the saved password, so an empty field beside the same user keeps it.
        const kept = login.user === before.user ? before.password : '';
        await this.#plants.changeOpcuaAccess(id, {
            user: login.user,
            password: login.user && (login.password || kept),
        });
        const users = { oldValue: before.user || 'Guest', newValue: login.user || 'Guest' };
        await this.#audit.noteFromManager({ action: 'login', subject: device.name, ...users });
        return backTo(device);
    }

    /** Trusts only the certificate that the person was looking at. */
    @Post('trust')
    @Redirect()
    @Bind(Query('id'), Body('fingerprint'))
    async trust(id, fingerprint) {
        const device = this.#find(id);
        const trusted = presentedCertificateOf(device);
        if (!trusted || trusted.fingerprint !== fingerprint) {
            throw new FormRefusal(await this.#page(device, { isOtherCertificate: true }));
        }
        await this.#plants.changeOpcuaAccess(id, { trusted });
        const newValue = formatFingerprint(trusted.thumbprint);
        await this.#audit.noteFromManager({ action: 'trust', subject: device.name, newValue });
        return backTo(device);
    }

    @Get('client-certificate')
    async downloadClientCertificate() {
        const { certificate } = await this.#opcua.loadClientIdentity();
        const disposition = 'attachment; filename="lineside-client.der"';
        return new StreamableFile(derOfPem(certificate), { type: 'application/pkix-cert', disposition });
    }

    #find(id) {
        const device = this.#plants.devices.find((each) => each.id === id && each.protocol === 'opcua');
        if (!device) {
            throw new NotFoundException();
        }
        return device;
    }

    async #page(device, flags) {
        const { user, trusted } = await this.#opcua.load(device);
        const { thumbprint: ownThumbprint } = await this.#opcua.loadClientIdentity();
        const presented = presentedCertificateOf(device);
        return renderPage('device', { device, user, trusted, presented, ownThumbprint, ...flags });
    }
}
