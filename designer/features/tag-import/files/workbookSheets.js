import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import readWorkbook from 'read-excel-file/universal';
import { FileRefusal } from '../reading/errors.js';
import { checkRowCount, MAX_UNPACKED_MEGABYTES, MEGABYTE } from '../reading/limits.js';
import { checkCellCount } from './checkCellCount.js';

const DAMAGED = 'This is not an Excel workbook, or it is damaged. Save it again as .xlsx or CSV.';
const ERROR_CELL_TYPE = / t="e"(?=[^<]*>)/g;

/** Adds up the archive's directory, and unpacks nothing. */
function unpackedBytesOf(bytes) {
    let total = 0;
    unzipSync(bytes, {
        filter({ originalSize }) {
            total += originalSize;
            return false;
        },
    });
    return total;
}

/** The workbook's XML files, as `{ name, xml }`. */
function unpack(bytes) {
    if (unpackedBytesOf(bytes) > MAX_UNPACKED_MEGABYTES * MEGABYTE) {
        throw new FileRefusal(
            `The workbook unpacks to more than ${MAX_UNPACKED_MEGABYTES} MB. Save the sheet with the tags on its own.`,
        );
    }
    const files = unzipSync(bytes, { filter: ({ name }) => /\.(xml|rels)$/.test(name) });
    return Object.entries(files).map(([name, content]) => ({ name, xml: strFromU8(content) }));
}

/** read-excel-file takes #REF! for an empty cell, and an empty factor is 1. So errors are handed to it as text. */
function packWithErrorsAsText(parts) {
    const files = parts.map(({ name, xml }) => [name, strToU8(xml.replace(ERROR_CELL_TYPE, ' t="str"'))]);
    return zipSync(Object.fromEntries(files), { level: 0 });
}

async function readSheets(bytes) {
    try {
        const parts = unpack(bytes);
        checkCellCount(parts.map(({ xml }) => xml));
        return await readWorkbook(packWithErrorsAsText(parts));
    } catch (cause) {
        throw cause instanceof FileRefusal ? cause : new FileRefusal(DAMAGED, { cause });
    }
}

function cellOf(value) {
    if (value instanceof Date) {
        return value.toJSON() ?? '';
    }
    return typeof value === 'number' ? value : String(value ?? '');
}

function filledRowsOf(data) {
    const rows = [];
    data.forEach((values, index) => {
        const width = values.findLastIndex((value) => value !== null) + 1;
        if (width > 0) {
            rows.push({ line: index + 1, cells: values.slice(0, width).map(cellOf) });
        }
    });
    checkRowCount(rows.length);
    return rows;
}

export async function workbookSheets(bytes) {
    return (await readSheets(bytes)).map(({ sheet, data }) => ({ name: sheet, rows: filledRowsOf(data) }));
}
