export class CreateTables1799366400000 {
    name = 'CreateTables1799366400000';

    async up(queryRunner) {
        await queryRunner.query(`
            CREATE TABLE "people" (
                "id" uuid NOT NULL DEFAULT gen_random_uuid(),
                "email" text NOT NULL,
                "name" text NOT NULL,
                "passwordHash" text NOT NULL,
                "isOwner" boolean NOT NULL DEFAULT false,
                CONSTRAINT "UQ_c77e8752faa45901af2b245dff2" UNIQUE ("email"),
                CONSTRAINT "PK_aa866e71353ee94c6cc51059c5b" PRIMARY KEY ("id")
            )
        `);
        await queryRunner.query(`
            CREATE UNIQUE INDEX "IDX_3599dfab96f14d8602232a04d3" ON "people" ("isOwner")
            WHERE "isOwner"
        `);
        await queryRunner.query(`
            CREATE TABLE "sessions" (
                "id" uuid NOT NULL DEFAULT gen_random_uuid(),
                "personId" uuid NOT NULL,
                "kind" text NOT NULL,
                "tokenHash" text NOT NULL,
                "deviceName" text,
                "createdAt" TIMESTAMP WITH TIME ZONE NOT NULL,
                CONSTRAINT "UQ_bace6c68efc156fddac9b14bda2" UNIQUE ("tokenHash"),
                CONSTRAINT "PK_3238ef96f18b355b671619111bc" PRIMARY KEY ("id")
            )
        `);
        await queryRunner.query(`
            CREATE INDEX "IDX_ef11cdece06d5c6a6c021fe923" ON "sessions" ("personId")
        `);
        await queryRunner.query(`
            CREATE TABLE "one_time_secrets" (
                "hash" text NOT NULL,
                "purpose" text NOT NULL,
                "personId" uuid,
                "details" jsonb NOT NULL,
                "expiresAt" TIMESTAMP WITH TIME ZONE NOT NULL,
                CONSTRAINT "PK_19fc62cae4027b416f1a356ce82" PRIMARY KEY ("hash")
            )
        `);
        await queryRunner.query(`
            CREATE TABLE "gateways" (
                "id" uuid NOT NULL DEFAULT gen_random_uuid(),
                "name" text NOT NULL,
                "relayId" text NOT NULL,
                "enrolmentCodeHash" text,
                "enrolmentCodeExpiresAt" TIMESTAMP WITH TIME ZONE,
                "fingerprint" text,
                "tokenHash" text,
                "isProGranted" boolean NOT NULL DEFAULT false,
                "proEndsAt" TIMESTAMP WITH TIME ZONE,
                "trialEndsAt" TIMESTAMP WITH TIME ZONE,
                "pushesAlarmTexts" boolean NOT NULL DEFAULT false,
                "reportedFault" text,
                "unreachableSince" TIMESTAMP WITH TIME ZONE,
                CONSTRAINT "UQ_1ffd61af6a33790f7515b210a0b" UNIQUE ("relayId"),
                CONSTRAINT "UQ_b83be9dd2607bd4bcb801b77df1" UNIQUE ("enrolmentCodeHash"),
                CONSTRAINT "UQ_f24daf37fb0f41f10d7c466d596" UNIQUE ("fingerprint"),
                CONSTRAINT "UQ_d693719cab9dcc817d7a3036c19" UNIQUE ("tokenHash"),
                CONSTRAINT "PK_b53153080a6907017cf44cb7f58" PRIMARY KEY ("id")
            )
        `);
        await queryRunner.query(`
            CREATE TABLE "trials" (
                "fingerprint" text NOT NULL,
                "endsAt" TIMESTAMP WITH TIME ZONE NOT NULL,
                CONSTRAINT "PK_3d10ec935e4c4733d3d26d1df65" PRIMARY KEY ("fingerprint")
            )
        `);
        await queryRunner.query(`
            CREATE TABLE "memberships" (
                "id" uuid NOT NULL DEFAULT gen_random_uuid(),
                "gatewayId" uuid NOT NULL,
                "personId" uuid NOT NULL,
                "role" text NOT NULL,
                "grantId" uuid NOT NULL,
                CONSTRAINT "UQ_f72e898ed904bfab1833232a1a4" UNIQUE ("grantId"),
                CONSTRAINT "UQ_3eeebc238bb25cc4d08665ceae4" UNIQUE ("gatewayId", "personId"),
                CONSTRAINT "PK_25d28bd932097a9e90495ede7b4" PRIMARY KEY ("id")
            )
        `);
        await queryRunner.query(`
            CREATE INDEX "IDX_9b5139de55b7990de8ee069b8f" ON "memberships" ("personId")
        `);
        await queryRunner.query(`
            CREATE TABLE "invitations" (
                "id" uuid NOT NULL DEFAULT gen_random_uuid(),
                "gatewayId" uuid NOT NULL,
                "inviterId" uuid NOT NULL,
                "email" text NOT NULL,
                "role" text NOT NULL,
                "tokenHash" text NOT NULL,
                "expiresAt" TIMESTAMP WITH TIME ZONE NOT NULL,
                CONSTRAINT "UQ_a6eb6f2543de8a5a4c148b32a18" UNIQUE ("tokenHash"),
                CONSTRAINT "UQ_acdc74caa1aad518844fb56a314" UNIQUE ("gatewayId", "email"),
                CONSTRAINT "PK_5dec98cfdfd562e4ad3648bbb07" PRIMARY KEY ("id")
            )
        `);
        await queryRunner.query(`
            CREATE TABLE "signing_keys" (
                "purpose" text NOT NULL,
                "privateKeyPem" text NOT NULL,
                CONSTRAINT "PK_30f463059446088e53b27204e20" PRIMARY KEY ("purpose")
            )
        `);
        await queryRunner.query(`
            CREATE TABLE "issued_tickets" (
                "sessionId" uuid NOT NULL,
                "grantId" uuid NOT NULL,
                "fingerprint" text NOT NULL,
                "lastIssuedAt" TIMESTAMP WITH TIME ZONE NOT NULL,
                CONSTRAINT "PK_bcfe04c3a64e30b410c603fbab8" PRIMARY KEY ("sessionId", "grantId", "fingerprint")
            )
        `);
        await queryRunner.query(`
            CREATE INDEX "IDX_0997d850a551cbf13a90ba7397" ON "issued_tickets" ("fingerprint")
        `);
        await queryRunner.query(`
            CREATE TABLE "push_registrations" (
                "id" uuid NOT NULL DEFAULT gen_random_uuid(),
                "sessionId" uuid NOT NULL,
                "membershipId" uuid NOT NULL,
                "connectionId" text NOT NULL,
                "platform" text NOT NULL,
                "token" text NOT NULL,
                "language" text NOT NULL,
                CONSTRAINT "UQ_6dd79d3abdc69f8f98a2a32af38" UNIQUE ("connectionId", "sessionId"),
                CONSTRAINT "PK_d98a756204ca0c6188e59f5f192" PRIMARY KEY ("id")
            )
        `);
        await queryRunner.query(`
            CREATE INDEX "IDX_fa1aa0a964550e30f92505b2e8" ON "push_registrations" ("membershipId")
        `);
        await queryRunner.query(`
            CREATE INDEX "IDX_0f1eff4024490969e38115de20" ON "push_registrations" ("sessionId")
        `);
        await queryRunner.query(`
            CREATE TABLE "alarm_notices" (
                "id" BIGSERIAL NOT NULL,
                "gatewayId" uuid NOT NULL,
                "alarmId" text NOT NULL,
                "severity" text NOT NULL,
                "text" text NOT NULL,
                "receivedAt" TIMESTAMP WITH TIME ZONE NOT NULL,
                "pushedAt" TIMESTAMP WITH TIME ZONE,
                "remindAt" TIMESTAMP WITH TIME ZONE,
                "acknowledgedAt" TIMESTAMP WITH TIME ZONE,
                CONSTRAINT "UQ_9d2b92606c9f0f0dd1859f249e8" UNIQUE ("gatewayId", "alarmId"),
                CONSTRAINT "PK_bdfb69c5c17f28b07de7639804d" PRIMARY KEY ("id")
            )
        `);
        await queryRunner.query(`
            CREATE INDEX "IDX_76d0c2702bab9685adc7f17e6d" ON "alarm_notices" ("pushedAt")
        `);
        await queryRunner.query(`
            ALTER TABLE "sessions"
            ADD CONSTRAINT "FK_ef11cdece06d5c6a6c021fe9238" FOREIGN KEY ("personId") REFERENCES "people"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
        await queryRunner.query(`
            ALTER TABLE "one_time_secrets"
            ADD CONSTRAINT "FK_ebd7775ec068a2a76dc0e946b68" FOREIGN KEY ("personId") REFERENCES "people"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
        await queryRunner.query(`
            ALTER TABLE "memberships"
            ADD CONSTRAINT "FK_1bc3eb0779a2c77e7b20d786caf" FOREIGN KEY ("gatewayId") REFERENCES "gateways"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
        await queryRunner.query(`
            ALTER TABLE "memberships"
            ADD CONSTRAINT "FK_9b5139de55b7990de8ee069b8fc" FOREIGN KEY ("personId") REFERENCES "people"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
        await queryRunner.query(`
            ALTER TABLE "invitations"
            ADD CONSTRAINT "FK_f9d464622f04b53b73115776059" FOREIGN KEY ("gatewayId") REFERENCES "gateways"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
        await queryRunner.query(`
            ALTER TABLE "invitations"
            ADD CONSTRAINT "FK_925ca5a02bf01ec03252a3050fd" FOREIGN KEY ("inviterId") REFERENCES "people"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
        await queryRunner.query(`
            ALTER TABLE "push_registrations"
            ADD CONSTRAINT "FK_0f1eff4024490969e38115de209" FOREIGN KEY ("sessionId") REFERENCES "sessions"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
        await queryRunner.query(`
            ALTER TABLE "push_registrations"
            ADD CONSTRAINT "FK_fa1aa0a964550e30f92505b2e8a" FOREIGN KEY ("membershipId") REFERENCES "memberships"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
        await queryRunner.query(`
            ALTER TABLE "alarm_notices"
            ADD CONSTRAINT "FK_e7604d6242e1f12af8d4c4c0a12" FOREIGN KEY ("gatewayId") REFERENCES "gateways"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    }

    async down(queryRunner) {
        await queryRunner.query(`
            DROP TABLE "alarm_notices", "push_registrations", "issued_tickets", "signing_keys", "invitations",
                "memberships", "trials", "gateways", "one_time_secrets", "sessions", "people"
        `);
    }
}
