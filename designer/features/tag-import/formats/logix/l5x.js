import { XMLParser } from 'fast-xml-parser';
import { FileRefusal } from '../../reading/errors.js';
import { checkRowCount } from '../../reading/limits.js';
import { aliasResolver } from './aliases.js';
import { accessOf, BUILT_IN_TYPES, dimensionsOf } from './logixTypes.js';
import { readDeclarations } from './readDeclarations.js';

const NOT_L5X = 'This XML file is not a Studio 5000 export (L5X). From TIA Portal, export the tags as .xlsx or SDF.';
const DAMAGED = 'The L5X file is incomplete or damaged. Export it again from Studio 5000.';

// Values, logic and prose are most of the file, and are passed over unparsed.
const UNPARSED = ['Tag', 'Member', 'Parameter', 'LocalTag', 'Routines', 'Modules', 'Trends'];

const parser = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    processEntities: false,
    captureMetaData: true,
    stopNodes: UNPARSED.map((element) => `*.${element}`),
});

function parseController(xml) {
    if (!xml.includes('<RSLogix5000Content')) {
        throw new FileRefusal(NOT_L5X);
    }
    if (!xml.includes('</RSLogix5000Content>')) {
        throw new FileRefusal(DAMAGED);
    }
    checkRowCount(xml.match(/<Tag\s/g)?.length ?? 0);
    try {
        return parser.parse(xml).RSLogix5000Content.Controller ?? {};
    } catch (cause) {
        throw new FileRefusal(DAMAGED, { cause });
    }
}

/** The parser gives nothing, one element or a list of them. */
function named(elements) {
    return [elements].flat().filter((element) => typeof element?.Name === 'string');
}

function variableOf(element) {
    return {
        name: element.Name,
        typeName: element.DataType,
        dimensions: dimensionsOf(element.Dimensions ?? element.Dimension),
        aliasFor: element.AliasFor,
        access: accessOf(element.ExternalAccess, element.Constant),
        usage: element.Usage,
    };
}

function userTypeOf({ Family, Members }) {
    const members = named(Members?.Member);
    if (Family === 'StringFamily') {
        return { dataType: 'string', length: dimensionsOf(members.find(({ Name }) => Name === 'DATA')?.Dimension)[0] };
    }
    // A hidden member is the byte that holds the BOOLs after it.
    return { members: members.filter(({ Hidden }) => Hidden !== 'true').map(variableOf) };
}

/** An instance holds its inputs, outputs and local tags. What the author kept private is not worth a skipped row. */
function instructionTypeOf({ Parameters, LocalTags }, types) {
    const variables = [...named(Parameters?.Parameter), ...named(LocalTags?.LocalTag)].map((element) => ({
        ...variableOf(element),
        program: '',
    }));
    const resolve = aliasResolver(variables, types);
    // An alias parameter is how an instruction shows a private value, so it keeps its own access.
    const members = variables.map((variable) => ({ ...variable, ...resolve(variable), access: variable.access }));
    return { members: members.filter(({ usage, access }) => usage !== 'InOut' && access !== 'none') };
}

function typesOf({ DataTypes, AddOnInstructionDefinitions: instructions }) {
    const types = new Map(BUILT_IN_TYPES);
    for (const element of named(DataTypes?.DataType).filter(({ Name }) => !types.has(Name.toUpperCase()))) {
        types.set(element.Name.toUpperCase(), userTypeOf(element));
    }
    for (const element of [...named(instructions?.EncodedData), ...named(instructions?.AddOnInstructionDefinition)]) {
        types.set(element.Name.toUpperCase(), instructionTypeOf(element, types));
    }
    return types;
}

function startOf(element) {
    return element[XMLParser.getMetaDataSymbol()].startIndex;
}

function declarationsOf(controller, xml) {
    const scopes = [{ Name: '', Tags: controller.Tags }, ...named(controller.Programs?.Program)];
    const tags = scopes.flatMap(({ Name, Tags }) => named(Tags?.Tag).map((element) => ({ element, program: Name })));
    tags.sort((one, other) => startOf(one.element) - startOf(other.element));

    let line = 1;
    let counted = 0;
    return tags.map(({ element, program }) => {
        line += xml.slice(counted, startOf(element)).split('\n').length - 1;
        counted = startOf(element);
        return { ...variableOf(element), program, line };
    });
}

export const l5x = {
    title: 'Studio 5000 project (L5X)',
    allowsWritesByDefault: true,
    read(xml, reading) {
        const controller = parseController(xml);
        const adviceOnType = 'Add the members that you need on the Tags page.';
        readDeclarations(
            { declarations: declarationsOf(controller, xml), types: typesOf(controller), adviceOnType },
            reading,
        );
    },
};
