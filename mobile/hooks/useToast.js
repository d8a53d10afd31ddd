import { createContext, useContext } from 'react';

export const ToastContext = createContext(null);

/** Returns `showToast({ tone, title, message })`. */
export default function useToast() {
    return useContext(ToastContext);
}
