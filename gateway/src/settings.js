import { isIP } from 'node:net';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { DEFAULT_POLL_MS, MAX_POLL_MS, MIN_POLL_MS } from '@lineside/core/link/timing.js';
import { DEFAULT_GATEWAY_PORT } from '@lineside/core/remote/messages.js';
import * as z from 'zod';
import { StartError } from './start-error.js';

const DEFAULT_DATA_FOLDER = fileURLToPath(new URL('../data', import.meta.url));
const DEFAULT_MANAGER_PORT = 7501;

function wholeNumber(min, max) {
    const error = `must be a whole number from ${min} to ${max}`;
    return z.coerce.number(error).int(error).min(min, error).max(max, error);
}

const environmentSchema = z.object({
    DATA_FOLDER: z.string().default(DEFAULT_DATA_FOLDER),
    PHONE_BIND: z
        .string()
        .refine((text) => ['all', 'none'].includes(text) || isIP(text), 'must be all, none or an IP address of this PC')
        .default('all'),
    PHONE_PORT: wholeNumber(0, 65535).default(DEFAULT_GATEWAY_PORT),
    MANAGER_PORT: wholeNumber(0, 65535).default(DEFAULT_MANAGER_PORT),
    POLL_MS: wholeNumber(MIN_POLL_MS, MAX_POLL_MS).default(DEFAULT_POLL_MS),
});

/** An empty variable counts as one that is not set. */
export function readSettings(environment) {
    const given = Object.entries(environment).map(([name, text]) => [name, text.trim() || undefined]);
    const { data, error } = environmentSchema.safeParse(Object.fromEntries(given));
    if (error) {
        throw new StartError(error.issues.map((issue) => `${issue.path[0]} ${issue.message}.`).join('\n'));
    }
    return {
        dataFolder: path.resolve(data.DATA_FOLDER),
        phoneBind: data.PHONE_BIND,
        phonePort: data.PHONE_PORT,
        managerPort: data.MANAGER_PORT,
        pollMs: data.POLL_MS,
    };
}
