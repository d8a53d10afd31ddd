import { clsx } from 'clsx';
import { useRef } from 'react';
import useControl from '../hooks/useControl';
import { asPartOf } from '../services/projectStore';
import styles from './controls.module.css';

/** Reports every keystroke. All that is typed in one visit to the field is one undo step. */
export default function TextInput({
    id,
    label,
    error,
    value = '',
    fallback,
    onChange,
    isMono = false,
    as: Input = 'input',
    ...inputProps
}) {
    const visit = useRef(null);
    return (
        <Input
            {...useControl({ id, label, error })}
            className={clsx(styles.input, isMono && 'mono')}
            value={value}
            placeholder={fallback}
            autoComplete="off"
            spellCheck={false}
            onFocus={() => {
                visit.current = Symbol('visit');
            }}
            onChange={(event) => asPartOf(visit.current, () => onChange(event.target.value))}
            {...inputProps}
        />
    );
}
