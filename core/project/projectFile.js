import { hex } from '@scure/base';
import canonicalize from 'canonicalize';
import { projectError } from './errors.js';
import { problemAt } from './problems.js';
import { LIMITS, PROJECT_FORMAT } from './schema.js';
import { limitProblems, validateProject } from './validateProject.js';

export const MAX_FILE_BYTES = LIMITS.fileMegabytes * 1024 * 1024;

function refusal(path, code, details) {
    return [problemAt({}, path, projectError(code, details))];
}

function jsonOrNull(text) {
    try {
        // `trim` also takes off a byte-order mark.
        return JSON.parse(text.trim());
    } catch {
        return null;
    }
}

// Other tools write an absent field as null.
function dropNulls(data) {
    const listOf = (list) => (Array.isArray(list) ? list : []);
    const items = [data.devices, data.tags, data.screens, data.alarms].flatMap(listOf);
    const nested = items.flatMap((item) => item?.elements ?? item?.options ?? []);
    for (const item of [data, ...items, ...nested]) {
        for (const field in item) {
            if (item[field] === null) {
                delete item[field];
            }
        }
    }
}

/** The SHA-256 of the RFC 8785 form of a project, leaving out its `checksum`. */
export async function checksumOf(data, crypto) {
    const canonical = canonicalize({ ...data, checksum: undefined });
    return hex.encode(await crypto.digest('SHA-256', new TextEncoder().encode(canonical)));
}

/** Lets a caller refuse a file by its size, before reading it. */
export function fileSizeProblems(sizeBytes) {
    return sizeBytes > MAX_FILE_BYTES ? refusal([], 'fileTooLarge', { limit: LIMITS.fileMegabytes }) : [];
}

/** Returns `{ data, problems }`: the object as written, if it is of our format and within the limits. */
export function parseProjectText(text) {
    if (text.length > MAX_FILE_BYTES) {
        return { data: null, problems: fileSizeProblems(text.length) };
    }
    const data = jsonOrNull(text);
    if (!Number.isInteger(data?.format)) {
        const wasProject = /"(format|startScreenId)"\s*:/.test(text);
        return { data: null, problems: refusal([], wasProject ? 'fileCutOrEdited' : 'fileNotJson') };
    }
    if (data.format > PROJECT_FORMAT) {
        return { data: null, problems: refusal(['format'], 'newerFormat', { format: data.format }) };
    }
    const problems = limitProblems(data);
    return { data: problems.length === 0 ? data : null, problems };
}

async function checksumMatches(data, crypto) {
    try {
        return data.checksum === (await checksumOf(data, crypto));
    } catch {
        // What has no canonical form, such as 1e999 or endless nesting, has no checksum either.
        return false;
    }
}

/** Returns `{ project, problems }`. `project` has its defaults and its `checksum`, or is null. */
export async function readProjectFile(text, crypto) {
    const { data, problems: fileProblems } = parseProjectText(text);
    if (!data) {
        return { project: null, problems: fileProblems };
    }
    if (!(await checksumMatches(data, crypto))) {
        return { project: null, problems: refusal(['checksum'], 'checksumMismatch') };
    }
    dropNulls(data);
    const { project, problems } = validateProject(data);
    return { project: project && { ...project, checksum: data.checksum }, problems };
}

/** The text of a project's file, with a fresh checksum. It is indented unless that would pass the size limit. */
export async function writeProjectFile(data, crypto) {
    const sealed = { ...data, checksum: await checksumOf(data, crypto) };
    const indented = `${JSON.stringify(sealed, null, 2)}\n`;
    return new TextEncoder().encode(indented).length > MAX_FILE_BYTES ? JSON.stringify(sealed) : indented;
}
