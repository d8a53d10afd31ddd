import { useVirtualizer } from '@tanstack/react-virtual';
import { useState } from 'react';

/** A virtualizer for `count` rows that scroll inside the node which gets `setScroller` as its ref. */
export default function useVirtualRows(count, rowHeight) {
    const [scroller, setScroller] = useState(null);
    // eslint-disable-next-line react-hooks/incompatible-library -- The designer is not built with the React Compiler.
    const virtualizer = useVirtualizer({
        count,
        getScrollElement: () => scroller,
        estimateSize: () => rowHeight,
        overscan: 4,
        useFlushSync: false,
    });
    return { virtualizer, scroller, setScroller };
}
