import {
    applyDecorators,
    createParamDecorator,
    Dependencies,
    Injectable,
    Param,
    SetMetadata,
    UseGuards,
} from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import * as z from 'zod';
import { SETTINGS } from '../common/providers.js';
import { MembersService } from '../gateways/members.service.js';
import { pageNotFound, PageProblem, SignInNeeded } from '../http/problems.js';
import { parsedBy } from '../http/requests.js';
import { Visit } from './visit.js';
import { VisitorsService } from './visitors.service.js';

const AUDIENCE = Symbol('audience');
const idPipe = parsedBy(z.uuid(), pageNotFound);

/** 'anyone', 'signedIn', 'owner', or a 'member' or 'admin' of the gateway whose id is in the path. */
export const OpenTo = (audience) => SetMetadata(AUDIENCE, audience);

/** Makes a controller's routes pages. `OpenTo` on a method replaces the audience. */
export const Pages = (audience) => applyDecorators(UseGuards(PageGuard), OpenTo(audience));

export const CurrentVisit = createParamDecorator((_data, context) => context.switchToHttp().getRequest().visit);

export const Id = (name) => Param(name, idPipe);

@Injectable()
@Dependencies(Reflector, SETTINGS, VisitorsService, MembersService)
class PageGuard {
    constructor(reflector, settings, visitors, members) {
        this.reflector = reflector;
        this.settings = settings;
        this.visitors = visitors;
        this.members = members;
    }

    async canActivate(context) {
        const request = context.switchToHttp().getRequest();
        const response = context.switchToHttp().getResponse();
        const audience = this.reflector.getAllAndOverride(AUDIENCE, [context.getHandler(), context.getClass()]);
        this.#refuseForgedForm(request);
        request.visit = new Visit({ request, response, isHttps: this.settings.isHttps });
        if (audience !== 'anyone') {
            await this.#admit(request, audience);
        }
        return true;
    }

    // A browser names the page that sent a form, and no other site can make it lie.
    #refuseForgedForm({ method, headers }) {
        if (method === 'POST' && headers.origin !== this.settings.publicUrl) {
            const advice = `Nothing was changed. Open ${this.settings.publicUrl} and try again there.`;
            throw new PageProblem(403, 'This form came from another address', advice);
        }
    }

    async #admit({ visit, params }, audience) {
        visit.session = await this.visitors.findSession(visit);
        if (!visit.session) {
            throw new SignInNeeded();
        }
        if (audience === 'member' || audience === 'admin') {
            visit.membership = await this.members.find(visit.person.id, { id: idPipe.transform(params.gatewayId) });
        }
        const isIn = {
            signedIn: true,
            owner: visit.person.isOwner,
            member: visit.membership !== null,
            admin: visit.membership?.role === 'admin',
        };
        if (!isIn[audience]) {
            throw pageNotFound();
        }
    }
}
