import { Dependencies, Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { loadValue, saveValue } from './stored-value.entity.js';

/** There is one connection, so transactions take turns. Otherwise a query could join another's and share its fate. */
@Injectable()
@Dependencies(DataSource)
export class DatabaseService {
    #dataSource;
    #lastTurn = Promise.resolve();

    constructor(dataSource) {
        this.#dataSource = dataSource;
    }

    /** Runs `work(entityManager)`, and resolves with its result once that is on the disk. */
    transaction(work) {
        const result = this.#lastTurn.then(() => this.#run(work));
        this.#lastTurn = Promise.allSettled([result]);
        return result;
    }

    load(name) {
        return this.transaction((manager) => loadValue(manager, name));
    }

    save(name, value) {
        return this.transaction((manager) => saveValue(manager, name, value));
    }

    async onApplicationShutdown() {
        await this.#lastTurn;
        await this.#dataSource.destroy();
    }

    // On a full disk SQLite rolls back by itself. TypeORM's `transaction` misses that, and from then on takes every
    // transaction for a nested one.
    async #run(work) {
        const { manager, driver } = this.#dataSource;
        await manager.query('BEGIN');
        try {
            const result = await work(manager);
            await manager.query('COMMIT');
            return result;
        } finally {
            if (driver.databaseConnection.inTransaction) {
                await manager.query('ROLLBACK');
            }
        }
    }
}
