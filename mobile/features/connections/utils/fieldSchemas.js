import * as z from 'zod';

const MAX_NAME_LENGTH = 40;
// Windows PCs, which run many OPC UA servers, may have an underscore in their name.
const HOST_NAME = /^[\w-]+(\.[\w-]+)*\.?$/;

function isHost(text) {
    if (text.includes(':')) {
        return z.ipv6().safeParse(text).success;
    }
    // A resolver would take 192.168.1 or 192.168.1.010 for some other machine's address.
    return /^[\d.]+$/.test(text) ? z.ipv4().safeParse(text).success : HOST_NAME.test(text);
}

/** The rules of the fields that every connection has, from typed text to value. `t` is the `connections` wording. */
export function fieldSchemas(t) {
    const text = z.string().trim();
    const wholeNumber = text.regex(/^\d+$/, t('editor.notWholeNumber')).transform(Number);
    return {
        wholeNumber,
        name: text.min(1, t('editor.nameMissing')).max(MAX_NAME_LENGTH),
        host: text.min(1, t('editor.hostMissing')).max(253).refine(isHost, t('editor.hostInvalid')),
        port: wholeNumber.refine((port) => port >= 1 && port <= 65535, t('editor.portInvalid')),
    };
}
