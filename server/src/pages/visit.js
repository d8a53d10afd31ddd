import { TooManyTries } from '../common/attempt-limit.js';
import { MINUTE_MS } from '../common/time.js';
import { FormProblem } from '../http/problems.js';
import { renderView } from '../http/views.js';

const UNPROCESSABLE = 422;

function firstMessages(issues) {
    return Object.fromEntries(issues.toReversed().map(({ path, message }) => [path[0] ?? 'form', message]));
}

/** One request from a browser, and the ways to answer it. A handler returns what they return. */
export class Visit {
    #request;
    #response;
    #isHttps;
    #form = { values: {}, errors: {} };

    /** The guard sets these two, where the page asks for them. */
    session = null;
    membership = null;

    constructor({ request, response, isHttps }) {
        this.#request = request;
        this.#response = response;
        this.#isHttps = isHttps;
    }

    get person() {
        return this.session?.person;
    }

    get gateway() {
        return this.membership.gateway;
    }

    get address() {
        return this.#request.ip;
    }

    render(view, data = {}) {
        const flash = this.#takeFlash();
        return renderView(view, { person: this.person, form: this.#form, flash, ...data });
    }

    /** The next page shows `flash` once: a `notice`, or a code or link that the server does not keep. */
    redirect(path, flash) {
        if (flash) {
            this.setCookie('flash', { ...flash, path }, MINUTE_MS);
        }
        this.#response.status(303).location(path);
        return '';
    }

    /** Runs `act` on the form's values. If they are refused, `showAgain` renders the page with what was typed. */
    async submit(schema, { act, showAgain }) {
        const values = this.#request.body ?? {};
        const refuse = (errors, status = UNPROCESSABLE) => {
            this.#form = { values, errors };
            this.#response.status(status);
            return showAgain();
        };
        const parsed = schema.safeParse(values);
        if (!parsed.success) {
            return refuse(firstMessages(parsed.error.issues));
        }
        try {
            return await act(parsed.data);
        } catch (error) {
            if (error instanceof FormProblem) {
                return refuse({ [error.field]: error.message });
            }
            if (error instanceof TooManyTries) {
                return refuse({ form: 'Too many tries. Wait 15 minutes and try again.' }, error.getStatus());
            }
            throw error;
        }
    }

    cookie(name) {
        return this.#request.cookies[this.#cookieName(name)];
    }

    setCookie(name, value, maxAge) {
        this.#response.cookie(this.#cookieName(name), value, {
            httpOnly: true,
            sameSite: 'lax',
            secure: this.#isHttps,
            maxAge,
        });
    }

    clearCookie(name) {
        this.setCookie(name, '', 0);
    }

    // The prefix stops another subdomain from planting a cookie. Browsers honour it on https only.
    #cookieName(name) {
        return `${this.#isHttps ? '__Host-' : ''}lineside-server-${name}`;
    }

    #takeFlash() {
        const flash = this.cookie('flash');
        if (flash?.path !== this.#request.path) {
            return {};
        }
        this.clearCookie('flash');
        return flash;
    }
}
