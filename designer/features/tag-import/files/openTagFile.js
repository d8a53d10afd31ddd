import { FileRefusal } from '../reading/errors.js';
import { checkFileSize } from '../reading/limits.js';
import { delimitedSheet } from './delimitedSheet.js';
import { workbookSheets } from './workbookSheets.js';

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
const OLD_OFFICE_SIGNATURE = [0xd0, 0xcf, 0x11, 0xe0];

function startsWith(bytes, signature) {
    return signature.every((byte, index) => bytes[index] === byte);
}

/**
 * Opens a file by its content, whatever it is named. Resolves with `{ xml, encoding }` or `{ sheets, encoding }`.
 * A sheet is `{ name, rows, separator }`, and a row `{ line, cells }`. A cell is trimmed text, or a workbook's number.
 * Empty rows and sheets are left out.
 */
export async function openTagFile(bytes, encoding = 'utf-8') {
    checkFileSize(bytes.length);
    if (startsWith(bytes, OLD_OFFICE_SIGNATURE)) {
        throw new FileRefusal(
            'This is an old .xls workbook, or one with a password. Save it as .xlsx without a password.',
        );
    }
    if (startsWith(bytes, ZIP_SIGNATURE)) {
        return { sheets: (await workbookSheets(bytes)).filter(({ rows }) => rows.length > 0) };
    }
    // The encodings' tables are large, so they load on first use.
    const { legacyHookDecode } = await import('@exodus/bytes/encoding.js');
    const text = legacyHookDecode(bytes, encoding);
    if (text.includes('\0')) {
        throw new FileRefusal(
            'This is neither text nor a workbook. Export the tags as .xlsx, SDF, L5X, or CSV in UTF-8.',
        );
    }
    const lines = text.replace(/\r\n?/g, '\n');
    if (/^\s*<[?!\w]/.test(lines)) {
        return { xml: lines, encoding };
    }
    const sheet = delimitedSheet(lines);
    return { sheets: sheet.rows.length > 0 ? [sheet] : [], encoding };
}
