import { isReadOnlyArea, readOnlyError } from '../../project/binding.js';
import { SessionHolder } from '../shared/SessionHolder.js';
import { WeakCache } from '../shared/WeakCache.js';
import { parseAddress } from './address.js';
import { encodeRead } from './codec.js';
import { DeadUnits, explainNoAnswer, isNoAnswer } from './DeadUnits.js';
import { spansByUnit } from './readPlan.js';
import { Session } from './session.js';
import { storeError, UnitReader } from './UnitReader.js';
import { writeValue } from './writeValue.js';

const FIRST_REGISTER = { area: 'holdingRegister', offset: 0, count: 1 };

/** Modbus TCP, to one device or to several units behind one bridge. What it learns of them outlives a session. */
export class ModbusAdapter {
    #device;
    #sessionOptions;
    #session = new SessionHolder();
    #deadUnits;
    #readerByUnitId = new Map();
    #spanByAnsweringUnitId = new Map();
    #unitsByTags = new WeakCache((tags) => spansByUnit(tags, this.#device.options));

    constructor({ device, platform, onBroken }) {
        this.#device = device;
        this.#sessionOptions = { device, platform, onBroken };
        this.#deadUnits = new DeadUnits(platform.clock);
    }

    connect() {
        return this.#session.open(new Session(this.#sessionOptions));
    }

    async close() {
        this.#session.close();
    }

    reset() {
        this.#session.reset();
    }

    /** The register need not exist: a unit that refuses it has answered too. */
    async check() {
        const { unitId } = this.#device.options;
        const session = this.#session.forRead();
        const { error } = await session.request(unitId, encodeRead(FIRST_REGISTER)).catch((cause) => {
            throw explainNoAnswer(unitId, cause);
        });
        if (error && isNoAnswer(error)) {
            throw error;
        }
    }

    async read(tags, { urgent = false } = {}) {
        const pass = { session: this.#session.forRead(), results: new Array(tags.length), urgent };
        const units = this.#unitsByTags.get(tags);
        // Both before and after, since a unit that the read leaves out may answer its knock meanwhile.
        this.#storeErrorsOfDead(units, pass);
        await this.#readUnits(units, pass);
        this.#storeErrorsOfDead(units, pass);

        const due = units.find(({ unitId }) => this.#deadUnits.isKnockDue(unitId));
        if (due) {
            this.#deadUnits.knock(pass.session, due.unitId, due.spans[0]);
        }
        return pass.results;
    }

    async write(tag, raw, { deadline }) {
        if (isReadOnlyArea(tag.area)) {
            throw readOnlyError(tag);
        }
        const session = this.#session.forWrite();
        const { options } = this.#device;
        const unitId = tag.unitId ?? options.unitId;
        const location = parseAddress(tag);
        if (this.#deadUnits.errorOf(unitId)) {
            await this.#expectSignOfLife(session, unitId, location);
        }
        try {
            await writeValue(raw, {
                location,
                dataType: tag.dataType,
                wordOrder: tag.wordOrder ?? options.wordOrder,
                alwaysWriteMultiple: options.alwaysWriteMultiple,
                ask: (request) => session.request(unitId, request, { deadline }),
            });
        } catch (error) {
            if (isNoAnswer(error) && this.#readerByUnitId.size > 1) {
                this.#deadUnits.add(unitId, error);
            }
            throw error;
        }
    }

    /** An unanswered write resets the socket. Were a dead unit's owed release sent, no other unit would stay online. */
    async #expectSignOfLife(session, unitId, location) {
        await this.#deadUnits.knock(session, unitId, location);
        const error = this.#deadUnits.errorOf(unitId);
        if (error) {
            throw error;
        }
    }

    #storeErrorsOfDead(units, { results }) {
        for (const { unitId, spans } of units) {
            const error = this.#deadUnits.errorOf(unitId);
            if (error) {
                storeError(spans, error, results);
            }
        }
    }

    /** Dead units are asked only when no other answers. If they do not either, the link is to blame, and no unit. */
    async #readUnits(units, pass) {
        const readEach = (some) => Promise.all(some.map((unit) => this.#readUnit(unit, pass)));
        const dead = units.filter(({ unitId }) => this.#deadUnits.errorOf(unitId));
        const alive = units.filter((unit) => !dead.includes(unit));
        const failures = await readEach(alive);
        if (failures.every(Boolean)) {
            failures.push(...(await readEach(dead)));
        }
        if (failures.length > 0 && failures.every(Boolean) && !(await this.#doesAnotherAnswer(units, pass))) {
            throw failures[0];
        }
        alive.forEach(({ unitId }, index) => {
            if (failures[index]) {
                this.#deadUnits.add(unitId, failures[index]);
            }
        });
    }

    /** A screen may show only a dead unit. One that answered earlier then tells whether the socket is sound. */
    async #doesAnotherAnswer(units, pass) {
        for (const [unitId, span] of this.#spanByAnsweringUnitId) {
            if (!this.#deadUnits.errorOf(unitId) && !units.some((unit) => unit.unitId === unitId)) {
                return (await this.#readUnit({ unitId, spans: [span] }, { ...pass, results: [] })) === null;
            }
        }
        return false;
    }

    /** Resolves with null, or with the error of a unit that did not answer. */
    async #readUnit({ unitId, spans }, pass) {
        try {
            await this.#readerOf(unitId).read(spans, pass);
            this.#deadUnits.revive(unitId);
            this.#spanByAnsweringUnitId.set(unitId, spans[0]);
            return null;
        } catch (error) {
            if (!isNoAnswer(error)) {
                throw error;
            }
            if (error.code === 'timeout') {
                this.#deadUnits.noteTimeout();
            }
            return error;
        }
    }

    #readerOf(unitId) {
        if (!this.#readerByUnitId.has(unitId)) {
            this.#readerByUnitId.set(unitId, new UnitReader({ unitId, spanGaps: this.#device.options.spanGaps }));
        }
        return this.#readerByUnitId.get(unitId);
    }
}
