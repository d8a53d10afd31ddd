import { useMemo, useState } from 'react';
import { byId, idsOf } from '../utils/lists';
import { search } from '../utils/search';
import useView from './useView';

const NO_SEARCH = { query: '' };

/**
 * A table's search. Rows are matched when the query changes, so a row stays while it is typed in and a new row shows
 * at once. A search gives way when `goTo` leads to a row that it hides.
 */
export default function useSearch(items, textOf) {
    const [{ query, searched, matchIds }, setSearch] = useState(NO_SEARCH);
    const rows = useMemo(
        () => (query ? items.filter(({ id }) => matchIds.has(id) || !searched.has(id)) : items),
        [items, matchIds, query, searched],
    );

    const sought = useView('sought');
    if (query && searched.has(sought?.id) && !matchIds.has(sought.id)) {
        setSearch(NO_SEARCH);
    }

    function setQuery(text) {
        setSearch({ query: text, searched: byId(items), matchIds: new Set(idsOf(search(items, text, textOf))) });
    }

    return { items, rows, query, setQuery };
}
