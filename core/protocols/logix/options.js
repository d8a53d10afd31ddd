import * as z from 'zod';
import { logixError } from './errors.js';

const MAX_HOPS = 8;

function numberBetween(min, max) {
    return z.string().regex(/^\d+$/).transform(Number).pipe(z.number().min(min).max(max));
}

const hopsSchema = z
    .array(z.object({ port: numberBetween(1, 14), link: z.union([numberBetween(0, 255), z.ipv4()]) }))
    .max(MAX_HOPS);

/**
 * The hops `{ port, link }` of a route such as "1,0" or "1,2,2,192.0.2.7,1,0", or null if it is not one. Port 1 is
 * the backplane, where the link is a slot.
 */
export function parseRoute(path) {
    const fields = path.trim() === '' ? [] : path.split(',').map((field) => field.trim());
    const hops = [];
    for (let at = 0; at < fields.length; at += 2) {
        hops.push({ port: fields[at], link: fields[at + 1] });
    }
    return hopsSchema.safeParse(hops).data ?? null;
}

export const optionsSchema = z.object({
    path: z
        .string()
        .max(200, { abort: true })
        .refine((path) => parseRoute(path) !== null, { params: { error: logixError('logixPathInvalid') } })
        .default('1,0'),
});
