import { parse } from 'node-html-parser';
import { httpFetch } from './httpFetch.js';

/** A browser without scripts: it keeps cookies, sends forms and follows the redirects within the server's pages. */
export class Browser {
    cookies = new Map();

    constructor(origin, headers = {}) {
        this.origin = origin;
        this.headers = headers;
    }

    open(path) {
        return this.#request(path, {});
    }

    /** Posts straight to a path, whether or not a page offers that form. */
    post(path, values = {}) {
        const headers = { Origin: this.origin, 'Content-Type': 'application/x-www-form-urlencoded' };
        return this.#request(path, { method: 'POST', headers, body: new URLSearchParams(values).toString() });
    }

    /** Opens a page and sends its form with this `action`, or the one with none. Throws if that is refused. */
    async submit(path, { action, values } = {}) {
        const page = await this.open(path);
        if (!page.document.querySelector(action ? `form[action="${action}"]` : 'form:not([action])')) {
            throw new Error(`${path} has no such form. It says: ${page.text}`);
        }
        const answer = await this.post(action ?? path, values);
        if (answer.status >= 400) {
            throw new Error(`The form on ${path} was refused: ${answer.textOf('[role="alert"]') ?? answer.text}`);
        }
        return answer;
    }

    async #request(path, { method, headers, body }) {
        const url = new URL(path, this.origin);
        const Cookie = [...this.cookies].map((pair) => pair.join('=')).join('; ');
        const response = await httpFetch(url, {
            method,
            body,
            headers: { Accept: 'text/html', Cookie, ...headers, ...this.headers },
        });
        for (const line of response.headers.getSetCookie()) {
            this.cookies.set(...line.split(';')[0].split('='));
        }
        const location = response.headers.get('Location');
        if (location?.startsWith('/')) {
            return this.open(location);
        }
        const document = parse(await response.text());
        const textOf = (selector) => document.querySelector(selector)?.text.replace(/\s+/g, ' ').trim();
        const { status } = response;
        return {
            status,
            headers: response.headers,
            path: url.pathname,
            location,
            document,
            textOf,
            text: textOf('main'),
        };
    }
}
