import { shallow } from 'zustand/shallow';

const LISTS = ['devices', 'tags', 'screens', 'alarms'];
const PAGE_LENGTH = 250;

function pagesOf(list, length) {
    const starts = Array.from({ length: Math.ceil(length / PAGE_LENGTH) }, (_, page) => page * PAGE_LENGTH);
    return starts.map((start) => ({ key: `${list} from ${start}`, start, end: start + PAGE_LENGTH }));
}

/** The `[key, items]` entries of a list that differ from the stored ones. */
function changedPages(list, items, storedItems = []) {
    return pagesOf(list, Math.max(items.length, storedItems.length))
        .filter(({ start, end }) => !shallow(items.slice(start, end), storedItems.slice(start, end)))
        .map(({ key, start, end }) => [key, items.slice(start, end)]);
}

/**
 * Keeps the work in progress in `storage`, which has idb-keyval's `getMany` and `setMany`. The work is the `project`
 * and flags about it. Lists are stored in pages, so that a keystroke does not store 20,000 tags again.
 */
export class Autosave {
    #storage;
    #onOutcome;
    #storedProject = null;
    #unstored = null;
    #writing = Promise.resolve();

    /** `onOutcome` gets the error of a write that failed, and null after one that did not. */
    constructor(storage, onOutcome) {
        this.#storage = storage;
        this.#onOutcome = onOutcome;
    }

    get isUpToDate() {
        return this.#unstored === null;
    }

    /** The work that was stored last, or null. */
    async load() {
        const [head] = await this.#storage.getMany(['head']);
        if (!head) {
            return null;
        }
        const { fields, lengths, ...flags } = head;
        const project = { ...fields };
        for (const [index, list] of LISTS.entries()) {
            const pages = await this.#storage.getMany(pagesOf(list, lengths[index]).map(({ key }) => key));
            project[list] = pages.flat();
        }
        this.#storedProject = project;
        return { project, ...flags };
    }

    /** Stores the work at once. Of several that come during one write, only the last is written. */
    keep(work) {
        this.#unstored = work;
        return this.flush();
    }

    /** Writes what is not stored yet, and resolves when that has been tried. */
    flush() {
        this.#writing = this.#writing.then(() => this.#write());
        return this.#writing;
    }

    async #write() {
        const work = this.#unstored;
        if (!work) {
            return;
        }
        const { project, ...flags } = work;
        const { devices, tags, screens, alarms, ...fields } = project;
        const head = { fields, lengths: LISTS.map((list) => project[list].length), ...flags };
        const pages = LISTS.flatMap((list) => changedPages(list, project[list], this.#storedProject?.[list]));
        try {
            await this.#storage.setMany([...pages, ['head', head]]);
        } catch (error) {
            this.#onOutcome(error ?? new Error('The write was aborted.'));
            return;
        }
        this.#storedProject = project;
        if (this.#unstored === work) {
            this.#unstored = null;
        }
        this.#onOutcome(null);
    }
}
