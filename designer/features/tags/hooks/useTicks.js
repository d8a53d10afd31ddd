import { useCallback, useEffect, useMemo, useRef } from 'react';
import useView from '../../../hooks/useView';
import { select, viewStore } from '../../../services/viewStore';
import { idsOf, toggled } from '../../../utils/lists';

/** The ticks of a table's rows. A ticked row that a search hides does not count, so nothing is deleted unseen. */
export default function useTicks(rows) {
    const selectedIds = useView('selectedIds');
    const tickedIds = useMemo(() => new Set(selectedIds), [selectedIds]);
    const lastId = useRef(null);
    const latestRows = useRef(rows);

    useEffect(() => {
        latestRows.current = rows;
    }, [rows]);

    const tick = useCallback((id, { isRange }) => {
        const ticked = viewStore.getState().selectedIds;
        const ids = idsOf(latestRows.current);
        const [from, to] = [ids.indexOf(lastId.current), ids.indexOf(id)].sort((a, b) => a - b);
        select(isRange && from !== -1 ? ticked.concat(ids.slice(from, to + 1)) : toggled(ticked, id));
        lastId.current = id;
    }, []);

    return {
        tickedIds,
        tickedRows: rows.filter(({ id }) => tickedIds.has(id)),
        tick,
        tickAll: (isTicked) => select(isTicked ? idsOf(rows) : []),
    };
}
