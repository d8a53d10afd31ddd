import { demoFileText } from '../demo/project.js';

const CONNECTION_ID = 'demo';

/** The preview's first state: the demo project on a Modbus connection to the simulated plant, last used. */
export async function demoSeed(plant, crypto) {
    const wayIn = plant.wayIn('modbus');
    const fileText = await demoFileText('modbus', wayIn, crypto);
    return {
        connections: [{ id: CONNECTION_ID, name: 'Pump station', protocol: 'modbus', ...wayIn, fileText }],
        settings: { lastConnectionId: CONNECTION_ID },
    };
}
