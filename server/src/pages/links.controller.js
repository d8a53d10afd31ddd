import { Bind, Controller, Dependencies, Get, Param, Post } from '@nestjs/common';
import * as z from 'zod';
import { AccountLinksService } from '../accounts/account-links.service.js';
import { AccountsService } from '../accounts/accounts.service.js';
import { InvitationsService } from '../gateways/invitations.service.js';
import * as fields from './fields.js';
import { CurrentVisit, Pages } from './page.guard.js';
import { VisitorsService } from './visitors.service.js';

const newAccountForm = z.object({ name: fields.personName, password: fields.newPassword });
const ownerForm = newAccountForm.extend({ email: fields.email });
const newPasswordForm = z.object({ password: fields.newPassword });
const passwordForm = z.object({ password: fields.password });

/** The pages behind one-time links. */
@Controller()
@Pages('anyone')
@Dependencies(AccountLinksService, AccountsService, InvitationsService, VisitorsService)
export class LinksController {
    constructor(links, accounts, invitations, visitors) {
        this.links = links;
        this.accounts = accounts;
        this.invitations = invitations;
        this.visitors = visitors;
    }

    @Get('setup/:token')
    @Bind(CurrentVisit(), Param('token'))
    async showSetup(visit, token) {
        await this.links.open('setup', token);
        return visit.render('setup');
    }

    @Post('setup/:token')
    @Bind(CurrentVisit(), Param('token'))
    createOwner(visit, token) {
        return visit.submit(ownerForm, {
            act: async (account) => {
                await this.visitors.signIn(visit, await this.links.createOwner(token, account));
                return visit.redirect('/');
            },
            showAgain: () => this.showSetup(visit, token),
        });
    }

    @Get('reset/:token')
    @Bind(CurrentVisit(), Param('token'))
    async showReset(visit, token) {
        const { person } = await this.links.open('reset', token);
        return visit.render('reset', { email: person.email });
    }

    @Post('reset/:token')
    @Bind(CurrentVisit(), Param('token'))
    resetPassword(visit, token) {
        return visit.submit(newPasswordForm, {
            act: async ({ password }) => {
                await this.visitors.signIn(visit, await this.links.resetPassword(token, password));
                return visit.redirect('/', { notice: 'Your password is set. Sign in again on each of your phones.' });
            },
            showAgain: () => this.showReset(visit, token),
        });
    }

    @Get('invitations/:token')
    @Bind(CurrentVisit(), Param('token'))
    async showInvitation(visit, token) {
        const invitation = await this.invitations.open(token);
        return visit.render('invitation', { invitation, hasAccount: await this.#hasAccount(invitation) });
    }

    @Post('invitations/:token')
    @Bind(CurrentVisit(), Param('token'))
    async acceptInvitation(visit, token) {
        const invitation = await this.invitations.open(token);
        // The admin who made the link has seen it, so it must not open an account that exists.
        const hasAccount = await this.#hasAccount(invitation);
        return visit.submit(hasAccount ? passwordForm : newAccountForm, {
            act: async (values) => {
                const login = { email: invitation.email, password: values.password };
                const person = hasAccount
                    ? await this.invitations.acceptAs(invitation, await this.visitors.identify(visit, login))
                    : await this.invitations.acceptWithNewAccount(invitation, values);
                await this.visitors.signIn(visit, person);
                return visit.redirect(`/gateways/${invitation.gatewayId}`, {
                    notice: `You have joined ${invitation.gateway.name}.`,
                });
            },
            showAgain: () => this.showInvitation(visit, token),
        });
    }

    async #hasAccount({ email }) {
        return (await this.accounts.findBy({ email })) !== null;
    }
}
