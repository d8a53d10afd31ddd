import 'reflect-metadata';
import { NestFactory } from '@nestjs/core';
import { AppModule } from './app.module.js';
import { openDatabase } from './database/open-database.js';
import { loadIdentity } from './identity/load-identity.js';
import { ManagerAccessService } from './manager/manager-access.service.js';
import { setUpPages } from './manager/set-up-pages.js';
import { PhoneListenerService } from './phones/phone-listener.service.js';
import { listenError } from './start-error.js';

const MANAGER_HOST = '127.0.0.1';

export async function startGateway({ settings, platform }) {
    // The database comes first, as it locks the data folder.
    const dataSource = await openDatabase(settings.dataFolder);
    const identity = await loadIdentity(settings.dataFolder, platform);

    const app = await NestFactory.create(AppModule.register({ settings, platform, dataSource, identity }), {
        logger: ['fatal', 'error', 'warn'],
        abortOnError: false,
        forceCloseConnections: true,
    });
    setUpPages(app);
    app.enableShutdownHooks();
    await app.init();
    const server = await app.listen(settings.managerPort, MANAGER_HOST).catch((error) => {
        throw listenError(error, 'MANAGER_PORT');
    });

    return {
        managerLink: app.get(ManagerAccessService).linkOn(server.address()),
        phonePort: app.get(PhoneListenerService).port,
        fingerprint: identity.fingerprint,
    };
}
