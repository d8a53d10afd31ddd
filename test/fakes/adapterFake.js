import { wireError } from '@lineside/core/protocols/shared/errors.js';
import { RequestQueue } from '@lineside/core/protocols/shared/RequestQueue.js';

/**
 * A device and its adapter with no socket between them, so that the link can be tested on a manual clock. `memory`
 * holds a raw value, or an error, by tag name.
 */
export function createAdapterFake(clock, memory = {}) {
    const plc = {
        memory,
        roundTripMs: 10,
        connectError: null,
        writeError: null,
        isSilent: false,
        ignoresWrites: false,
        connectTimes: [],
        reads: [],
        writes: [],
        endings: [],
        dropConnection: () => null,
        createAdapter,
    };

    function createAdapter({ onBroken }) {
        let requests = null;
        let lastId = 0;

        function request(answer, options) {
            const queue = requests;
            return queue.request(() => {
                const id = ++lastId;
                if (!plc.isSilent) {
                    const reply = answer();
                    clock.setTimeout(() => queue.answer(id, reply), plc.roundTripMs);
                }
                return id;
            }, options);
        }

        function end(how) {
            if (requests) {
                plc.endings.push(how);
                requests.fail(wireError('connectionLost'));
                requests = null;
            }
        }

        function resultOf({ name }) {
            return memory[name] instanceof Error ? { error: memory[name] } : { raw: memory[name] };
        }

        plc.dropConnection = () => {
            end('dropped');
            onBroken(wireError('connectionLost'));
        };

        return {
            async connect() {
                plc.connectTimes.push(clock.now());
                if (plc.connectError) {
                    throw plc.connectError;
                }
                requests = new RequestQueue(clock);
            },
            read: (tags, options) =>
                request(() => {
                    plc.reads.push(tags.map((tag) => tag.name));
                    return tags.map(resultOf);
                }, options),
            write: (tag, raw, options) =>
                request(() => {
                    if (plc.writeError) {
                        throw plc.writeError;
                    }
                    plc.writes.push({ name: tag.name, raw, at: clock.now() });
                    if (!plc.ignoresWrites) {
                        memory[tag.name] = raw;
                    }
                }, options),
            close: async () => end('closed'),
            reset: () => end('reset'),
        };
    }

    return plc;
}
