import { unzipSync } from 'fflate';
import readWorkbook from 'read-excel-file/universal';
import { FileRefusal } from '../reading/errors.js';
import { checkRowCount, MAX_UNPACKED_MEGABYTES, MEGABYTE } from '../reading/limits.js';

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

async function readUnlessTooLarge(bytes) {
    try {
        return unpackedBytesOf(bytes) > MAX_UNPACKED_MEGABYTES * MEGABYTE ? null : await readWorkbook(bytes);
    } catch (cause) {
        throw new FileRefusal('This is not an Excel workbook, or it is damaged. Save it again as .xlsx or CSV.', {
            cause,
        });
    }
}

function cellOf(value) {
    if (value instanceof Date) {
        return value.toJSON() ?? '';
    }
    return typeof value === 'number' ? value : String(value ?? '');
}

export async function workbookSheets(bytes) {
    const sheets = await readUnlessTooLarge(bytes);
    if (!sheets) {
        throw new FileRefusal(
            `The workbook unpacks to more than ${MAX_UNPACKED_MEGABYTES} MB. Save the sheet with the tags on its own.`,
        );
    }
    return sheets.map(({ sheet, data }) => {
        checkRowCount(data.length);
        const rows = data.map((values, index) => ({ line: index + 1, cells: values.map(cellOf) }));
        return { name: sheet, rows: rows.filter(({ cells }) => cells.some((cell) => cell !== '')) };
    });
}
