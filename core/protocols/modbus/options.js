import * as z from 'zod';
import { modbusError } from './errors.js';

export const WORD_ORDERS = ['ABCD', 'CDAB', 'BADC', 'DCBA'];

/** The unit ID of a device that is reached directly, with no bridge to a serial line. */
export const DIRECT_UNIT_ID = 255;
const LAST_SERIAL_UNIT_ID = 247;

export const unitIdSchema = z
    .int()
    .refine((unitId) => (unitId >= 0 && unitId <= LAST_SERIAL_UNIT_ID) || unitId === DIRECT_UNIT_ID, {
        params: { error: modbusError('modbusUnitIdInvalid') },
    });

export const optionsSchema = z.object({
    unitId: unitIdSchema.default(1),
    wordOrder: z.enum(WORD_ORDERS).default('ABCD'),
    spanGaps: z.boolean().default(false),
    maxInFlight: z.int().min(1).max(16).default(1),
    alwaysWriteMultiple: z.boolean().default(false),
});
