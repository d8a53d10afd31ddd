import { ROLES } from '@lineside/core/remote/server/roles.js';
import * as z from 'zod';

const MIN_PASSWORD_LENGTH = 10;

function line(maxLength, whenEmpty) {
    return z
        .string(whenEmpty)
        .trim()
        .min(1, whenEmpty)
        .max(maxLength, `Use ${maxLength} characters or fewer.`)
        .regex(/^\P{Cc}*$/u, 'Use one line of plain text.');
}

export const personName = line(80, 'Enter your name.');

export const gatewayName = line(40, 'Enter a name.');

export const email = line(254, 'Enter an e-mail address.')
    .toLowerCase()
    .pipe(z.email({ pattern: z.regexes.html5Email, error: 'Enter an address such as name@example.com.' }));

export const password = z.string('Enter your password.').min(1, 'Enter your password.');

export const newPassword = z
    .string('Choose a password.')
    .min(MIN_PASSWORD_LENGTH, `Use ${MIN_PASSWORD_LENGTH} characters or more.`)
    .max(200, 'Use 200 characters or fewer.');

export const role = z.enum(ROLES, 'Choose a role.');

/** A form that is only a button. */
export const none = z.object({});
