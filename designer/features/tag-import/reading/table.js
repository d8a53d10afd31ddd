const HEADER_SEARCH_ROWS = 50;

/** The rows that could be a header, below titles and remarks. The last row heads nothing. */
export function topRows({ rows }) {
    return rows.slice(0, Math.min(HEADER_SEARCH_ROWS, rows.length - 1));
}

/** "Data Type", "DataType" and "data_type" are all `datatype`. */
export function keyOf(text) {
    return String(text)
        .toLowerCase()
        .replace(/[^\p{L}\d]/gu, '');
}

export function isMost(items, test) {
    return items.filter((item) => test(item)).length > items.length / 2;
}

/**
 * The rows below `header` as records: `{ line, isOverlong, numeric }` and the text of each field in `columns`, which
 * maps a field to its column's index. `numeric` lists the fields that a workbook holds as numbers.
 */
export function recordsOf(sheet, header, columns, clean = (text) => text) {
    const fields = Object.entries(columns).filter(([, index]) => index !== -1);
    const blanks = Object.fromEntries(Object.keys(columns).map((field) => [field, '']));
    const width = sheet.separator && header ? header.cells.length : Infinity;
    return sheet.rows.slice(sheet.rows.indexOf(header) + 1).map(({ line, cells }) => {
        const record = { line, isOverlong: cells.slice(width).some((cell) => cell !== ''), numeric: [], ...blanks };
        for (const [field, index] of fields) {
            record[field] = clean(String(cells[index] ?? ''));
            if (typeof cells[index] === 'number') {
                record.numeric.push(field);
            }
        }
        return record;
    });
}

/**
 * Finds the first row that has a title for each of the `needed` fields. `titles` has a pattern for each field, which is
 * put to `keyOf` a cell. Returns `{ header, columns }` or null. A field with no column has the index -1.
 */
export function findHeader(sheet, titles, needed) {
    for (const header of topRows(sheet)) {
        const keys = header.cells.map(keyOf);
        const indexOf = (field) => keys.findIndex((key) => titles[field].test(key));
        if (needed.every((field) => indexOf(field) !== -1)) {
            return { header, columns: Object.fromEntries(Object.keys(titles).map((field) => [field, indexOf(field)])) };
        }
    }
    return null;
}

/** The records below the header that `findHeader` finds, or null. */
export function findRecords(sheet, titles, needed, clean) {
    const found = findHeader(sheet, titles, needed);
    return found && recordsOf(sheet, found.header, found.columns, clean);
}
