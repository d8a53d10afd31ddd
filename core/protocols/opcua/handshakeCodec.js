import { NO_BYTES, UaWriter } from './binary.js';
import { MAX_MESSAGE_BYTES, PROTOCOL_VERSION } from './framing.js';

// The calls, as codec.js describes them, that open and close a channel and a session.

// By their numbers in OPC 10000-4: MessageSecurityMode and UserTokenType.
const MODES = ['invalid', 'none', 'sign', 'signEncrypt'];
const LOGIN_KINDS = ['anonymous', 'password', 'certificate', 'issuedToken'];
const CLIENT_APPLICATION = 1;
const TEXT_WITHOUT_LOCALE = 0x02;
const ANONYMOUS_TOKEN = 321;
const USER_NAME_TOKEN = 324;
const PRODUCT_NAME = 'Lineside';
const PRODUCT_URI = 'urn:lineside';

export function openSecureChannel({ isRenewal, mode, clientNonce, lifetimeMs }) {
    return {
        requestType: 446,
        responseType: 449,
        body: new UaWriter()
            .uint32(PROTOCOL_VERSION)
            .uint32(isRenewal ? 1 : 0)
            .uint32(MODES.indexOf(mode))
            .byteString(clientNonce)
            .uint32(lifetimeMs)
            .toBytes(),
        decode(reader) {
            reader.uint32(); // serverProtocolVersion
            const channelId = reader.uint32();
            const tokenId = reader.uint32();
            reader.skip(8); // createdAt
            return { channelId, tokenId, lifetimeMs: reader.uint32(), serverNonce: reader.byteString() };
        },
    };
}

/** It has no response. */
export function closeSecureChannel() {
    return { requestType: 452, body: NO_BYTES };
}

function skipApplicationDescription(reader) {
    reader.byteString(); // applicationUri
    reader.byteString(); // productUri
    reader.skipLocalizedText(); // applicationName
    reader.uint32(); // applicationType
    reader.byteString(); // gatewayServerUri
    reader.byteString(); // discoveryProfileUri
    reader.array(() => reader.byteString()); // discoveryUrls
}

function readLogin(reader) {
    const id = reader.byteString();
    const kind = LOGIN_KINDS[reader.uint32()];
    reader.byteString(); // issuedTokenType
    reader.byteString(); // issuerEndpointUrl
    return { id, kind, policyUri: reader.string() };
}

function readEndpoint(reader) {
    const url = reader.string();
    skipApplicationDescription(reader);
    const certificateChain = reader.byteString();
    const mode = MODES[reader.uint32()];
    const policyUri = reader.string();
    const logins = reader.array(readLogin);
    const transportUri = reader.string();
    reader.uint8(); // securityLevel
    return { url, certificateChain, mode, policyUri, logins, transportUri };
}

export function getEndpoints(url) {
    return {
        requestType: 428,
        responseType: 431,
        body: new UaWriter()
            .string(url)
            .emptyArray() // localeIds
            .emptyArray() // profileUris
            .toBytes(),
        decode: (reader) => reader.array(readEndpoint),
    };
}

export function createSession({ applicationUri, url, clientNonce, certificate, timeoutMs }) {
    return {
        requestType: 461,
        responseType: 464,
        body: new UaWriter()
            .string(applicationUri)
            .string(PRODUCT_URI)
            .uint8(TEXT_WITHOUT_LOCALE)
            .string(PRODUCT_NAME)
            .uint32(CLIENT_APPLICATION)
            .string(null) // gatewayServerUri
            .string(null) // discoveryProfileUri
            .emptyArray() // discoveryUrls
            .string(null) // serverUri
            .string(url)
            .string(applicationUri) // sessionName
            .byteString(clientNonce)
            .byteString(certificate)
            .float64(timeoutMs)
            .uint32(MAX_MESSAGE_BYTES)
            .toBytes(),
        decode(reader) {
            reader.nodeId(); // sessionId
            const sessionToken = reader.nodeIdBytes();
            const revisedTimeoutMs = reader.float64();
            const serverNonce = reader.byteString();
            const certificateChain = reader.byteString();
            const endpoints = reader.array(readEndpoint);
            reader.array(() => [reader.byteString(), reader.byteString()]); // serverSoftwareCertificates
            reader.byteString(); // the signature's algorithm
            const signature = reader.byteString();
            const maxRequestBytes = reader.uint32();
            return {
                sessionToken,
                revisedTimeoutMs,
                serverNonce,
                certificateChain,
                endpoints,
                signature,
                maxRequestBytes,
            };
        },
    };
}

function writeLoginToken(writer, { loginId, user, password, encryptionUri }) {
    const token = new UaWriter().byteString(loginId);
    if (!user) {
        return writer.extensionObject(ANONYMOUS_TOKEN, token.toBytes());
    }
    token.string(user).byteString(password).string(encryptionUri);
    return writer.extensionObject(USER_NAME_TOKEN, token.toBytes());
}

export function activateSession({ signatureUri, signature, loginToken }) {
    const writer = new UaWriter()
        .string(signatureUri)
        .byteString(signature)
        .emptyArray() // clientSoftwareCertificates
        .emptyArray(); // localeIds
    writeLoginToken(writer, loginToken)
        .string(null) // userTokenSignature: algorithm
        .byteString(null); // userTokenSignature: signature
    return {
        requestType: 467,
        responseType: 470,
        body: writer.toBytes(),
        decode: (reader) => ({ serverNonce: reader.byteString() }),
    };
}

export function closeSession() {
    const deleteSubscriptions = 1;
    return { requestType: 473, responseType: 476, body: Uint8Array.of(deleteSubscriptions), decode: () => null };
}
