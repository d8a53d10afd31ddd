import { probeError } from './errors.js';

const DECIMAL = /^[+-]?(\d+(\.\d*)?|\.\d+)(e[+-]?\d+)?$/;

/** What is neither a number nor true or false stays text, which only a text tag takes. */
function valueOfText(text, tag) {
    if (tag.dataType === 'string') {
        return text;
    }
    const word = text.trim().toLowerCase();
    if (word === 'true' || word === 'false') {
        return word === 'true';
    }
    return DECIMAL.test(word) ? Number(word) : text;
}

/** Reads `NAME=VALUE`, where either side may hold a "=", as `{ tag, value }` or `{ error }`. */
export function parseAssignment(assignment, tags) {
    const [tag, rival] = tags
        .filter(({ name }) => assignment.startsWith(`${name}=`))
        .sort((a, b) => b.name.length - a.name.length);
    if (!tag) {
        return { error: probeError('tagUnknown', { name: assignment.split('=')[0] }) };
    }
    if (rival?.name === tag.name) {
        return { error: probeError('tagAmbiguous', { name: tag.name }) };
    }
    return { tag, value: valueOfText(assignment.slice(tag.name.length + 1), tag) };
}
