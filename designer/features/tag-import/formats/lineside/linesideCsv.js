import { DATA_TYPES } from '@lineside/core/project/dataTypes.js';
import { AREAS } from '@lineside/core/project/schema.js';
import { areaOfReference } from '@lineside/core/protocols/modbus/address.js';
import { WORD_ORDERS } from '@lineside/core/protocols/modbus/options.js';
import { PROTOCOLS } from '@lineside/core/protocols/protocols.js';
import { askProtocol } from '../../reading/askProtocol.js';
import { FileRefusal, RowRefusal } from '../../reading/errors.js';
import { readFlag } from '../../reading/flags.js';
import { numberReader } from '../../reading/numbers.js';
import { findHeader, isMost, keyOf, recordsOf } from '../../reading/table.js';
import { BUILT_IN_TYPES } from '../logix/logixTypes.js';
import { s7Fields } from '../siemens/s7Fields.js';
import { withoutApostrophe } from './spreadsheetText.js';

const TITLES = {
    name: /^(tag|name|tagname)$/,
    address: /^(address|adresse|nodeid)$/,
    area: /^area$/,
    dataType: /^(datatype|type|datentyp)$/,
    writable: /^write?able$/,
    scale: /^scale$/,
    offset: /^offset$/,
    unit: /^unit$/,
    length: /^length$/,
    wordOrder: /^wordorder$/,
    unitId: /^unitid$/,
    device: /^device$/,
    protocol: /^protocol$/,
};

const PROTOCOL_IDS = Object.keys(PROTOCOLS);
const FOREIGN_SCALING = /fa[ck]tor$|^(offset|scaling|gain|multiplier|divisor)$/;
const REGISTER_NUMBER = /^(\d|[\da-f]{4}h?$)/i;

/** The choice that a text spells in any letter case. Other text comes back as it is, for the schema to refuse. */
function spelt(text, choices) {
    const key = keyOf(text);
    return choices.find((choice) => choice.toLowerCase() === key) ?? text;
}

/** A vendor's map can have our titles, but mean other things by them. Ours names its protocol, or each reference's area. */
function couldBeVendorMap(records) {
    const addressed = records.filter(({ address }) => address !== '');
    return isMost(
        addressed,
        ({ address, area, protocol }) =>
            REGISTER_NUMBER.test(address) &&
            !PROTOCOL_IDS.includes(protocol.toLowerCase()) &&
            areaOfReference(address)?.toLowerCase() !== area.toLowerCase(),
    );
}

/** Others' lists have a Factor that may divide, or an Offset that is a place in a data block. */
function refuseForeignScaling({ header, columns }) {
    const foreign = header.cells.find((title) => FOREIGN_SCALING.test(keyOf(title)));
    if (foreign && columns.scale === -1) {
        throw new FileRefusal(
            `It is not clear what the column “${foreign}” does. Remove it, or give both a scale and an offset column: value = raw × scale + offset.`,
        );
    }
}

/** A list typed by hand may name its types as the PLC does. */
function placeOf({ address, dataType: typeText }, protocol) {
    const dataType = spelt(typeText, DATA_TYPES);
    if (protocol === 's7' && !DATA_TYPES.includes(dataType)) {
        return s7Fields(address, typeText);
    }
    const logixType = protocol === 'logix' ? BUILT_IN_TYPES.get(typeText.toUpperCase()) : undefined;
    return { address, dataType: logixType?.dataType ?? dataType };
}

function statedOf(record, { protocol, columns, numberIn }) {
    // An empty cell removes an optional field. A missing column leaves it alone.
    const optional = (field, value) => (record[field] === '' && columns[field] !== -1 ? null : value);
    const place = placeOf(record, protocol);
    const impliedArea = protocol === 'modbus' ? areaOfReference(record.address) : null;
    return {
        name: record.name,
        ...place,
        area: spelt(record.area, AREAS) || (impliedArea ?? 'other'),
        writable: readFlag(record.writable, 'Writable'),
        scale: numberIn(record, 'scale'),
        offset: numberIn(record, 'offset'),
        unit: columns.unit === -1 ? undefined : record.unit,
        length: place.length ?? optional('length', numberIn(record, 'length')),
        wordOrder: optional('wordOrder', spelt(record.wordOrder, WORD_ORDERS) || undefined),
        unitId: optional('unitId', numberIn(record, 'unitId')),
    };
}

/** Our own export, and any list with its titles. Only name, address and type are needed. */
export const linesideCsv = {
    title: 'Tag list',
    find(sheet) {
        const found = findHeader(sheet, TITLES, ['name', 'address', 'dataType']);
        if (!found) {
            return null;
        }
        const records = recordsOf(sheet, found.header, found.columns, withoutApostrophe);
        return couldBeVendorMap(records) ? null : { records, ...found };
    },
    read({ records, header, columns }, reading, { separator }) {
        refuseForeignScaling({ header, columns });
        const listProtocol = columns.protocol === -1 ? askProtocol(records, reading) : undefined;
        const numberIn = numberReader({ records, fields: ['scale', 'offset'], separator }, reading);
        reading.eachRow(records, (record) => {
            const protocol = listProtocol ?? spelt(record.protocol, PROTOCOL_IDS);
            if (!PROTOCOL_IDS.includes(protocol)) {
                throw new RowRefusal(`The protocol is “${protocol}”. Write one of: ${PROTOCOL_IDS.join(', ')}.`);
            }
            reading.add(
                { line: record.line, protocol, device: record.device },
                statedOf(record, { protocol, columns, numberIn }),
            );
        });
    },
};
