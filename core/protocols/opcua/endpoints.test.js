import { chooseEndpoint, discoveryUrlOf } from './endpoints.js';

const uriOf = (policy) => policy && `http://opcfoundation.org/UA/SecurityPolicy#${policy}`;
const guest = { id: 'guest', kind: 'anonymous', policyUri: '' };
const password = (policy = '') => ({ id: `password ${policy}`, kind: 'password', policyUri: uriOf(policy) });

function endpoint(mode, policy, fields) {
    return {
        url: 'opc.tcp://plc-1:4840',
        mode,
        policyUri: uriOf(policy),
        logins: [guest],
        transportUri: '',
        ...fields,
    };
}

function choose(endpoints, mode, { hasUser = false } = {}) {
    return chooseEndpoint(endpoints, { mode, hasUser, discoveryUrl: 'opc.tcp://192.0.2.7:14840' });
}

const refusal = (code, details = {}) => expect.objectContaining({ code, details });

test('an IPv6 host stands in brackets in the URL', () => {
    expect(discoveryUrlOf({ host: '2001:db8::7', port: 4840, options: {} })).toBe('opc.tcp://[2001:db8::7]:4840');
});

test('an endpoint gives its path, and the typed host and port are kept', () => {
    const { url } = choose([endpoint('none', 'None', { url: 'opc.tcp://plc-1:4840/UA/Server' })], 'none');

    expect(url).toBe('opc.tcp://192.0.2.7:14840/UA/Server');
});

test('a mode that is not offered is refused with those that are, and never weakened', () => {
    const endpoints = [endpoint('none', 'None'), endpoint('sign', 'Basic256Sha256')];

    expect(() => choose(endpoints, 'signEncrypt')).toThrow(refusal('opcuaModeNotOffered', { modes: 'None, Sign' }));
});

test('a retired policy never secures a channel', () => {
    const endpoints = [endpoint('none', 'None'), endpoint('signEncrypt', 'Basic128Rsa15')];

    expect(() => choose(endpoints, 'signEncrypt')).toThrow(refusal('opcuaPolicyNotOffered'));
});

test('an endpoint of another transport is passed over, however strong', () => {
    const transportUri = 'http://opcfoundation.org/UA-Profile/Transport/https-uabinary';
    const endpoints = [endpoint('sign', 'Aes256_Sha256_RsaPss', { transportUri }), endpoint('sign', 'Basic256Sha256')];

    expect(choose(endpoints, 'sign').policy.uri).toBe(uriOf('Basic256Sha256'));
});

test('of several password logins, the one with the strongest encryption is taken', () => {
    const logins = [password('None'), password('Basic128Rsa15'), password('Basic256Sha256')];

    const { login } = choose([endpoint('none', 'None', { logins })], 'none', { hasUser: true });

    expect(login.id).toBe('password Basic256Sha256');
});

test.each([
    ['none', 'None', password()],
    ['sign', 'Basic256Sha256', password('None')],
])('in mode %s, a login that would show the password is refused', (mode, policy, login) => {
    const endpoints = [endpoint(mode, policy, { logins: [login] })];

    expect(() => choose(endpoints, mode, { hasUser: true })).toThrow(refusal('opcuaPasswordInClear'));
});

test('inside an encrypted channel, a login needs no encryption of its own', () => {
    const endpoints = [endpoint('signEncrypt', 'Basic256Sha256', { logins: [password('None')] })];

    expect(choose(endpoints, 'signEncrypt', { hasUser: true }).login.id).toBe('password None');
});

test('a user is not silently let in as a guest', () => {
    expect(() => choose([endpoint('none', 'None')], 'none', { hasUser: true })).toThrow(
        refusal('opcuaLoginNotOffered'),
    );
});
