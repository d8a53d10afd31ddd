import { startModbusFake } from '../../fakes/modbusFake.js';
import { projectFileText } from '../buildProject.js';

// The small plant that the gateway's tests run.

export const ADDRESSES = {
    Temperature: '40001',
    Speed: '40002',
    Spare: '40003',
    Pump: '00001',
    Reset: '00002',
    Jog: '00003',
};
export const SKID_TAGS = Object.keys(ADDRESSES);

const PARTS = {
    tags: [
        { name: 'Temperature', scale: 0.1, unit: '°C' },
        { name: 'Speed', writable: true, unit: '%' },
        { name: 'Spare', writable: true },
        { name: 'Pump', writable: true },
        { name: 'Reset', writable: true },
        { name: 'Jog', writable: true },
    ].map((tag) => ({ ...tag, address: ADDRESSES[tag.name] })),
    elements: [
        { kind: 'trend', label: 'Temperature trend', tagId: 'Temperature' },
        { kind: 'numericDisplay', label: 'Spare value', tagId: 'Spare' },
        { kind: 'numericInput', label: 'Speed input', tagId: 'Speed', min: -50, max: 100 },
        { kind: 'switch', label: 'Pump switch', tagId: 'Pump' },
        { kind: 'pushButton', label: 'Reset button', tagId: 'Reset', action: 'pulse' },
        { kind: 'pushButton', label: 'Jog button', tagId: 'Jog', action: 'hold' },
    ],
    alarms: [{ text: 'Pump too hot', tagId: 'Temperature', condition: 'gt', threshold: 80, severity: 'critical' }],
};

export function startSkidPlc() {
    return startModbusFake({ [ADDRESSES.Temperature]: 250, [ADDRESSES.Speed]: 40 }, { hasEveryAddress: true });
}

/** The skid's project file for a PLC on this port, with any of its parts replaced. */
export function skidFileText({ port }, changes) {
    return projectFileText({ ...PARTS, device: { port }, ...changes });
}
