import { arrayMove } from '@dnd-kit/sortable';
import { edit } from '../../../services/projectStore';
import { goTo } from '../../../services/viewStore';
import { newScreen } from '../../../utils/newItems';
import { copiesOf, withScreensAdded } from '../utils/screenEdits';

/** Adds screens, and opens the first of them. */
export function addScreens(screens) {
    if (edit((project) => withScreensAdded(project, screens))) {
        goTo({ page: 'screens', screenId: screens[0].id });
    }
}

export function duplicateScreen(screen) {
    addScreens([newScreen(`${screen.name} copy`, screen, copiesOf(screen.elements))]);
}

export function moveScreen(from, to) {
    edit((project) => ({ ...project, screens: arrayMove(project.screens, from, to) }));
}
