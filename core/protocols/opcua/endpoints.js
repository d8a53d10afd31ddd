import { opcuaError } from './errors.js';
import { SECURITY_MODES } from './options.js';
import { CHANNEL_POLICIES, NO_POLICY, PASSWORD_POLICIES } from './policies.js';

const BINARY_TRANSPORT = 'http://opcfoundation.org/UA-Profile/Transport/uatcp-uasc-uabinary';
const URL_ORIGIN = /^opc\.tcp:\/\/[^/]*/i;
const MODE_NAMES = { none: 'None', sign: 'Sign', signEncrypt: 'Sign & Encrypt' };

/** The URL to ask the device for its endpoints by. */
export function discoveryUrlOf({ host, port, options }) {
    return options.endpointUrl || `opc.tcp://${host.includes(':') ? `[${host}]` : host}:${port}`;
}

/** Servers name themselves by hosts that only they can resolve, so only an endpoint's path is taken. */
function sessionUrlOf(endpoint, discoveryUrl) {
    const [origin] = URL_ORIGIN.exec(discoveryUrl);
    return URL_ORIGIN.test(endpoint.url) ? origin + endpoint.url.replace(URL_ORIGIN, '') : discoveryUrl;
}

/** The endpoints that we can use in this mode, each with its policy, strongest first. */
function offersIn(endpoints, mode) {
    const reachable = endpoints.filter(
        (each) => each.mode === mode && [BINARY_TRANSPORT, ''].includes(each.transportUri),
    );
    return (mode === 'none' ? [NO_POLICY] : CHANNEL_POLICIES).flatMap((policy) =>
        reachable.filter((each) => each.policyUri === policy.uri).map((each) => ({ ...each, policy })),
    );
}

function anonymousLoginOf(endpoint) {
    const login = endpoint.logins.find(({ kind }) => kind === 'anonymous');
    return login && { id: login.id, policy: NO_POLICY };
}

function passwordLoginOf(endpoint) {
    const safePolicies = endpoint.mode === 'signEncrypt' ? [...PASSWORD_POLICIES, NO_POLICY] : PASSWORD_POLICIES;
    for (const policy of safePolicies) {
        // A login that names no policy has its endpoint's.
        const login = endpoint.logins.find(
            ({ kind, policyUri }) => kind === 'password' && (policyUri || endpoint.policyUri) === policy.uri,
        );
        if (login) {
            return { id: login.id, policy };
        }
    }
    return null;
}

function modeError(endpoints, mode) {
    const usableModes = SECURITY_MODES.filter((each) => offersIn(endpoints, each).length > 0);
    if (usableModes.length === 0 || endpoints.some((each) => each.mode === mode)) {
        return opcuaError('opcuaPolicyNotOffered');
    }
    return opcuaError('opcuaModeNotOffered', { modes: usableModes.map((each) => MODE_NAMES[each]).join(', ') });
}

function passwordError(offers) {
    const policyUris = offers.flatMap((offer) =>
        offer.logins.filter(({ kind }) => kind === 'password').map((login) => login.policyUri || offer.policyUri),
    );
    if (policyUris.length === 0) {
        return opcuaError('opcuaLoginNotOffered');
    }
    return opcuaError(policyUris.includes(NO_POLICY.uri) ? 'opcuaPasswordInClear' : 'opcuaPolicyNotOffered');
}

/** The strongest way in that has this mode, never a weaker mode: `{ url, policy, login, certificateChain }`. */
export function chooseEndpoint(endpoints, { mode, hasUser, discoveryUrl }) {
    if (endpoints.length === 0) {
        throw opcuaError('opcuaUrlRefused');
    }
    const offers = offersIn(endpoints, mode);
    if (offers.length === 0) {
        throw modeError(endpoints, mode);
    }
    for (const offer of offers) {
        const login = hasUser ? passwordLoginOf(offer) : anonymousLoginOf(offer);
        if (login) {
            const { policy, certificateChain } = offer;
            return { url: sessionUrlOf(offer, discoveryUrl), policy, login, certificateChain };
        }
    }
    throw hasUser ? passwordError(offers) : opcuaError('opcuaLoginNeeded');
}

/** Discovery is unsigned, so the choice made from it is held against the signed list that comes with a session. */
export function offersStrongerPolicy(endpoints, { mode, hasUser }, policy) {
    const strongest = offersIn(endpoints, mode).find(hasUser ? passwordLoginOf : anonymousLoginOf);
    return strongest !== undefined && CHANNEL_POLICIES.indexOf(strongest.policy) < CHANNEL_POLICIES.indexOf(policy);
}
