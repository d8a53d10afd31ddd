const STRETCHED_BITS = 256;

/** The `crypto` service, on the Web Crypto object of Node or a browser. */
export function createWebCrypto(webCrypto) {
    return {
        /** `algorithm` is 'SHA-1' or 'SHA-256'. */
        digest: async (algorithm, bytes) => new Uint8Array(await webCrypto.subtle.digest(algorithm, bytes)),
        randomBytes: (count) => webCrypto.getRandomValues(new Uint8Array(count)),
        randomUuid: () => webCrypto.randomUUID(),
        /** PBKDF2 with SHA-256. */
        async stretch(secret, salt, iterations) {
            const key = await webCrypto.subtle.importKey('raw', secret, 'PBKDF2', false, ['deriveBits']);
            const algorithm = { name: 'PBKDF2', hash: 'SHA-256', salt, iterations };
            return new Uint8Array(await webCrypto.subtle.deriveBits(algorithm, key, STRETCHED_BITS));
        },
    };
}
