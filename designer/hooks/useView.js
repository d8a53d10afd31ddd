import { useStore } from 'zustand';
import { viewStore } from '../services/viewStore';

export default function useView(name) {
    return useStore(viewStore, (view) => view[name]);
}
