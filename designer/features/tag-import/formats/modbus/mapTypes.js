import { NUMBER_TYPES } from '@lineside/core/protocols/shared/numberTypes.js';
import { keyOf } from '../../reading/table.js';

// Spellings, as `keyOf` leaves them. A slip such as "unit32" is not among them: a person says what it means.
const TYPE_SPELLINGS = Object.entries({
    bool: /^(bool|boolean|bit)$/,
    int8: /^(s?int8|[si]8|int8s)$/,
    uint8: /^(uint8|u8|int8u)$/,
    int16: /^(s?int16t?|[si]16|int16s|signed(int|integer)?16(bits?)?|16bits?signed(int|integer)?|(signed)?(int|short))$/,
    uint16: /^(uint16t?|u16|int16u|unsigned(int|integer)?16(bits?)?|16bits?unsigned(int|integer)?|(u|unsigned)(int|short)|word|(enum|bitfield)16)$/,
    int32: /^(s?int32t?|[si]32|int32s|signed(int|integer)?32(bits?)?|32bits?signed(int|integer)?|(signed)?long|dint)$/,
    uint32: /^(uint32t?|u32|int32u|unsigned(int|integer)?32(bits?)?|32bits?unsigned(int|integer)?|(u|unsigned)long|udint|dword|(enum|bitfield|acc)32)$/,
    int64: /^(s?int64t?|[si]64|int64s|signed(int|integer)?64(bits?)?|64bits?signed(int|integer)?|lint)$/,
    float32: /^(ieee(754)?)?((float|real)(32(bits?)?)?|fp?32|32bits?(float|floatingpoint|real)|single)(ieee(754)?)?$/,
    float64:
        /^(ieee(754)?)?((float|real)64(bits?)?|fp?64|64bits?(float|floatingpoint|real)|double|lreal)(ieee(754)?)?$/,
});

const TEXT = /^(?:string|str|ascii|text|char(?=\d))(\d*)$/;

// "Swapped" and "little-endian" are missing on purpose: vendors mean different orders by them.
const ORDER_ENDINGS = Object.entries({
    ABCD: /(abcd(efgh)?|bigendian|be|(msw|highword)first)$/,
    CDAB: /((ghef)?cdab|wordswap(ped)?|(lsw|lowword)first)$/,
    BADC: /badc(fehg)?$/,
    DCBA: /(hgfe)?dcba$/,
});

/** Parts "Float32 (CD AB)" into the order at its end, if any, and the `rest` before that. */
function splitOrder(text) {
    const key = keyOf(text);
    const [wordOrder, ending = ''] = ORDER_ENDINGS.find(([, pattern]) => pattern.test(key)) ?? [];
    return { wordOrder, rest: key.replace(ending, '') };
}

export function wordOrderNamed(text) {
    const { wordOrder, rest } = splitOrder(text);
    return rest === '' ? wordOrder : undefined;
}

/** `{ dataType, wordOrder, textSize }`, or null for a type that we do not know. */
export function typeNamed(text) {
    const { wordOrder, rest } = splitOrder(text);
    const textSize = TEXT.exec(rest)?.[1];
    if (textSize !== undefined) {
        return wordOrder ? null : { dataType: 'string', textSize };
    }
    const isArray = /\[\s*\d/.test(text);
    const [dataType] = TYPE_SPELLINGS.find(([, pattern]) => pattern.test(rest)) ?? [];
    return dataType && !isArray ? { dataType, wordOrder } : null;
}

/** "Int" and "Float" name no width. Their usual one holds unless the row gives another number of registers. */
export function sizeCastsDoubt(text, dataType, size) {
    const bytes = NUMBER_TYPES[dataType]?.bytes;
    return Boolean(bytes) && size !== '' && !/8|16|32|64/.test(text) && Number.parseInt(size, 10) !== bytes / 2;
}
