import { isHost } from '@lineside/core/project/host.js';
import * as z from 'zod';

const MAX_NAME_LENGTH = 40;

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
