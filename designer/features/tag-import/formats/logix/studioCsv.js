import { findRecords } from '../../reading/table.js';
import { accessOf, BUILT_IN_TYPES, dimensionsOf } from './logixTypes.js';
import { readDeclarations } from './readDeclarations.js';

const TITLES = {
    kind: /^type$/,
    scope: /^scope$/,
    name: /^name$/,
    dataType: /^datatype$/,
    specifier: /^specifier$/,
    attributes: /^attributes$/,
};

const ATTRIBUTE = /\b(\w+)\s*:=([^,)]*)/g;

/** "(Constant := false, ExternalAccess := None)" by its names in lower case. */
function attributesOf(text) {
    return new Map([...text.matchAll(ATTRIBUTE)].map(([, name, value]) => [name.toLowerCase(), value.trim()]));
}

function refusalOf({ kind, scope }) {
    if (/comment|textbox/i.test(kind)) {
        return 'This is a comment, not a tag. There is nothing to do.';
    }
    if (!/^(tag|alias)$/i.test(kind)) {
        return `This row is of the kind “${kind}”. Only TAG and ALIAS rows are tags.`;
    }
    if (/:AOI$/i.test(scope)) {
        return 'This is part of an Add-On Instruction’s definition. Export the controller as L5X to import its instances.';
    }
    return undefined;
}

function declarationOf(record) {
    const { line, isOverlong, name } = record;
    const refusal = refusalOf(record);
    if (refusal) {
        return { line, name, dimensions: [], refusal };
    }
    const [typeName, dimensions] = record.dataType.split('[');
    const attributes = attributesOf(record.attributes);
    return {
        line,
        isOverlong,
        name,
        program: record.scope,
        typeName: typeName.trim(),
        dimensions: dimensionsOf(dimensions),
        aliasFor: /^alias$/i.test(record.kind) ? record.specifier : undefined,
        access: accessOf(attributes.get('externalaccess'), attributes.get('constant')),
        usage: attributes.get('usage'),
    };
}

// `$` escapes occur only in descriptions, and a tag has none.
export const studioCsv = {
    title: 'Studio 5000 tags',
    allowsWritesByDefault: true,
    find: (sheet) => findRecords(sheet, TITLES, ['kind', 'scope', 'name', 'dataType']),
    read(records, reading) {
        // Each program, and the rung comments, start with a header of their own.
        const declarations = records.filter(({ kind }) => !/^(type|remark)$/i.test(kind)).map(declarationOf);
        const adviceOnType = 'Export the controller as L5X, which lists the members of its own types.';
        readDeclarations({ declarations, types: BUILT_IN_TYPES, adviceOnType }, reading);
    },
};
