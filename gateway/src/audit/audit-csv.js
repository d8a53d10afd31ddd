import { setImmediate as nextTurn } from 'node:timers/promises';
import Papa from 'papaparse';
import { inWords } from './audit-wording.js';

const HEADER = [
    'Time (UTC)',
    'Person',
    'E-mail',
    'Action',
    'Subject',
    'Old value',
    'New value',
    'Unit',
    'Outcome',
    'Reason',
];
const ENTRIES_PER_TURN = 500;

// A spreadsheet would run text that starts like this. Papa's own pattern misses text of several lines.
const FORMULA_START = /^[=+\-@\t\r]/;

function rowOf(entry) {
    const { at, person, email, action, subject, oldValue, newValue, unit, outcome, reason } = inWords(entry);
    return [new Date(at), person, email, action, subject, oldValue, newValue, unit, outcome, reason];
}

function linesOf(rows) {
    return `${Papa.unparse(rows, { escapeFormulae: FORMULA_START })}\r\n`;
}

/** The whole log as CSV, newest first, in pieces small enough that polling goes on meanwhile. */
export async function* auditCsv(audit) {
    // Excel reads UTF-8 only after a byte-order mark.
    yield Papa.BYTE_ORDER_MARK + linesOf([HEADER]);
    let entries = await audit.page({ count: ENTRIES_PER_TURN });
    while (entries.length > 0) {
        yield linesOf(entries.map(rowOf));
        await nextTurn();
        entries = await audit.page({ before: entries.at(-1).number, count: ENTRIES_PER_TURN });
    }
}
