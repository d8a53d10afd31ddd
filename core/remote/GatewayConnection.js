import { EventEmitter } from 'eventemitter3';
import { linkError } from '../link/errors.js';
import { notConfirmed, refused } from '../link/outcomes.js';
import { Reconnector } from '../link/Reconnector.js';
import { DEFAULT_POLL_MS, staleAfterMs } from '../link/timing.js';
import { writeScaled } from '../link/writeScaled.js';
import { AlarmMirror } from './AlarmMirror.js';
import { remoteError } from './errors.js';
import { GatewayChannel } from './GatewayChannel.js';
import { readOnlyReason } from './readOnlyReason.js';
import { TicketKeeper } from './TicketKeeper.js';
import { tryWays } from './tryWays.js';
import { ValueMirror } from './ValueMirror.js';

const WITHOUT_SOCKET = { way: null, devices: [], slowCycleMs: null, hasCaughtUp: false };
const BEFORE_FIRST_HELLO = { role: null, isPro: null, gatewayProject: null, readOnlyReason: null, owedReleases: [] };

/**
 * Remote mode's connection, with the interface of DirectConnection. It is `online` while the gateway answers, whatever
 * the devices behind it do, so that their alarms can be acknowledged. Its status adds:
 *
 * - `way`: 'host' or 'relay' while online
 * - `devices`: `{ id, name, state, error, slowCycleMs }` of each device behind the gateway, while online
 * - `hasCaughtUp`: whether the store holds all of the gateway's alarm changes
 * - `warning`: a fingerprint mismatch that the last attempt met, even if the relay then worked
 * - `role`, `isPro` and `gatewayProject` (`{ name, version, checksum }`), as last heard
 *
 * `getTicket({ renew })` gives a ticket: the stored one, or with `renew` a new one. `getRelayWay()` gives a one-shot
 * `{ host, port }`. `store` has `loadOpenAlarms()`, `loadAlarmCursor()` and `saveAlarms(events, cursor)`.
 */
export class GatewayConnection extends EventEmitter {
    #connection;
    #platform;
    #getRelayWay;
    #ownPollMs;
    #reconnector;
    #tickets;
    #values;
    #alarms;
    #ownStorageError = null;
    #attempt = null;
    #channel = null;

    constructor({ connection, project, platform, store, pollMs = DEFAULT_POLL_MS, getTicket, getRelayWay }) {
        super();
        const { clock } = platform;
        this.project = project;
        this.#connection = connection;
        this.#platform = platform;
        this.#getRelayWay = getRelayWay;
        this.#ownPollMs = pollMs;
        this.#tickets = new TicketKeeper({ clock, getTicket });
        this.#values = new ValueMirror({ project, clock, pollMs, onChange: (changed) => this.emit('values', changed) });
        this.#alarms = new AlarmMirror({
            clock,
            store,
            onStored: (events) => this.emit('alarms', events),
            onStatus: (status) => this.#handleMirrorStatus(status),
        });
        this.#reconnector = new Reconnector({
            clock,
            connect: () => this.#connect(),
            onStatus: () => this.#publishStatus(),
        });
        this.status = { ...BEFORE_FIRST_HELLO, warning: null };
        this.#publishStatus();
    }

    async start() {
        this.#endAttempt();
        this.#reconnector.start();
    }

    async stop() {
        this.#endAttempt();
        this.#reconnector.stop();
    }

    retryNow() {
        this.#reconnector.retryNow();
    }

    /** The gateway sets the pace. The phone's own interval can only make values count as fresh for longer. */
    setPollMs(pollMs) {
        this.#ownPollMs = pollMs;
        this.#publishStatus();
    }

    watch(tagIds) {
        return this.#values.watch(tagIds);
    }

    tagValueOf(tagId) {
        return this.#values.table.get(tagId);
    }

    trendOf(tagId) {
        return this.#values.trends.samplesOf(tagId);
    }

    write(tagId, value) {
        return this.#write(tagId, value, null);
    }

    press(elementId) {
        const button = this.project.screens.flatMap((screen) => screen.elements).find(({ id }) => id === elementId);
        return this.#write(button.tagId, button.onValue, button);
    }

    release(elementId) {
        this.#channel?.release(elementId);
    }

    async releaseAll() {
        this.#channel?.releaseAll();
    }

    async acknowledge(eventIds) {
        if (!this.#channel) {
            throw linkError('offline');
        }
        const { error } = await this.#channel.command({ type: 'ack', alarmIds: eventIds });
        if (error) {
            throw error;
        }
    }

    #write(tagId, value, button) {
        return writeScaled(this.#values.tagOf(tagId), value, (raw) => {
            const refusal = this.#refusalOf(tagId);
            return refusal ? refused(refusal) : this.#sendWrite(this.#channel, { tagId, raw }, button);
        });
    }

    #refusalOf(tagId) {
        if (!this.#channel) {
            return linkError('offline');
        }
        const { table } = this.#values;
        const notFresh = table.isFresh(tagId) ? null : (table.get(tagId).error ?? linkError('valueNotFresh'));
        return this.status.readOnlyReason ?? notFresh;
    }

    async #sendWrite(channel, { tagId, raw }, button) {
        if (button?.action === 'hold') {
            channel.hold(button.id);
        }
        try {
            const { checksum } = this.project;
            const result = await channel.command({ type: 'write', checksum, tagId, raw, buttonId: button?.id });
            return { outcome: result.outcome, error: result.error };
        } catch {
            return notConfirmed(remoteError('gatewayWriteUnanswered'));
        }
    }

    async #connect() {
        const attempt = { channel: null };
        this.#attempt = attempt;
        const isAbandoned = () => attempt !== this.#attempt;
        const options = { connection: this.#connection, getRelayWay: this.#getRelayWay, isAbandoned };
        const { way, error, warning } = await tryWays(options, (next) => this.#open(attempt, next));
        if (isAbandoned()) {
            return;
        }
        this.status = { ...this.status, way, warning };
        if (error) {
            this.#fail(error);
            return;
        }
        this.#channel = attempt.channel;
        this.#tickets.keepFresh(this.#channel);
        this.#alarms.follow(this.#channel);
        this.#values.follow(this.#channel);
        this.#reconnector.succeed();
    }

    async #open(attempt, way) {
        if (attempt !== this.#attempt) {
            throw linkError('offline');
        }
        attempt.channel = new GatewayChannel({
            platform: this.#platform,
            onMessage: (message) => this.#handleMessage(message),
            onBroken: (error) => this.#fail(error),
        });
        try {
            const fingerprint = this.#connection.certFingerprint;
            await attempt.channel.open({ way, fingerprint, getTicket: () => this.#tickets.get() });
        } catch (error) {
            this.#tickets.noteFailure(error);
            throw error;
        }
    }

    #handleMessage(message) {
        if (message.type !== 'hello') {
            this.#values.handleMessage(message);
        } else if (this.#channel) {
            this.#values.follow(this.#channel);
            this.#publishStatus();
        }
    }

    #handleMirrorStatus({ hasCaughtUp, storageError }) {
        if (hasCaughtUp !== this.status.hasCaughtUp || storageError?.code !== this.#ownStorageError?.code) {
            this.#ownStorageError = storageError;
            this.#publishStatus({ hasCaughtUp });
        }
    }

    #fail(error) {
        this.#tickets.noteFailure(error);
        this.#endAttempt();
        this.#reconnector.fail(error);
    }

    /** The gateway releases the buttons of a socket that ends. */
    #endAttempt() {
        this.#attempt?.channel?.close();
        this.#attempt = null;
        this.#channel = null;
        this.#tickets.stop();
        this.#values.unfollow();
    }

    #publishStatus(changes) {
        const hello = this.#channel?.hello;
        const pollMs = Math.max(this.#ownPollMs, hello?.pollMs ?? 0);
        const gatewayStorageError = hello?.isStorageFailing ? remoteError('gatewayStorageFailed') : null;
        this.status = {
            ...this.status,
            ...changes,
            ...this.#reconnector.status,
            ...(hello ? this.#statusOfHello(hello) : WITHOUT_SOCKET),
            pollMs,
            storageError: this.#ownStorageError ?? gatewayStorageError,
        };
        this.#values.table.setStaleAfterMs(staleAfterMs(pollMs));
        this.emit('status', this.status);
    }

    #statusOfHello(hello) {
        const { role, isPro, devices, owedReleases, project: gatewayProject } = hello;
        const slowCycleMs = Math.max(0, ...devices.map((device) => device.slowCycleMs)) || null;
        const reason = readOnlyReason(hello, this.project.checksum);
        return { role, isPro, devices, owedReleases, gatewayProject, slowCycleMs, readOnlyReason: reason };
    }
}
