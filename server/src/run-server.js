import 'reflect-metadata';
import { NestFactory } from '@nestjs/core';
import { AccountLinksService } from './accounts/account-links.service.js';
import { AppModule } from './app.module.js';
import { configureHttp } from './http/configure-http.js';

export async function runServer({ settings, clock }) {
    const app = await NestFactory.create(AppModule.register({ settings, clock }), {
        bodyParser: false,
        forceCloseConnections: true,
        logger: ['fatal', 'error', 'warn'],
    });
    configureHttp(app, settings);
    app.enableShutdownHooks(['SIGINT', 'SIGTERM'], { useProcessExit: true });
    await app.listen(settings.port, settings.host);

    const setupLink = await app.get(AccountLinksService).makeSetupLink();
    if (setupLink) {
        console.log(`This server has no owner yet. Open this link to become it: ${setupLink}`);
    }
    console.log(`Lineside server is ready at ${settings.publicUrl}`);
}
