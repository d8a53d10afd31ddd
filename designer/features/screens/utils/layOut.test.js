import { buildProject } from '@lineside/test/support/buildProject.js';
import * as fc from 'fast-check';
import { SCREEN_SIZES, sizeNamed } from '../../../constants/screenSizes';
import { hintsOf, problemsOf } from '../../problems/utils/problemsOf';
import { overlaps } from './geometry';
import { screensFor } from './layOut';
import { withoutScreen, withScreensAdded } from './screenEdits';

const PHONE = sizeNamed('phone');
const project = buildProject({
    tags: [
        { name: 'Run', address: '00001', writable: true },
        { name: 'Running', address: '10001', writable: true },
        { name: 'Speed', address: '40001', writable: true },
        { name: 'Pressure', address: '30001', scale: 0.01 },
        { name: 'Level', address: '30002', dataType: 'float32', unit: '%' },
        { name: 'Power of the generator L1', address: '30020' },
        { name: 'Status', address: '30010', dataType: 'string', length: 10 },
    ],
});

test.each([
    ['Run', { kind: 'switch' }],
    ['Running', { kind: 'lamp' }],
    ['Speed', { kind: 'numericInput', format: '0' }],
    ['Pressure', { kind: 'numericDisplay', format: '0.00' }],
    ['Level', { kind: 'barGauge', format: '0.0' }],
    ['Power of the generator L1', { kind: 'numericDisplay', w: 350 }],
    ['Status', { kind: 'label' }],
])('the tag %s gets %o', (tagId, element) => {
    const tag = project.tags.find(({ id }) => id === tagId);

    expect(screensFor([tag], 'Skid', PHONE)[0].elements).toMatchObject([{ ...element, tagId }]);
});

test('any tags are all laid out, with no overlap, problem or hint', () => {
    const someTags = fc.array(fc.constantFrom(...project.tags), { minLength: 1, maxLength: 80, size: 'max' });

    const property = fc.property(someTags, fc.constantFrom(...SCREEN_SIZES), (tags, size) => {
        const made = withScreensAdded(project, screensFor(tags, 'Skid', size));
        const overlapping = made.screens.flatMap(({ elements }) =>
            elements.filter((a) => elements.some((b) => a !== b && overlaps(a, b))),
        );
        expect(made.screens.flatMap(({ elements }) => elements)).toHaveLength(tags.length);
        expect([...overlapping, ...problemsOf(made), ...hintsOf(made)]).toEqual([]);
    });

    fc.assert(property, { seed: 5, numRuns: 60 });
});

test('a made screen takes the place of a new project’s empty one', () => {
    const screens = screensFor(project.tags, 'Skid', PHONE);

    expect(withScreensAdded(project, screens)).toMatchObject({
        screens: [{ name: 'Skid' }],
        startScreenId: screens[0].id,
    });
});

test('when the start screen is removed, the first one left starts', () => {
    const twoScreens = buildProject({ screens: [{ name: 'A' }, { name: 'B' }] });

    expect(withoutScreen(twoScreens, 'A').startScreenId).toBe('B');
});
