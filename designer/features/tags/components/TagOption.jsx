import { clsx } from 'clsx';
import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import { byId } from '../../../utils/lists';
import styles from './TagPicker.module.css';

function factsOf(tag, devices) {
    const deviceName = devices.length > 1 && byId(devices).get(tag.deviceId)?.name;
    return [deviceName, tag.dataType, tag.unit].filter(Boolean).join(' · ');
}

export default function TagOption({ tag, devices, refusal, isLit, isChosen, ...itemProps }) {
    return (
        <li {...itemProps} aria-disabled={Boolean(refusal)} className={clsx(styles.option, isLit && styles.lit)}>
            <span className={styles.words}>
                <span className="oneLine">{tag.name}</span>
                <small className="oneLine secondary">{refusal?.message ?? factsOf(tag, devices)}</small>
            </span>
            <span className="oneLine mono secondary">{tag.address}</span>
            <span className={styles.mark}>{refusal ? <Ban size={15} /> : isChosen && <Check size={16} />}</span>
        </li>
    );
}
