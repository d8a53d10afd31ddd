import { describeProblem } from '@lineside/core/project/problems.js';
import {
    fileSizeProblems,
    parseProjectText,
    readProjectFile,
    writeProjectFile,
} from '@lineside/core/project/projectFile.js';
import { PROJECT_FORMAT } from '@lineside/core/project/schema.js';
import { validateProject } from '@lineside/core/project/validateProject.js';
import { createWebCrypto } from '@lineside/core/webCrypto.js';
import { draftOf } from './draftOf';

function refuseAny([problem]) {
    if (problem) {
        throw new Error(describeProblem(problem));
    }
}

/** Core's sentence for a damaged file sends people to the designer, so here they are told where it breaks. */
function damageOf(text) {
    try {
        JSON.parse(text);
        return `It needs "format": ${PROJECT_FORMAT}.`;
    } catch (error) {
        return error.message;
    }
}

/**
 * Reads a chosen file as `{ project, repairs, wasChanged }`, whatever problems its content has. `wasChanged` tells of
 * a wrong checksum. Rejects, with the reason, a file that is too large or no project at all.
 */
export async function readDraft(file) {
    refuseAny(fileSizeProblems(file.size));
    const text = await file.text();
    const { data, problems } = parseProjectText(text);
    if (problems[0]?.error.code === 'fileCutOrEdited') {
        throw new Error(
            `The file is incomplete or was damaged by editing. Mend it in a text editor: ${damageOf(text)}`,
        );
    }
    refuseAny(problems);
    const strict = await readProjectFile(text, createWebCrypto(crypto));
    return { ...draftOf(data), wasChanged: strict.problems[0]?.error.code === 'checksumMismatch' };
}

function contentOf(project) {
    return { ...project, screens: project.screens.map((screen, order) => ({ ...screen, order })) };
}

async function fileOf(content, suffix) {
    const text = await writeProjectFile(content, createWebCrypto(crypto));
    refuseAny(fileSizeProblems(new TextEncoder().encode(text).length));
    return { name: `${content.name || 'Project'}${suffix}.lineside.json`, mimeType: 'application/json', text };
}

/** The file to install, as `{ name, mimeType, text }`. Rejects whatever the app or a gateway would refuse. */
export async function finishedFileOf(project) {
    const content = contentOf(project);
    refuseAny(validateProject(content).problems);
    return fileOf(content, '');
}

/** A file to carry on with, problems and all. */
export function unfinishedFileOf(project) {
    return fileOf(contentOf(project), ' (unfinished)');
}
