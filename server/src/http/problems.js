// What a person in a browser is told when something cannot be done.

/** Shown as a page of its own. */
export class PageProblem extends Error {
    constructor(status, title, advice) {
        super(title);
        this.status = status;
        this.advice = advice;
    }
}

/** Shown beside a field of the form that was sent, or above the page if no field is named. */
export class FormProblem extends Error {
    constructor(message, field = 'form') {
        super(message);
        this.field = field;
    }
}

export class SignInNeeded extends Error {}

export function pageNotFound() {
    return new PageProblem(404, 'Page not found', 'It may have been deleted, or your account has no access to it.');
}

export function linkExpired(advice) {
    return new PageProblem(410, 'This link no longer works', `It has expired or was already used. ${advice}`);
}
