import { sessionRequestSchema } from '@lineside/core/remote/server/phoneApi.js';
import { Bind, Body, Controller, Dependencies, HttpCode, Post, Session, UseGuards } from '@nestjs/common';
import { parsedBy } from '../http/requests.js';
import { PhoneSignInService } from './phone-sign-in.service.js';
import { PhoneGuard } from './phone.guard.js';
import { SessionsService } from './sessions.service.js';

@Controller('auth')
@Dependencies(PhoneSignInService, SessionsService)
export class AuthController {
    constructor(phoneSignIn, sessions) {
        this.phoneSignIn = phoneSignIn;
        this.sessions = sessions;
    }

    @Post('session')
    @HttpCode(200)
    @Bind(Body(parsedBy(sessionRequestSchema)))
    startSession(request) {
        return this.phoneSignIn.tradeCode(request);
    }

    @Post('signout')
    @HttpCode(204)
    @UseGuards(PhoneGuard)
    @Bind(Session())
    async signOut(session) {
        await this.sessions.end(session);
    }
}
