import { X509Certificate } from 'node:crypto';
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { opcua } from './opcuaLibrary.js';

const MODES = { none: 'None', sign: 'Sign', signEncrypt: 'SignAndEncrypt' };

export const POLICIES = ['Basic256Sha256', 'Aes128_Sha256_RsaOaep', 'Aes256_Sha256_RsaPss'];

/** Puts an identity where node-opcua looks for its own, and returns the URI that it names. */
async function installIdentity(folder, { certificate, privateKey }) {
    const files = { 'own/certs/certificate.pem': certificate, 'own/private/private_key.pem': privateKey };
    for (const [name, text] of Object.entries(files)) {
        await mkdir(path.dirname(path.join(folder, name)), { recursive: true });
        await writeFile(path.join(folder, name), text);
    }
    return /URI:([^,]+)/.exec(new X509Certificate(certificate).subjectAltName)[1];
}

/**
 * A node-opcua server on a free loopback port, with its files in a temporary folder that `stop()` removes. Without an
 * `identity` it makes a certificate of its own, with a key of `keyBits`. `users` holds passwords by user name.
 */
export async function startOpcuaServer({
    identity,
    keyBits = 2048,
    modes = Object.keys(MODES),
    policies = POLICIES,
    users = {},
    allowsGuests = true,
    trustsAnyClient = true,
    hostname = 'localhost',
    resourcePath,
    tokenLifetimeMs,
    maxSessions = 20,
    maxNodesPerRead = 1000,
    hidesReadLimit = false,
    bufferBytes = 8192,
    maxMessageBytes = 1024 * 1024,
}) {
    const folder = await mkdtemp(path.join(tmpdir(), 'lineside-opcua-'));
    const applicationUri = identity ? await installIdentity(folder, identity) : 'urn:lineside:fake-plc';
    const certificates = new opcua.OPCUACertificateManager({
        rootFolder: folder,
        keySize: keyBits,
        automaticallyAcceptUnknownCertificate: trustsAnyClient,
        disableFileWatchers: true,
    });
    const server = new opcua.OPCUAServer({
        host: '127.0.0.1',
        port: 0,
        hostname,
        resourcePath,
        serverInfo: { applicationUri },
        // The standard's whole node set takes a second to load.
        nodeset_filename: opcua.get_mini_nodeset_filename(),
        securityModes: modes.map((mode) => opcua.MessageSecurityMode[MODES[mode]]),
        securityPolicies: ['None', ...policies].map((policy) => opcua.SecurityPolicy[policy]),
        serverCertificateManager: certificates,
        userCertificateManager: certificates,
        allowAnonymous: allowsGuests,
        userManager: { isValidUser: (user, password) => users[user] === password },
        defaultSecureTokenLifetime: tokenLifetimeMs,
        maxConnectionsPerEndpoint: 2 * maxSessions,
        serverCapabilities: { maxSessions, operationLimits: { maxNodesPerRead } },
        transportSettings: {
            adjustTransportLimits: ({ maxChunkCount }) => ({
                receiveBufferSize: bufferBytes,
                sendBufferSize: bufferBytes,
                maxMessageSize: maxMessageBytes,
                maxChunkCount,
            }),
        },
    });
    await server.start();
    const { addressSpace } = server.engine;
    // The server raises this when it is reached by another address than its own, and the small node set lacks it.
    addressSpace.getDefaultNamespace().addEventType({ browseName: 'AuditUrlMismatchEventType' });
    if (hidesReadLimit) {
        const limit = opcua.VariableIds.Server_ServerCapabilities_OperationLimits_MaxNodesPerRead;
        addressSpace.deleteNode(opcua.coerceNodeId(limit));
    }
    return {
        server,
        port: server.endpoints[0].port,
        fingerprint: new X509Certificate(server.getCertificate()).fingerprint256.replaceAll(':', '').toLowerCase(),
        trust: (certificate) => certificates.trustCertificate(new X509Certificate(certificate).raw),
        async stop() {
            await server.shutdown(0);
            await certificates.dispose();
            await rm(folder, { recursive: true, force: true });
        },
    };
}
