import styles from './controls.module.css';

export default function Columns({ children }) {
    return <div className={styles.columns}>{children}</div>;
}
