import { CLOSE_CODES } from '@lineside/core/remote/messages.js';
import { Dependencies, Injectable } from '@nestjs/common';
import { JournalService } from '../alarms/journal.service.js';
import { EnrolmentService } from '../enrolment/enrolment.service.js';
import { TicketsService } from '../enrolment/tickets.service.js';
import { PlantService } from '../plant/plant.service.js';
import { PLATFORM } from '../tokens.js';
import { CommandsService } from './commands.service.js';
import { PhoneSession } from './phone-session.js';

const CHECK_INTERVAL_MS = 1000;

function deviceFacts({ id, name, status: { state, error, slowCycleMs } }) {
    return { id, name, state, error, slowCycleMs };
}

/** The connected phones, and what all of them are told. */
@Injectable()
@Dependencies(PLATFORM, PlantService, JournalService, EnrolmentService, TicketsService, CommandsService)
export class PhonesService {
    #clock;
    #plants;
    #enrolment;
    #sessionServices;
    #checkTimer = null;
    #helloTimer = null;
    #hasPaceChanged = false;

    sessions = new Set();

    constructor(platform, plants, journal, enrolment, tickets, commands) {
        this.#clock = platform.clock;
        this.#plants = plants;
        this.#enrolment = enrolment;
        this.#sessionServices = { plants, journal, tickets, commands };
        plants.on('project', () => this.#handleNewProject());
        plants.on('change', () => this.#handlePlantChange());
        // A gateway that is too busy has another pace in each cycle. To tell of each at once would double its frames.
        plants.on('pace', () => (this.#hasPaceChanged = true));
        enrolment.on('change', () => this.#handleEnrolmentChange());
        journal.on('change', () => this.sessions.forEach((session) => session.noteAlarmChange()));
    }

    onModuleInit() {
        this.#checkAll();
    }

    onModuleDestroy() {
        this.#clock.clearTimeout(this.#checkTimer);
        this.#clock.clearTimeout(this.#helloTimer);
        this.sessions.forEach((session) => session.close(CLOSE_CODES.gatewayStopped));
    }

    /** Takes over a WebSocket whose ticket was good, and the TLS `stream` under it. `way` is 'host' or 'relay'. */
    admit({ socket, stream, claims, way }) {
        const onEnd = () => this.sessions.delete(session);
        const services = this.#sessionServices;
        const session = new PhoneSession({ socket, stream, claims, way, clock: this.#clock, services, onEnd });
        this.sessions.add(session);
        this.#sayHello([session]);
    }

    #handleNewProject() {
        this.sessions.forEach((session) => session.unsubscribe());
        this.#sayHello(this.sessions);
    }

    #handlePlantChange() {
        if (!this.#plants.isRemoteControlOn) {
            this.sessions.forEach((session) => session.holds.endAll('Remote control was switched off.'));
        }
        this.#sayHelloSoon();
    }

    #handleEnrolmentChange() {
        this.sessions.forEach((session) => session.check());
        this.#sayHelloSoon();
    }

    #checkAll() {
        this.sessions.forEach((session) => session.check());
        if (this.#hasPaceChanged) {
            this.#hasPaceChanged = false;
            this.#sayHelloSoon();
        }
        this.#checkTimer = this.#clock.setTimeout(() => this.#checkAll(), CHECK_INTERVAL_MS);
    }

    /** Devices that drop together make one `hello`. */
    #sayHelloSoon() {
        this.#helloTimer ??= this.#clock.setTimeout(() => {
            this.#helloTimer = null;
            this.#sayHello(this.sessions);
        }, 0);
    }

    #sayHello(sessions) {
        const { project, pollMs, isRemoteControlOn, isStorageFailing, owedReleases, devices } = this.#plants;
        const hello = {
            type: 'hello',
            pollMs,
            isPro: this.#enrolment.isPro,
            isRemoteControlOn,
            isStorageFailing,
            project: project && { name: project.name, version: project.version, checksum: project.checksum },
            devices: devices.filter((device) => device.status).map(deviceFacts),
            owedReleases,
        };
        sessions.forEach((session) => session.send({ ...hello, role: session.claims.role }));
    }
}
