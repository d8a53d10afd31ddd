import { TONES } from '@lineside/mobile/constants/tones';
import { SEVERITY_TONES, SEVERITY_WORDS } from '../utils/alarmWords';
import styles from './Severity.module.css';

export default function Severity({ severity }) {
    const { color, icon: Icon } = TONES[SEVERITY_TONES[severity]];
    return (
        <span className={styles.severity}>
            <Icon size={15} color={color} />
            {SEVERITY_WORDS[severity]}
        </span>
    );
}
