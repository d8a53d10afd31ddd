import useControl from '../hooks/useControl';
import styles from './controls.module.css';
import FieldNote from './FieldNote';

/** `isBare` leaves only the box, for a table's cell. */
export default function Checkbox({
    id,
    label,
    error,
    hint,
    fallback,
    value = fallback,
    onChange,
    isBare = false,
    ...inputProps
}) {
    const box = (
        <input
            {...useControl({ id, label, error })}
            type="checkbox"
            checked={value === true}
            onChange={(event) => onChange(event.target.checked)}
            {...inputProps}
        />
    );
    if (isBare) {
        return box;
    }
    return (
        <label className={styles.checkbox}>
            {box}
            <div>
                {label}
                <FieldNote error={error} hint={hint} />
            </div>
        </label>
    );
}
