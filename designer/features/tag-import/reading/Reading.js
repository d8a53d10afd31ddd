import { LIMITS } from '@lineside/core/project/schema.js';
import { FileRefusal, RowRefusal } from './errors.js';
import { refuseGarbled, tagOfStated } from './statedFields.js';
import { fieldsOfTypeChoice } from './typeChoices.js';

const OVERLONG = 'This row has more cells than the header. Put quotation marks around text that holds the separator.';

function optionNamed(options, answer) {
    const isAnswer = (text) => text.toLowerCase() === answer.toLowerCase();
    return options.find(({ value }) => isAnswer(value)) ?? options.find(({ label }) => isAnswer(label));
}

/**
 * One pass over a file with the answers given so far. A format asks it what the file leaves open, and hands it rows.
 * Each row ends up in `entries` or in `skipped`.
 */
export class Reading {
    questions = [];
    unknownTypes = new Set();
    /** The devices that the file speaks of, as `{ key, name, protocol }`. Most files have one, with no name. */
    sources = [];
    entries = [];
    skipped = [];

    #answers;
    #firstLines = new Map();

    constructor(answers) {
        this.#answers = answers;
    }

    /** No row is read while a needed answer is missing. */
    get isWaiting() {
        return this.questions.some(({ isOpen }) => isOpen);
    }

    /** Puts `{ id, label, options, isOptional }`. Returns the answer, or else what the file itself makes `evident`. */
    ask(question, evident) {
        const given = this.#answers[question.id];
        const answer = given === undefined ? evident : optionNamed(question.options, given)?.value;
        if (given !== undefined && answer === undefined) {
            const choices = question.options.map(({ value }) => value).join(', ');
            throw new FileRefusal(`“${given}” is no answer to “${question.label}”. Choose from: ${choices}.`);
        }
        this.questions.push({ ...question, answer, isOpen: answer === undefined && !question.isOptional });
        return answer;
    }

    /** The `{ dataType, wordOrder }` that a person has given to a type that we do not know. */
    typeGivenTo(text, reason) {
        this.unknownTypes.add(text);
        const choice = this.#answers.types?.get(text);
        if (!choice) {
            throw new RowRefusal(reason);
        }
        return fieldsOfTypeChoice(choice);
    }

    /** Calls `read` with each `{ line, name }`, and skips the rows that it refuses. */
    eachRow(rows, read) {
        if (this.isWaiting) {
            return;
        }
        for (const row of rows) {
            try {
                if (row.isOverlong) {
                    throw new RowRefusal(OVERLONG);
                }
                read(row);
            } catch (error) {
                if (!(error instanceof RowRefusal)) {
                    throw error;
                }
                this.skipped.push({ line: row.line, name: row.name, reason: error.message });
            }
        }
    }

    /** Takes a tag, or refuses its row. `stated` holds only what the file says of the tag. */
    add({ line, protocol, device = '' }, stated) {
        refuseGarbled([stated.name, stated.address, stated.unit, device]);
        const tag = tagOfStated(stated, protocol);
        const source = this.#sourceOf(device, protocol);
        const key = `${source.key}\n${tag.name}`;
        if (this.#firstLines.has(key)) {
            throw new RowRefusal(`Line ${this.#firstLines.get(key)} has the same name. Rename one of the two.`);
        }
        this.#firstLines.set(key, line);
        this.entries.push({ key, line, source, stated, tag });
    }

    #sourceOf(name, protocol) {
        const key = `${protocol}\n${name}`;
        const known = this.sources.find((source) => source.key === key);
        if (known) {
            return known;
        }
        if (this.sources.length === LIMITS.devices) {
            throw new FileRefusal(
                `The file names more than ${LIMITS.devices} devices, the most that a project has. Split it.`,
            );
        }
        this.sources.push({ key, name, protocol });
        return this.sources.at(-1);
    }
}
