import { Dependencies, Injectable, UnauthorizedException } from '@nestjs/common';
import { ManagerAccessService } from './manager-access.service.js';

export const LOOPBACK_NAMES = ['127.0.0.1', 'localhost', '[::1]'];

// A site that points its own name at 127.0.0.1 (DNS rebinding) still sends that name.
function namesThisPc(request) {
    return LOOPBACK_NAMES.includes(request.hostname);
}

// Pages on other ports of this PC count as the same site, so the cookie's SameSite is not enough.
function changesNothingOrIsOurs(request) {
    return ['GET', 'HEAD'].includes(request.method) || request.get('Origin') === `http://${request.get('Host')}`;
}

@Injectable()
@Dependencies(ManagerAccessService)
export class ManagerGuard {
    #access;

    constructor(access) {
        this.#access = access;
    }

    canActivate(context) {
        const request = context.switchToHttp().getRequest();
        if (!namesThisPc(request) || !changesNothingOrIsOurs(request)) {
            return false;
        }
        if (!this.#access.admits(request)) {
            throw new UnauthorizedException();
        }
        return true;
    }
}
