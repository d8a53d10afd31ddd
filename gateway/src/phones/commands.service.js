import { acknowledged, isUnacknowledged } from '@lineside/core/alarms/alarmStates.js';
import { linkError } from '@lineside/core/link/errors.js';
import { CONFIRMED, notConfirmed, refused } from '@lineside/core/link/outcomes.js';
import { WRITE_DEADLINE_MS } from '@lineside/core/link/timing.js';
import { rawOfValue, valueOfRaw } from '@lineside/core/project/scaling.js';
import { remoteError } from '@lineside/core/remote/errors.js';
import { readOnlyReason } from '@lineside/core/remote/readOnlyReason.js';
import { mayOperate } from '@lineside/core/remote/server/roles.js';
import { HOLD_TIMEOUT_MS } from '@lineside/core/remote/timing.js';
import { Dependencies, Injectable } from '@nestjs/common';
import { JournalService } from '../alarms/journal.service.js';
import { ALARM_STATE_WORDS } from '../audit/audit-wording.js';
import { AuditService } from '../audit/audit.service.js';
import { PlantService } from '../plant/plant.service.js';
import { PLATFORM } from '../tokens.js';

// A write ends this long before its deadline, so that "the device holds 40" reaches a phone that is still waiting.
const RESULT_TRAVEL_MS = 150;

// A hold's press may be no older than its keep-alives: by the full deadline the finger could be long gone.
const HOLD_LEAD_MS = WRITE_DEADLINE_MS - HOLD_TIMEOUT_MS;

const SOMEONE_WAS_FIRST = refused({ message: 'It was acknowledged already.' });

function personOf({ claims }) {
    return { person: claims.name, email: claims.email };
}

/** Carries out what phones ask of the plant. Nothing is done that is not in the audit log first. */
@Injectable()
@Dependencies(PLATFORM, PlantService, JournalService, AuditService)
export class CommandsService {
    #clock;
    #plants;
    #journal;
    #audit;

    constructor(platform, plants, journal, audit) {
        this.#clock = platform.clock;
        this.#plants = plants;
        this.#journal = journal;
        this.#audit = audit;
    }

    /** Resolves with `{ outcome, error }`. */
    async write(phone, message) {
        const button = this.#plants.running?.rules.buttonOf(message.buttonId);
        // The hold begins before anything is awaited, as its release may be the very next message.
        const hold = button?.action === 'hold' ? phone.holds.begin(button.id) : null;
        const entry = { ...personOf(phone), ...this.#describeWrite(message) };
        const numbers = await this.#audit.begin([entry]).catch(() => null);
        const refusal = numbers ? this.#refusalOfWrite(phone, message, hold) : remoteError('gatewayStorageFailed');
        const result = refusal ? refused(refusal) : await this.#send(message, hold);
        if (hold && result.outcome === 'refused') {
            phone.holds.forget(hold);
        }
        if (numbers) {
            this.#audit.finish(numbers, result);
        }
        return result;
    }

    /** Nothing refuses a release. The plant repeats it until it lands. */
    release(phone, hold, reason) {
        const { plant, rules } = this.#plants.running;
        const button = rules.buttonOf(hold.buttonId);
        if (button && hold.wasPressed) {
            plant.release(button.id, { holder: hold });
            const tag = rules.tagOf(button.tagId);
            const values = this.#describeValues(tag, rawOfValue(tag, button.offValue));
            this.#audit.note({ ...personOf(phone), ...values, action: 'release', outcome: 'ordered', reason });
        }
    }

    /** Resolves with `{ outcome, error }`. To find that someone else was first is no failure. */
    async acknowledge(phone, message) {
        const events = await this.#journal.load(message.alarmIds);
        const entries = events.map((event) => ({
            ...personOf(phone),
            action: 'ack',
            subject: event.text,
            oldValue: ALARM_STATE_WORDS[event.state],
            newValue: isUnacknowledged(event) ? ALARM_STATE_WORDS[acknowledged(event).state] : null,
        }));
        const numbers = await this.#audit.begin(entries).catch(() => null);
        if (!numbers) {
            return refused(remoteError('gatewayStorageFailed'));
        }
        const { result, wonIds } = await this.#acknowledge(phone, message);
        const cameSecond = events.map((event) => result === CONFIRMED && !wonIds.has(event.id));
        const late = numbers.filter((_number, index) => cameSecond[index]);
        const others = numbers.filter((_number, index) => !cameSecond[index]);
        this.#audit.finish(others, result);
        this.#audit.finish(late, SOMEONE_WAS_FIRST);
        return result;
    }

    async #acknowledge(phone, { alarmIds, deadline }) {
        const refusal = this.#refusalOfAck(phone) ?? this.#lateness(phone, deadline);
        if (refusal) {
            return { result: refused(refusal) };
        }
        try {
            const won = await this.#plants.running.plant.acknowledge(alarmIds, phone.claims.name);
            return { result: CONFIRMED, wonIds: new Set(won.map((event) => event.id)) };
        } catch {
            return { result: notConfirmed(remoteError('gatewayStorageFailed')) };
        }
    }

    #refusalOfAck({ claims }) {
        if (!mayOperate(claims.role)) {
            return remoteError('viewerRole');
        }
        return this.#plants.running ? null : remoteError('gatewayHasNoProject');
    }

    #refusalOfWrite(phone, message, hold) {
        const { project, isRemoteControlOn, running } = this.#plants;
        return (
            readOnlyReason({ project, isRemoteControlOn, role: phone.claims.role }, message.checksum) ??
            running.rules.refusalOf(message) ??
            this.#lateness(phone, message.deadline - (hold ? HOLD_LEAD_MS : RESULT_TRAVEL_MS)) ??
            (hold?.isOver ? linkError('releasedBeforeSent') : null)
        );
    }

    #lateness(phone, deadline) {
        return phone.isOpen && this.#clock.now() < deadline ? null : remoteError('commandTooLate');
    }

    /** The plant checks the deadline once more, just before the bytes leave for the device. */
    #send({ tagId, raw, buttonId, deadline: phoneDeadline }, hold) {
        const { plant } = this.#plants.running;
        const deadline = phoneDeadline - RESULT_TRAVEL_MS;
        if (hold) {
            hold.wasPressed = true;
        }
        return buttonId ? plant.press(buttonId, { holder: hold, deadline }) : plant.writeRaw(tagId, raw, { deadline });
    }

    /** Under another project, the id and the raw value are all that can be told. */
    #describeWrite({ checksum, tagId, raw, buttonId }) {
        const tag = checksum === this.#plants.project?.checksum && this.#plants.running.rules.tagOf(tagId);
        const values = tag ? this.#describeValues(tag, raw) : { subject: tagId, newValue: raw, unit: '(raw)' };
        return { action: buttonId ? 'press' : 'write', ...values };
    }

    #describeValues(tag, raw) {
        const { quality, value } = this.#plants.running.plant.tagValueOf(tag.id);
        const oldValue = quality === 'good' ? value : null;
        return { subject: tag.name, oldValue, newValue: valueOfRaw(tag, raw), unit: tag.unit };
    }
}
