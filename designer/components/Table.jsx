import { useEffect } from 'react';
import useVirtualRows from '../hooks/useVirtualRows';
import styles from './Table.module.css';

const ROW_HEIGHT = 43;

/** Draws only the rows in view. `renderRow` returns a TableRow, and the row at `shownIndex` is scrolled to. */
export default function Table({ label, columns, rows, keyOf, renderRow, shownIndex = -1 }) {
    const { virtualizer, scroller, setScroller } = useVirtualRows(rows.length, ROW_HEIGHT);

    useEffect(() => {
        if (scroller && shownIndex !== -1) {
            virtualizer.scrollToIndex(shownIndex, { align: 'center' });
        }
    }, [scroller, shownIndex, virtualizer]);

    const inView = virtualizer.getVirtualItems();
    return (
        <div ref={setScroller} className={styles.scroller}>
            <div
                role="table"
                aria-label={label}
                aria-rowcount={rows.length + 1}
                className={styles.table}
                style={{ '--columns': columns.map(({ width }) => width).join(' ') }}
            >
                <div role="row" className={styles.head}>
                    {columns.map(({ title }, index) => (
                        <div key={index} role="columnheader" className="oneLine">
                            {title}
                        </div>
                    ))}
                </div>
                <div role="rowgroup" style={{ height: virtualizer.getTotalSize(), paddingTop: inView[0]?.start }}>
                    {inView.map(({ index }) => (
                        <div key={keyOf(rows[index], index)} ref={virtualizer.measureElement} data-index={index}>
                            {renderRow(rows[index])}
                        </div>
                    ))}
                </div>
            </div>
        </div>
    );
}
