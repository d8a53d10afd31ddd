import { isReadOnlyArea } from '@lineside/core/project/binding.js';
import { askProtocol } from '../../reading/askProtocol.js';
import { RowRefusal } from '../../reading/errors.js';
import { readFlag } from '../../reading/flags.js';
import { linearScaling, SCALING_FIELDS } from '../../reading/linearScaling.js';
import { numberReader } from '../../reading/numbers.js';
import { findRecords, keyOf } from '../../reading/table.js';
import { s7Writable } from '../siemens/s7Fields.js';
import { IS_ARRAY, PLACE_READERS } from './kepwareAddresses.js';

const TITLES = {
    name: /^tagname$/,
    address: /^address$/,
    dataType: /^datatype$/,
    access: /^clientaccess$/,
    scaling: /^scaling$/,
    rawLow: /^rawlow$/,
    rawHigh: /^rawhigh$/,
    scaledLow: /^scaledlow$/,
    scaledHigh: /^scaledhigh$/,
    unit: /^engunits$/,
    negate: /^negatevalue$/,
};

const TYPES = new Map([
    ['boolean', 'bool'],
    ['char', 'int8'],
    ['byte', 'uint8'],
    ['short', 'int16'],
    ['word', 'uint16'],
    ['long', 'int32'],
    ['dword', 'uint32'],
    ['llong', 'int64'],
    ['float', 'float32'],
    ['double', 'float64'],
    ['string', 'string'],
]);

// Kepware converts a controller's type to the row's, and a tag of ours must have the controller's own.
const UNCLEAR_LOGIX_TYPES = {
    uint8: 'SINT (int8) or USINT (uint8)',
    uint16: 'INT (int16) or UINT (uint16)',
    uint32: 'DINT (int32) or UDINT (uint32)',
    float64: 'LINT (int64) or LREAL (float64)',
};

function placeOf({ address, dataType: typeText }, protocol, reading) {
    if (address === '') {
        throw new RowRefusal('This row has no address. Give it one.');
    }
    if (/array$/i.test(typeText)) {
        throw new RowRefusal(IS_ARRAY);
    }
    const dataType = TYPES.get(typeText.toLowerCase());
    if (!dataType && !/^(default)?$/i.test(typeText)) {
        throw new RowRefusal(`The type ${typeText} cannot be shown. Copy the value to a plain number in the device.`);
    }
    const place = PLACE_READERS[protocol](address, dataType);
    if (!place.dataType) {
        throw new RowRefusal('This row leaves its type to Kepware. Give it one, such as Word or Float.');
    }
    if (protocol === 'logix' && dataType in UNCLEAR_LOGIX_TYPES) {
        const reason = `In the controller this can be ${UNCLEAR_LOGIX_TYPES[dataType]}. Say which type “${typeText}” stands for.`;
        return { ...place, dataType: reading.typeGivenTo(typeText, reason).dataType };
    }
    return place;
}

function scalingOf(record, numberIn) {
    if (/^(none)?$/i.test(record.scaling)) {
        return {};
    }
    if (!/^linear$/i.test(record.scaling)) {
        throw new RowRefusal(
            `The scaling is ${record.scaling}, and only Linear can be taken over. Scale the value in the device.`,
        );
    }
    const { scale, offset } = linearScaling(record, numberIn);
    return readFlag(record.negate, 'Negate Value') ? { scale: -scale, offset: 0 - offset } : { scale, offset };
}

function writableOf({ access }, { address, area }, protocol) {
    if (access === '') {
        return undefined;
    }
    const isAllowed = ['rw', 'readwrite'].includes(keyOf(access)) && !isReadOnlyArea(area);
    return protocol === 's7' ? s7Writable(address, isAllowed) : isAllowed;
}

export const kepwareCsv = {
    title: 'Kepware tags',
    allowsWritesByDefault: true,
    wordOrderHint: 'Kepware keeps it with the device. Its default, “First Word Low”, is CDAB.',
    find: (sheet) => findRecords(sheet, TITLES, ['name', 'address', 'dataType', 'access']),
    read(records, reading, { separator }) {
        const protocol = askProtocol(records, reading);
        const numberIn = numberReader({ records, fields: SCALING_FIELDS, separator }, reading);
        reading.eachRow(records, (record) => {
            const place = placeOf(record, protocol, reading);
            reading.add(
                { line: record.line, protocol },
                {
                    name: record.name,
                    ...place,
                    ...scalingOf(record, numberIn),
                    writable: writableOf(record, place, protocol),
                    unit: record.unit || undefined,
                },
            );
        });
    },
};
