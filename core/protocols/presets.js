/** The controllers of each protocol that has several kinds, with the options that reach each as it is usually set up. */
export const PRESETS = {
    modbus: [],
    s7: [
        { id: 's71200', name: 'S7-1200/1500', options: { rack: 0, slot: 1 } },
        { id: 's7300', name: 'S7-300/400', options: { rack: 0, slot: 2 } },
        { id: 'logo', name: 'LOGO!', options: { localTsap: 0x0100, remoteTsap: 0x0200 } },
    ],
    logix: [
        { id: 'controlLogix', name: 'ControlLogix', options: { path: '1,0' } },
        { id: 'compactLogix', name: 'CompactLogix', options: { path: '1,0' } },
        { id: 'micro800', name: 'Micro800', options: { path: '' } },
    ],
    opcua: [],
};

/** A LOGO! is reached by its TSAPs, and has no rack or slot. */
export function usesTsaps(presetId) {
    return presetId === 'logo';
}
