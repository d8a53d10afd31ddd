import { LIMITS } from '@lineside/core/project/schema.js';
import { projectData } from '@lineside/test/support/buildProject.js';
import { newDevice } from '../utils/newItems';
import { addItem } from './addItem';
import { asPartOf, currentProject, edit, hasUnsavedWork, loadProject, markSaved, redo, undo } from './projectStore';
import { goTo, viewStore } from './viewStore';

function rename(name) {
    edit((project) => ({ ...project, name }));
}

beforeEach(() => loadProject(projectData({ name: 'Skid' }), { isSaved: true }));

test('an undone edit can be redone', () => {
    rename('Mixer');
    undo();
    expect(currentProject().name).toBe('Skid');

    redo();

    expect(currentProject().name).toBe('Mixer');
});

test('the keystrokes of one visit to a field are undone together', () => {
    asPartOf('first visit', () => rename('M'));
    asPartOf('second visit', () => rename('Mi'));
    asPartOf('second visit', () => rename('Mix'));

    undo();

    expect(currentProject().name).toBe('M');
});

test('typing on after an undo can be undone too', () => {
    asPartOf('visit', () => rename('M'));
    undo();
    asPartOf('visit', () => rename('P'));

    undo();

    expect(currentProject().name).toBe('Skid');
});

test('undo shows the page where the change was made', () => {
    goTo({ page: 'tags' });
    rename('Mixer');
    goTo({ page: 'alarms' });

    undo();

    expect(viewStore.getState().page).toBe('tags');
});

test('undoing back to what was saved leaves nothing unsaved', () => {
    rename('Mixer');
    expect(hasUnsavedWork()).toBe(true);

    undo();

    expect(hasUnsavedWork()).toBe(false);
});

test('saving is no undo step', () => {
    rename('Mixer');
    markSaved(currentProject());

    undo();

    expect(currentProject().name).toBe('Skid');
});

test('undo does not reach back into the project before', () => {
    rename('Mixer');
    loadProject(projectData({ name: 'Oven' }), { isSaved: true });

    undo();

    expect(currentProject().name).toBe('Oven');
});

test('an item past a list’s limit is refused, and the limit is named', () => {
    for (let count = 0; count < LIMITS.devices; count += 1) {
        addItem('devices', (project) => newDevice(project, 's7'), 'host');
    }

    expect(currentProject().devices).toHaveLength(LIMITS.devices);
    expect(viewStore.getState().toast).toMatchObject({
        title: 'Too many devices',
        message: 'There can be at most 64.',
    });
});
