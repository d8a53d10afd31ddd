import { Dependencies, Injectable, Logger } from '@nestjs/common';
import { CLOCK } from './providers.js';

export const QUICK_ROUND_MS = 500;
const PAUSE_AFTER_FAILURE_MS = 2000;

/**
 * Work that repeats. Whatever follows from a stored change (closing a tunnel, telling a gateway, pushing an alarm)
 * is found by a round that reads the database, so no crash or outage between the two can lose it.
 */
@Injectable()
@Dependencies(CLOCK)
export class RoundsService {
    #logger = new Logger('Rounds');
    #rounds = [];
    isStopping = false;

    constructor(clock) {
        this.clock = clock;
    }

    /** Call it from `onModuleInit`. A round never overlaps itself, and `name` begins its lines in the log. */
    repeat(name, intervalMs, work) {
        this.#rounds.push({ name, intervalMs, work, timer: null, running: null, isFailing: false });
    }

    onApplicationBootstrap() {
        this.#rounds.forEach((round) => this.#schedule(round, 0));
    }

    async onModuleDestroy() {
        this.isStopping = true;
        this.#rounds.forEach((round) => this.clock.clearTimeout(round.timer));
        await Promise.all(this.#rounds.map((round) => round.running));
    }

    #schedule(round, delayMs) {
        round.timer = this.clock.setTimeout(() => {
            round.running = this.#run(round);
        }, delayMs);
    }

    async #run(round) {
        try {
            await round.work();
            if (round.isFailing) {
                this.#logger.warn(`${round.name} works again`);
            }
            round.isFailing = false;
        } catch (error) {
            if (!round.isFailing) {
                this.#logger.error(`${round.name} failed, and keeps trying: ${error.cause ?? error}`);
            }
            round.isFailing = true;
        }
        if (!this.isStopping) {
            this.#schedule(round, round.isFailing ? PAUSE_AFTER_FAILURE_MS : round.intervalMs);
        }
    }
}
