import { projectData } from '@lineside/test/support/buildProject.js';
import { usesOfScreen, usesOfTags } from './uses';

const project = projectData({
    tags: [
        { name: 'Level', address: '40001' },
        { name: 'Spare', address: '40002' },
    ],
    screens: [
        { name: 'Overview', elements: [{ kind: 'navigationButton', label: 'More', targetScreenId: 'Tank' }] },
        { name: 'Tank', elements: [{ kind: 'barGauge', tagId: 'Level' }] },
    ],
    alarms: [{ text: 'Tank full', tagId: 'Level', condition: 'gt', threshold: 90 }],
});

test('a tag’s uses name its elements and alarms', () => {
    expect(usesOfTags(project, ['Level']).map(({ title }) => title)).toEqual([
        'Bar gauge “Level” on Tank',
        'Alarm “Tank full”',
    ]);
});

test('a spare tag has no uses', () => {
    expect(usesOfTags(project, ['Spare'])).toEqual([]);
});

test('a screen is used by the buttons that open it', () => {
    expect(usesOfScreen(project, 'Tank')).toMatchObject([
        { screenId: 'Overview', id: 'More', field: 'targetScreenId' },
    ]);
});
