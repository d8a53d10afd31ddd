import { useState } from 'react';

/** A view's `{ width, height }` and its `onLayout`. Until the view has been measured, the size is `estimate`. */
export default function useSize(estimate) {
    const [measured, setMeasured] = useState(null);

    function handleLayout({ nativeEvent: { layout } }) {
        // A page that another one covers can be measured as empty.
        if (layout.width > 0 && layout.height > 0) {
            setMeasured({ width: layout.width, height: layout.height });
        }
    }

    return [measured ?? estimate, handleLayout];
}
