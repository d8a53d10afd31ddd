import { isUnacknowledged } from '@lineside/core/alarms/alarmStates.js';
import { MAX_NOTICES_PER_MESSAGE } from '@lineside/core/remote/server/uplink.js';
import { Dependencies, Injectable } from '@nestjs/common';
import { LessThanOrEqual } from 'typeorm';
import { DatabaseService } from '../database/database.service.js';
import { Notice } from './notice.entity.js';

function noticeOf(event) {
    return { alarmId: event.id, severity: event.severity, text: event.text, isAcknowledged: !isUnacknowledged(event) };
}

/** Keeps alarm notices until the server has stored them. */
@Injectable()
@Dependencies(DatabaseService)
export class OutboxService {
    #database;

    constructor(database) {
        this.#database = database;
    }

    /**
     * Within the transaction that stores these events, adds a notice for each that is new or newly acknowledged.
     * `before` has the earlier `{ state }` by id. An alarm that only comes and goes makes no more notices.
     */
    async add(manager, events, before) {
        const isNews = (event) =>
            !before.has(event.id) || isUnacknowledged(before.get(event.id)) !== isUnacknowledged(event);
        const notices = events.filter((event) => event.severity !== 'info' && isNews(event)).map(noticeOf);
        await manager.insert(Notice, notices);
    }

    oldest() {
        const query = { order: { number: 'ASC' }, take: MAX_NOTICES_PER_MESSAGE };
        return this.#database.transaction((manager) => manager.find(Notice, query));
    }

    count() {
        return this.#database.transaction((manager) => manager.count(Notice));
    }

    removeThrough(number) {
        return this.#database.transaction((manager) => manager.delete(Notice, { number: LessThanOrEqual(number) }));
    }
}
