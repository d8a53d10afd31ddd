/** The controllers of each protocol that has several kinds, with what each puts in the editor's fields. */
export const PRESETS = {
    modbus: [],
    s7: [
        { id: 's71200', name: 'S7-1200/1500', options: { rack: '0', slot: '1' } },
        { id: 's7300', name: 'S7-300/400', options: { rack: '0', slot: '2' } },
        { id: 'logo', name: 'LOGO!', options: { localTsap: '01.00', remoteTsap: '02.00' } },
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
