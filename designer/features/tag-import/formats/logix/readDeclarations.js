import { LIMITS } from '@lineside/core/project/schema.js';
import { RowRefusal } from '../../reading/errors.js';
import { checkRowCount } from '../../reading/limits.js';
import { aliasResolver } from './aliases.js';
import { leafCounter, leavesOf } from './leaves.js';

const NO_ACCESS = 'External Access is None. Set it to Read Only or Read/Write in Studio 5000.';
const IN_OUT = 'An InOut parameter holds no value of its own. Use the tag that it is connected to.';
const TOO_LARGE = `This has more than ${LIMITS.tags.toLocaleString('en')} elements and members. Add the ones that you need on the Tags page.`;

/** The channels of one module share a type, so a person is asked once for Local:2:I.Ch#Data. */
function askAliasType({ aliasFor }, reading) {
    const channels = aliasFor.replace(/\..*/, (member) => member.replace(/\d+/g, '#'));
    const { dataType } = reading.typeGivenTo(
        channels,
        `The file does not give the type of ${aliasFor}. Say which type “${channels}” is.`,
    );
    return { dataType };
}

/**
 * Makes a tag of each element and member. A declaration is `{ line, program, name, typeName, dimensions, aliasFor,
 * access, usage }`, or has a `refusal` if its row is no tag. `adviceOnType` follows the name of an unknown type.
 */
export function readDeclarations({ declarations, types, adviceOnType }, reading) {
    const resolve = aliasResolver(
        declarations.filter(({ refusal }) => !refusal),
        types,
    );
    const countOf = leafCounter(types);
    const variables = declarations.map((declaration) => {
        const { program, name } = declaration;
        const variable = {
            ...declaration,
            ...resolve(declaration),
            name: program ? `Program:${program}.${name}` : name,
        };
        if (/^inout$/i.test(variable.usage)) {
            variable.refusal ??= IN_OUT;
        }
        if (countOf(variable) > LIMITS.tags) {
            variable.refusal ??= TOO_LARGE;
        }
        return variable;
    });
    checkRowCount(variables.reduce((sum, variable) => sum + (variable.refusal ? 1 : countOf(variable)), 0));

    function addLeaf({ line, name, typeName, access }, variable) {
        if (access === 'none') {
            throw new RowRefusal(NO_ACCESS);
        }
        const type =
            !typeName && variable.aliasFor ? askAliasType(variable, reading) : types.get(typeName?.toUpperCase());
        if (!type?.dataType) {
            throw new RowRefusal(
                `The file does not describe the type${typeName ? ` ${typeName}` : ''}. ${adviceOnType}`,
            );
        }
        reading.add(
            { line, protocol: 'logix' },
            { name, address: name, ...type, writable: access && access === 'write' },
        );
    }

    reading.eachRow(variables, (variable) => {
        if (variable.refusal) {
            throw new RowRefusal(variable.refusal);
        }
        const leaves = leavesOf(variable.name, variable, types).map((leaf) => ({ line: variable.line, ...leaf }));
        reading.eachRow(leaves, (leaf) => addLeaf(leaf, variable));
    });
}
