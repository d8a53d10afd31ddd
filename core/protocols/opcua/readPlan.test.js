import { SEEDED } from '@lineside/test/contract/damagedBytes.js';
import fc from 'fast-check';
import { planReads } from './readPlan.js';

const tagOf = (nameLength) => ({ address: `ns=2;s=${'x'.repeat(nameLength)}`, dataType: 'int16' });
const anyTags = fc.array(fc.integer({ min: 1, max: 80 }).map(tagOf), { maxLength: 60, size: 'max' });
const anyServer = fc.record({
    namespaces: fc.constant([]),
    maxNodes: fc.integer({ min: 1, max: 30 }),
    maxBodyBytes: fc.integer({ min: 128, max: 2000 }),
});

function forAnyPlan(check) {
    fc.assert(
        fc.property(anyTags, anyServer, (tags, server) => check(planReads(tags, server).batches, tags, server)),
        SEEDED,
    );
}

test('every tag is read once', () => {
    forAnyPlan((batches, tags) => {
        expect(batches.flatMap(({ items }) => items.map(({ index }) => index))).toEqual([...tags.keys()]);
    });
});

test('no request is over the limits of the server', () => {
    forAnyPlan((batches, _tags, { maxNodes, maxBodyBytes }) => {
        expect(batches.filter(({ items, call }) => items.length > maxNodes || call.body.length > maxBodyBytes)).toEqual(
            [],
        );
    });
});
