import Search from 'lucide-react-native/icons/search';
import styles from './controls.module.css';

export default function SearchBox({ label, value, onChange, inputProps }) {
    return (
        <span className={styles.search}>
            <Search size={16} />
            <input
                type="search"
                className={styles.input}
                aria-label={label}
                placeholder={label}
                value={value}
                onChange={(event) => onChange(event.target.value)}
                {...inputProps}
            />
        </span>
    );
}
