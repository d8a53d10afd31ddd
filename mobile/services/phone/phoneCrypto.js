import * as ExpoCrypto from 'expo-crypto';
import QuickCrypto from 'react-native-quick-crypto';

const STRETCHED_BYTES = 32;

/** The `crypto` service. expo-crypto has no slow hash, so PBKDF2 comes from quick-crypto. */
export const phoneCrypto = {
    digest: async (algorithm, bytes) => new Uint8Array(await ExpoCrypto.digest(algorithm, bytes)),
    // Not `getRandomBytes`, which may fall back to Math.random in a development build.
    randomBytes: (count) => ExpoCrypto.getRandomValues(new Uint8Array(count)),
    randomUuid: () => ExpoCrypto.randomUUID(),
    stretch: (secret, salt, iterations) =>
        new Promise((resolve, reject) => {
            QuickCrypto.pbkdf2(secret, salt, iterations, STRETCHED_BYTES, 'sha256', (error, key) =>
                error ? reject(error) : resolve(new Uint8Array(key)),
            );
        }),
};
