const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '[::1]'];
const HAS_SCHEME = /^[a-z][a-z\d+.-]*:\/\//i;
const MAX_LENGTH = 200;

function parseUrl(text) {
    try {
        return new URL(HAS_SCHEME.test(text) ? text : `https://${text}`);
    } catch {
        return null;
    }
}

/**
 * Reads a typed or pasted address. Gives `{ serverUrl }`, or `{ problem }`: 'missing', 'invalid' or 'notEncrypted'.
 * A link to one of the server's pages, such as an invitation, names the server too.
 */
export function readServerAddress(typed) {
    const text = typed.trim();
    if (text === '') {
        return { problem: 'missing' };
    }
    const url = /\s/.test(text) ? null : parseUrl(text);
    // In "name@plant.example", which is no server's address, the name would be read as a login.
    if (!url || url.username || url.origin.length > MAX_LENGTH) {
        return { problem: 'invalid' };
    }
    const isSafe = url.protocol === 'https:' || (url.protocol === 'http:' && LOOPBACK_HOSTS.includes(url.hostname));
    return isSafe ? { serverUrl: url.origin } : { problem: 'notEncrypted' };
}

export function serverName(serverUrl) {
    return new URL(serverUrl).host;
}
