export function isHeading({ kind, tagId }) {
    return kind === 'label' && tagId === undefined;
}

/** Elements whose tops are roughly level share a row. */
function rowsOf(elements) {
    const rows = [];
    for (const element of [...elements].sort((a, b) => a.y - b.y)) {
        const first = rows.at(-1)?.[0];
        if (first && element.y < first.y + Math.min(first.h, element.h) / 2) {
            rows.at(-1).push(element);
        } else {
            rows.push([element]);
        }
    }
    return rows.map((row) => row.sort((a, b) => a.x - b.x));
}

/** A row of nothing but headings starts a section. */
function sectionsOf(rows) {
    const sections = [{ headings: [], elements: [] }];
    for (const row of rows) {
        if (row.every(isHeading)) {
            sections.push({ headings: row, elements: [] });
        }
        sections.at(-1).elements.push(...row);
    }
    return sections;
}

/**
 * Row by row, but column by column under headings that stand side by side. Read straight across, the "Start" that is
 * drawn under "Pump 1" would be listed under "Pump 2".
 */
export function readingOrder(elements) {
    return sectionsOf(rowsOf(elements)).flatMap((section) => {
        // Measured three quarters across, an element that spans the columns comes after them.
        const columnOf = ({ x, w }) => section.headings.slice(1).filter((heading) => heading.x < x + 0.75 * w).length;
        return section.elements.sort((a, b) => columnOf(a) - columnOf(b));
    });
}
