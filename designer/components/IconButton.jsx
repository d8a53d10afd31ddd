import styles from './Button.module.css';

export default function IconButton({ icon: Icon, label, ...buttonProps }) {
    return (
        <button type="button" className={styles.iconButton} aria-label={label} title={label} {...buttonProps}>
            <Icon size={17} />
        </button>
    );
}
