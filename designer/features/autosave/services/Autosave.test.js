import { projectData } from '@lineside/test/support/buildProject.js';
import { Autosave } from './Autosave';

const project = projectData();

function startAutosave() {
    const stored = new Map();
    const storage = {
        getMany: async (keys) => keys.map((key) => stored.get(key)),
        setMany: jest.fn(async (entries) => entries.forEach(([key, value]) => stored.set(key, value))),
    };
    const onOutcome = jest.fn();
    return {
        storage,
        onOutcome,
        autosave: new Autosave(storage, onOutcome),
        reload: () => new Autosave(storage, jest.fn()).load(),
    };
}

test('a first visit finds no work', async () => {
    expect(await startAutosave().reload()).toBeNull();
});

test('the last of several quick changes is what a reload finds', async () => {
    const { autosave, reload } = startAutosave();

    autosave.keep({ project, isSaved: true });
    await autosave.keep({ project: { ...project, name: 'Mixer' }, isSaved: false });

    expect(await reload()).toEqual({ project: { ...project, name: 'Mixer' }, isSaved: false });
});

test('a write that fails is reported, and the work counts as not kept', async () => {
    const { autosave, storage, onOutcome } = startAutosave();
    const full = new Error('full');
    storage.setMany.mockRejectedValueOnce(full);

    await autosave.keep({ project, isSaved: false });

    expect(onOutcome).toHaveBeenLastCalledWith(full);
    expect(autosave.isUpToDate).toBe(false);
});

test('what a failed write left out is stored with the next change', async () => {
    const { autosave, storage, reload } = startAutosave();
    await autosave.keep({ project, isSaved: true });
    const retagged = { ...project, tags: [{ ...project.tags[0], name: 'Pressure' }] };
    storage.setMany.mockRejectedValueOnce(new Error('full'));
    await autosave.keep({ project: retagged, isSaved: false });

    await autosave.keep({ project: { ...retagged, name: 'Mixer' }, isSaved: false });

    expect((await reload()).project.tags[0].name).toBe('Pressure');
});

test('a long list comes back whole after items left its middle', async () => {
    const { autosave, reload } = startAutosave();
    const tags = Array.from({ length: 900 }, (_, index) => ({ id: `tag ${index}` }));
    await autosave.keep({ project: { ...project, tags }, isSaved: false });
    const fewerTags = tags.toSpliced(300, 200);

    await autosave.keep({ project: { ...project, tags: fewerTags }, isSaved: false });

    expect((await reload()).project.tags).toEqual(fewerTags);
});
