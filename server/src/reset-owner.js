// Prints a password-reset link for the owner, who has nobody else to ask for one.
import 'reflect-metadata';
import { systemClock } from '@lineside/core/clock.js';
import { Module } from '@nestjs/common';
import { NestFactory } from '@nestjs/core';
import { AccountLinksService } from './accounts/account-links.service.js';
import { AccountsModule } from './accounts/accounts.module.js';
import { AccountsService } from './accounts/accounts.service.js';
import { CommonModule } from './common/common.module.js';
import { readSettingsOrExit } from './settings.js';

@Module({ imports: [CommonModule.register({ settings: readSettingsOrExit(), clock: systemClock }), AccountsModule] })
class ResetOwnerModule {}

const app = await NestFactory.createApplicationContext(ResetOwnerModule, { logger: ['fatal', 'error'] });
const owner = await app.get(AccountsService).findOwner();
if (owner) {
    console.log(`Set a new password for ${owner.email} at ${await app.get(AccountLinksService).makeResetLink(owner)}`);
} else {
    console.log('This server has no owner yet. Start it, and open the link that it prints.');
}
await app.close();
