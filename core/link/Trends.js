import { History, TREND_WINDOW_MS } from './History.js';

/** The last ten minutes of every tag that a trend element of the project shows. */
export class Trends {
    #clock;
    #histories = new Map();

    constructor({ project, clock }) {
        this.#clock = clock;
        for (const element of project.screens.flatMap((screen) => screen.elements)) {
            if (element.kind === 'trend') {
                this.#histories.set(element.tagId, new History(TREND_WINDOW_MS));
            }
        }
    }

    has(tagId) {
        return this.#histories.has(tagId);
    }

    record(tagId, t, value) {
        this.#histories.get(tagId)?.record(t, value);
    }

    samplesOf(tagId) {
        return this.#histories.get(tagId)?.samplesUntil(this.#clock.wallNow()) ?? [];
    }
}
