import { narrowedAccess } from './logixTypes.js';

const STEPS = /\[[^\]]*\]|[^.[]+/g;
const MAX_ALIASES_IN_A_CHAIN = 16;
const BIT = { typeName: 'BOOL', dimensions: [] };

function keyOf(program, name) {
    return `${program}/${name}`.toUpperCase();
}

/**
 * Returns `resolve(declaration)`, which gives the `{ typeName, dimensions, access }` that an alias stands for. It has no
 * `typeName` where the file does not tell, as with a module's channel.
 */
export function aliasResolver(declarations, types) {
    const byName = new Map(declarations.map((each) => [keyOf(each.program, each.name), each]));

    function stepInto({ typeName, access }, step) {
        if (/^\d+$/.test(step)) {
            return { ...BIT, access };
        }
        if (step.startsWith('[')) {
            return { typeName, dimensions: [], access };
        }
        const member = types
            .get(typeName?.toUpperCase())
            ?.members?.find(({ name }) => name.toUpperCase() === step.toUpperCase());
        return { dimensions: [], ...member, access: narrowedAccess(access, member?.access) };
    }

    function resolve(declaration, hops = 0) {
        if (!declaration.aliasFor || hops === MAX_ALIASES_IN_A_CHAIN) {
            return declaration;
        }
        const [baseName, ...steps] = declaration.aliasFor.match(STEPS) ?? [];
        const base = byName.get(keyOf(declaration.program, baseName)) ?? byName.get(keyOf('', baseName));
        const { typeName, dimensions, access } = steps.reduce(
            stepInto,
            base ? resolve(base, hops + 1) : { dimensions: [] },
        );
        return { typeName, dimensions, access: narrowedAccess(declaration.access, access) };
    }

    return resolve;
}
