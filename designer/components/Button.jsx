import { clsx } from 'clsx';
import styles from './Button.module.css';

export default function Button({ label, icon: Icon, variant = 'secondary', className, ...buttonProps }) {
    return (
        <button type="button" className={clsx(styles.button, styles[variant], className)} {...buttonProps}>
            {Icon && <Icon size={16} />}
            {label}
        </button>
    );
}
