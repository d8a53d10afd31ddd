import { projectData } from '@lineside/test/support/buildProject.js';
import { validateProject } from './validateProject.js';

function codesFor(host) {
    return validateProject(projectData({ device: { host } })).problems.map(({ error }) => error.code);
}

test.each(['192.0.2.7', '2001:db8::7', 'line_1.example'])('a device may have the host %s', (host) => {
    expect(codesFor(host)).toEqual([]);
});

test.each(['192.0.2', '192.0.2.010', '192.0.2.7:502', 'admin@plc'])('a device may not have the host %s', (host) => {
    expect(codesFor(host)).toEqual(['hostInvalid']);
});
