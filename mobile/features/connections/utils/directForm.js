import { usesTsaps } from '@lineside/core/protocols/presets.js';
import { PROTOCOLS } from '@lineside/core/protocols/protocols.js';
import { formatTsap, parseTsap } from '@lineside/core/protocols/s7/tsapText.js';
import * as z from 'zod';
import { fieldSchemas } from './fieldSchemas';

const TSAP_OPTIONS = ['localTsap', 'remoteTsap'];
// Both together must fit the secure store's 2 KB.
const MAX_LOGIN_LENGTH = 200;

// The form holds every protocol's fields, so that a look at another protocol loses nothing.
const FIRST_OPTIONS = {
    unitId: '1',
    rack: '0',
    slot: '1',
    localTsap: '',
    remoteTsap: '',
    path: '1,0',
    endpointUrl: '',
    securityMode: 'signEncrypt',
    serverFingerprint: '',
};

const NEW_CONNECTION = { name: '', protocol: 'modbus', host: '', port: PROTOCOLS.modbus.defaultPort, options: {} };

/** Options as the form holds them: `[option, text]` for each. */
export function optionTexts(options) {
    return Object.entries(options).map(([option, value]) => [
        option,
        TSAP_OPTIONS.includes(option) ? formatTsap(value) : String(value),
    ]);
}

/** The form's text for a saved connection, or for a new one if that is null. */
export function formValuesOf(connection, login) {
    const { name, protocol, host, port, options } = connection ?? NEW_CONNECTION;
    const { preset = null, ...wayIn } = options;
    const typed = Object.fromEntries(optionTexts(wayIn));
    return { name, protocol, host, port: String(port), preset, options: { ...FIRST_OPTIONS, ...typed }, login };
}

/** The fields to save, from the form's checked values. */
export function connectionFieldsOf({ name, protocol, host, port, preset, options }) {
    return { mode: 'direct', name, protocol, host, port, options: preset ? { ...options, preset } : options };
}

/** Without a secure mode or a password to protect, the server's certificate plays no part. */
export function needsServerCertificate({ protocol, options, login }) {
    return protocol === 'opcua' && (options.securityMode !== 'none' || login.user !== '');
}

function optionFields({ protocol, preset }, t) {
    const { wholeNumber } = fieldSchemas(t);
    const tsap = z
        .string()
        .refine((text) => parseTsap(text) !== null, t('s7.tsapInvalid'))
        .transform(parseTsap);
    return {
        modbus: { unitId: wholeNumber },
        s7: usesTsaps(preset) ? { localTsap: tsap, remoteTsap: tsap } : { rack: wholeNumber, slot: wholeNumber },
        logix: { path: z.string().trim() },
        opcua: { endpointUrl: z.string(), securityMode: z.string(), serverFingerprint: z.string() },
    }[protocol];
}

/** Reads the fields that are on screen, and leaves what they may hold to the protocol's own schema. */
function optionsSchema(values, t) {
    const fields = optionFields(values, t);
    return z
        .object(fields)
        .pipe(PROTOCOLS[values.protocol].optionsSchema)
        .transform((options) => Object.fromEntries(Object.keys(fields).map((option) => [option, options[option]])));
}

function loginSchema({ protocol }, t) {
    if (protocol !== 'opcua') {
        return z.transform(() => ({ user: '', password: '' }));
    }
    return z
        .object({ user: z.string().trim().max(MAX_LOGIN_LENGTH), password: z.string().max(MAX_LOGIN_LENGTH) })
        .refine(({ user, password }) => user !== '' || password === '', {
            path: ['user'],
            error: t('opcua.userMissing'),
        });
}

/** The form's rules, for the protocol and controller that its `values` have chosen. */
export function directSchema(values, t) {
    const { name, host, port } = fieldSchemas(t);
    return z.object({
        name,
        protocol: z.string(),
        host,
        port,
        preset: z.string().nullable(),
        options: optionsSchema(values, t),
        login: loginSchema(values, t),
    });
}
