import { projectData } from '@lineside/test/support/buildProject.js';
import { withTagChanged } from './tagEdits';

const project = projectData({
    devices: [{ id: 'meter' }, { id: 'siemens', protocol: 's7' }],
    tags: [{ name: 'Speed', address: '40001', writable: true }],
});

function changed(changes) {
    return withTagChanged(project, project.tags[0], changes).tags[0];
}

test('a discrete input’s reference makes the tag a read-only bool in that area', () => {
    expect(changed({ address: '10001' })).toMatchObject({ area: 'discreteInput', dataType: 'bool', writable: false });
});

test('a wire offset keeps the area, type and access', () => {
    expect(changed({ address: '@800' })).toMatchObject({ area: 'holdingRegister', dataType: 'int16', writable: true });
});

test('a tag that moves to a device of another protocol loses its area', () => {
    expect(changed({ deviceId: 'siemens' }).area).toBe('other');
});
