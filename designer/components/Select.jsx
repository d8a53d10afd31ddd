import useControl from '../hooks/useControl';
import styles from './controls.module.css';

/** `options` are `{ value, label }`, with values of any type. */
export default function Select({ id, label, error, options, fallback, value = fallback, onChange, ...selectProps }) {
    const chosen = options.findIndex((option) => option.value === value);
    return (
        <span className={styles.select}>
            <select
                {...useControl({ id, label, error })}
                className={styles.input}
                value={chosen}
                onChange={(event) => onChange(options[event.target.value].value)}
                {...selectProps}
            >
                {chosen === -1 && (
                    <option value={-1} disabled>
                        Choose…
                    </option>
                )}
                {options.map((option, index) => (
                    <option key={index} value={index}>
                        {option.label}
                    </option>
                ))}
            </select>
        </span>
    );
}
