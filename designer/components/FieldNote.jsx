import styles from './controls.module.css';

export default function FieldNote({ error, hint }) {
    const note = error ?? hint;
    return note ? <p className={error ? styles.error : styles.hint}>{note}</p> : null;
}
