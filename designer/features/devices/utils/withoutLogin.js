import { holdsLogin } from '@lineside/core/protocols/opcua/options.js';

const LOGIN = /^(\s*[\w.]+:\/\/)?.*@/s;

function strip(text) {
    return typeof text === 'string' && holdsLogin(text) ? text.replace(LOGIN, '$1') : text;
}

/** Takes a pasted `user:password@` out of a device's addresses. Not even an unfinished project holds a password. */
export function withoutLogin(device) {
    const { endpointUrl } = device.options;
    const options = endpointUrl ? { ...device.options, endpointUrl: strip(endpointUrl) } : device.options;
    return { ...device, host: strip(device.host), options };
}
