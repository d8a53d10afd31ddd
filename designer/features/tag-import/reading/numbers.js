import { RowRefusal } from './errors.js';

const NUMBER_BY_MARK = {
    point: /^[+-]?((\d+|[1-9]\d{0,2}([, '\u00a0\u202f]\d{3})+)(\.\d*)?|\.\d+)(e[+-]?\d+)?$/i,
    comma: /^[+-]?((\d+|[1-9]\d{0,2}([. '\u00a0\u202f]\d{3})+)(,\d*)?|,\d+)(e[+-]?\d+)?$/i,
};
const MARKS = Object.keys(NUMBER_BY_MARK);
const EXACT_DIGITS = 15;

function withPlainMinus(text) {
    return text.replace('−', '-');
}

/** The decimal marks with which a text is a number. "0,1" has one, and "1,000" has both. */
function marksOf(text) {
    return MARKS.filter((mark) => NUMBER_BY_MARK[mark].test(withPlainMinus(text)));
}

function valueOf(text, mark) {
    const grouping = mark === 'point' ? /[,'\s]/g : /[.'\s]/g;
    return Number(withPlainMinus(text).replace(grouping, '').replace(',', '.'));
}

function markQuestion({ text, line }) {
    return {
        id: 'decimalMark',
        label: `What is “${text}” in line ${line}?`,
        options: MARKS.map((mark) => ({
            value: mark,
            label: String(valueOf(text, mark)),
            hint: `Decimals follow a ${mark}.`,
        })),
    };
}

/** The mark by which to read numbers such as 1,000. The file's other numbers tell it, or else a person does. */
function settleMark(cells, separator, reading) {
    const marked = cells.map(({ text, line }) => ({ text, line, marks: marksOf(text) }));
    const doubtful = marked.filter(({ marks }) => marks.length > 1);
    const proven = new Set(marked.flatMap(({ marks }) => (marks.length === 1 ? marks : [])));
    if (proven.size === 1) {
        return [...proven][0];
    }
    // Where commas part the cells, thousands are not set off by points.
    const isPlainCsv = separator === ',' && !proven.has('comma') && doubtful.every(({ text }) => text.includes('.'));
    return doubtful.length === 0 || isPlainCsv ? 'point' : reading.ask(markQuestion(doubtful[0]));
}

/** Returns `numberIn(record, field)` for the records' number `fields`. An empty cell gives undefined. */
export function numberReader({ records, fields, separator }, reading) {
    const marked = records.flatMap((record) =>
        fields
            .filter((field) => /[.,]/.test(record[field]) && !record.numeric.includes(field))
            .map((field) => ({ text: record[field], line: record.line })),
    );
    const settled = settleMark(marked, separator, reading);

    return (record, field) => {
        const text = record[field];
        if (text === '') {
            return undefined;
        }
        if (/^\d+$/.test(text) || record.numeric.includes(field)) {
            return Number(text);
        }
        const marks = marksOf(text);
        if (marks.length === 0) {
            throw new RowRefusal(`“${text}” is not a number. Write a plain one, such as 0.1.`);
        }
        return valueOf(text, marks.length === 1 ? marks[0] : settled);
    };
}

/** 0.3 / 3 is 0.1, not 0.09999999999999999. */
export function withoutNoise(number) {
    return Number(number.toPrecision(EXACT_DIGITS)) + 0;
}
