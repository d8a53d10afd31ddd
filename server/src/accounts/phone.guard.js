import { Dependencies, Injectable } from '@nestjs/common';
import { Refusal } from '../http/refusal.js';
import { bearerTokenOf } from '../http/requests.js';
import { SessionsService } from './sessions.service.js';

/** Lets a signed-in phone through. Handlers take its session with Nest's `Session()`. */
@Injectable()
@Dependencies(SessionsService)
export class PhoneGuard {
    constructor(sessions) {
        this.sessions = sessions;
    }

    async canActivate(context) {
        const request = context.switchToHttp().getRequest();
        request.session = await this.sessions.findOnPhone(bearerTokenOf(request));
        if (!request.session) {
            throw new Refusal('signedOut');
        }
        return true;
    }
}
