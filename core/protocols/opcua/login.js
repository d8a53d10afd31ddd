import { badReply } from '../shared/errors.js';
import { joinBytes, sameBytes, UaWriter } from './binary.js';
import { offersStrongerPolicy } from './endpoints.js';
import { opcuaError } from './errors.js';
import { activateSession } from './handshakeCodec.js';
import { NONCE_BYTES } from './policies.js';
import { rsaCipher } from './security.js';
import { firstCertificateOf } from './trust.js';

// How the two sides of a session prove who they are: OPC 10000-4, CreateSession and ActivateSession.
// `terms` is `{ mode, endpoint, client, server, user, password }`.

const LOGIN_REFUSED_STATUSES = ['BadUserAccessDenied', 'BadIdentityTokenRejected', 'BadIdentityTokenInvalid'];

/** Throws unless a session that was created on a secured channel comes from the holder of the pinned certificate. */
export function checkServerProof({ mode, endpoint, client, server, user }, clientNonce, created) {
    if (!sameBytes(firstCertificateOf(created.certificateChain), server.der)) {
        throw badReply('the session has another certificate than its channel');
    }
    if (!server.verify(endpoint.policy.signature.scheme, joinBytes(client.der, clientNonce), created.signature)) {
        throw badReply('the signature of the session is wrong');
    }
    if (offersStrongerPolicy(created.endpoints, { mode, hasUser: Boolean(user) }, endpoint.policy)) {
        throw badReply('a stronger security policy was hidden from discovery');
    }
}

/** A proof over a short nonce could be replayed. */
function checked(serverNonce) {
    if (serverNonce.length < NONCE_BYTES) {
        throw badReply('the nonce of the session is too short');
    }
    return serverNonce;
}

function clientProof({ endpoint, client, server }, serverNonce) {
    const { signature } = endpoint.policy;
    if (!signature) {
        return { signatureUri: null, signature: null };
    }
    const signed = joinBytes(server.der, checked(serverNonce));
    return { signatureUri: signature.uri, signature: client.sign(signature.scheme, signed) };
}

function loginToken({ endpoint, server, user, password }, serverNonce) {
    const { id: loginId, policy } = endpoint.login;
    if (!user) {
        return { loginId };
    }
    const passwordBytes = new TextEncoder().encode(password ?? '');
    // `chooseEndpoint` takes a login that has no encryption of its own only inside an encrypted channel.
    if (!policy.encryption) {
        return { loginId, user, password: passwordBytes, encryptionUri: null };
    }
    const secret = new UaWriter().byteString(joinBytes(passwordBytes, checked(serverNonce))).toBytes();
    const encrypted = rsaCipher(server, policy.encryption).run(secret);
    return { loginId, user, password: encrypted, encryptionUri: policy.encryption.uri };
}

export function activationCall(terms, serverNonce) {
    return activateSession({ ...clientProof(terms, serverNonce), loginToken: loginToken(terms, serverNonce) });
}

/** Explains the failure of an activation. */
export function asLoginError(error, { user }) {
    if (!LOGIN_REFUSED_STATUSES.includes(error.details?.status)) {
        return error;
    }
    return opcuaError(user ? 'opcuaLoginRefused' : 'opcuaLoginNeeded');
}
