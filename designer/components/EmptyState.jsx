import styles from './EmptyState.module.css';

export default function EmptyState({ icon: Icon, title, hint, children }) {
    return (
        <div className={styles.empty}>
            <span className={styles.icon}>
                <Icon size={28} />
            </span>
            <h2>{title}</h2>
            <p className="secondary">{hint}</p>
            {children && <div className={styles.actions}>{children}</div>}
        </div>
    );
}
