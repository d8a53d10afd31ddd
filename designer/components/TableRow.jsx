import { clsx } from 'clsx';
import { Children } from 'react';
import { FIELD_NAMES } from '../constants/fieldNames';
import FieldNote from './FieldNote';
import styles from './Table.module.css';

/** Each child is a cell. `details` and the row's `faults` stand below the cells. */
export default function TableRow({ faults = {}, details, isSelected = false, children, ...rowProps }) {
    const sentences = Object.entries(faults).map(([field, sentence]) => `${FIELD_NAMES[field]}: ${sentence}`);
    return (
        <div role="row" className={clsx(styles.row, isSelected && styles.selected)} {...rowProps}>
            {Children.toArray(children).map((cell, index) => (
                <div key={cell.key ?? index} role="cell" className={styles.cell}>
                    {cell}
                </div>
            ))}
            {(details || sentences.length > 0) && (
                <div role="cell" className={styles.below}>
                    {details}
                    {sentences.map((sentence) => (
                        <FieldNote key={sentence} error={sentence} />
                    ))}
                </div>
            )}
        </div>
    );
}
