import { DirectConnection } from '@lineside/core/link/DirectConnection.js';
import { GatewayConnection } from '@lineside/core/remote/GatewayConnection.js';
import { createPlantStore } from '../../../services/database/plantStore';
import { gatewayAccess } from '../../remote/services/gatewayAccess';

function createDirectLink(linkOptions, { deviceLogins }) {
    const loadCredentials = async () => deviceLogins.credentialsFor(await deviceLogins.load(linkOptions.connection.id));
    return new DirectConnection({ ...linkOptions, loadCredentials });
}

function createRemoteLink(linkOptions, runtime) {
    return new GatewayConnection({ ...linkOptions, ...gatewayAccess(linkOptions.connection, runtime) });
}

const CREATE_BY_MODE = { direct: createDirectLink, remote: createRemoteLink };

/** The one place that knows which kind of link a connection's mode needs. */
export function createLink({ connection, project, pollMs }, runtime) {
    const { platform } = runtime.services;
    const store = createPlantStore(runtime.database, connection.id);
    return CREATE_BY_MODE[connection.mode]({ connection, project, pollMs, platform, store }, runtime);
}
