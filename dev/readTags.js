import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { LIMITS } from '@lineside/core/project/schema.js';
import { ENCODINGS } from '@lineside/designer/features/tag-import/files/encodings.js';
import { openTagFile } from '@lineside/designer/features/tag-import/files/openTagFile.js';
import { MAP_FIELDS } from '@lineside/designer/features/tag-import/formats/modbus/mapColumns.js';
import { EncodingRefusal, FileRefusal } from '@lineside/designer/features/tag-import/reading/errors.js';
import { checkFileSize } from '@lineside/designer/features/tag-import/reading/limits.js';
import { readTagList } from '@lineside/designer/features/tag-import/reading/readTagList.js';
import { takesDeviceWordOrder, TYPE_CHOICES } from '@lineside/designer/features/tag-import/reading/typeChoices.js';

const EXIT_REFUSED = 1;
const EXIT_NEEDS_OPTIONS = 2;

function flagOf(id) {
    return id.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
}

const USAGE = `Usage: npm run -s read-tags -- FILE [options]

Prints what the designer would import from a tag list, as { tags, skipped } in JSON.

For a vendor's Modbus map:
  --addresses references|offsets|numbers  The first holding register is 40001, 0 or 1
  --factor multiplies|divides|decimals    What the factor does to a register
  --area holdingRegister|inputRegister|coil|discreteInput
                                          The area of rows that name none
  --text-length registers|characters      What the length of a text counts
  --digits decimal|hexadecimal            How addresses with no 0x are written
  --FIELD-column TITLE|LETTER|none        FIELD is one of: ${MAP_FIELDS.map(flagOf).join(', ')}

For any file:
  --sheet NAME                            The workbook's sheet
  --protocol modbus|s7|logix|opcua        Where the addresses do not tell
  --decimal-mark point|comma              How to read a number such as 1,000
  --type TEXT=TYPE                        What an unknown type means, as in unit32=uint32; may be repeated
  --encoding NAME                         One of: ${Object.keys(ENCODINGS).join(', ')}`;

const QUESTION_IDS = [
    ...['addresses', 'factor', 'area', 'textLength', 'digits', 'sheet', 'protocol', 'decimalMark'],
    ...MAP_FIELDS.map((field) => `${field}Column`),
];

const OPTIONS = {
    ...Object.fromEntries(QUESTION_IDS.map((id) => [flagOf(id), { type: 'string' }])),
    type: { type: 'string', multiple: true, default: [] },
    encoding: { type: 'string' },
    help: { type: 'boolean', short: 'h' },
};

class OptionsError extends Error {}

function parseCommandLine() {
    try {
        return parseArgs({ options: OPTIONS, allowPositionals: true });
    } catch (error) {
        throw new OptionsError(`${error.message}\n\n${USAGE}`);
    }
}

function typeAnswerOf(option) {
    const [, text, type] = /^(.+)=(.+)$/.exec(option) ?? [];
    if (!TYPE_CHOICES.includes(type)) {
        throw new OptionsError(`--type ${option}: write TEXT=TYPE, where TYPE is one of: ${TYPE_CHOICES.join(', ')}.`);
    }
    return [text, type];
}

function answersOf(values) {
    return {
        ...Object.fromEntries(QUESTION_IDS.map((id) => [id, values[flagOf(id)]])),
        types: new Map(values.type.map(typeAnswerOf)),
    };
}

async function readBytes(name) {
    // npm runs a script in the project's root, and keeps the caller's folder in INIT_CWD.
    const file = path.resolve(process.env.INIT_CWD ?? '.', name);
    try {
        checkFileSize((await stat(file)).size);
        return await readFile(file);
    } catch (error) {
        throw error.syscall ? new FileRefusal(`${file} cannot be read (${error.code}). Check its name.`) : error;
    }
}

function describeQuestion({ id, label, isColumn, options }) {
    const answers = options.map(
        (option) => `  --${flagOf(id)} ${option.value.padEnd(16)} ${option.hint ?? option.label}`,
    );
    return [isColumn ? `Which column is “${label}”?` : label, ...answers].join('\n');
}

async function openFile(name, chosenEncoding) {
    try {
        return await openTagFile(await readBytes(name), { name, chosenEncoding });
    } catch (error) {
        if (!(error instanceof EncodingRefusal)) {
            throw error;
        }
        const options = Object.entries(ENCODINGS).map(([value, label]) => ({ value, label }));
        throw new OptionsError(describeQuestion({ id: 'encoding', label: error.message, options }));
    }
}

/** What the dialog would show beside the preview. */
function notesOn({ format, questions, unknownTypes, entries, textToCheck }) {
    const columns = questions
        .filter(({ isColumn, answer }) => isColumn && answer !== 'none')
        .map(({ label, options, answer }) => `${label} = “${options.find(({ value }) => value === answer).label}”`);
    return [
        columns.length > 0 && `Columns: ${columns.join(', ')}.`,
        ...questions.filter(({ answer }) => answer === undefined).map(describeQuestion),
        unknownTypes.length > 0 && `Types for --type TEXT=TYPE: ${unknownTypes.map((text) => `“${text}”`).join(', ')}.`,
        entries.some(takesDeviceWordOrder) &&
            `Numbers of several registers with no wordOrder take their device’s. ${format.wordOrderHint ?? 'Check it in the manual.'}`,
        textToCheck && `The text was read as Western European. If “${textToCheck}” is misspelt, give --encoding.`,
    ].filter(Boolean);
}

async function main() {
    const { values, positionals } = parseCommandLine();
    if (values.help) {
        console.log(USAGE);
        return;
    }
    if (positionals.length !== 1) {
        throw new OptionsError(USAGE);
    }
    if (values.encoding !== undefined && !Object.hasOwn(ENCODINGS, values.encoding)) {
        throw new OptionsError(`--encoding is one of: ${Object.keys(ENCODINGS).join(', ')}.`);
    }
    const answers = answersOf(values);
    const list = readTagList(await openFile(positionals[0], values.encoding), answers);
    if (list.isWaiting) {
        const open = list.questions.filter(({ isOpen }) => isOpen).map(describeQuestion);
        throw new OptionsError(
            ['This file can be read in more than one way. Add an option for each question.', ...open].join('\n\n'),
        );
    }
    if (list.entries.length > LIMITS.tags) {
        throw new FileRefusal(
            `The file has ${list.entries.length} tags, and a project holds ${LIMITS.tags}. Export fewer, or choose among them in the designer.`,
        );
    }
    notesOn(list).forEach((note) => console.error(note));
    console.log(JSON.stringify({ tags: list.entries.map(({ tag }) => tag), skipped: list.skipped }, null, 4));
}

try {
    await main();
} catch (error) {
    if (!(error instanceof FileRefusal || error instanceof OptionsError)) {
        throw error;
    }
    console.error(error.message);
    process.exitCode = error instanceof OptionsError ? EXIT_NEEDS_OPTIONS : EXIT_REFUSED;
}
