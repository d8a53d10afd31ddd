import { isMost, keyOf, topRows } from '../../reading/table.js';
import { looksLikeAddress } from './mapAddresses.js';
import { areaNamed, isFunctionTitle } from './mapAreas.js';
import { typeNamed } from './mapTypes.js';

const NONE = { value: 'none', label: 'None' };
const SAMPLES_OF_A_COLUMN = 200;
const MAX_COLUMNS = 200;

const NAME = /name|bezeichnung|designation/;
const DESCRIPTION = /description|beschreibung|parameter|signal|variable|label|measure|^(tag|point|item)$/;
const ADDRESS = /addr|adress|^adr|register|^reg|^ref|offset|^dec$|^decimal$|^hex/;
const SIZE =
    /^(size|length|länge|len$|words$|registers$|qty|quantity|count$|anzahl)|(numberof|noof)(reg|word)|(register|word)count/;
const TYPE = /type|typ$|format/;
const UNIT_ID = /^(unit|slave|server|station)(id|addr|address)$|^slave$/;

const titled = (pattern) => (column) => pattern.test(column.key);
const holding = (test) => (column) => isMost(column.samples, test);

function isAddressColumn(column) {
    const isOther = [SIZE, TYPE, UNIT_ID, /^bit/].some((pattern) => pattern.test(column.key));
    return titled(ADDRESS)(column) && !isOther && holding(looksLikeAddress)(column);
}

function holdsAreas({ title, samples }) {
    return isMost(samples, (text) => areaNamed(text, { holdsFunctions: isFunctionTitle(title) }));
}

/**
 * The fields in the order that they take their columns. `signs` tell a field's column, the surest first. Where a sign
 * fits several columns, or the field `isDoubtful`, a person chooses.
 */
const FIELDS = {
    name: {
        label: 'Name',
        isNeeded: true,
        takesFirst: true,
        signs: [
            titled(/^(tag|register|parameter|signal|variable)?name$/),
            titled(/^description$/),
            titled(NAME),
            titled(DESCRIPTION),
        ],
    },
    address: { label: 'Address', isNeeded: true, signs: [isAddressColumn] },
    type: {
        label: 'Type',
        signs: [
            holding(typeNamed),
            titled(/datatype|datentyp/),
            (column) => titled(TYPE)(column) && !holdsAreas(column),
        ],
    },
    area: { label: 'Area or function', signs: [holdsAreas, titled(/^(area|table|registertype|functioncodes?|fc)$/)] },
    factor: {
        label: 'Factor',
        signs: [
            titled(/scal|skal|fa[ck]tor(?!y)|multipl|divi[sd]|gain|resolution|coeff|decimal|transform|^(sf|ratio)$/),
        ],
    },
    // An "Offset" is as often a second address as a number to add.
    offset: { label: 'Added to the value', isDoubtful: true, signs: [titled(/^(?!bit).*offset/)] },
    unit: { label: 'Unit', takesFirst: true, signs: [titled(/units?$|^unitof|einheit|^uom$/)] },
    access: {
        label: 'Read or write',
        signs: [titled(/access|writ|zugriff|^rw$/), holding((text) => /^(r|ro|rw)$/.test(keyOf(text)))],
    },
    size: { label: 'Size', signs: [titled(SIZE)] },
    bit: { label: 'Bit', signs: [titled(/^bit(no|nr|number|position|index|offset)?$/)] },
    wordOrder: { label: 'Word order', signs: [titled(/(word|byte)order|endian|swap/)] },
    unitId: { label: 'Unit ID', signs: [titled(UNIT_ID)] },
};

export const MAP_FIELDS = Object.keys(FIELDS);

/** A, B… Z, AA, as a spreadsheet names them. */
function letterOf(index) {
    const letter = String.fromCharCode('A'.charCodeAt(0) + (index % 26));
    return index < 26 ? letter : letterOf(Math.floor(index / 26) - 1) + letter;
}

export function holdsAddress({ cells }) {
    return cells.some((cell) => looksLikeAddress(String(cell)));
}

function countOfTitles(row) {
    if (holdsAddress(row)) {
        return 0;
    }
    const titles = row.cells
        .map(keyOf)
        .filter((key) => [ADDRESS, NAME, DESCRIPTION, TYPE].some((title) => title.test(key)));
    return titles.some((key) => ADDRESS.test(key)) ? titles.length : 0;
}

/** Of the rows above the first register, the one with the most titles, since a note may have some of their words. */
export function findMapHeader(sheet) {
    let header;
    for (const row of topRows(sheet)) {
        if (header && holdsAddress(row)) {
            break;
        }
        if (countOfTitles(row) > (header ? countOfTitles(header) : 1)) {
            header = row;
        }
    }
    return header;
}

/** Whether a row further down is the header of a table whose columns differ from the matched ones. */
export function headsOtherColumns(row, columns) {
    return Object.values(columns).some(({ index, key }) => index !== -1 && keyOf(row.cells[index] ?? '') !== key);
}

export function isHeader(row) {
    return countOfTitles(row) > 1;
}

function columnsOf(sheet, header) {
    const samples = header?.cells.slice(0, MAX_COLUMNS).map(() => []) ?? [];
    for (const { cells } of sheet.rows.slice(sheet.rows.indexOf(header) + 1)) {
        cells.slice(0, MAX_COLUMNS).forEach((cell, index) => {
            samples[index] ??= [];
            if (cell !== '' && samples[index].length < SAMPLES_OF_A_COLUMN) {
                samples[index].push(String(cell));
            }
        });
    }
    const columns = samples.map((texts, index) => {
        const title = String(header?.cells[index] ?? '');
        return { index, letter: letterOf(index), title, key: keyOf(title), samples: texts };
    });
    return columns.filter((column) => column.title !== '' || column.samples.length > 0);
}

function evidentLetter({ signs, isNeeded, isDoubtful, takesFirst }, columns) {
    const fitting = signs.map((sign) => columns.filter(sign)).find(({ length }) => length > 0);
    if (!fitting) {
        return isNeeded ? undefined : NONE.value;
    }
    return !isDoubtful && (fitting.length === 1 || takesFirst) ? fitting[0].letter : undefined;
}

/** Asks for the column of each field. Returns `{ index, title }` by field, with the index -1 for none. */
export function askColumns(sheet, header, reading) {
    const columns = columnsOf(sheet, header);
    const options = columns.map(({ letter, title, samples }) => ({
        value: letter,
        label: title || `Column ${letter}`,
        samples: [...new Set(samples)].slice(0, 3),
    }));
    const free = new Set(columns.filter(({ samples }) => samples.length > 0));
    const matched = {};
    for (const [name, field] of Object.entries(FIELDS)) {
        const question = {
            id: `${name}Column`,
            label: field.label,
            isColumn: true,
            options: field.isNeeded ? options : [NONE, ...options],
        };
        const letter = reading.ask(question, evidentLetter(field, [...free]));
        matched[name] = columns.find((column) => column.letter === letter) ?? { index: -1, title: '' };
        free.delete(matched[name]);
    }
    return matched;
}
