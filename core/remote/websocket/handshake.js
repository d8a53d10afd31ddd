import { base64 } from '@scure/base';
import { remoteError } from '../errors.js';

// RFC 6455, 4.1.
const KEY_BYTES = 16;
const ACCEPT_SUFFIX = '258EAFA5-E914-47DA-95CA-C5AB0DC85B11';
const SWITCHING_PROTOCOLS = '101';

const MAX_RESPONSE_BYTES = 8192;
const BLANK_LINE = [0x0d, 0x0a, 0x0d, 0x0a];
const ERROR_OF_STATUS = { 401: 'ticketRefused', 404: 'gatewayVersionDiffers' };

// RFC 6750, 2.1. Anything else could end the header early.
const BEARER_TOKEN = /^[\w.~+/-]+=*$/;

/** Returns the `request` to send, and the `accept` value that the server must answer with. */
export async function prepareHandshake({ path, bearer }, crypto) {
    if (!BEARER_TOKEN.test(bearer ?? '')) {
        throw remoteError('ticketRefused');
    }
    const encoder = new TextEncoder();
    const key = base64.encode(crypto.randomBytes(KEY_BYTES));
    const lines = [
        `GET ${path} HTTP/1.1`,
        // The pinned key says who the server is. Through the relay it has no name at all.
        'Host: gateway',
        'Upgrade: websocket',
        'Connection: Upgrade',
        `Sec-WebSocket-Key: ${key}`,
        'Sec-WebSocket-Version: 13',
        `Authorization: Bearer ${bearer}`,
    ];
    return {
        request: encoder.encode(`${lines.join('\r\n')}\r\n\r\n`),
        accept: base64.encode(await crypto.digest('SHA-1', encoder.encode(key + ACCEPT_SUFFIX))),
    };
}

/** The length of the response's head, or null while it is incomplete. */
export function responseLength(bytes) {
    const start = bytes
        .subarray(0, MAX_RESPONSE_BYTES)
        .findIndex((_byte, index) => BLANK_LINE.every((byte, offset) => bytes[index + offset] === byte));
    if (start === -1 && bytes.length > MAX_RESPONSE_BYTES) {
        throw remoteError('notAGateway');
    }
    return start === -1 ? null : start + BLANK_LINE.length;
}

/** Throws unless the response opens the WebSocket that was asked for. */
export function checkResponse(head, accept) {
    const text = new TextDecoder().decode(head);
    const status = /^HTTP\/1\.1 (\d{3})/.exec(text)?.[1];
    const header = (name) => new RegExp(`^${name}:(.*)$`, 'im').exec(text)?.[1].trim() ?? '';
    const isAccepted =
        status === SWITCHING_PROTOCOLS &&
        header('Upgrade').toLowerCase() === 'websocket' &&
        /\bupgrade\b/i.test(header('Connection')) &&
        header('Sec-WebSocket-Accept') === accept &&
        header('Sec-WebSocket-Extensions') === '' &&
        header('Sec-WebSocket-Protocol') === '';
    if (!isAccepted) {
        throw remoteError(ERROR_OF_STATUS[status] ?? 'notAGateway');
    }
}
