import FileInput from 'lucide-react-native/icons/file-input';
import { useState } from 'react';
import Button from '../../../components/Button';
import ImportDialog from './ImportDialog';

export default function ImportTagsButton({ variant }) {
    const [isOpen, setIsOpen] = useState(false);
    return (
        <>
            <Button label="Import tags" icon={FileInput} variant={variant} onClick={() => setIsOpen(true)} />
            {isOpen && <ImportDialog onClose={() => setIsOpen(false)} />}
        </>
    );
}
