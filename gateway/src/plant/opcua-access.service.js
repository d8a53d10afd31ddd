import { Dependencies, Injectable } from '@nestjs/common';
import { DatabaseService } from '../database/database.service.js';
import { keepIdentityInFolder } from '../platform/opcua-identity.js';
import { SETTINGS } from '../tokens.js';

const NOTHING_ENTERED = { user: '', password: '', trusted: null };

// What was entered for one address does not pass to another when a new project moves the device.
function nameOf({ id, host, port }) {
    return `opcuaAccess ${host}:${port} ${id}`;
}

/** What a person entered for each OPC UA device: its login, and the certificate that is `trusted`. */
@Injectable()
@Dependencies(SETTINGS, DatabaseService)
export class OpcuaAccessService {
    #database;

    constructor(settings, database) {
        this.#database = database;
        this.loadClientIdentity = keepIdentityInFolder(settings.dataFolder, 'Lineside gateway');
    }

    async load(device) {
        return (await this.#database.load(nameOf(device))) ?? NOTHING_ENTERED;
    }

    async change(device, changes) {
        await this.#database.save(nameOf(device), { ...(await this.load(device)), ...changes });
    }

    async loadCredentials(device) {
        const { user, password } = await this.load(device);
        return { ...(await this.loadClientIdentity()), user, password };
    }

    /** Pins the device to the certificate that a person trusted here. The one in the project file does not count. */
    async pin(device) {
        const { trusted } = await this.load(device);
        device.options.serverFingerprint = trusted?.fingerprint;
    }
}
