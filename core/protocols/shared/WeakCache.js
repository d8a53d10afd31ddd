/** Keeps what `make(key)` gave for as long as the key itself lives, such as the plan of an array of tags. */
export class WeakCache {
    #make;
    #made = new WeakMap();

    constructor(make) {
        this.#make = make;
    }

    get(key) {
        let value = this.#made.get(key);
        if (value === undefined) {
            value = this.#make(key);
            this.#made.set(key, value);
        }
        return value;
    }

    clear() {
        this.#made = new WeakMap();
    }
}
