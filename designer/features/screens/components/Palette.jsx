import { memo, useState } from 'react';
import SegmentedTabs from '../../../components/SegmentedTabs';
import { choicesOf } from '../../../constants/choices';
import KindShelf from './KindShelf';
import styles from './Palette.module.css';
import TagShelf from './TagShelf';

const SHELVES = choicesOf({ kinds: 'Elements', tags: 'Tags' });

export default memo(function Palette() {
    const [shelf, setShelf] = useState('kinds');
    return (
        <section aria-label="Palette" className={styles.palette}>
            <SegmentedTabs label="Shelf" options={SHELVES} value={shelf} onChange={setShelf} />
            {shelf === 'kinds' ? <KindShelf /> : <TagShelf />}
        </section>
    );
});
