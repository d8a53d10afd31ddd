import { EventEmitter } from 'node:events';
import { Plant } from '@lineside/core/link/Plant.js';
import { describeProblem } from '@lineside/core/project/problems.js';
import { readProjectFile } from '@lineside/core/project/projectFile.js';
import { Dependencies, Injectable, Logger } from '@nestjs/common';
import { JournalService } from '../alarms/journal.service.js';
import { DatabaseService } from '../database/database.service.js';
import { PLATFORM, SETTINGS } from '../tokens.js';
import { OpcuaAccessService } from './opcua-access.service.js';
import { ValueFeed } from './value-feed.js';
import { WriteRules } from './write-rules.js';

const PROJECT_FILE = 'projectFile';
const OWED_RELEASES = 'owedReleases';
const REMOTE_CONTROL = 'isRemoteControlOn';

/**
 * Runs the installed project, whether or not a phone is connected.
 *
 * Events: `project` (another one runs now), `pace` (an online device's cycles take another time) and `change` (anything
 * else that a `hello` tells).
 */
@Injectable()
@Dependencies(SETTINGS, PLATFORM, DatabaseService, JournalService, OpcuaAccessService)
export class PlantService extends EventEmitter {
    #logger = new Logger('Plant');
    #platform;
    #database;
    #opcua;
    #store;
    #lastInstall = Promise.resolve();

    /** `{ project, text, installedAt, plant, feed, rules }`, or null until a project is installed. */
    running = null;
    /** Why the stored project does not load, as a sentence, or null. */
    loadProblem = null;
    isRemoteControlOn = false;
    isStorageFailing = false;

    constructor(settings, platform, database, journal, opcua) {
        super();
        this.pollMs = settings.pollMs;
        this.#platform = platform;
        this.#database = database;
        this.#opcua = opcua;
        this.#store = {
            loadOpenAlarms: () => journal.loadOpen(),
            saveAlarms: (events) => journal.save(events),
            loadOwedReleases: async () => (await database.load(OWED_RELEASES)) ?? [],
            saveOwedReleases: (list) => database.save(OWED_RELEASES, list),
        };
    }

    get project() {
        return this.running?.project ?? null;
    }

    get isProjectFailing() {
        return this.loadProblem !== null;
    }

    get owedReleases() {
        return this.running?.plant.owedReleases ?? [];
    }

    /** Each device with its `status`, which is null for one without tags. */
    get devices() {
        return this.project?.devices.map((each) => ({ ...each, status: this.running.plant.statusOf(each.id) })) ?? [];
    }

    async onModuleInit() {
        this.isRemoteControlOn = (await this.#database.load(REMOTE_CONTROL)) ?? false;
        const file = await this.#database.load(PROJECT_FILE);
        if (!file) {
            return;
        }
        const { project, problems } = await readProjectFile(file.text, this.#platform.crypto);
        if (project) {
            await this.#run(project, file);
        } else {
            this.loadProblem = problems[0].error.message;
            this.#logger.error(`The project cannot run. Install it again. ${describeProblem(problems[0])}`);
        }
    }

    async beforeApplicationShutdown() {
        await this.#lastInstall;
        await this.running?.plant.stop();
    }

    /** Resolves with the file's problems. If it has any, the old project goes on running. */
    install(text) {
        const problems = this.#lastInstall.then(() => this.#install(text));
        this.#lastInstall = Promise.allSettled([problems]);
        return problems;
    }

    /** Off takes effect at once, whatever the disk does. On takes effect once it is stored. */
    async setRemoteControl(isOn) {
        if (!isOn) {
            this.#switchRemoteControl(false);
        }
        await this.#database.save(REMOTE_CONTROL, isOn);
        this.#switchRemoteControl(isOn);
    }

    /** Stores a new login or trusted certificate for an OPC UA device of the project, and connects with it. */
    async changeOpcuaAccess(deviceId, changes) {
        const { project, plant } = this.running;
        const device = project.devices.find(({ id }) => id === deviceId);
        await this.#opcua.change(device, changes);
        await this.#opcua.pin(device);
        plant.reconnect(deviceId);
    }

    #switchRemoteControl(isOn) {
        this.isRemoteControlOn = isOn;
        this.emit('change');
    }

    async #install(text) {
        const { project, problems } = await readProjectFile(text, this.#platform.crypto);
        if (project && project.checksum !== this.project?.checksum) {
            const file = { text, installedAt: this.#platform.clock.wallNow() };
            await this.#database.save(PROJECT_FILE, file);
            await this.#run(project, file);
        }
        return problems;
    }

    async #run(project, file) {
        for (const device of project.devices.filter(({ protocol }) => protocol === 'opcua')) {
            await this.#opcua.pin(device);
        }
        const plant = new Plant({
            project,
            platform: this.#platform,
            store: this.#store,
            pollMs: this.pollMs,
            loadCredentials: (device) => this.#opcua.loadCredentials(device),
        });
        const states = new Map();
        plant.on('status', ({ state }, deviceId) => {
            const isStillOnline = state === 'online' && states.get(deviceId) === 'online';
            states.set(deviceId, state);
            this.emit(isStillOnline ? 'pace' : 'change');
        });
        plant.on('owedReleases', () => this.emit('change'));
        plant.on('storageError', (error) => this.#noteStorageError(error));

        await this.running?.plant.stop();
        const feed = new ValueFeed(plant, this.#platform.clock);
        this.running = { ...file, project, plant, feed, rules: new WriteRules(project) };
        this.loadProblem = null;
        this.isStorageFailing = false;
        this.emit('project');
        await plant.start();
    }

    #noteStorageError(error) {
        if (error) {
            this.#logger.error(`Alarms cannot be stored: ${error.cause.message}`);
        }
        this.isStorageFailing = error !== null;
        this.emit('change');
    }
}
