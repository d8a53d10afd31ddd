// A type is `{ dataType, length }` or `{ members }`, under its name in capitals. A member, like a tag, is
// `{ name, typeName, dimensions, access }`.

function structure(dints, bools) {
    const member = (typeName) => (name) => ({ name, typeName, dimensions: [] });
    return { members: [...dints.map(member('DINT')), ...bools.map(member('BOOL'))] };
}

export const BUILT_IN_TYPES = new Map([
    ['BOOL', { dataType: 'bool' }],
    ['BIT', { dataType: 'bool' }],
    ['SINT', { dataType: 'int8' }],
    ['INT', { dataType: 'int16' }],
    ['DINT', { dataType: 'int32' }],
    ['LINT', { dataType: 'int64' }],
    ['USINT', { dataType: 'uint8' }],
    ['UINT', { dataType: 'uint16' }],
    ['UDINT', { dataType: 'uint32' }],
    ['REAL', { dataType: 'float32' }],
    ['LREAL', { dataType: 'float64' }],
    ['STRING', { dataType: 'string', length: 82 }],
    ['TIMER', structure(['PRE', 'ACC'], ['EN', 'TT', 'DN'])],
    ['COUNTER', structure(['PRE', 'ACC'], ['CU', 'CD', 'DN', 'OV', 'UN'])],
    ['CONTROL', structure(['LEN', 'POS'], ['EN', 'EU', 'DN', 'EM', 'ER', 'UL', 'IN', 'FD'])],
]);

/** "3 5" and "3,5" are `[3, 5]`. A dimension of 0 stands for none. */
export function dimensionsOf(text = '') {
    return (text.match(/\d+/g) ?? []).map(Number).filter((size) => size > 0);
}

/** External Access as 'none', 'read' or 'write', or undefined where an old version does not give it. */
export function accessOf(externalAccess, constant) {
    if (/^none$/i.test(externalAccess)) {
        return 'none';
    }
    if (/^true$/i.test(constant)) {
        return 'read';
    }
    if (externalAccess === undefined) {
        return undefined;
    }
    return /^read\/write$/i.test(externalAccess) ? 'write' : 'read';
}

/** A member or an alias allows no more than what it is part of. */
export function narrowedAccess(outer, inner) {
    return ['none', 'read'].find((access) => access === outer || access === inner) ?? outer;
}
