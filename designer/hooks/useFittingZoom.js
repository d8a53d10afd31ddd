import { useCallback, useState } from 'react';

const PADDING = 28;

/** The zoom, up to life size, at which a `{ width, height }` fits the node that gets `roomRef`. */
export default function useFittingZoom({ width, height }) {
    const [room, setRoom] = useState({ width: Infinity, height: Infinity });

    const roomRef = useCallback((node) => {
        const measure = () =>
            setRoom({ width: node.offsetWidth - 2 * PADDING, height: node.offsetHeight - 2 * PADDING });
        const observer = new ResizeObserver(measure);
        observer.observe(node);
        measure();
        return () => observer.disconnect();
    }, []);

    const percent = Math.floor(100 * Math.min(1, room.width / width, room.height / height));
    return { roomRef, fittingZoom: Math.max(1, percent) / 100 };
}
