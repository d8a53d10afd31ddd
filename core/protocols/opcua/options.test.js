import { errorOfIssue } from '../../project/schemaIssues.js';
import { optionsSchema } from './options.js';

test('a device signs and encrypts unless it says otherwise', () => {
    expect(optionsSchema.parse({})).toEqual({ securityMode: 'signEncrypt' });
});

test('a fingerprint can be pasted as a certificate viewer shows it', () => {
    const { serverFingerprint } = optionsSchema.parse({ serverFingerprint: Array(32).fill('AB').join(':') });

    expect(serverFingerprint).toBe('ab'.repeat(32));
});

test('the empty fields of a form are accepted', () => {
    expect(optionsSchema.safeParse({ endpointUrl: ' ', serverFingerprint: '' }).success).toBe(true);
});

test.each(['opc.tcp://plc', 'opc.tcp://[2001:db8::7]:4840', 'opc.tcp://plc:4840/UA/Server@plc'])(
    '%s is an endpoint URL',
    (endpointUrl) => {
        expect(optionsSchema.parse({ endpointUrl })).toMatchObject({ endpointUrl });
    },
);

test.each([
    [{ endpointUrl: 'opc.tcp://operator@plc' }, 'opcuaUrlHasLogin'],
    [{ endpointUrl: 'opc.tcp://operator:secret@plc:4840/UA' }, 'opcuaUrlHasLogin'],
    [{ endpointUrl: 'opc.tcp://operator:se/cret@plc:4840' }, 'opcuaUrlHasLogin'],
    [{ endpointUrl: 'http://plc:4840' }, 'opcuaUrlInvalid'],
    [{ serverFingerprint: 'ab'.repeat(20) }, 'opcuaFingerprintInvalid'],
])('%j is refused with %s', (options, code) => {
    const [issue] = optionsSchema.safeParse(options).error.issues;

    expect(errorOfIssue(issue).code).toBe(code);
});
