import { FileRefusal } from '../reading/errors.js';
import { MAX_WORKBOOK_CELLS } from '../reading/limits.js';

// A cell that is only formatted closes at once: <c r="B7" s="1"/>.
const FILLED_CELL = /<(?:\w+:)?c\s[^>]*?\br=["']([A-Z]+)(\d+)["'][^>/]*>(?!<\/)/g;
const ROW = /<(?:\w+:)?row\s[^>]*?\br=["'](\d+)/g;

function columnNumberOf(letters) {
    let number = 0;
    for (const letter of letters) {
        number = number * 26 + letter.charCodeAt(0) - 'A'.charCodeAt(0) + 1;
    }
    return number;
}

/** The far `corner` of a sheet, and how many `cells` reading it takes. */
function extentOf(xml) {
    let lastColumn = { letters: 'A', number: 1 };
    let lastFilledRow = 0;
    for (const [, letters, row] of xml.matchAll(FILLED_CELL)) {
        const number = columnNumberOf(letters);
        if (number > lastColumn.number) {
            lastColumn = { letters, number };
        }
        lastFilledRow = Math.max(lastFilledRow, Number(row));
    }
    let lastRow = lastFilledRow;
    for (const [, row] of xml.matchAll(ROW)) {
        lastRow = Math.max(lastRow, Number(row));
    }
    return {
        corner: `${lastColumn.letters}${lastRow}`,
        cells: lastFilledRow * lastColumn.number + (lastRow - lastFilledRow),
    };
}

/**
 * Refuses a workbook that would exhaust memory. read-excel-file fills in every empty cell up to the last row and
 * column, so one stray cell in a tiny file can ask for billions.
 */
export function checkCellCount(xmlParts) {
    const extents = xmlParts.map(extentOf);
    if (extents.reduce((sum, { cells }) => sum + cells, 0) > MAX_WORKBOOK_CELLS) {
        const [largest] = extents.sort((one, other) => other.cells - one.cells);
        throw new FileRefusal(
            `A sheet reaches as far as cell ${largest.corner}, which is too much to read. Delete the stray cells beside or below the list, or copy the list to a new workbook.`,
        );
    }
}
