import { withAdded } from '../utils/lists';
import { currentProject, edit } from './projectStore';
import { goTo } from './viewStore';

/** Adds `create(project)` to the devices, tags or alarms, and puts the cursor in the field to fill in first. */
export function addItem(list, create, field) {
    const item = create(currentProject());
    if (edit((project) => withAdded(project, list, [item]))) {
        goTo({ page: list, id: item.id, field });
    }
}
