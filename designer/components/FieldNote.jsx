import styles from './controls.module.css';

export default function FieldNote({ error, hint }) {
    return (
        <>
            {error && <p className={styles.error}>{error}</p>}
            {hint && <p className={styles.hint}>{hint}</p>}
        </>
    );
}
