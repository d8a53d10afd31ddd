import { RowRefusal } from '../../reading/errors.js';
import { readFlag } from '../../reading/flags.js';
import { linearScaling, SCALING_FIELDS } from '../../reading/linearScaling.js';
import { numberReader } from '../../reading/numbers.js';
import { findRecords } from '../../reading/table.js';
import { s7Fields } from './s7Fields.js';

const TITLES = {
    name: /^name$/,
    connection: /^(connection|verbindung)$/,
    dataType: /^(datatype|datentyp)$/,
    address: /^(address|adresse)$/,
    length: /^(length|länge)$/,
    coding: /^(coding|[ck]odierung)$/,
    indirect: /^(indirectaddressing|indirekteadressierung)$/,
    scaled: /^(linearscaling|lineareskalierung)$/,
    rawLow: /^(startvalue|anfangswert|startwert)(plc|steuerung)$/,
    rawHigh: /^(endvalue|endwert)(plc|steuerung)$/,
    scaledLow: /^(startvalue|anfangswert|startwert)hmi$/,
    scaledHigh: /^(endvalue|endwert)hmi$/,
};

const NO_VALUE = /^<(no value|kein wert)>$/i;

function statedOf(record, numberIn) {
    if (record.connection === '' || record.connection.startsWith('<')) {
        throw new RowRefusal('This tag lives in the panel, not in a PLC. Move it to the PLC if a screen needs it.');
    }
    if (readFlag(record.indirect, 'Indirect addressing')) {
        throw new RowRefusal('This tag is addressed through another. Import the tags that it stands for.');
    }
    if (/bcd/i.test(record.coding)) {
        throw new RowRefusal('BCD cannot be shown. Convert the value to an Int in the PLC.');
    }
    const fields = s7Fields(record.address, record.dataType);
    return {
        name: record.name,
        ...fields,
        length: fields.dataType === 'string' ? (fields.length ?? numberIn(record, 'length')) : undefined,
        ...(readFlag(record.scaled, 'Linear scaling') && linearScaling(record, numberIn)),
    };
}

export const tiaHmiTags = {
    title: 'TIA Portal HMI tags',
    find: (sheet) =>
        findRecords(sheet, TITLES, ['name', 'connection', 'dataType', 'address'], (text) => text.replace(NO_VALUE, '')),
    read(records, reading, { separator }) {
        const numberIn = numberReader({ records, fields: SCALING_FIELDS, separator }, reading);
        reading.eachRow(records, (record) => {
            // A panel may talk to several PLCs, which share addresses.
            reading.add({ line: record.line, protocol: 's7', device: record.connection }, statedOf(record, numberIn));
        });
    },
};
