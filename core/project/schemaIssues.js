import { projectError } from './errors.js';

const CODE_BY_EXPECTED_TYPE = { string: 'fieldNotText', number: 'fieldNotNumber', int: 'fieldNotWholeNumber' };
const TOO_SMALL_CODES = { string: 'fieldMissing', array: 'listEmpty' };
const TOO_BIG_CODES = { string: 'textTooLong', array: 'listTooLong' };

/**
 * Our error for one of zod's issues, from a parse with `reportInput`. A refinement names its own error with
 * `params: { error }`.
 */
export function errorOfIssue(issue) {
    if (issue.params?.error) {
        return issue.params.error;
    }
    if (issue.input === undefined) {
        return projectError('fieldMissing');
    }
    switch (issue.code) {
        case 'invalid_type':
            return projectError(CODE_BY_EXPECTED_TYPE[issue.expected] ?? 'fieldInvalid');
        case 'too_small':
            return projectError(TOO_SMALL_CODES[issue.origin] ?? 'numberTooSmall', { limit: issue.minimum });
        case 'too_big':
            return projectError(TOO_BIG_CODES[issue.origin] ?? 'numberTooLarge', { limit: issue.maximum });
        default: {
            const choices = issue.values ?? issue.options;
            return choices
                ? projectError('fieldNotOneOf', { choices: choices.join(', ') })
                : projectError('fieldInvalid');
        }
    }
}
