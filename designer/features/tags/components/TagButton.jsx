import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import useControl from '../../../hooks/useControl';
import useProject from '../../../hooks/useProject';
import { tagOf } from '../../../utils/checks';
import TagPicker from './TagPicker';
import styles from './TagPicker.module.css';

/** A form control whose value is a tag's id. It opens the picker, which gets `pickerProps`. */
export default function TagButton({ id, label, error, value, onChange, ...pickerProps }) {
    const [isOpen, setIsOpen] = useState(false);
    const tag = useProject((project) => tagOf(project, value));
    return (
        <>
            <button
                {...useControl({ id, label, error })}
                type="button"
                aria-haspopup="dialog"
                className={styles.button}
                onClick={() => setIsOpen(true)}
            >
                <span className="oneLine">{tag?.name ?? 'Choose a tag…'}</span>
                <span className="oneLine mono secondary">{tag?.address}</span>
                <Search size={15} />
            </button>
            {isOpen && (
                <TagPicker {...pickerProps} value={value} onChange={onChange} onClose={() => setIsOpen(false)} />
            )}
        </>
    );
}
