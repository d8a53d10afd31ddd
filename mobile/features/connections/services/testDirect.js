import { testDevice } from '@lineside/core/link/testDevice.js';
import { testPastNetworkPrompt } from './testPastNetworkPrompt';

/** Tries a way in that may not be saved yet. `connection` is the one being edited, or null. */
export function testDirect({ login, ...device }, connection, { services: { platform }, deviceLogins, links }) {
    const loadCredentials = () => deviceLogins.credentialsFor(login);
    const test = () => testPastNetworkPrompt(() => testDevice({ device, platform, loadCredentials }), platform.clock);
    // Many field devices take one socket, and would refuse the test for as long as our own link holds it.
    const isSameDevice = connection?.host === device.host && connection.port === device.port;
    return isSameDevice ? links.whileStopped(connection.id, test) : test();
}
