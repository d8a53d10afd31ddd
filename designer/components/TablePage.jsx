import SearchX from 'lucide-react-native/icons/search-x';
import useView from '../hooks/useView';
import { counted } from '../utils/words';
import EmptyState from './EmptyState';
import SearchBox from './SearchBox';
import Table from './Table';
import styles from './TablePage.module.css';

/** A page that lists one kind of item. `found` is from useSearch, and `empty` stands in while there are no items. */
export default function TablePage({ title, noun, found, columns, renderRow, actions, empty, footer }) {
    const sought = useView('sought');
    const { items, rows, query, setQuery } = found;
    const total = counted(items.length, noun);
    return (
        <section className={styles.page}>
            <header className={styles.header}>
                <div className={styles.title}>
                    <p className="secondary">{query ? `${rows.length.toLocaleString('en')} of ${total}` : total}</p>
                    <h1>{title}</h1>
                </div>
                {items.length > 0 && <SearchBox label={`Search ${noun}s`} value={query} onChange={setQuery} />}
                {items.length > 0 && actions}
            </header>
            {items.length === 0 && empty}
            {items.length > 0 && rows.length === 0 && (
                <EmptyState icon={SearchX} title={`No ${noun} matches`} hint="Try fewer or shorter words." />
            )}
            {rows.length > 0 && (
                <Table
                    label={title}
                    columns={columns}
                    rows={rows}
                    keyOf={({ id }) => id}
                    renderRow={renderRow}
                    shownIndex={sought ? rows.findIndex(({ id }) => id === sought.id) : -1}
                />
            )}
            {footer}
        </section>
    );
}
