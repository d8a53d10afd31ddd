import { once } from 'node:events';
import http from 'node:http';
import { text as readText } from 'node:stream/consumers';
import { serverError } from '@lineside/core/remote/server/errors.js';

/** As much of `fetch` as the tests use, since jest-expo replaces the real one. It follows no redirect. */
export async function httpFetch(url, { method = 'GET', headers = {}, body, signal } = {}) {
    const request = http.request(String(url), { method, headers, signal, agent: false });
    const [response] = await once(request.end(body), 'response');
    const text = await readText(response);
    return {
        ok: response.statusCode >= 200 && response.statusCode < 300,
        status: response.statusCode,
        headers: {
            get: (name) => response.headers[name.toLowerCase()] ?? null,
            getSetCookie: () => response.headers['set-cookie'] ?? [],
        },
        text: async () => text,
        json: async () => JSON.parse(text),
    };
}

/** One call of the server's API. */
export async function callApi(url, { method, token, body, signal }) {
    const headers = { 'Content-Type': 'application/json', ...(token && { Authorization: `Bearer ${token}` }) };
    const response = await httpFetch(url, { method, headers, body: JSON.stringify(body), signal });
    const text = await response.text();
    return { status: response.status, body: text ? JSON.parse(text) : null };
}

/** The body of a call that has to succeed. A refusal is thrown as the app would throw it. */
export function bodyOf({ status, body }) {
    if (status >= 300) {
        throw serverError(body.error.code);
    }
    return body;
}
