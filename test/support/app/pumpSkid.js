import { screen } from '@testing-library/react-native';
import { startModbusFake } from '../../fakes/modbusFake.js';
import { createCountingNetwork } from './countingNetwork.js';
import { forThisTest } from './devices.js';
import { launchApp } from './launchApp.jsx';

/** A project that shows holding register 40001 in tenths. */
export const PUMP_SKID = {
    tags: [{ name: 'Temperature', address: '40001', scale: 0.1 }],
    elements: [{ kind: 'numericDisplay', tagId: 'Temperature', label: 'Temperature', format: '0.0' }],
};

/** Launches the app with the connection "Skid", and waits until its Runner shows 25.0. */
export async function launchOnPumpSkid({ connection, ...options } = {}) {
    const device = await forThisTest(startModbusFake({ 40001: 250, 40002: 777 }));
    const network = createCountingNetwork();
    const connections = [{ device, project: PUMP_SKID, ...connection }];
    const phone = await launchApp({ connections, platform: { network }, ...options });
    await screen.findByText(/^25[.,]0$/);
    return { phone, device, network };
}
