import X from 'lucide-react-native/icons/x';
import { useLayoutEffect, useRef } from 'react';
import { createPortal } from 'react-dom';
import styles from './Dialog.module.css';
import IconButton from './IconButton';

/** Modal for as long as it is mounted. The first control in it takes the focus, and Escape closes it. */
export default function Dialog({ title, width = 460, onClose, actions, children }) {
    const ref = useRef(null);

    useLayoutEffect(() => {
        const dialog = ref.current;
        dialog.showModal();
        return () => dialog.close();
    }, []);

    function handleCancel(event) {
        event.preventDefault();
        event.stopPropagation();
        onClose();
    }

    return createPortal(
        <dialog ref={ref} className={styles.dialog} style={{ width }} aria-label={title} onCancel={handleCancel}>
            <h2 className={styles.title}>{title}</h2>
            <div className={styles.body}>{children}</div>
            {actions && <footer className={styles.actions}>{actions}</footer>}
            <div className={styles.close}>
                <IconButton icon={X} label="Close" onClick={onClose} />
            </div>
        </dialog>,
        document.body,
    );
}
