import { EncodingRefusal, FileRefusal } from '../reading/errors.js';
import { checkFileSize } from '../reading/limits.js';
import { delimitedSheet } from './delimitedSheet.js';
import { usualEncodingOf } from './encodings.js';
import { workbookSheets } from './workbookSheets.js';

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
const OLD_OFFICE_SIGNATURE = [0xd0, 0xcf, 0x11, 0xe0];
// What the decoder puts for bytes that mean nothing in its encoding.
const UNREADABLE = '\ufffd';
const QUOTED_LENGTH = 40;

function startsWith(bytes, signature) {
    return signature.every((byte, index) => bytes[index] === byte);
}

function refuseUnreadable(text) {
    if (text.includes(UNREADABLE)) {
        const lines = text.split('\n');
        const index = lines.findIndex((line) => line.includes(UNREADABLE));
        const word = lines[index].split(/[\s,;|"]/).find((each) => each.includes(UNREADABLE));
        throw new EncodingRefusal(
            `“${word.slice(0, QUOTED_LENGTH)}” in line ${index + 1} is not UTF-8. Choose the encoding that the file was saved in.`,
        );
    }
}

/**
 * Opens a file by its content, whatever it is named. Resolves with `{ xml, encoding }` or `{ sheets, encoding }`.
 * A sheet is `{ name, rows, separator }`, and a row `{ line, cells }`. A cell is trimmed text, or a workbook's number.
 * Empty rows and sheets are left out. Text is read in the `chosenEncoding`, or else the usual one for its `name`.
 */
export async function openTagFile(bytes, { name, chosenEncoding }) {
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
    const encoding = chosenEncoding ?? usualEncodingOf(name);
    const text = legacyHookDecode(bytes, encoding);
    if (text.includes('\0')) {
        throw new FileRefusal(
            'This is neither text nor a workbook. Export the tags as .xlsx, SDF, L5X, or CSV in UTF-8.',
        );
    }
    const lines = text.replace(/\r\n?/g, '\n');
    if (!chosenEncoding) {
        refuseUnreadable(lines);
    }
    if (/^\s*<[?!\w]/.test(lines)) {
        return { xml: lines, encoding };
    }
    const sheet = delimitedSheet(lines);
    return { sheets: sheet.rows.length > 0 ? [sheet] : [], encoding };
}
