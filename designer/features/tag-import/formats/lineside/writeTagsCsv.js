import Papa from 'papaparse';
import { TAG_FIELDS } from '../../reading/statedFields.js';
import { NEEDS_APOSTROPHE } from './spreadsheetText.js';

// Without it, Excel reads the file in the PC's code page.
const BYTE_ORDER_MARK = '\ufeff';

/** A project's tags as the CSV that `linesideCsv` reads. */
export function writeTagsCsv({ devices, tags }) {
    const devicesById = new Map(devices.map((device) => [device.id, device]));
    const rows = tags.map((tag) => {
        const device = devicesById.get(tag.deviceId);
        return [...TAG_FIELDS.map((field) => tag[field]), device?.name, device?.protocol];
    });
    const csv = Papa.unparse([[...TAG_FIELDS, 'device', 'protocol'], ...rows], { escapeFormulae: NEEDS_APOSTROPHE });
    return `${BYTE_ORDER_MARK}${csv}\r\n`;
}
