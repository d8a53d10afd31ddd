import { validateProject } from '@lineside/core/project/validateProject.js';
import { projectData } from '@lineside/test/support/buildProject.js';
import * as fc from 'fast-check';
import { newProject } from '../../../utils/newItems';
import { draftOf } from '../../files/utils/draftOf';
import { hintsOf, problemsOf } from './problemsOf';

const TAGS = [
    { name: 'Level', address: '40001', scale: 0.1 },
    { name: 'Run', address: '00001', writable: true },
];

function pathsIn(node, path = []) {
    const children = typeof node === 'object' ? Object.keys(node) : [];
    return children.flatMap((key) => [[...path, key], ...pathsIn(node[key], [...path, key])]);
}

function withValueAt(node, [key, ...rest], value) {
    if (key === undefined) {
        return value;
    }
    return Object.assign(Array.isArray(node) ? [...node] : { ...node }, {
        [key]: withValueAt(node?.[key], rest, value),
    });
}

test('a new project asks for a device and a tag', () => {
    expect(problemsOf(newProject()).map(({ page }) => page)).toEqual(['devices', 'tags']);
});

test('a problem names its page, item and field', () => {
    const project = projectData({ tags: TAGS, elements: [{ kind: 'numericInput', label: 'Fill to', tagId: 'Level' }] });

    expect(problemsOf(project)).toEqual([
        {
            page: 'screens',
            screenId: 'Overview',
            id: 'Fill to',
            field: 'tagId',
            title: 'Numeric input “Fill to” on Overview',
            message: 'Tag: Level is read-only: it is not marked as writable.',
        },
    ]);
});

test('a missing name does not hide a wrong address', () => {
    const project = projectData({ tags: [{ id: 'level', name: '', address: '40000' }] });

    expect(
        problemsOf(project)
            .map(({ field }) => field)
            .sort(),
    ).toEqual(['address', 'name']);
});

test('a number that reads two ways is refused with both readings', () => {
    const project = projectData({ tags: [{ ...TAGS[0], offset: '1,500' }] });

    expect(problemsOf(project)[0].message).toBe('Offset: 1,500 reads two ways. Write 1500 or 1.500.');
});

test('an untouched element gets a problem when its tag stops being writable', () => {
    const project = projectData({ tags: [TAGS[1]], elements: [{ kind: 'switch', label: 'Pump', tagId: 'Run' }] });
    expect(problemsOf(project)).toEqual([]);

    const locked = { ...project, tags: [{ ...project.tags[0], writable: false }] };

    expect(problemsOf(locked)).toMatchObject([{ id: 'Pump', field: 'tagId' }]);
});

test('however a file is damaged, the designer finds problems exactly when the app would', () => {
    const sound = projectData({
        device: { port: 502, options: { unitId: 1 } },
        tags: TAGS,
        elements: [
            { kind: 'barGauge', tagId: 'Level', min: 0, max: 100, format: '0.0' },
            { kind: 'pushButton', tagId: 'Run', action: 'hold', critical: false, onValue: 1 },
            { kind: 'navigationButton', targetScreenId: 'Overview' },
        ],
        alarms: [{ text: 'Full', tagId: 'Level', condition: 'gt', threshold: 90 }],
    });
    const value = fc.oneof(
        fc.jsonValue({ maxDepth: 1 }),
        fc.constantFrom(undefined, 0, true, 'Run', 's7', 'string', 'constructor'),
    );
    const damage = fc.array(fc.tuple(fc.constantFrom(...pathsIn(sound)), value), { minLength: 1, maxLength: 4 });

    const property = fc.property(damage, (changes) => {
        const { project } = draftOf(changes.reduce((data, change) => withValueAt(data, ...change), sound));
        expect(problemsOf(project).length > 0).toBe(validateProject(project).problems.length > 0);
    });

    fc.assert(property, { seed: 5, numRuns: 1500 });
});

test.each([
    ['a switch too small for a thumb', { kind: 'switch', tagId: 'Run', h: 30 }, /too small for a thumb on the phone/],
    ['a display past the edge', { kind: 'numericDisplay', tagId: 'Level', x: 300 }, /off the edge/],
])('%s gets a hint, and is no problem', (_name, element, hint) => {
    const project = projectData({ tags: TAGS, elements: [element] });

    expect(hintsOf(project)).toMatchObject([{ message: expect.stringMatching(hint) }]);
    expect(problemsOf(project)).toEqual([]);
});
