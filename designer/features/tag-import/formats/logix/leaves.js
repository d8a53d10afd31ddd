import { narrowedAccess } from './logixTypes.js';

// Deeper than any real structure. It also ends a type that contains itself.
const MAX_DEPTH = 32;

function membersOf({ typeName, access }, types) {
    return access === 'none' ? undefined : types.get(typeName?.toUpperCase())?.members;
}

/** What cannot be read is one leaf, however many elements it has. */
function isReadable({ typeName, access }, types) {
    return access !== 'none' && types.has(typeName?.toUpperCase());
}

/** Returns `countOf(variable)`: how many leaves it has, worked out without listing them. */
export function leafCounter(types) {
    const countsOfTypes = new Map();

    function countOfElement(variable, depth) {
        const members = membersOf(variable, types);
        if (members && !countsOfTypes.has(members)) {
            const counts = depth === MAX_DEPTH ? [Infinity] : members.map((member) => countOf(member, depth + 1));
            countsOfTypes.set(
                members,
                counts.reduce((sum, count) => sum + count, 0),
            );
        }
        return Math.max(1, countsOfTypes.get(members) ?? 1);
    }

    function countOf(variable, depth = 0) {
        const elements = variable.dimensions.reduce((product, size) => product * size, 1);
        return isReadable(variable, types) ? elements * countOfElement(variable, depth) : 1;
    }

    return countOf;
}

/** `[2, 2]` gives 0,0 then 0,1 then 1,0 then 1,1. */
function indexesOf([size, ...inner]) {
    const endings = inner.length > 0 ? indexesOf(inner).map((indexes) => `,${indexes}`) : [''];
    return Array.from({ length: size }, (_, index) => endings.map((ending) => `${index}${ending}`)).flat();
}

/** Each element and member of the variable at `path`, as `{ name, typeName, access }`. */
export function leavesOf(path, variable, types) {
    const { typeName, dimensions, access } = variable;
    const isArray = dimensions.length > 0 && isReadable(variable, types);
    const elements = isArray ? indexesOf(dimensions).map((indexes) => `${path}[${indexes}]`) : [path];
    const members = membersOf(variable, types);
    if (!members?.length) {
        return elements.map((name) => ({ name, typeName, access }));
    }
    return elements.flatMap((element) =>
        members.flatMap((member) =>
            leavesOf(`${element}.${member.name}`, { ...member, access: narrowedAccess(access, member.access) }, types),
        ),
    );
}
