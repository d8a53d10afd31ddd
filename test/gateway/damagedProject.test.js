import { DatabaseService } from '@lineside/gateway/src/database/database.service.js';
import { openDatabase } from '@lineside/gateway/src/database/open-database.js';
import { eventually } from '../support/eventually.js';
import { skidFileText } from '../support/gateway/skid.js';
import { useSharedSite } from './useSite.js';

const DOES_NOT_LOAD = 'The stored project does not load';

const site = useSharedSite();

async function restartWithDamagedProject() {
    await site.gateway.halt();
    const database = new DatabaseService(await openDatabase(site.gateway.dataFolder));
    await database.save('projectFile', { text: '{"format":', installedAt: 0 });
    await database.onApplicationShutdown();
    await site.gateway.start();
}

beforeEach(restartWithDamagedProject);

test('the server is told that the stored project does not load', async () => {
    await eventually(() => expect(site.server.heartbeats.at(-1).isProjectFailing).toBe(true));
});

test.each(['/', '/project'])('the Manager says at %s that the stored project does not load', async (path) => {
    expect(await site.gateway.manager.textOf(path)).toContain(DOES_NOT_LOAD);
});

test('installing the project again ends the warning', async () => {
    await site.gateway.manager.install(await skidFileText(site.plc));

    expect(await site.gateway.manager.textOf('/')).not.toContain(DOES_NOT_LOAD);
});
