import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { DatabaseService } from '@lineside/gateway/src/database/database.service.js';
import { openDatabase } from '@lineside/gateway/src/database/open-database.js';

/** Call it once in a test file. `open(name)` gives the gateway's database in that temporary folder. */
export function useDatabases() {
    const opened = [];
    let root;

    const closeAll = () => Promise.all(opened.splice(0).map((database) => database.onApplicationShutdown()));
    const folderOf = (name) => path.join(root, name);

    beforeEach(async () => {
        root = await mkdtemp(path.join(tmpdir(), 'lineside-database-'));
    });
    afterEach(async () => {
        await closeAll();
        await rm(root, { recursive: true });
    });

    async function open(name = 'data') {
        const dataSource = await openDatabase(folderOf(name));
        opened.push(new DatabaseService(dataSource));
        return { database: opened.at(-1), dataSource };
    }

    return { open, closeAll, folderOf };
}
