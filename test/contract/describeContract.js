import { buildProject } from '../support/buildProject.js';
import { testAdapterContract } from './adapterContract.js';
import { testLinkContract } from './linkContract.js';
import { createRig } from './rig.js';
import { TEXT_LENGTH } from './sampleValues.js';

/**
 * Declares the tests that every protocol must pass.
 *
 * - `startFake()` gives a fresh, empty fake.
 * - `placeOf(dataType, slot)` gives the tag fields that say where a value lies. Slots 0 to 15 never overlap.
 * - `alterReply` holds `shorter`, `longer` and `absurdLength`, which each damage the reply to a read of one int16.
 */
export function describeContract({ protocol, startFake, placeOf, alterReply, loadCredentials, platform }) {
    const subject = { alterReply };

    beforeEach(async () => {
        const fake = await startFake();
        let slots = 0;
        subject.fake = fake;
        subject.rig = createRig({ protocol, server: fake, loadCredentials, platform });

        /** A new writable tag, which the fake holds with this raw value. */
        subject.addTag = (raw, dataType = 'int16') => {
            const length = dataType === 'string' ? TEXT_LENGTH : undefined;
            const fields = { name: `Tag ${slots}`, dataType, length, writable: true, ...placeOf(dataType, slots) };
            const [tag] = buildProject({ device: { protocol }, tags: [fields] }).tags;
            slots += 1;
            fake.setRaw(tag, raw);
            return tag;
        };
    });

    afterEach(() => subject.rig.stop());

    describe(`the ${protocol} adapter`, () => testAdapterContract(subject));
    describe(`a link over ${protocol}`, () => testLinkContract(subject));
}
