import { SEEDED } from '@lineside/test/contract/damagedBytes.js';
import fc from 'fast-check';
import { encodeJob, limitsOf } from './codec.js';
import { planReads } from './readPlan.js';

const LIMITS = limitsOf(240);

const entry = (start, byteCount = 2, fields = {}) => ({ area: 0x84, dbNumber: 1, start, byteCount, ...fields });
const entriesOf = (length, entryAt) => Array.from({ length }, (_, index) => entryAt(index));
const rangesOf = (requests) => requests.flatMap(({ items }) => items.map((item) => [item.start, item.byteCount]));

const anyPduBytes = fc.constantFrom(240, 480, 960);
const rarely = fc.nat(9).map((number) => number === 0);
const anyEntries = fc.array(
    fc.record({
        area: fc.constantFrom(0x83, 0x84),
        dbNumber: fc.nat(2),
        start: fc.nat(1500),
        byteCount: fc.oneof({ arbitrary: fc.constantFrom(1, 2, 4, 8), weight: 20 }, fc.integer({ min: 2, max: 222 })),
        isolated: rarely,
        avoidsGaps: rarely,
    }),
    { maxLength: 200, size: 'max' },
);

test('neighbours are read as one item, whatever their order', () => {
    expect(rangesOf(planReads([entry(6, 4), entry(0), entry(2)], LIMITS))).toEqual([[0, 10]]);
});

test('a wide gap is not read while the request has items to spare', () => {
    expect(rangesOf(planReads([entry(0), entry(100)], LIMITS))).toEqual([
        [0, 2],
        [100, 2],
    ]);
});

test('gaps are read where that saves a request', () => {
    expect(
        planReads(
            entriesOf(25, (index) => entry(index * 12)),
            LIMITS,
        ),
    ).toHaveLength(1);
});

test('1,000 packed words take the ten requests that their bytes need', () => {
    expect(
        planReads(
            entriesOf(1000, (index) => entry(index * 2)),
            LIMITS,
        ),
    ).toHaveLength(10);
});

test('small values fill the room that long strings leave', () => {
    const strings = entriesOf(3, (index) => entry(index * 1000, 122));
    const words = entriesOf(48, (index) => entry(5000 + index * 300));

    expect(planReads([...strings, ...words], LIMITS)).toHaveLength(3);
});

test('an isolated entry is an item of its own, and nothing is read across it', () => {
    const entries = [entry(0), entry(2, 2, { isolated: true }), entry(4)];

    expect(rangesOf(planReads(entries, LIMITS))).toEqual([
        [0, 2],
        [2, 2],
        [4, 2],
    ]);
});

test('every request and its reply fit the PDU', () => {
    const fits = fc.property(anyEntries, anyPduBytes, (entries, pduBytes) =>
        planReads(entries, limitsOf(pduBytes)).every(({ job, items }) => {
            const replyBytes = items.reduce((sum, { byteCount }) => sum + 4 + byteCount + (byteCount % 2), 14);
            return encodeJob(1, job).length <= pduBytes && replyBytes <= pduBytes;
        }),
    );

    fc.assert(fits, SEEDED);
});

test('every entry lies whole in exactly one item', () => {
    const liesIn = (item) => (each) =>
        each.area === item.area &&
        each.dbNumber === item.dbNumber &&
        each.start >= item.start &&
        each.start + each.byteCount <= item.start + item.byteCount;
    const isCovered = fc.property(anyEntries, anyPduBytes, (entries, pduBytes) => {
        const items = planReads(entries, limitsOf(pduBytes)).flatMap((request) => request.items);
        const covered = items.flatMap((item) => item.entries.filter(liesIn(item)));
        return covered.length === entries.length && new Set(covered).size === entries.length;
    });

    fc.assert(isCovered, SEEDED);
});
