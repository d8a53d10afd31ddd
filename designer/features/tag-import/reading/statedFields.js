import { tagFaults } from '@lineside/core/project/rules.js';
import { tagSchema } from '@lineside/core/project/schema.js';
import { errorOfIssue } from '@lineside/core/project/schemaIssues.js';
import { FIELD_NAMES } from '../../../constants/fieldNames.js';
import { RowRefusal } from './errors.js';

// What the wrong encoding leaves: marks for bytes with no meaning, UTF-8 read as a code page, or a Cyrillic or Greek
// word read as Western accents.
const MANGLED = /[\ufffd\u0080-\u009f]|[ÂÃ][\u00a0-¿Œ-™]|[À-ÿ]{5}/;

export const fieldsSchema = tagSchema.omit({ id: true, deviceId: true });
export const TAG_FIELDS = Object.keys(fieldsSchema.shape);

/** Lays what a file states over a tag. A field that is undefined is not stated, and one that is null is removed. */
export function withStated(tag, stated) {
    const merged = { ...tag };
    for (const [field, value] of Object.entries(stated)) {
        if (value === null) {
            delete merged[field];
        } else if (value !== undefined) {
            merged[field] = value;
        }
    }
    return merged;
}

export function refuseGarbled(texts) {
    const mangled = texts.find((text = '') => MANGLED.test(text));
    if (mangled) {
        throw new RowRefusal(`“${mangled}” is garbled. Choose the file’s encoding, or correct the text in the file.`);
    }
}

/** A new tag's fields, without ids and with every default. Refuses what a project would refuse. */
export function tagOfStated(stated, protocol) {
    const { data: tag, error } = fieldsSchema.safeParse(withStated({}, stated), { reportInput: true });
    if (error) {
        const [issue] = error.issues;
        const field = FIELD_NAMES[issue.path[0]];
        throw new RowRefusal(
            issue.input === '' ? `${field} is empty. Fill it in.` : `${field}: ${errorOfIssue(issue).message}`,
        );
    }
    const [fault] = tagFaults(tag, { protocol });
    if (fault) {
        throw new RowRefusal(
            fault.field === 'address' ? `${tag.address}: ${fault.error.message}` : fault.error.message,
        );
    }
    return tag;
}
