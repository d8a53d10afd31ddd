import { areaOfReference } from '@lineside/core/protocols/modbus/address.js';
import { RowRefusal } from '../../reading/errors.js';
import { numberReader } from '../../reading/numbers.js';
import { isMost, recordsOf } from '../../reading/table.js';
import { isUnmarkedHex, looksLikeAddress } from './mapAddresses.js';
import { areaOfHeading, isFunctionTitle } from './mapAreas.js';
import { askColumns, findMapHeader, headsOtherColumns, holdsAddress, isHeader } from './mapColumns.js';
import { ADDRESSES, AREA, DIGITS, FACTOR, TEXT_LENGTH } from './mapQuestions.js';
import { statedOfRow } from './mapRow.js';
import { typeNamed } from './mapTypes.js';

const NOTHING = /^([-–—/]+|n\/?a|none)$/i;
const OTHER_TABLE = 'This row is in a second table, with other columns. Import that table from a file of its own.';

/** What the rows above each line say of it: the area that the last heading names, and whether its table is another. */
function sectionsOf(sheet, header, columns) {
    const sections = new Map();
    let headingArea;
    let isInOtherTable = false;
    for (const row of sheet.rows) {
        const filled = row.cells.filter((cell) => cell !== '');
        if (filled.length === 1) {
            headingArea = areaOfHeading(String(filled[0]));
        } else if (header && isHeader(row)) {
            isInOtherTable = headsOtherColumns(row, columns);
        }
        sections.set(row.line, { headingArea, isInOtherTable });
    }
    return sections;
}

/** Maps are laid out for print, with wrapped lines, and a dash for an empty cell. */
function plainText(text) {
    return NOTHING.test(text) ? '' : text.replace(/\s+/g, ' ');
}

function recordsOfMap(sheet, header, columns) {
    const indexes = Object.fromEntries(Object.entries(columns).map(([field, { index }]) => [field, index]));
    const sections = sectionsOf(sheet, header, columns);
    const records = recordsOf(sheet, header, indexes, plainText);
    return records.map((record) => Object.assign(record, sections.get(record.line)));
}

/** Asks only what makes a difference to these registers. */
function askAboutMap(registers, columns, reading) {
    const askIf = (matters, question, evident) => (matters ? reading.ask(question, evident) : undefined);

    const addresses = reading.ask(ADDRESSES);
    const areReferences = addresses
        ? addresses === 'references'
        : registers.every(({ address }) => areaOfReference(address));
    const lacksArea = registers.some(({ area, headingArea }) => area === '' && !headingArea);
    const hasFactors =
        registers.some(({ factor }) => factor !== '' && factor !== '1') || /decimal/i.test(columns.factor.title);
    const isTitledHex = /hex/i.test(columns.address.title) && !/\bdec/i.test(columns.address.title);
    const mayBeHex = isTitledHex || registers.some(({ address }) => isUnmarkedHex(address));
    const types = [...new Set(registers.map(({ type }) => type))].map(typeNamed);
    const mayHaveText = types.some((type) => (type ? type.dataType === 'string' : columns.size.index !== -1));
    return {
        addresses,
        factor: askIf(hasFactors, FACTOR),
        area: askIf(lacksArea && !areReferences, AREA),
        digits: askIf(mayBeHex, DIGITS, isTitledHex ? 'hexadecimal' : undefined),
        textLength: askIf(mayHaveText, TEXT_LENGTH),
    };
}

/** Maps repeat names such as "Voltage". Each of those gets its place added, so the name stays with its register. */
function namer(registers) {
    const counts = new Map();
    registers.forEach(({ name }) => counts.set(name, (counts.get(name) ?? 0) + 1));
    return ({ name, unitId, area, address, bit }) => {
        const place = [unitId && `unit ${unitId}`, area, address, bit && `bit ${bit}`].filter(Boolean).join(' ');
        return name && counts.get(name) > 1 ? `${name} (${place})` : name;
    };
}

/** Any table with register numbers in it. */
export const modbusMap = {
    title: 'Modbus register map',
    find(sheet) {
        const header = findMapHeader(sheet);
        return header || isMost(sheet.rows, (row) => row.cells.length > 1 && holdsAddress(row)) ? { header } : null;
    },
    read({ header }, reading, sheet) {
        const columns = askColumns(sheet, header, reading);
        const records = recordsOfMap(sheet, header, columns);
        const registers = records.filter(({ address }) => looksLikeAddress(address));
        const map = {
            ...askAboutMap(registers, columns, reading),
            accessTitle: columns.access.title,
            holdsFunctions: isFunctionTitle(columns.area.title),
            numberIn: numberReader(
                { records: registers, fields: ['factor', 'offset'], separator: sheet.separator },
                reading,
            ),
            nameOf: namer(registers),
        };
        reading.eachRow(records, (record) => {
            if (record.isInOtherTable) {
                throw new RowRefusal(OTHER_TABLE);
            }
            reading.add({ line: record.line, protocol: 'modbus' }, statedOfRow(record, map, reading));
        });
    },
};
