import { FileRefusal } from './errors.js';

export const MAX_FILE_MEGABYTES = 50;
export const MAX_UNPACKED_MEGABYTES = 100;
// More than a project holds, so that the tags of a large controller can be chosen in the preview.
export const MAX_ROWS = 100000;
export const MAX_WORKBOOK_CELLS = 10000000;

export const MEGABYTE = 1024 * 1024;

export function checkFileSize(sizeBytes) {
    if (sizeBytes > MAX_FILE_MEGABYTES * MEGABYTE) {
        throw new FileRefusal(
            `The file is larger than ${MAX_FILE_MEGABYTES} MB. Export only the tags that the screens need.`,
        );
    }
}

export function checkRowCount(count) {
    if (count > MAX_ROWS) {
        throw new FileRefusal(
            `The file has more than ${MAX_ROWS.toLocaleString('en')} rows, counting each element and member. Export only the tags that the screens need.`,
        );
    }
}
