import 'reflect-metadata';
import { NestFactory } from '@nestjs/core';
import { AccountLinksService } from './accounts/account-links.service.js';
import { AppModule } from './app.module.js';
import { refuseToStart } from './common/refuse-to-start.js';
import { configureHttp } from './http/configure-http.js';

export async function runServer({ settings, clock }) {
    const app = await NestFactory.create(AppModule.register({ settings, clock }), {
        abortOnError: false,
        bodyParser: false,
        forceCloseConnections: true,
        logger: ['fatal', 'error', 'warn'],
    }).catch((error) =>
        refuseToStart(`Cannot open the database (${error.message || error.code}). Check DATABASE_URL.`),
    );
    configureHttp(app, settings);
    app.enableShutdownHooks(['SIGINT', 'SIGTERM'], { useProcessExit: true });
    await app.init();
    await app
        .listen(settings.port, settings.host)
        .catch((error) => refuseToStart(`Cannot open a port (${error.message}). Free it, or change PORT or HOST.`));

    const setupLink = await app.get(AccountLinksService).makeSetupLink();
    if (setupLink) {
        console.log(`This server has no owner yet. Open this link to become it: ${setupLink}`);
    }
    console.log(`Lineside server is ready at ${settings.publicUrl}`);
}
