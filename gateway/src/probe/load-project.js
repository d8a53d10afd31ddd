import { readFile, stat } from 'node:fs/promises';
import { problemAt } from '@lineside/core/project/problems.js';
import { fileSizeProblems, readProjectFile } from '@lineside/core/project/projectFile.js';
import { probeError } from './errors.js';

function refusal(code, details) {
    return [problemAt({}, [], probeError(code, details))];
}

async function readText(file) {
    try {
        const entry = await stat(file);
        const problems = entry.isFile() ? fileSizeProblems(entry.size) : refusal('notAFile');
        return { text: problems.length === 0 ? await readFile(file, 'utf8') : null, problems };
    } catch (error) {
        return { text: null, problems: refusal('fileUnreadable', { reason: error.code }) };
    }
}

/** Returns `{ project, problems }`. An oversized file is refused unread. */
export async function loadProject(file, crypto) {
    const { text, problems } = await readText(file);
    return text === null ? { project: null, problems } : readProjectFile(text, crypto);
}
