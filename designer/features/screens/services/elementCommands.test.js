import { projectData } from '@lineside/test/support/buildProject.js';
import { currentProject, hasUnsavedWork, loadProject } from '../../../services/projectStore';
import { goTo, select } from '../../../services/viewStore';
import { newElement } from '../utils/newElement';
import * as commands from './elementCommands';

const GAUGE = { kind: 'barGauge', label: 'Gauge', tagId: 'Temperature', min: 0, max: 90, x: 20, y: 20, w: 170, h: 100 };

function openScreenWith(elements) {
    loadProject(projectData({ screens: [{ name: 'Overview', elements }, { name: 'Empty' }] }), { isSaved: true });
    commands.selectAll();
}

function elementsOf(screenIndex) {
    return currentProject().screens[screenIndex].elements;
}

test('a duplicate lies beside its original, with its settings and an id of its own', () => {
    openScreenWith([GAUGE]);

    commands.duplicateSelection();

    expect(elementsOf(0)[1]).toEqual({ ...GAUGE, x: 40, y: 40, id: expect.not.stringMatching('Gauge') });
});

test('what is cut and pasted onto another screen keeps its place', () => {
    openScreenWith([GAUGE]);
    commands.cutSelection();
    goTo({ page: 'screens', screenId: 'Empty' });

    commands.paste();

    expect([elementsOf(0), elementsOf(1)]).toMatchObject([[], [GAUGE]]);
});

test('no paste hides the one before', () => {
    openScreenWith([GAUGE]);
    commands.copySelection();

    commands.paste();
    commands.paste();

    expect(elementsOf(0).map(({ x }) => x)).toEqual([20, 40, 60]);
});

test('a duplicate that would pass 500 elements adds none', () => {
    openScreenWith(Array.from({ length: 251 }, (_, index) => ({ ...GAUGE, label: `Gauge ${index}` })));

    commands.duplicateSelection();

    expect(elementsOf(0)).toHaveLength(251);
});

test('an element added without a drag takes the first free spot', () => {
    openScreenWith([GAUGE]);

    commands.addInFreeSpot(newElement('lamp'));

    expect(elementsOf(0)[1]).toMatchObject({ x: 200, y: 20 });
});

test('a drag that ends where it began changes nothing', () => {
    openScreenWith([GAUGE]);

    commands.arrangeSelection((boxes) => boxes);

    expect(hasUnsavedWork()).toBe(false);
});

test('another kind keeps the tag and drops the settings that it cannot show', () => {
    openScreenWith([GAUGE]);

    commands.changeKind(elementsOf(0)[0], 'numericDisplay');

    expect(elementsOf(0)[0]).toMatchObject({
        kind: 'numericDisplay',
        tagId: 'Temperature',
        min: undefined,
        max: undefined,
    });
});

test('an element brought to the front is drawn last', () => {
    openScreenWith([GAUGE, { ...GAUGE, label: 'Other' }]);
    select(['Gauge']);

    commands.bringToFront();

    expect(elementsOf(0).map(({ id }) => id)).toEqual(['Other', 'Gauge']);
});

test.each([
    ['that came from its tag follows', '0', '0.00'],
    ['that was typed outlasts', '000', '000'],
])('a format %s a change of tag', (_what, format, expected) => {
    const tags = [
        { name: 'Count', address: '40001' },
        { name: 'Pressure', address: '40002', scale: 0.01 },
    ];
    loadProject(projectData({ tags, elements: [{ kind: 'numericDisplay', tagId: 'Count', format }] }), {
        isSaved: true,
    });

    commands.bindElement(elementsOf(0)[0], 'Pressure');

    expect(elementsOf(0)[0].format).toBe(expected);
});
