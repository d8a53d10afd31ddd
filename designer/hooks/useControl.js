import { useEffect, useRef } from 'react';
import { useStore } from 'zustand';
import { viewStore } from '../services/viewStore';
import { controlIdOf } from '../utils/fieldProps';

/** The props that every form control has. It takes the focus when `goTo` names its field. */
export default function useControl({ id, label, error }) {
    const ref = useRef(null);
    const isSought = useStore(
        viewStore,
        ({ sought }) => sought !== null && controlIdOf(sought.id, sought.field) === id,
    );

    useEffect(() => {
        if (isSought) {
            ref.current.focus();
            ref.current.select?.();
            viewStore.setState({ sought: null });
        }
    }, [isSought]);

    return { ref, id, 'aria-label': label, 'aria-invalid': Boolean(error), 'aria-description': error };
}
