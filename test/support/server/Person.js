import { randomUUID } from 'node:crypto';
import { Browser } from './Browser.js';
import { bodyOf, callApi } from './httpFetch.js';
import { beginSignIn, Phone } from './Phone.js';

/** An account named after its role, with an address and a password that no other has. */
export function newAccount(role) {
    const name = role[0].toUpperCase() + role.slice(1);
    return { name, email: `${role}-${randomUUID().slice(0, 8)}@lineside.test`, password: randomUUID() };
}

/** Somebody who uses the server's pages. A `plant` is what `addGateway` gives. */
export class Person {
    constructor(serverUrl, { name, email, password }) {
        Object.assign(this, { serverUrl, name, email, password });
        this.browser = new Browser(serverUrl);
    }

    get account() {
        return { name: this.name, email: this.email, password: this.password };
    }

    signIn() {
        return this.follow('/sign-in');
    }

    /** Opens a link, such as an invitation, and fills in its form with this account. */
    follow(link) {
        return this.browser.submit(link, { values: this.account });
    }

    /** Gives the link that the browser hands back to the app. */
    async completeSignIn(signInUrl) {
        return (await this.follow(signInUrl)).location;
    }

    async signInPhone() {
        const { path, codeVerifier } = beginSignIn();
        const code = new URL(await this.completeSignIn(path)).searchParams.get('code');
        const answer = await callApi(`${this.serverUrl}/auth/session`, {
            method: 'POST',
            body: { code, codeVerifier },
        });
        return new Phone(this.serverUrl, bodyOf(answer).token);
    }

    async addGateway(name) {
        const { path, textOf } = await this.browser.submit('/new-gateway', { values: { name } });
        return { id: path.split('/').at(-1), path, code: textOf('#enrolment-code') };
    }

    async makeEnrolmentCode({ path }) {
        return (await this.browser.submit(path, { action: `${path}/enrolment-code` })).textOf('#enrolment-code');
    }

    grantPro({ id }, lastDay = '') {
        return this.browser.submit(`/licences/${id}`, { action: `/licences/${id}`, values: { lastDay } });
    }

    endPro({ id }) {
        return this.browser.submit(`/licences/${id}`, { action: `/licences/${id}/end` });
    }

    startTrial({ path }) {
        return this.browser.submit(path, { action: `${path}/trial` });
    }

    allowAlarmTexts({ path }, isAllowed = true) {
        return this.browser.submit(path, { action: `${path}/alarm-texts`, values: { isAllowed } });
    }

    /** Gives the invitation's link. */
    async invite({ path }, values) {
        const page = await this.browser.submit(`${path}/members`, { action: `${path}/invitations`, values });
        return page.textOf('#new-link');
    }

    async addMember(plant, role, account = {}) {
        const member = new Person(this.serverUrl, { ...newAccount(role), ...account });
        await member.follow(await this.invite(plant, { email: member.email, role }));
        return member;
    }

    changeRole({ path }, member, role) {
        return this.#submitInRow(`${path}/members`, member, 'role', { role });
    }

    removeMember({ path }, member) {
        return this.#submitInRow(`${path}/members`, member, 'remove');
    }

    async makeResetLink(person) {
        return (await this.#submitInRow('/people', person, 'reset-link')).textOf('#new-link');
    }

    handOverTo(person) {
        return this.#submitInRow('/people', person, 'hand-over');
    }

    /** The action of a form in that person's row of a list. */
    async actionInRow(path, { email }, verb) {
        const { document } = await this.browser.open(path);
        const row = document.querySelectorAll('li').find((item) => item.querySelector('p.hint').text === email);
        return row.querySelector(`form[action$="/${verb}"]`).getAttribute('action');
    }

    async #submitInRow(path, person, verb, values) {
        return this.browser.submit(path, { action: await this.actionInRow(path, person, verb), values });
    }
}
