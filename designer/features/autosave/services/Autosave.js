const LISTS = ['devices', 'tags', 'screens', 'alarms'];
const KEYS = ['project', ...LISTS];

/**
 * Keeps the work in progress in `storage`, which has idb-keyval's `getMany` and `setMany`. The work is
 * `{ project, isSaved }`. Each list has a key of its own, so that moving an element does not store 20,000 tags again.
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
        const [head, devices, tags, screens, alarms] = await this.#storage.getMany(KEYS);
        if (!head) {
            return null;
        }
        const { isSaved, ...fields } = head;
        this.#storedProject = { ...fields, devices, tags, screens, alarms };
        return { project: this.#storedProject, isSaved };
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
        const { project, isSaved } = work;
        const { devices, tags, screens, alarms, ...fields } = project;
        const changed = LISTS.filter((list) => project[list] !== this.#storedProject?.[list]);
        try {
            await this.#storage.setMany([
                ['project', { ...fields, isSaved }],
                ...changed.map((list) => [list, project[list]]),
            ]);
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
