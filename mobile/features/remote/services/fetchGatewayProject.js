import { readProjectFile } from '@lineside/core/project/projectFile.js';
import { downloadProject } from '@lineside/core/remote/visits.js';
import { gatewayAccess } from './gatewayAccess';

/** Remote mode's project source. It has no file name to give as its `origin`. */
export async function fetchGatewayProject(connection, runtime, { onProgress, signal }) {
    const access = gatewayAccess(connection, runtime);
    const { text, error, warning } = await downloadProject({ ...access, onProgress, signal });
    if (error) {
        throw warning ?? error;
    }
    return { origin: null, ...(await readProjectFile(text, runtime.services.platform.crypto)) };
}
