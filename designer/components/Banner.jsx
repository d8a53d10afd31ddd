import { TONES } from '@lineside/mobile/constants/tones';
import styles from './Banner.module.css';

export default function Banner({ tone = 'info', title, message, children }) {
    const { color, icon: Icon } = TONES[tone];
    return (
        <div role={tone === 'error' ? 'alert' : 'status'} className={styles.banner} style={{ '--tone': color }}>
            <Icon size={18} color={color} />
            <div className={styles.words}>
                {title && <p className={styles.title}>{title}</p>}
                {message && <p className={title ? 'secondary' : undefined}>{message}</p>}
            </div>
            {children}
        </div>
    );
}
