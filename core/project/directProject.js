import { PROTOCOLS } from '../protocols/protocols.js';
import { projectError } from './errors.js';
import { problemAt } from './problems.js';

/** Why a valid project cannot run on a direct connection of this protocol. */
export function directProblems(project, protocol) {
    if (project.devices.length > 1) {
        return [problemAt(project, ['devices'], projectError('severalDevices', { devices: project.devices.length }))];
    }
    const [device] = project.devices;
    if (device.protocol !== protocol) {
        const error = projectError('protocolDiffers', {
            projectProtocol: PROTOCOLS[device.protocol].name,
            connectionProtocol: PROTOCOLS[protocol].name,
        });
        return [problemAt(project, ['devices', 0, 'protocol'], error)];
    }
    return [];
}

/** The project as a direct connection runs it: the connection supplies the way in, and the file the other options. */
export function projectThrough(connection, project) {
    const [device] = project.devices;
    const { optionsSchema, wayInOptions } = PROTOCOLS[device.protocol];
    const wayIn = Object.fromEntries(wayInOptions.map((option) => [option, connection.options[option]]));
    const options = optionsSchema.parse({ ...device.options, ...wayIn });
    return { ...project, devices: [{ ...device, host: connection.host, port: connection.port, options }] };
}
