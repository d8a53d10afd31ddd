import { clsx } from 'clsx';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Banner from '../../../components/Banner';
import Button from '../../../components/Button';
import Dialog from '../../../components/Dialog';
import { pickFile } from '../../../services/files';
import useFileDrop from '../hooks/useFileDrop.js';
import styles from './FileStep.module.css';

const EXTENSIONS = '.xlsx,.csv,.tsv,.txt,.sdf,.l5x';

const SOURCES = {
    'TIA Portal': 'PLC tags or HMI tags, as .xlsx, .csv or .sdf',
    'Studio 5000': 'The controller as .L5X, or its tags as .csv',
    Kepware: 'A device’s tags as .csv',
    Modbus: 'A vendor’s register map, as .xlsx, .csv or .tsv',
    Lineside: 'The .csv from “Export CSV”',
};

export default function FileStep({ tagList: { picked, refusal, isOpening }, onFile, onClose }) {
    const isDraggedOver = useFileDrop(onFile);

    async function handleChoose() {
        const file = await pickFile(EXTENSIONS);
        if (file) {
            onFile(file);
        }
    }

    return (
        <Dialog title="Import tags" width={560} onClose={onClose}>
            <div className={clsx(styles.dropZone, isDraggedOver && styles.over)}>
                <FileSpreadsheet size={32} />
                <h3 aria-live="polite">{isOpening ? 'Reading the file…' : 'Drop a tag list here'}</h3>
                <p className="secondary">You see every row before anything changes.</p>
                <Button label="Choose a file" variant="primary" onClick={handleChoose} />
            </div>
            {refusal && !isOpening && (
                <Banner tone="error" title={`${picked.name} cannot be imported`} message={refusal} />
            )}
            <dl className={styles.sources}>
                {Object.entries(SOURCES).map(([tool, files]) => (
                    <div key={tool}>
                        <dt>{tool}</dt>
                        <dd className="secondary">{files}</dd>
                    </div>
                ))}
            </dl>
        </Dialog>
    );
}
