import { Module } from '@nestjs/common';
import { AccountLinksService } from './account-links.service.js';
import { AccountsService } from './accounts.service.js';
import { AuthController } from './auth.controller.js';
import { OneTimeSecretsService } from './one-time-secrets.service.js';
import { PasswordsService } from './passwords.service.js';
import { PhoneSignInService } from './phone-sign-in.service.js';
import { SessionsService } from './sessions.service.js';

const SHARED = [AccountsService, AccountLinksService, PasswordsService, PhoneSignInService, SessionsService];

@Module({ controllers: [AuthController], providers: [...SHARED, OneTimeSecretsService], exports: SHARED })
export class AccountsModule {}
