import { Bind, Controller, Dependencies, Get, Post } from '@nestjs/common';
import * as z from 'zod';
import { AccountsService } from '../accounts/accounts.service.js';
import { PasswordsService } from '../accounts/passwords.service.js';
import { SessionsService } from '../accounts/sessions.service.js';
import { MembersService } from '../gateways/members.service.js';
import * as fields from './fields.js';
import { CurrentVisit, Id, Pages } from './page.guard.js';
import { VisitorsService } from './visitors.service.js';

const nameForm = z.object({ name: fields.personName });
const deletionForm = z.object({ password: fields.password });
const passwordForm = z.object({ password: fields.password, newPassword: fields.newPassword });

@Controller('account')
@Pages('signedIn')
@Dependencies(AccountsService, PasswordsService, SessionsService, MembersService, VisitorsService)
export class AccountController {
    constructor(accounts, passwords, sessions, members, visitors) {
        this.accounts = accounts;
        this.passwords = passwords;
        this.sessions = sessions;
        this.members = members;
        this.visitors = visitors;
    }

    @Get()
    @Bind(CurrentVisit())
    async show(visit) {
        return visit.render('account', { phones: await this.sessions.listPhones(visit.person) });
    }

    @Post('name')
    @Bind(CurrentVisit())
    rename(visit) {
        return visit.submit(nameForm, {
            act: async ({ name }) => {
                await this.accounts.rename(visit.person, name);
                return visit.redirect('/account', { notice: 'Your name is saved.' });
            },
            showAgain: () => this.show(visit),
        });
    }

    @Post('password')
    @Bind(CurrentVisit())
    changePassword(visit) {
        return visit.submit(passwordForm, {
            act: async ({ password, newPassword }) => {
                const person = await this.visitors.identify(visit, { email: visit.person.email, password });
                await this.passwords.replace(person.id, newPassword);
                await this.visitors.signIn(visit, person);
                return visit.redirect('/account', {
                    notice: 'Your password is changed. Sign in again on each of your phones.',
                });
            },
            showAgain: () => this.show(visit),
        });
    }

    @Post('phones/:sessionId/sign-out')
    @Bind(CurrentVisit(), Id('sessionId'))
    async signOutPhone(visit, id) {
        await this.sessions.end({ id, personId: visit.person.id });
        return visit.redirect('/account', { notice: 'That device is signed out.' });
    }

    @Get('delete')
    @Bind(CurrentVisit())
    showDeletion(visit) {
        return visit.render('delete-account');
    }

    @Post('delete')
    @Bind(CurrentVisit())
    delete(visit) {
        return visit.submit(deletionForm, {
            act: async ({ password }) => {
                const person = await this.visitors.identify(visit, { email: visit.person.email, password });
                await this.members.leaveAllAndDeleteAccount(person);
                await this.visitors.signOut(visit);
                return visit.redirect('/sign-in', { notice: 'Your account is deleted.' });
            },
            showAgain: () => this.showDeletion(visit),
        });
    }
}
