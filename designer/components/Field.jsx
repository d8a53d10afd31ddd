import { useId } from 'react';
import styles from './controls.module.css';
import FieldNote from './FieldNote';
import TextInput from './TextInput';

/** A control with its label above, and its error and hint below. */
export default function Field({ control: Control = TextInput, hint, ...controlProps }) {
    const ownId = useId();
    const { id = ownId, label, error } = controlProps;
    return (
        <div className={styles.field}>
            <label htmlFor={id} className={styles.label}>
                {label}
            </label>
            <Control {...controlProps} id={id} />
            <FieldNote error={error} hint={hint} />
        </div>
    );
}
