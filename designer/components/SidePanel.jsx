import styles from './SidePanel.module.css';

/** The fields of whatever is selected, at the trailing edge of a page. */
export default function SidePanel({ title, actions, children }) {
    return (
        <aside aria-label="Inspector" className={styles.panel}>
            <header className={styles.header}>
                <h3 className="oneLine">{title}</h3>
                {actions}
            </header>
            <div className={styles.body}>{children}</div>
        </aside>
    );
}
