import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import styles from './steps.module.css';

export default function FileLine({ tagList: { picked, list } }) {
    return (
        <p className={styles.fileLine}>
            <FileSpreadsheet size={16} />
            <span className="oneLine">{picked.name}</span>
            {list?.format && <span className="secondary">{list.format.title}</span>}
        </p>
    );
}
