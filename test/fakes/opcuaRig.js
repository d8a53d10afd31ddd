import { createRig } from '../contract/rig.js';
import { startOpcuaFake } from './opcuaFake.js';
import { keepIdentityInMemory } from './opcuaIdentity.js';

export const loadPanelIdentity = keepIdentityInMemory('Test panel');

/**
 * Call it once in a test file. It returns `start(options)`, which gives a fresh `{ fake, rig, addTag, requests }` that
 * is stopped after the test. The options are the fake's, and the client's `login`. `requests('Read')` lists what
 * the server decoded, as node-opcua's objects.
 */
export function useOpcuaRig() {
    let rig = null;

    afterEach(() => rig?.stop());

    return async ({ login, ...options } = {}) => {
        const fake = await startOpcuaFake({}, options);
        const loadCredentials = async () => ({ ...(await loadPanelIdentity()), ...login });
        rig = createRig({ protocol: 'opcua', server: fake, loadCredentials });

        const decoded = [];
        fake.server().on('request', (request) => decoded.push(request));
        const requests = (service) => decoded.filter(({ schema }) => schema.name === `${service}Request`);

        let added = 0;
        function addTag(raw, fields) {
            added += 1;
            const name = `Tag${added}`;
            const tag = {
                id: name,
                name,
                address: `ns=2;s=Line1.${name}`,
                dataType: 'int16',
                writable: true,
                ...fields,
            };
            fake.setRaw(tag, raw);
            return tag;
        }

        return { fake, rig, addTag, requests };
    };
}
