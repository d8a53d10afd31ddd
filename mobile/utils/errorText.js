import { ERROR_SENTENCES } from '@lineside/core/errorSentences.js';
import { LinesideError } from '@lineside/core/errors.js';
import { formatNumber } from '@lineside/core/project/formatting.js';

function detailText(detail, t, locale) {
    if (typeof detail === 'boolean') {
        return t(detail ? 'common:valueOn' : 'common:valueOff');
    }
    return typeof detail === 'number' ? formatNumber(detail, '', locale) : detail;
}

/** The sentence for `{ code, message, details }`. A code from a newer gateway keeps the message that came with it. */
export function errorText(error, t, locale) {
    // A library's own message is not for people, and may name a host.
    if (error instanceof Error && !(error instanceof LinesideError)) {
        return t('errors:unexpected');
    }
    if (!Object.hasOwn(ERROR_SENTENCES, error.code)) {
        return error.message;
    }
    const blanks = Object.entries(error.details ?? {}).map(([name, detail]) => [name, detailText(detail, t, locale)]);
    return t(`errors:${error.code}`, { replace: Object.fromEntries(blanks) });
}
