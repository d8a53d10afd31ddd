import { createContext, useContext } from 'react';

export const AboveOverlaysContext = createContext(null);

/**
 * A sheet or a dialog is a window of its own, which covers all that the app draws. So each one that the `children`
 * open draws this `notice` above itself.
 */
export default function AboveOverlays({ notice, children }) {
    const notices = (
        <>
            {useContext(AboveOverlaysContext)}
            {notice}
        </>
    );
    return <AboveOverlaysContext value={notices}>{children}</AboveOverlaysContext>;
}
