import { parseAddress } from './address.js';
import { encodeRead, holdsBits, MAX_BITS_PER_READ, MAX_REGISTERS_PER_READ } from './codec.js';
import { decoderOf } from './values.js';

// A span is the coil or the registers of one value, which are never read apart. Its `fields` are the tags that lie
// there, such as the bits of one register. A block is one read request, and covers one or more spans.

function compareSpans(a, b) {
    if (a.area !== b.area) {
        return a.area < b.area ? -1 : 1;
    }
    return a.offset - b.offset || a.count - b.count;
}

/** Returns `[{ unitId, spans }]`, with each unit's spans in address order. A field's `index` is its place in `tags`. */
export function spansByUnit(tags, options) {
    const units = new Map();
    tags.forEach((tag, index) => {
        const unitId = tag.unitId ?? options.unitId;
        if (!units.has(unitId)) {
            units.set(unitId, new Map());
        }
        const spans = units.get(unitId);
        const location = parseAddress(tag);
        const { area, offset, count } = location;
        const key = `${area} ${offset} ${count}`;
        if (!spans.has(key)) {
            spans.set(key, { key, area, offset, count, fields: [] });
        }
        spans.get(key).fields.push({ index, decode: decoderOf(tag, location, tag.wordOrder ?? options.wordOrder) });
    });
    return Array.from(units, ([unitId, spans]) => ({ unitId, spans: [...spans.values()].sort(compareSpans) }));
}

export function blockOf(spans) {
    const [{ area, offset }] = spans;
    const count = spans.reduce((end, span) => Math.max(end, span.offset + span.count), 0) - offset;
    return { area, offset, count, spans, request: encodeRead({ area, offset, count }) };
}

function canJoin(run, span, spanGaps) {
    const limit = holdsBits(span.area) ? MAX_BITS_PER_READ : MAX_REGISTERS_PER_READ;
    const fits = span.area === run.area && span.offset + span.count - run.offset <= limit;
    return fits && (spanGaps || span.offset <= run.end);
}

/**
 * The fewest blocks that cover the spans. One whose key is in `splits` always starts a block. One whose key is in
 * `missing` gets a block of its own, in `retries`, and no other block reads across it.
 */
export function planReads(spans, { spanGaps, splits, missing }) {
    const runs = [];
    const retries = [];
    let run = null;
    for (const span of spans) {
        if (missing.has(span.key)) {
            retries.push(blockOf([span]));
            run = null;
            continue;
        }
        if (!run || splits.has(span.key) || !canJoin(run, span, spanGaps)) {
            run = { area: span.area, offset: span.offset, end: 0, spans: [] };
            runs.push(run);
        }
        run.end = Math.max(run.end, span.offset + span.count);
        run.spans.push(span);
    }
    return { blocks: runs.map((each) => blockOf(each.spans)), retries };
}
