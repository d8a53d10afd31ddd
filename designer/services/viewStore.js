import { createStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

const FIRST_VIEW = { page: 'start', screenId: null, selectedIds: [], sought: null };

/**
 * What is being looked at, which is no part of the project. `selectedIds` are rows or elements of the open page.
 * `sought` is the `{ id, field }` of a control that should take the focus as soon as it is drawn.
 */
export const viewStore = createStore(
    persist(() => ({ ...FIRST_VIEW, snapsToGrid: true, clipboard: [], toast: null }), {
        name: 'lineside-designer-view',
        storage: createJSONStorage(() => sessionStorage),
        partialize: ({ page, screenId, snapsToGrid }) => ({ page, screenId, snapsToGrid }),
    }),
);

export function resetView() {
    viewStore.setState(FIRST_VIEW);
}

export function select(selectedIds) {
    viewStore.setState({ selectedIds });
}

/** Opens a page, and there the item and field, if the place names them. */
export function goTo({ page, screenId = viewStore.getState().screenId, id, field }) {
    viewStore.setState({ page, screenId, selectedIds: id ? [id] : [], sought: field ? { id, field } : null });
}

export function showToast(toast) {
    viewStore.setState({ toast });
}
