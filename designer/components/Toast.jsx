import X from 'lucide-react-native/icons/x';
import { useEffect } from 'react';
import useView from '../hooks/useView';
import { showToast } from '../services/viewStore';
import Banner from './Banner';
import IconButton from './IconButton';
import styles from './Toast.module.css';

const SHOWN_MS = 6000;

function dismiss() {
    showToast(null);
}

// As a popover it lies above an open dialog.
function raise(node) {
    node?.showPopover();
}

export default function Toast() {
    const toast = useView('toast');

    useEffect(() => {
        const timer = toast && setTimeout(dismiss, SHOWN_MS);
        return () => clearTimeout(timer);
    }, [toast]);

    return (
        toast && (
            <div key={toast.title} ref={raise} popover="manual" className={styles.toast}>
                <Banner {...toast}>
                    <IconButton icon={X} label="Dismiss" onClick={dismiss} />
                </Banner>
            </div>
        )
    );
}
