import { defineErrors } from '../../errors.js';

export const OPCUA_ERRORS = {
    opcuaAddressInvalid: 'This is not a node id. Write it like ns=2;s=Line1.Temp, ns=3;i=1001 or nsu=urn:plc;s=Temp.',
    opcuaNamespaceTooLarge: 'The namespace index after ns= must be from 0 to 65535.',
    opcuaNumberInvalid: 'After i= comes a whole number from 0 to 4294967295. For a name, use s=.',
    opcuaGuidInvalid: 'After g= comes a GUID, such as 09087e75-8e5e-499b-954f-f2a9603db28a.',
    opcuaBytesInvalid: 'After b= comes Base64 text, such as M/RbKBsRVkePCePcx24oRA==.',
    opcuaUrlInvalid: 'An endpoint URL starts with opc.tcp:// and a host. Leave it empty if the server needs no path.',
    opcuaUrlHasLogin:
        'An endpoint URL cannot hold a login. Take it out, and enter the user and password in their own fields in the app or on the gateway.',
    opcuaFingerprintInvalid: 'A fingerprint is the SHA-256 of the certificate: 64 hexadecimal digits.',

    opcuaUrlRefused: 'The server does not know this endpoint URL. Copy it, with its path, from the server’s settings.',
    opcuaModeNotOffered: 'The server does not offer this security mode. Choose one that it offers: {{modes}}.',
    opcuaPolicyNotOffered:
        'The server offers no security policy that Lineside supports. On the server, enable Basic256Sha256, Aes128_Sha256_RsaOaep or Aes256_Sha256_RsaPss.',
    opcuaServerUnconfirmed:
        'The server’s certificate has not been confirmed yet. Compare its fingerprint with the server’s own, then confirm it.',
    opcuaServerChanged:
        'The server’s certificate is not the one that was confirmed. Confirm the new one only if you know that it was replaced.',
    opcuaServerCertificateUnusable:
        'The server’s certificate is missing or cannot be used. Give the server one with an RSA key of 2048 to 4096 bits.',
    opcuaClientUntrusted:
        'The server does not trust Lineside’s certificate yet. On the server, add the certificate with thumbprint {{thumbprint}} to the trusted clients.',
    opcuaClientDropped:
        'The server hung up when it saw Lineside’s certificate. On the server, check that the certificate with thumbprint {{thumbprint}} is a trusted client.',
    opcuaClockWrong: 'The server refused the date and time. Check the clock on the server and on this device.',
    opcuaLoginNeeded: 'The server does not let guests in. Enter a user and password.',
    opcuaLoginNotOffered:
        'The server offers no password login in this security mode. Clear the user, or enable it on the server.',
    opcuaLoginRefused: 'The server refused the user or password. Check both, and the user’s rights on the server.',
    opcuaPasswordInClear:
        'The server asks for the password unencrypted, so it was not sent. Choose the security mode that signs and encrypts.',
    opcuaServerFull: 'The server has no room for another client. Close one, or raise its session limit.',
    opcuaServerNotRunning: 'The server answers, but says that it is not running. Check its state and its licence.',
    opcuaSessionEnded: 'The server ended the session.',
    opcuaRefused: 'The server refused the request with {{status}}. Look for the cause in the server’s log.',

    opcuaNodeUnknown: 'The server has no such node. Check the node id, and that the PLC publishes it over OPC UA.',
    opcuaNamespaceUnknown: 'The server has no such namespace. Check the URI after nsu=.',
    opcuaNotAVariable: 'This node is a folder or an object, and has no value. Use the node id of a variable.',
    opcuaAccessDenied: 'The server denies access to this node. Check the rights of the node and of the user.',
    opcuaNotWritable: 'The server does not let this node be written. Make it writable over OPC UA in the PLC.',
    opcuaWriteTypeRefused: 'The server refused the value’s type. Correct the tag’s type in the designer.',
    opcuaOutOfRange: 'The value is outside the range that the server allows for this node.',
    opcuaTooLarge: 'This node or its value is too large for the server to exchange. Use a smaller variable.',
    opcuaNoValue: 'The server has no value for this node yet. Check that its source is running.',
    opcuaValueUncertain: 'The server marks this value as uncertain ({{status}}). Check its sensor or source.',
    opcuaValueBad: 'The server marks this value as bad ({{status}}). Check its sensor or source.',
};

// What is mended on the server, such as trusting our certificate, is left to the retries to notice.
export const opcuaError = defineErrors(OPCUA_ERRORS, {
    needPerson: [
        'opcuaServerUnconfirmed',
        'opcuaServerChanged',
        'opcuaLoginNeeded',
        'opcuaLoginRefused',
        'opcuaPasswordInClear',
    ],
});

/** Whether the error's details hold a server certificate for a person to confirm. */
export function asksToConfirmServer(error) {
    return error?.code === 'opcuaServerUnconfirmed' || error?.code === 'opcuaServerChanged';
}
