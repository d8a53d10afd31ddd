import * as z from 'zod';
import { s7Error } from './errors.js';

const tsap = z.int().min(0).max(0xffff).optional();

function requireBothTsaps(options, context) {
    const missing = ['localTsap', 'remoteTsap'].filter((name) => options[name] === undefined);
    if (missing.length === 1) {
        context.addIssue({ code: 'custom', path: missing, params: { error: s7Error('s7TsapMissing') } });
    }
}

/** Rack and slot share one byte on the wire. TSAPs, if given, take their place. */
export const optionsSchema = z
    .object({
        rack: z.int().min(0).max(7).default(0),
        slot: z.int().min(0).max(31).default(1),
        localTsap: tsap,
        remoteTsap: tsap,
    })
    .superRefine(requireBothTsaps);
