import AppWindow from 'lucide-react-native/icons/app-window';
import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';
import { askForWork } from '../services/workSession';
import styles from './OtherTabNotice.module.css';

export default function OtherTabNotice() {
    return (
        <div className={styles.notice}>
            <EmptyState
                icon={AppWindow}
                title="The designer is open in another tab"
                hint="One tab edits at a time, so that neither overwrites the other. The other tab hands over as soon as its work is safely stored."
            >
                <Button label="Continue here" variant="primary" onClick={askForWork} />
            </EmptyState>
        </div>
    );
}
