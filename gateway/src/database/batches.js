// SQLite takes 32,766 values in a statement, and expressions 1,000 deep.
const ROWS_PER_STATEMENT = 500;

export function* batchesOf(rows) {
    for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
        yield rows.slice(start, start + ROWS_PER_STATEMENT);
    }
}
