import { useEffect, useEffectEvent, useState } from 'react';

/**
 * Takes a file that is dropped anywhere in the window, since a near miss would have the browser open it. Returns whether
 * one is being dragged over.
 */
export default function useFileDrop(onFile) {
    const [isDraggedOver, setIsDraggedOver] = useState(false);

    const handleDrag = useEffectEvent((event) => {
        event.preventDefault();
        setIsDraggedOver(event.type === 'dragover');
        if (event.type === 'drop' && event.dataTransfer.files.length > 0) {
            onFile(event.dataTransfer.files[0]);
        }
    });

    useEffect(() => {
        const listening = new AbortController();
        for (const type of ['dragover', 'dragleave', 'drop']) {
            window.addEventListener(type, (event) => handleDrag(event), { signal: listening.signal });
        }
        return () => listening.abort();
    }, []);

    return isDraggedOver;
}
