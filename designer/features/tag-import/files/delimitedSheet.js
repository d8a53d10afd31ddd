import Papa from 'papaparse';
import { FileRefusal } from '../reading/errors.js';
import { checkRowCount } from '../reading/limits.js';

const SEPARATORS = [',', ';', '\t', '|'];
const SAMPLE_LENGTH = 50000;
const MAX_MENDED_CELL_LENGTH = 1000;
const PADDED_AND_QUOTED = /^\s+"(.*)"\s*$/s;

/** How well a separator makes a table: the separators in the rows of the commonest width. */
function fitOf(sample, separator) {
    const totals = new Map();
    for (const { length } of Papa.parse(sample, { delimiter: separator, newline: '\n' }).data) {
        totals.set(length, (totals.get(length) ?? 0) + length - 1);
    }
    return Math.max(...totals.values());
}

// Papa's own guess looks at ten lines, and titles and remarks mislead it.
function separatorOf(text) {
    const sample = text.slice(0, SAMPLE_LENGTH);
    const fits = SEPARATORS.map((separator) => fitOf(sample, separator));
    return SEPARATORS[fits.indexOf(Math.max(...fits))];
}

function lineBreaksIn(cells) {
    return cells.reduce((count, cell) => count + (cell.includes('\n') ? cell.split('\n').length - 1 : 0), 0);
}

/** Returns the `rows`, or the `faultyLine` in which the quotation marks do not pair up. */
function parseRows(text, separator) {
    const rows = [];
    let line = 1;
    let faultyLine;

    function takeRow({ data, errors }, parser) {
        if (errors.length > 0) {
            faultyLine = line;
            parser.abort();
            return;
        }
        const cells = data.map((cell) => cell.replace(PADDED_AND_QUOTED, '$1').trim());
        if (cells.some((cell) => cell !== '')) {
            rows.push({ line, cells });
        }
        checkRowCount(line - 1);
        line += 1 + lineBreaksIn(data);
    }

    Papa.parse(text, { delimiter: separator, newline: '\n', fastMode: false, step: takeRow });
    return faultyLine ? { faultyLine } : { rows };
}

/** Kepware writes a quotation mark inside a cell without doubling it. Such a cell ends at a mark before a separator. */
function withInnerQuotesDoubled(text, separator) {
    const quotedCell = new RegExp(`(?<=^|[${separator}])"(.{0,${MAX_MENDED_CELL_LENGTH}}?)"(?=[${separator}]|$)`, 'gm');
    return text.replace(quotedCell, (_cell, inner) => `"${inner.replaceAll('"', '""')}"`);
}

/** CSV and its relatives as a sheet. `text` has `\n` for line ends. */
export function delimitedSheet(text) {
    const separator = separatorOf(text);
    const strict = parseRows(text, separator);
    const { rows, faultyLine } = strict.rows ? strict : parseRows(withInnerQuotesDoubled(text, separator), separator);
    if (!rows) {
        throw new FileRefusal(
            `A quotation mark in line ${faultyLine} is not closed. Close it, or export the file again.`,
        );
    }
    return { name: '', rows, separator };
}
