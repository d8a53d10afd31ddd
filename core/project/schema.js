import * as z from 'zod';
import { unitIdSchema, WORD_ORDERS } from '../protocols/modbus/options.js';
import { PROTOCOLS } from '../protocols/protocols.js';
import { DATA_TYPES } from './dataTypes.js';
import { BUTTON_ACTIONS, ELEMENT_KINDS } from './elementKinds.js';
import { projectError } from './errors.js';
import { isHost } from './host.js';

export const PROJECT_FORMAT = 1;

export const LIMITS = {
    fileMegabytes: 10,
    devices: 64,
    tags: 20000,
    alarms: 5000,
    screens: 200,
    elements: 500,
};

export const AREAS = ['coil', 'discreteInput', 'inputRegister', 'holdingRegister', 'other'];
export const CONDITIONS = ['gt', 'lt', 'eq', 'true'];
export const SEVERITIES = ['info', 'warning', 'critical'];

const MAX_DESIGN_UNITS = 10000;

const id = z.string().min(1).max(64);
const name = z.string().min(1).max(200);
const host = z
    .string()
    .trim()
    .min(1, { abort: true })
    .max(253)
    .refine(isHost, { params: { error: projectError('hostInvalid') } });
const position = z.int().min(0).max(MAX_DESIGN_UNITS);
const extent = z.int().min(1).max(MAX_DESIGN_UNITS);

export const deviceSchema = z.discriminatedUnion(
    'protocol',
    Object.entries(PROTOCOLS).map(([protocol, { defaultPort, optionsSchema }]) =>
        z.object({
            id,
            name,
            protocol: z.literal(protocol),
            host,
            port: z.int().min(1).max(65535).default(defaultPort),
            options: optionsSchema.prefault({}),
        }),
    ),
);

export const tagSchema = z.object({
    id,
    deviceId: id,
    name,
    address: z.string().min(1).max(1000),
    area: z.enum(AREAS).default('other'),
    dataType: z.enum(DATA_TYPES),
    writable: z.boolean().default(false),
    scale: z.number().default(1),
    offset: z.number().default(0),
    unit: z.string().max(40).default(''),
    length: z.int().min(1).max(1000).optional(),
    wordOrder: z.enum(WORD_ORDERS).optional(),
    unitId: unitIdSchema.optional(),
});

export const elementSchema = z.object({
    id,
    kind: z.enum(Object.keys(ELEMENT_KINDS)),
    x: position,
    y: position,
    w: extent,
    h: extent,
    tagId: id.optional(),
    label: z.string().max(500).default(''),
    format: z
        .string()
        .regex(/^(0{1,15}(\.0{1,15})?)?$/)
        .default(''),
    min: z.number().optional(),
    max: z.number().optional(),
    critical: z.boolean().default(false),
    targetScreenId: id.optional(),
    onValue: z.number().default(1),
    offValue: z.number().default(0),
    action: z.enum(BUTTON_ACTIONS).default('pulse'),
});

export const screenSchema = z.object({
    id,
    name,
    order: z.int().default(0),
    width: extent,
    height: extent,
    elements: z.array(elementSchema).default([]),
});

export const alarmSchema = z.object({
    id,
    tagId: id,
    condition: z.enum(CONDITIONS),
    threshold: z.number().optional(),
    severity: z.enum(SEVERITIES),
    text: z.string().min(1).max(500),
    deadband: z.number().min(0).default(0),
    delayMs: z.int().min(0).default(0),
    advice: z.string().max(2000).default(''),
});

export const projectSchema = z.object({
    format: z.literal(PROJECT_FORMAT),
    id,
    name,
    version: z.string().min(1).max(40),
    startScreenId: id,
    devices: z.array(deviceSchema).min(1),
    tags: z.array(tagSchema).min(1),
    screens: z.array(screenSchema).min(1),
    alarms: z.array(alarmSchema).default([]),
});
