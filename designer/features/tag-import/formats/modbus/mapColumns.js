import { HEADER_SEARCH_ROWS, isMost, keyOf } from '../../reading/table.js';
import { looksLikeAddress } from './mapAddresses.js';
import { areaNamed, isFunctionTitle } from './mapAreas.js';
import { typeNamed } from './mapTypes.js';

const NONE = { value: 'none', label: 'None' };
const SAMPLE_ROWS = 200;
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

function holdsAddresses(column) {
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
    address: { label: 'Address', isNeeded: true, signs: [holdsAddresses] },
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

function countOfTitles({ cells }) {
    const titles = cells
        .map(keyOf)
        .filter((key) => [ADDRESS, NAME, DESCRIPTION, TYPE].some((title) => title.test(key)));
    const couldBeHeader = titles.some((key) => ADDRESS.test(key)) && !cells.map(String).some(looksLikeAddress);
    return couldBeHeader ? titles.length : 0;
}

/** The row with the most titles that we know, since a note above it may have some of their words too. */
export function findMapHeader(sheet) {
    const counts = sheet.rows.slice(0, HEADER_SEARCH_ROWS).map(countOfTitles);
    const most = Math.max(...counts);
    return most > 1 ? sheet.rows[counts.indexOf(most)] : undefined;
}

function columnsOf(sheet, header) {
    const start = sheet.rows.indexOf(header) + 1;
    const rows = sheet.rows.slice(start, start + SAMPLE_ROWS);
    const width = Math.max(header?.cells.length ?? 0, ...rows.map(({ cells }) => cells.length));
    const columns = Array.from({ length: Math.min(width, MAX_COLUMNS) }, (_, index) => {
        const title = String(header?.cells[index] ?? '');
        const samples = rows.map(({ cells }) => String(cells[index] ?? '')).filter(Boolean);
        return { index, letter: letterOf(index), title, key: keyOf(title), samples };
    });
    return columns.filter(({ title, samples }) => title !== '' || samples.length > 0);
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
