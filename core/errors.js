/**
 * Every failure that Lineside explains to a person. `code` is stable, `message` is its English sentence, and
 * `details` fills the blanks of the same sentence in another language. `needsPerson` says that trying again
 * cannot help until somebody changes something.
 */
export class LinesideError extends Error {
    constructor({ code, message, details = {}, needsPerson = false }) {
        super(message);
        this.name = 'LinesideError';
        this.code = code;
        this.details = details;
        this.needsPerson = needsPerson;
    }

    toJSON() {
        return { code: this.code, message: this.message, details: this.details };
    }
}

/** Turns a table of sentences with `{{blanks}}`, keyed by code, into a function that makes those errors. */
export function defineErrors(sentences, { needPerson = [] } = {}) {
    return (code, details = {}) =>
        new LinesideError({
            code,
            message: sentences[code].replace(/\{\{(\w+)\}\}/g, (_blank, name) => details[name]),
            details,
            needsPerson: needPerson.includes(code),
        });
}
