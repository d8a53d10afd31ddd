import { SEEDED } from '@lineside/test/contract/damagedBytes.js';
import { modbusTag } from '@lineside/test/fakes/modbusFake.js';
import fc from 'fast-check';
import { optionsSchema } from './options.js';
import { planReads, spansByUnit } from './readPlan.js';

const at = (offset, fields) => modbusTag(`@${offset}`, fields);

/** Each request as `[offset, count]`. */
function requestsFor(tags, { spanGaps = false } = {}) {
    const [{ spans }] = spansByUnit(tags, optionsSchema.parse({}));
    const { blocks } = planReads(spans, { spanGaps, splits: new Set(), missing: new Map() });
    return blocks.map(({ offset, count }) => [offset, count]);
}

test('neighbours are read together, in whatever order they are named', () => {
    expect(requestsFor([at(3), at(0), at(1, { dataType: 'float32' })])).toEqual([[0, 4]]);
});

test('a gap starts a new request', () => {
    expect(requestsFor([at(0), at(2)])).toHaveLength(2);
});

test('spanGaps reads across a gap', () => {
    expect(requestsFor([at(0), at(124)], { spanGaps: true })).toEqual([[0, 125]]);
});

test('the bits of a register share its request', () => {
    expect(requestsFor([at('5.0'), at('5.15'), at(5)])).toEqual([[5, 1]]);
});

test('each area has its own requests', () => {
    expect(requestsFor([at(0), at(1, { area: 'inputRegister' })], { spanGaps: true })).toHaveLength(2);
});

test('a value is never torn between two requests', () => {
    expect(requestsFor([at(0), at(124, { dataType: 'int32' })], { spanGaps: true })).toContainEqual([124, 2]);
});

test('a request takes 2,000 coils', () => {
    const coils = [0, 1999, 2000].map((offset) => at(offset, { area: 'coil' }));

    expect(requestsFor(coils, { spanGaps: true }).map(([, count]) => count)).toEqual([2000, 1]);
});

describe('for any registers, with spanGaps', () => {
    const value = fc.record({ offset: fc.nat(1000), count: fc.constantFrom(1, 2, 4, 60, 123) });

    function forAnyPlan(check) {
        const property = fc.property(fc.array(value, { minLength: 1, maxLength: 60, size: 'max' }), (values) => {
            const tags = values.map(({ offset, count }) => at(offset, { dataType: 'string', length: 2 * count }));
            check(values, requestsFor(tags, { spanGaps: true }));
        });
        fc.assert(property, SEEDED);
    }

    test('each value lies whole in a request of legal size', () => {
        forAnyPlan((values, requests) => {
            const isCovered = ({ offset, count }) =>
                requests.some(([start, size]) => size <= 125 && start <= offset && offset + count <= start + size);
            expect(values.every(isCovered)).toBe(true);
        });
    });

    test('no plan has fewer requests', () => {
        // Some request holds the lowest value that is left, and it reaches farthest if it starts there.
        function fewest(values) {
            const end = Math.min(...values.map(({ offset }) => offset)) + 125;
            return values.length === 0 ? 0 : 1 + fewest(values.filter(({ offset, count }) => offset + count > end));
        }

        forAnyPlan((values, requests) => expect(requests).toHaveLength(fewest(values)));
    });
});
