import { parseArgs } from 'node:util';

export const USAGE = 'Usage: npm run -s probe -- FILE [--json] [--cycles N] [--write NAME=VALUE]';

const MAX_CYCLES = 100000;

const OPTIONS = {
    help: { type: 'boolean', short: 'h', default: false },
    json: { type: 'boolean', default: false },
    cycles: { type: 'string', default: '1' },
    write: { type: 'string', multiple: true, default: [] },
};

/** Returns `{ help }` or `{ file, json, cycles, assignment }`. Throws with what is wrong. */
export function parseArguments(args) {
    const { values, positionals } = parseArgs({ args, options: OPTIONS, allowPositionals: true });
    if (values.help) {
        return { help: true };
    }
    if (positionals.length !== 1) {
        throw new Error('Name one project file. Put quotes around anything that has a space in it.');
    }
    const cycles = Number(values.cycles);
    if (!Number.isInteger(cycles) || cycles < 1 || cycles > MAX_CYCLES) {
        throw new Error(`--cycles takes a whole number from 1 to ${MAX_CYCLES}.`);
    }
    if (values.write.length > 1 || values.write.some((assignment) => !assignment.includes('='))) {
        throw new Error('--write takes one NAME=VALUE.');
    }
    return { file: positionals[0], json: values.json, cycles, assignment: values.write[0] };
}
