import { useMemo, useState } from 'react';
import FieldNote from '../../../components/FieldNote';
import SearchBox from '../../../components/SearchBox';
import useProject from '../../../hooks/useProject';
import useVirtualRows from '../../../hooks/useVirtualRows';
import { tagOf } from '../../../utils/checks';
import { search } from '../../../utils/search';
import { searchTextOf } from '../../tags/utils/tagText';
import { elementFor } from '../utils/newElement';
import styles from './Palette.module.css';
import PaletteItem from './PaletteItem';

const ROW_HEIGHT = 46;

/** The project's tags. Each becomes the element that suits it, already bound. */
export default function TagShelf() {
    const { tags, devices } = useProject();
    const [query, setQuery] = useState('');
    const found = useMemo(() => search(tags, query, (tag) => searchTextOf(tag, devices)), [devices, query, tags]);
    const { virtualizer, setScroller } = useVirtualRows(found.length, ROW_HEIGHT);

    function renderTag({ index, start }) {
        const tag = tagOf({ tags, devices }, found[index].id);
        return (
            <PaletteItem
                key={tag.id}
                id={tag.id}
                name={tag.name}
                create={() => elementFor(tag)}
                className={styles.tag}
                style={{ top: start, height: ROW_HEIGHT }}
            >
                <span className="oneLine">{tag.name}</span>
                <small className="oneLine mono secondary">{`${tag.address} · ${tag.dataType}`}</small>
            </PaletteItem>
        );
    }

    return (
        <>
            <SearchBox label="Search tags" value={query} onChange={setQuery} />
            {found.length === 0 && <FieldNote hint="No such tag. Add or import tags on the Tags page." />}
            <div ref={setScroller} className={styles.tags}>
                <div style={{ height: virtualizer.getTotalSize() }}>{virtualizer.getVirtualItems().map(renderTag)}</div>
            </div>
        </>
    );
}
