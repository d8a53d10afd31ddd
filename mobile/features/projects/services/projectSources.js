import { directProblems } from '@lineside/core/project/directProject.js';
import { fileSizeProblems, readProjectFile } from '@lineside/core/project/projectFile.js';
import { fetchGatewayProject } from '../../remote/services/fetchGatewayProject';

async function checkFile(file, protocol, crypto) {
    const oversized = fileSizeProblems(file.sizeBytes);
    if (oversized.length > 0) {
        return { project: null, problems: oversized };
    }
    const read = await readProjectFile(await file.text(), crypto);
    const problems = read.project ? directProblems(read.project, protocol) : read.problems;
    return { project: problems.length === 0 ? read.project : null, problems };
}

async function pickProjectFile(connection, { services }) {
    const file = await services.files.pick();
    return file && { origin: file.name, ...(await checkFile(file, connection.protocol, services.platform.crypto)) };
}

/**
 * Where each mode gets its project. A source resolves with the offer `{ origin, project, problems }`, whose `project`
 * is null if it cannot be installed, or with null if the person cancelled. Its third argument has `onProgress(share)`
 * and a `signal` that aborts when the screen is left. Its wording is under `sources`.
 */
export const PROJECT_SOURCES = { direct: pickProjectFile, remote: fetchGatewayProject };
