import { Bind, Controller, Dependencies, Get, Headers, Post, Query } from '@nestjs/common';
import * as z from 'zod';
import { PhoneSignInService } from '../accounts/phone-sign-in.service.js';
import { SETTINGS } from '../common/providers.js';
import { PageProblem } from '../http/problems.js';
import * as fields from './fields.js';
import { CurrentVisit, OpenTo, Pages } from './page.guard.js';
import { VisitorsService } from './visitors.service.js';

const DEVICE_NAMES = ['iPhone', 'iPad', 'Android'];
const WRONG_LOGIN = 'The e-mail address or the password is wrong.';

const loginForm = z.object({ email: fields.email, password: fields.password });

// RFC 6749, 4.1.1, and RFC 7636, 4.3.
const appRequestSchema = z.object({
    redirect_uri: z.string(),
    state: z.string().min(1).max(200),
    code_challenge: z.base64url().length(43),
    code_challenge_method: z.literal('S256'),
});

@Controller()
@Pages('anyone')
@Dependencies(SETTINGS, VisitorsService, PhoneSignInService)
export class SignInController {
    constructor(settings, visitors, phoneSignIn) {
        this.settings = settings;
        this.visitors = visitors;
        this.phoneSignIn = phoneSignIn;
    }

    @Get('sign-in')
    @Bind(CurrentVisit())
    show(visit) {
        return visit.render('sign-in');
    }

    @Post('sign-in')
    @Bind(CurrentVisit())
    signIn(visit) {
        return visit.submit(loginForm, {
            act: async (login) => {
                await this.visitors.signIn(visit, await this.visitors.identify(visit, login, WRONG_LOGIN));
                return visit.redirect('/');
            },
            showAgain: () => this.show(visit),
        });
    }

    @Post('sign-out')
    @OpenTo('signedIn')
    @Bind(CurrentVisit())
    async signOut(visit) {
        await this.visitors.signOut(visit);
        return visit.redirect('/sign-in', { notice: 'You are signed out.' });
    }

    // The app's sign-in neither uses nor leaves a browser session, which a shared tablet would pass to the next person.
    @Get('auth/sign-in')
    @Bind(CurrentVisit(), Query())
    showToApp(visit, query) {
        this.#readAppRequest(query);
        return visit.render('sign-in', { isForApp: true });
    }

    @Post('auth/sign-in')
    @Bind(CurrentVisit(), Query(), Headers('user-agent'))
    signInToApp(visit, query, userAgent = '') {
        const request = this.#readAppRequest(query);
        return visit.submit(loginForm, {
            act: async (login) => {
                const person = await this.visitors.identify(visit, login, WRONG_LOGIN);
                const deviceName = DEVICE_NAMES.find((name) => userAgent.includes(name));
                const code = await this.phoneSignIn.issueCode(person, {
                    codeChallenge: request.code_challenge,
                    deviceName,
                });
                const link = new URL(request.redirect_uri);
                link.searchParams.set('code', code);
                link.searchParams.set('state', request.state);
                return visit.redirect(link.href);
            },
            showAgain: () => this.showToApp(visit, query),
        });
    }

    #readAppRequest(query) {
        const { success, data } = appRequestSchema.safeParse(query);
        if (!success || !this.settings.returnLinks.includes(data.redirect_uri)) {
            throw new PageProblem(
                400,
                'This sign-in link is not valid',
                'Close it, and sign in from the Lineside app.',
            );
        }
        return data;
    }
}
