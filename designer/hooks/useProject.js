import { useStore } from 'zustand';
import { projectStore } from '../services/projectStore';

export default function useProject(pick = (project) => project) {
    return useStore(projectStore, ({ project }) => pick(project));
}
