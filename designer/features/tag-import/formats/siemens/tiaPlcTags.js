import { readFlag } from '../../reading/flags.js';
import { findRecords, recordsOf } from '../../reading/table.js';
import { s7Fields, s7Writable } from './s7Fields.js';

const TITLES = {
    name: /^name$/,
    dataType: /^(datatype|datentyp)$/,
    address: /^(logicaladdress|logischeadresse)$/,
    accessible: /accessible|erreichbar/,
    writable: /write?able|schreibbar/,
};

const SDF_COLUMNS = { name: 0, address: 1, dataType: 2, accessible: 4, writable: 8 };

function read(records, reading) {
    reading.eachRow(records, (record) => {
        const fields = s7Fields(record.address, record.dataType);
        const isAllowed =
            readFlag(record.accessible, 'Hmi Accessible') !== false && readFlag(record.writable, 'Hmi Writeable');
        reading.add(
            { line: record.line, protocol: 's7' },
            { name: record.name, ...fields, writable: s7Writable(fields.address, isAllowed) },
        );
    });
}

export const tiaPlcTags = {
    title: 'TIA Portal PLC tags',
    allowsWritesByDefault: true,
    find: (sheet) => findRecords(sheet, TITLES, ['name', 'dataType', 'address']),
    read,
};

/** The same table with no header, known by the address in its second column. */
export const tiaSdf = {
    title: 'TIA Portal PLC tags (SDF)',
    allowsWritesByDefault: true,
    find(sheet) {
        const isSdf = sheet.rows.some(({ cells }) => /^%[a-z]+\d/i.test(cells[1]));
        return isSdf ? recordsOf(sheet, null, SDF_COLUMNS) : null;
    },
    read,
};
