import { Device } from '@lineside/core/link/Device.js';
import { explained } from '@lineside/core/link/errors.js';
import { refused } from '@lineside/core/link/outcomes.js';
import { writeScaled } from '@lineside/core/link/writeScaled.js';

/** A device that gets one chance. Its first failure is kept in `error`, and nothing is asked of it after that. */
export class ProbedDevice {
    #device;
    #tags;
    error = null;

    constructor({ tags, ...deviceOptions }) {
        this.name = deviceOptions.device.name;
        this.#tags = tags;
        this.#device = new Device({ ...deviceOptions, onBroken: (error) => this.#fail(error) });
    }

    open() {
        return this.#attempt(() => this.#device.open());
    }

    read() {
        return this.#attempt(() => this.#device.read(this.#tags));
    }

    /** As on a screen, only a tag that reads well can be written. */
    async write(tag, value) {
        await this.read();
        return this.error ? refused(this.error) : writeScaled(tag, value, (raw) => this.#device.write(tag, raw));
    }

    close() {
        return this.#attempt(() => this.#device.close());
    }

    reset() {
        this.#device.reset();
    }

    async #attempt(action) {
        if (!this.error) {
            await action().catch((error) => this.#fail(error));
        }
    }

    #fail(error) {
        this.error ??= explained(error);
        this.reset();
    }
}
