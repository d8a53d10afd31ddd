import { useId } from 'react';
import useControl from '../hooks/useControl';
import styles from './controls.module.css';
import FieldNote from './FieldNote';

/** A question whose answers need a line of explanation each. `options` are `{ value, label, hint }`. */
export default function Choices({ id, label, error, options, fallback, value = fallback, onChange }) {
    const name = useId();
    return (
        <div {...useControl({ id, label, error })} role="radiogroup" tabIndex={id && -1} className={styles.field}>
            <span className={styles.label}>{label}</span>
            {options.map((option) => (
                <label key={option.label} className={styles.choice}>
                    <input
                        type="radio"
                        name={name}
                        checked={option.value === value}
                        onChange={() => onChange(option.value)}
                    />
                    <div>
                        {option.label}
                        <FieldNote hint={option.hint} />
                    </div>
                </label>
            ))}
            <FieldNote error={error} />
        </div>
    );
}
